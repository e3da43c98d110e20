import { StyleSheet, View } from 'react-native';

import { ActionButton, EventTimeline, IconTile, InsetPanel, ListRow, ModalSheet } from '../../../components';
import { formatLongDate } from '../../../lib/dates';
import { formatSessionDuration, formatSessionTimes } from '../../attendance';
import { useCanCorrect } from '../hooks/useCorrections';
import { useTimelineContext } from '../hooks/useTimelineContext';
import { CORRECTION_KINDS } from '../lib/correctionKinds';
import { listSessionEvents } from '../lib/timelineEvents';

/** Returns the corrections that apply to `session`, as `{ kind, scanId, label }`. */
function listCorrections({ isUnconfirmed, isFixed, clockInScanId, clockOutScanId }) {
  return [
    { kind: 'correct_time' },
    isUnconfirmed && { kind: 'confirm' },
    isUnconfirmed && { kind: 'use_next_scan' },
    !isFixed && { kind: 'void_scan', scanId: clockInScanId, label: 'Void the clock-in scan' },
    !isFixed &&
      clockOutScanId && { kind: 'void_scan', scanId: clockOutScanId, label: 'Void the clock-out scan' },
    (isFixed || clockOutScanId) && { kind: 'remove_session' },
  ].filter(Boolean);
}

/**
 * The scans and corrections of one work session. A manager's choice calls `onCorrect({ kind, scanId })`,
 * and anyone else can call `onRequest`.
 */
export function WorkSessionSheet({ session, scans, corrections, onCorrect, onRequest, ...sheetProps }) {
  const context = useTimelineContext(scans);
  const canCorrect = useCanCorrect(session.memberId);
  const events = listSessionEvents(session, corrections, context);
  const length = session.endedAt ? formatSessionDuration(session) : 'Still clocked in';

  function closeAndCall(callback, argument) {
    sheetProps.onClose();
    callback(argument);
  }

  return (
    <ModalSheet
      {...sheetProps}
      icon="time"
      tone={session.isUnconfirmed ? 'warning' : 'info'}
      title={formatSessionTimes(session, context.timeZone)}
      subtitle={`${formatLongDate(session.date)} · ${length}`}
    >
      {events.length > 0 && (
        <InsetPanel>
          <EventTimeline events={events} />
        </InsetPanel>
      )}
      {canCorrect ? (
        <View>
          {listCorrections(session).map(({ kind, scanId, label = CORRECTION_KINDS[kind].title }) => {
            const { icon, isDestructive } = CORRECTION_KINDS[kind];
            return (
              <ListRow
                key={label}
                title={label}
                leading={<IconTile icon={icon} tone={isDestructive ? 'danger' : 'neutral'} />}
                hasChevron
                style={styles.action}
                onPress={() => closeAndCall(onCorrect, { kind, scanId })}
              />
            );
          })}
        </View>
      ) : (
        <ActionButton
          variant={session.isUnconfirmed ? 'primary' : 'muted'}
          label="Request a correction"
          onPress={() => closeAndCall(onRequest)}
        />
      )}
    </ModalSheet>
  );
}

const styles = StyleSheet.create({ action: { paddingHorizontal: 0 } });
