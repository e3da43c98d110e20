import { useNavigation } from '@react-navigation/native';
import { shallowEqual, useSelector } from 'react-redux';

import { formatCount } from '../../lib/numbers';
import { ChangeStatus, useIsOnline, useWaitingChangeCount } from '../../offline';
import { useRuntime } from '../../runtime';
import { makeStyles, radius, useTheme } from '../../theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';
import { InlineBanner } from './InlineBanner';

export const CONFLICT_TITLES = {
  [ChangeStatus.Replaced]: 'A newer change replaced yours',
  [ChangeStatus.Overwrote]: 'Your change replaced someone else’s',
};

const PROBLEM_STATUSES = [ChangeStatus.Refused, ChangeStatus.Failed, ChangeStatus.NeedsConfirmation];

function OfflineBar({ onPress }) {
  const styles = useStyles();
  const color = useTheme().colorOnInverse;
  const waitingCount = useWaitingChangeCount();
  return (
    <Touchable onPress={onPress} style={styles.offlineBar}>
      <Icon name="cloud-offline" color={color} />
      <AppText variant="label" color={color} style={styles.offlineTitle}>
        You’re offline
      </AppText>
      {waitingCount > 0 && (
        <AppText variant="caption" color={color}>
          {formatCount(waitingCount, 'change')} waiting
        </AppText>
      )}
      <Icon name="chevron-forward" size={18} color={color} />
    </Touchable>
  );
}

function ProblemBanner({ changes, onPress }) {
  const [first] = changes;
  if (changes.every((change) => change.status === ChangeStatus.NeedsConfirmation)) {
    const title = `${formatCount(changes.length, 'change needs', 'changes need')} your confirmation`;
    return <InlineBanner tone="warning" title={title} text={first.label} onPress={onPress} />;
  }
  const title = `${formatCount(changes.length, 'change wasn’t', 'changes weren’t')} saved`;
  return (
    <InlineBanner
      tone="danger"
      title={title}
      text={`${first.label}: ${first.error.message}`}
      onPress={onPress}
    />
  );
}

/** What every screen says about the connection and the queue. */
export function SyncBanners() {
  const navigation = useNavigation();
  const { queue } = useRuntime();
  const isOnline = useIsOnline();
  const conflict = useSelector((state) => state.queue.find((change) => change.status in CONFLICT_TITLES));
  const problems = useSelector(
    (state) => state.queue.filter((change) => PROBLEM_STATUSES.includes(change.status)),
    shallowEqual,
  );
  const openWaitingChanges = () => navigation.navigate('WaitingChanges');
  return (
    <>
      {!isOnline && <OfflineBar onPress={openWaitingChanges} />}
      {problems.length > 0 && <ProblemBanner changes={problems} onPress={openWaitingChanges} />}
      {conflict && (
        <InlineBanner
          tone="warning"
          title={CONFLICT_TITLES[conflict.status]}
          text={conflict.label}
          action={{ label: 'Dismiss', onPress: () => queue.discard(conflict) }}
        />
      )}
    </>
  );
}

const useStyles = makeStyles((theme) => ({
  offlineBar: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 14,
    borderRadius: radius.field,
    backgroundColor: theme.colorInverse,
  },
  offlineTitle: { flex: 1 },
}));
