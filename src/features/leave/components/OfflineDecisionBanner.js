import { InlineBanner } from '../../../components';
import { useIsOnline } from '../../../offline';

export function OfflineDecisionBanner() {
  return useIsOnline() ? null : (
    <InlineBanner icon="cloud-offline" title="Leave decisions need a connection" />
  );
}
