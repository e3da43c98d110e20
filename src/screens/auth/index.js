import { ForgotPasswordScreen } from './ForgotPasswordScreen';
import { ResetPasswordScreen } from './ResetPasswordScreen';
import { SignInScreen } from './SignInScreen';
import { SignUpScreen } from './SignUpScreen';

export const authArea = {
  routes: [
    { name: 'SignIn', authStatus: 'signedOut', Component: SignInScreen },
    { name: 'SignUp', authStatus: 'signedOut', Component: SignUpScreen },
    { name: 'ForgotPassword', authStatus: 'signedOut', Component: ForgotPasswordScreen },
    { name: 'ResetPassword', authStatus: 'signedOut', Component: ResetPasswordScreen },
  ],
};
