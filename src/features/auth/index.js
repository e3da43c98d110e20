export { AuthScreen } from './components/AuthScreen';
export { ChangePasswordSheet } from './components/ChangePasswordSheet';
export { CodeField, EmailField, NewPasswordField, PasswordField } from './components/credentialFields';
export { SignInHero } from './components/SignInHero';
export { useAuth } from './hooks/useAuth';
export { formatCode } from './lib/accessCode';
export { AUTH_SCREEN_MARGIN } from './lib/layout';
