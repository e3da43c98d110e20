import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { AppText, ModalSheet, SubmitButton } from '../../../components';
import { getFirstName } from '../../member';
import { useMemberActions } from '../hooks/useMemberActions';
import { formatResetMessage } from '../lib/shareTexts';
import { CodePanel } from './CodePanel';

export function ResetCodeSheet({ member, ...sheetProps }) {
  const { createResetCode } = useMemberActions();
  const [resetCode, setResetCode] = useState(null);
  const form = useForm();
  return (
    <ModalSheet {...sheetProps} icon="key" title="Reset password" subtitle={member.name}>
      <AppText isSecondary>
        Give the code only to {getFirstName(member.name)}. They tap “Forgot password?”, then “I have a code”,
        and choose a new password.
      </AppText>
      {resetCode ? (
        <CodePanel {...resetCode} shareText={formatResetMessage(resetCode.code)} />
      ) : (
        <SubmitButton
          form={form}
          label="Create reset code"
          onSubmit={async () => setResetCode(await createResetCode(member.id))}
        />
      )}
    </ModalSheet>
  );
}
