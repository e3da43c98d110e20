import { useState } from 'react';
import { useForm } from 'react-hook-form';

import {
  ActionButton,
  ConfirmSheet,
  FormField,
  ModalSheet,
  showToast,
  Stack,
  SubmitButton,
  useSheet,
} from '../../../components';
import { useSession } from '../../../runtime';
import { ROLE_BADGES } from '../../member';
import { useInviteActions } from '../hooks/useInvites';
import { formatInviteMessage } from '../lib/shareTexts';
import { CodePanel } from './CodePanel';
import { RoleField } from './RoleField';

/** Shows `initialInvite`, or first creates an invite. `onInviteList(role)` opens the form for many people. */
export function InviteSheet({ initialInvite, onInviteList, ...sheetProps }) {
  const { company } = useSession();
  const { createInvite, revokeInvite } = useInviteActions();
  const [invite, setInvite] = useState(initialInvite);
  const form = useForm({ defaultValues: { role: 'employee' } });
  const revokeSheet = useSheet();

  async function handleRevoke() {
    await revokeInvite(invite.id);
    sheetProps.onClose();
    showToast('Code revoked');
  }

  function handleInviteList() {
    sheetProps.onClose();
    onInviteList(form.getValues('role'));
  }

  return (
    <>
      <ModalSheet
        {...sheetProps}
        icon="person-add"
        title={invite ? `${ROLE_BADGES[invite.role].label} invite` : 'Invite people'}
        subtitle={invite?.email ?? 'Each person needs their own code.'}
      >
        {invite ? (
          <>
            <CodePanel
              code={invite.code}
              expiresAt={invite.expiresAt}
              shareText={formatInviteMessage(company.name, invite)}
            />
            <ActionButton
              variant="text"
              tone="danger"
              isCompact
              label="Revoke code"
              onPress={() => revokeSheet.open()}
            />
          </>
        ) : (
          <>
            <FormField form={form} name="role" as={RoleField} />
            <Stack gap={8}>
              <SubmitButton
                form={form}
                label="Create code"
                onSubmit={async (values) => setInvite(await createInvite(values))}
              />
              <ActionButton
                variant="outline"
                icon="mail-outline"
                label="Paste a list of e-mails"
                onPress={handleInviteList}
              />
            </Stack>
          </>
        )}
      </ModalSheet>
      <ConfirmSheet
        {...revokeSheet.props}
        icon="close-circle"
        title="Revoke this code?"
        text="Nobody will be able to join with it."
        confirmLabel="Revoke"
        isDestructive
        onConfirm={handleRevoke}
      />
    </>
  );
}
