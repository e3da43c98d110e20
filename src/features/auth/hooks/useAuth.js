import { useApiMutation } from '../../../api';
import { useRuntime } from '../../../runtime';

/** The calls that need a password or a code. `signIn`, `signUp` and `resetPassword` also open the app. */
export function useAuth() {
  const mutate = useApiMutation();
  const { session } = useRuntime();
  const post = (url, data) => mutate({ method: 'POST', url, data });
  const startSession = async (url, data) => session.signIn(await post(url, data));

  return {
    signIn: (values) => startSession('/auth/login', values),
    /** @param {import('../../../api/schema').components['schemas']['SignUpInput']} values */
    signUp: (values) => startSession('/auth/signup', values),
    requestPasswordReset: (email) => post('/auth/forgot-password', { email }),
    resetPassword: (values) => startSession('/auth/reset-password', values),
    changePassword: (values) => post('/me/password', values),
  };
}
