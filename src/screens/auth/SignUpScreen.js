import { usePreventRemove } from '@react-navigation/native';
import { useForm } from 'react-hook-form';

import { DiscardSheet, FormField, Row, SegmentedControl, SubmitButton, useSheet } from '../../components';
import { AuthScreen, CodeField, EmailField, NewPasswordField, useAuth } from '../../features/auth';
import {
  CompanyNameField,
  CurrencyField,
  getRegionDefaults,
  TIME_ZONE_RULES,
  TimeZoneField,
} from '../../features/company';
import { NameField } from '../../features/team';
import { useServices } from '../../runtime';

const MODE_OPTIONS = [
  { value: 'company', label: 'Create company' },
  { value: 'invite', label: 'Use invite code' },
];

const TEXTS_BY_MODE = {
  company: {
    title: 'Set up your company',
    text: 'You’ll be its admin, and invite your crew next.',
    submitLabel: 'Create company',
  },
  invite: {
    title: 'Join your team',
    text: 'Enter the 8-character code from your admin.',
    submitLabel: 'Join company',
  },
};

export function SignUpScreen({ navigation, route }) {
  const { mode } = route.params;
  const isJoining = mode === 'invite';
  const { title, text, submitLabel } = TEXTS_BY_MODE[mode];
  const { signUp } = useAuth();
  const { locale } = useServices();
  const discardSheet = useSheet();
  const form = useForm({
    defaultValues: {
      inviteCode: '',
      companyName: '',
      name: '',
      email: '',
      password: '',
      ...getRegionDefaults(locale),
    },
  });
  usePreventRemove(form.formState.isDirty, ({ data }) => discardSheet.open(data.action));

  function handleSubmit({ inviteCode, companyName, timeZone, currency, ...account }) {
    return signUp(isJoining ? { ...account, inviteCode } : { ...account, companyName, timeZone, currency });
  }

  const getNextFieldProps = (name) => ({
    returnKeyType: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: () => form.setFocus(name),
  });

  return (
    <AuthScreen
      title={title}
      text={text}
      actions={<SubmitButton form={form} label={submitLabel} onSubmit={handleSubmit} />}
    >
      <SegmentedControl
        options={MODE_OPTIONS}
        value={mode}
        onChange={(nextMode) => navigation.setParams({ mode: nextMode })}
      />
      {isJoining ? (
        <CodeField form={form} name="inviteCode" label="Invite code" {...getNextFieldProps('name')} />
      ) : (
        <CompanyNameField form={form} name="companyName" {...getNextFieldProps('name')} />
      )}
      <NameField form={form} label="Your name" autoComplete="name" {...getNextFieldProps('email')} />
      <EmailField form={form} {...getNextFieldProps('password')} />
      <NewPasswordField form={form} name="password" label="Password" />
      {!isJoining && (
        <Row gap={8} align="flex-start">
          <FormField
            form={form}
            name="timeZone"
            as={TimeZoneField}
            rules={TIME_ZONE_RULES}
            icon={null}
            style={{ flex: 1 }}
          />
          <FormField form={form} name="currency" as={CurrencyField} icon={null} style={{ flex: 1 }} />
        </Row>
      )}
      <DiscardSheet {...discardSheet.props} onConfirm={() => navigation.dispatch(discardSheet.value)} />
    </AuthScreen>
  );
}
