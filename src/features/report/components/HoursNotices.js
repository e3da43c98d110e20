import { useNavigation } from '@react-navigation/native';

import { InlineBanner } from '../../../components';
import { formatDuration } from '../../../lib/dates';
import { describeAutoClosed, describeOpenSessions } from '../lib/sessionFlags';

/** Says which hours of `report` may still change. */
export function HoursNotices({ report }) {
  const navigation = useNavigation();
  const { flags, unconfirmedSeconds, openSessionCount } = report;
  return (
    <>
      {flags.unconfirmedCount > 0 && (
        <InlineBanner
          tone="warning"
          title={describeAutoClosed(flags.unconfirmedCount)}
          text={`${formatDuration(unconfirmedSeconds)} still to confirm`}
          onPress={() => navigation.navigate('TimesheetReview')}
        />
      )}
      {openSessionCount > 0 && (
        <InlineBanner
          icon="time"
          title={describeOpenSessions(openSessionCount)}
          text="Their hours count once they clock out"
          onPress={() => navigation.navigate('OnSiteNow')}
        />
      )}
    </>
  );
}
