import { useForm } from 'react-hook-form';

import { InlineBanner, SubmitButton } from '../../components';
import { AuthScreen, CodeField, EmailField, NewPasswordField, useAuth } from '../../features/auth';

/** `isEmailEnabled` is the server's answer to a request for a code, and undefined if none was made. */
export function ResetPasswordScreen({ route }) {
  const { email, isEmailEnabled } = route.params;
  const { resetPassword } = useAuth();
  const form = useForm({ defaultValues: { email, code: '', newPassword: '' } });
  return (
    <AuthScreen
      title="Choose a new password"
      text="Enter the 8-character code from the e-mail or from your admin."
      actions={<SubmitButton form={form} label="Save and sign in" onSubmit={resetPassword} />}
    >
      {isEmailEnabled && (
        <InlineBanner
          tone="success"
          icon="mail"
          title="Check your inbox"
          text="If this address has an account, a code is on its way. It works for an hour."
        />
      )}
      {isEmailEnabled === false && (
        <InlineBanner
          tone="warning"
          title="Ask your admin for a code"
          text="Your company’s Shiftyard doesn’t send e-mail."
        />
      )}
      <CodeField form={form} name="code" label="Reset code" />
      <EmailField form={form} />
      <NewPasswordField form={form} name="newPassword" label="New password" />
    </AuthScreen>
  );
}
