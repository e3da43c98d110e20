import { useForm } from 'react-hook-form';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  ActionButton,
  AppText,
  createSubmitHandler,
  Row,
  Stack,
  SubmitButton,
  Touchable,
} from '../../components';
import { AUTH_SCREEN_MARGIN, EmailField, PasswordField, SignInHero, useAuth } from '../../features/auth';
import { makeStyles, radius, TOUCH_TARGET_SIZE } from '../../theme';

export function SignInScreen({ navigation }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { signIn } = useAuth();
  const form = useForm({ defaultValues: { email: '', password: '' } });
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <ScrollView bounces={false} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        <SignInHero />
        <Stack gap={16} style={[styles.card, { paddingBottom: 16 + insets.bottom }]}>
          <AppText variant="title" role="heading">
            Welcome back
          </AppText>
          <EmailField
            form={form}
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={() => form.setFocus('password')}
          />
          <View>
            <PasswordField
              form={form}
              name="password"
              label="Password"
              returnKeyType="go"
              onSubmitEditing={createSubmitHandler(form, signIn)}
            />
            <Touchable
              style={styles.link}
              onPress={() => navigation.navigate('ForgotPassword', { email: form.getValues('email') })}
            >
              <AppText variant="label" tone="primary">
                Forgot password?
              </AppText>
            </Touchable>
            <SubmitButton form={form} label="Sign in" onSubmit={signIn} />
          </View>
          <Row>
            <View style={styles.rule} />
            <AppText variant="caption" isSecondary>
              New to Shiftyard?
            </AppText>
            <View style={styles.rule} />
          </Row>
          <Row gap={8} wraps>
            <ActionButton
              variant="muted"
              isCompact
              label="Create company"
              style={styles.choice}
              onPress={() => navigation.navigate('SignUp', { mode: 'company' })}
            />
            <ActionButton
              variant="muted"
              isCompact
              label="Use invite code"
              style={styles.choice}
              onPress={() => navigation.navigate('SignUp', { mode: 'invite' })}
            />
          </Row>
        </Stack>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const useStyles = makeStyles((theme) => ({
  screen: { flex: 1, backgroundColor: theme.colorSurface },
  content: { flexGrow: 1 },
  card: {
    paddingTop: 24,
    paddingHorizontal: AUTH_SCREEN_MARGIN,
    borderTopLeftRadius: radius.hero,
    borderTopRightRadius: radius.hero,
    backgroundColor: theme.colorSurface,
  },
  link: {
    minHeight: TOUCH_TARGET_SIZE,
    alignSelf: 'flex-end',
    justifyContent: 'center',
    paddingHorizontal: 2,
  },
  rule: { flex: 1, height: 1, backgroundColor: theme.colorBorder },
  choice: { flexGrow: 1, paddingHorizontal: 6 },
}));
