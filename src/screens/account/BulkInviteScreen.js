import { useState } from 'react';
import { useForm } from 'react-hook-form';

import {
  ActionButton,
  FormField,
  FormScreen,
  InlineBanner,
  RowGroup,
  Screen,
  ScreenScroll,
  showErrorToast,
} from '../../components';
import { formatInviteList, InviteRow, RoleField, useInviteActions } from '../../features/team';
import { requireValue } from '../../lib/fieldRules';
import { formatCount } from '../../lib/numbers';
import { useServices, useSession } from '../../runtime';

function AddressForm({ initialRole, onCreated }) {
  const { createInviteBatch } = useInviteActions();
  const form = useForm({ defaultValues: { role: initialRole, addresses: '' } });
  return (
    <FormScreen
      title="Invite a crew"
      form={form}
      submitLabel="Invite everyone"
      onSubmit={createInviteBatch}
      onSaved={onCreated}
    >
      <FormField form={form} name="role" as={RoleField} isOnBackground />
      <FormField
        form={form}
        name="addresses"
        label="E-mail addresses"
        kind="multiline"
        autoCapitalize="none"
        autoCorrect={false}
        placeholder={'tom@example.com\npriya@example.com'}
        inputStyle={{ minHeight: 180, maxHeight: 260 }}
        hint="Paste up to 200, from an e-mail or a spreadsheet. Each person gets their own code."
        rules={requireValue('Paste at least one e-mail address.')}
      />
    </FormScreen>
  );
}

function BatchResult({ batch: { invites, memberAddresses, isEmailEnabled } }) {
  const { company } = useSession();
  const { sharing } = useServices();
  const hasInvites = invites.length > 0;
  const shareList = () => sharing.shareText(formatInviteList(company.name, invites)).catch(showErrorToast);
  return (
    <Screen
      title="Invite a crew"
      kind="close"
      footer={hasInvites && <ActionButton icon="share-social" label="Share list" onPress={shareList} />}
    >
      <ScreenScroll>
        {hasInvites && (
          <InlineBanner
            tone="success"
            title={`${formatCount(invites.length, 'person', 'people')} invited`}
            text={
              isEmailEnabled
                ? 'Each gets their code by e-mail. It works for 7 days.'
                : 'No e-mail is sent, so share the list. The codes work for 7 days.'
            }
          />
        )}
        {memberAddresses.length > 0 && (
          <InlineBanner title="Already in your company" text={memberAddresses.join(', ')} />
        )}
        {hasInvites && (
          <RowGroup>
            {invites.map((invite) => (
              <InviteRow key={invite.id} invite={invite} />
            ))}
          </RowGroup>
        )}
      </ScreenScroll>
    </Screen>
  );
}

export function BulkInviteScreen({ route }) {
  const [batch, setBatch] = useState(null);
  return batch ? (
    <BatchResult batch={batch} />
  ) : (
    <AddressForm initialRole={route.params.role} onCreated={setBatch} />
  );
}
