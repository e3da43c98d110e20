import { useNavigation } from '@react-navigation/native';

import { Screen, StateView } from '../components';
import { useSession } from '../runtime';
import { openTab } from './openTab';

/** Replaces an open screen once the member's role or the company's modules no longer allow its `route`. */
export function AccessGuard({ route, children }) {
  const navigation = useNavigation();
  const { canAccess } = useSession();
  if (canAccess(route)) return children;

  const audience = route.roles?.includes('manager') ? 'managers' : 'admins';
  const title = canAccess({ modules: route.modules }) ? `This is for ${audience}` : 'This is switched off';
  return (
    <Screen title={route.title}>
      <StateView
        isNeutral
        icon="lock-closed"
        title={title}
        text="Ask your company admin if you need to see it."
        action={{ label: 'Back to Home', onPress: () => openTab(navigation, 'Home') }}
      />
    </Screen>
  );
}
