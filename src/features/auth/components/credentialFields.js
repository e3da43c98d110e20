import { StyleSheet } from 'react-native';

import { FormField, TextField } from '../../../components';
import { EMAIL_RULES, requireValue } from '../../../lib/fieldRules';
import { FONT_FAMILIES } from '../../../theme';
import { CODE_RULES, formatCode, parseCode } from '../lib/accessCode';

const MIN_PASSWORD_LENGTH = 8;
const SHORT_PASSWORD_MESSAGE = `Use at least ${MIN_PASSWORD_LENGTH} characters.`;

export function EmailField(props) {
  return (
    <FormField
      name="email"
      label="E-mail"
      kind="email"
      icon="mail-outline"
      autoComplete="email"
      textContentType="username"
      rules={requireValue('Enter your e-mail address.', EMAIL_RULES)}
      {...props}
    />
  );
}

export function PasswordField(props) {
  return (
    <FormField
      kind="password"
      icon="lock-closed-outline"
      autoComplete="current-password"
      rules={{ required: 'Enter your password.' }}
      {...props}
    />
  );
}

export function NewPasswordField(props) {
  return (
    <PasswordField
      autoComplete="new-password"
      placeholder={`At least ${MIN_PASSWORD_LENGTH} characters`}
      rules={{
        required: SHORT_PASSWORD_MESSAGE,
        minLength: { value: MIN_PASSWORD_LENGTH, message: SHORT_PASSWORD_MESSAGE },
      }}
      {...props}
    />
  );
}

function CodeInput({ value, onChange, ...props }) {
  return (
    <TextField
      kind="code"
      autoComplete="one-time-code"
      placeholder="•••• ••••"
      maxFontSizeMultiplier={1.2}
      inputStyle={styles.code}
      value={formatCode(value)}
      onChange={(text) => onChange(parseCode(text))}
      {...props}
    />
  );
}

/** An invite or reset code. */
export function CodeField(props) {
  return <FormField as={CodeInput} rules={CODE_RULES} {...props} />;
}

const styles = StyleSheet.create({
  code: {
    minHeight: 60,
    fontFamily: FONT_FAMILIES[700],
    fontSize: 22,
    letterSpacing: 8,
    textAlign: 'center',
  },
});
