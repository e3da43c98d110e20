import { useState } from 'react';

import { getErrorMessage } from '../../../api';
import {
  ActionButton,
  AppText,
  InlineBanner,
  InsetPanel,
  ListRow,
  ModalSheet,
  Stack,
} from '../../../components';
import { useSession, useToday } from '../../../runtime';
import { getResourceId } from '../lib/assignments';
import { formatSlot, joinNames } from '../lib/labels';
import { ConflictBanners } from './ConflictBanners';
import { ResourceAvatar } from './ResourceAvatar';

function ConflictActions({ safeLabel, onConfirm, onClose }) {
  const [state, setState] = useState({ isPending: false, error: null });

  async function handleConfirm() {
    setState({ isPending: true, error: null });
    try {
      await onConfirm();
      onClose();
    } catch (error) {
      setState({ isPending: false, error });
    }
  }

  return (
    <Stack gap={8}>
      {state.error && <InlineBanner tone="danger" title={getErrorMessage(state.error)} />}
      <ActionButton label={safeLabel} onPress={onClose} />
      <ActionButton
        label="Assign anyway"
        variant="outline"
        tone="danger"
        isLoading={state.isPending}
        onPress={handleConfirm}
      />
    </Stack>
  );
}

/**
 * Asks before saving despite conflicts. `sheet` is from `useSheet`, with the value
 * `{ conflicts, assignment, onConfirm }`. `safeLabel` names the choice that saves nothing.
 */
export function ConflictSheet({ sheet, directory, safeLabel }) {
  const { timeZone } = useSession();
  const today = useToday();
  if (!sheet.value) return null;

  const { conflicts, assignment, onConfirm } = sheet.value;
  const resources = [...new Set(conflicts.map(getResourceId))].map(directory.getResource);
  const areSeveral = resources.length > 1;
  const title = `${joinNames(resources.map(({ shortName }) => shortName))} ${areSeveral ? 'aren’t' : 'isn’t'} free`;
  return (
    <ModalSheet {...sheet.props} icon="warning" tone="danger" title={title} subtitle="Check before you save">
      <InsetPanel style={{ padding: 0 }}>
        <ListRow
          leading={<ResourceAvatar resource={resources[0]} size={40} isTinted />}
          title={joinNames(resources.map(({ name }) => name))}
          subtitle={[
            assignment.projectId && directory.getTitle(assignment),
            formatSlot(assignment, timeZone, today),
          ]
            .filter(Boolean)
            .join(' · ')}
        />
      </InsetPanel>
      <ConflictBanners conflicts={conflicts} directory={directory} showsNames={areSeveral} />
      <AppText isSecondary>
        If you assign anyway, the booking stays red on the calendar until the conflict is gone.
      </AppText>
      <ConflictActions safeLabel={safeLabel} onConfirm={onConfirm} onClose={sheet.close} />
    </ModalSheet>
  );
}
