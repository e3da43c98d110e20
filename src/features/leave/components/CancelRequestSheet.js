import { ConfirmSheet } from '../../../components';
import { useToday } from '../../../runtime';
import { useLeaveChanges } from '../hooks/useLeaveChanges';
import { formatPeriod } from '../lib/format';

/** Confirms cancelling the member's own pending request. `sheet` comes from `useSheet`, opened with the request. */
export function CancelRequestSheet({ sheet }) {
  const { cancelOwnRequest } = useLeaveChanges();
  const today = useToday();
  if (!sheet.value) return null;
  return (
    <ConfirmSheet
      {...sheet.props}
      icon="close-circle"
      title="Cancel this request?"
      subtitle={formatPeriod(sheet.value, today)}
      text="Managers will no longer see it. You can request the dates again."
      confirmLabel="Cancel request"
      cancelLabel="Keep request"
      isDestructive
      onConfirm={() => cancelOwnRequest(sheet.value)}
    />
  );
}
