import { useForm } from 'react-hook-form';

import { FormSheet, showToast } from '../../../components';
import { useAuth } from '../hooks/useAuth';
import { NewPasswordField, PasswordField } from './credentialFields';

export function ChangePasswordSheet(sheetProps) {
  const { changePassword } = useAuth();
  const form = useForm({ defaultValues: { currentPassword: '', newPassword: '' } });

  async function handleSubmit(values) {
    await changePassword(values);
    showToast('Password changed');
  }

  return (
    <FormSheet
      {...sheetProps}
      icon="lock-closed"
      title="Change password"
      subtitle="Your other devices will be signed out."
      form={form}
      submitLabel="Save new password"
      onSubmit={handleSubmit}
    >
      <PasswordField form={form} name="currentPassword" label="Current password" />
      <NewPasswordField form={form} name="newPassword" label="New password" />
    </FormSheet>
  );
}
