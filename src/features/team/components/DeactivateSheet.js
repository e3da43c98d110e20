import { ConfirmSheet } from '../../../components';
import { useMemberActions } from '../hooks/useMemberActions';

export function DeactivateSheet({ member, ...sheetProps }) {
  const { updateMember } = useMemberActions();
  return (
    <ConfirmSheet
      {...sheetProps}
      icon="lock-closed"
      title="Deactivate this account?"
      subtitle={member.name}
      text="They are signed out at once, and scans still waiting on their phone can’t be sent. Their hours and records stay, and you can activate the account again."
      confirmLabel="Deactivate"
      isDestructive
      onConfirm={() => updateMember(member.id, { active: false })}
    />
  );
}
