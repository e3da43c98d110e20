import { useForm } from 'react-hook-form';

import { ActionButton, createSubmitHandler, SubmitButton } from '../../components';
import { AuthScreen, EmailField, useAuth } from '../../features/auth';

export function ForgotPasswordScreen({ navigation, route }) {
  const { requestPasswordReset } = useAuth();
  const form = useForm({ defaultValues: { email: route.params.email } });

  async function handleSubmit({ email }) {
    const { isEmailEnabled } = await requestPasswordReset(email);
    navigation.navigate('ResetPassword', { email, isEmailEnabled });
  }

  const actions = (
    <>
      <SubmitButton form={form} label="Send code" onSubmit={handleSubmit} />
      <ActionButton
        variant="muted"
        label="I have a code"
        onPress={() => navigation.navigate('ResetPassword', form.getValues())}
      />
    </>
  );
  return (
    <AuthScreen
      title="Forgot your password?"
      text="We’ll e-mail you a code to choose a new one."
      actions={actions}
    >
      <EmailField
        form={form}
        hint="No access to it? Your admin can give you a code."
        returnKeyType="send"
        onSubmitEditing={createSubmitHandler(form, handleSubmit)}
      />
    </AuthScreen>
  );
}
