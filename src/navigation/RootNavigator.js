import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useReducedMotion } from 'react-native-reanimated';
import { useSelector } from 'react-redux';

import { AreasContext, SectionSlot, SheetProvider } from '../components';
import { SessionProvider } from '../runtime/SessionContext';
import { useServerSync } from '../runtime/useServerSync';
import { AREAS } from '../screens/areas';
import { useTheme } from '../theme';
import { AccessGuard } from './AccessGuard';
import { MainTabs } from './MainTabs';

const Stack = createNativeStackNavigator();

const ROUTES = AREAS.flatMap((area) => area.routes ?? []);

// A modal is a card that slides up, because on iOS a native modal would cover sheets and toasts.
function getTransitionOptions({ isModal }, isMotionReduced) {
  const animation = isModal ? 'slide_from_bottom' : 'default';
  return { animation: isMotionReduced ? 'fade' : animation, gestureEnabled: !isModal };
}

function renderRoutes(authStatus, isMotionReduced) {
  return ROUTES.filter((route) => (route.authStatus ?? 'signedIn') === authStatus).map((route) => (
    <Stack.Screen
      key={route.name}
      name={route.name}
      component={route.Component}
      options={getTransitionOptions(route, isMotionReduced)}
      layout={({ children }) =>
        authStatus === 'signedIn' ? <AccessGuard route={route}>{children}</AccessGuard> : children
      }
    />
  ));
}

function SignedInStack() {
  const isMotionReduced = useReducedMotion();
  useServerSync();
  return (
    <AreasContext value={AREAS}>
      <SheetProvider>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Tabs" component={MainTabs} />
          {renderRoutes('signedIn', isMotionReduced)}
        </Stack.Navigator>
        <SectionSlot name="root" />
      </SheetProvider>
    </AreasContext>
  );
}

/** Each auth status has its own container, so that no screen or sheet outlives a sign-out. */
export function RootNavigator({ initialState, onReady }) {
  const { status, member, company } = useSelector((state) => state.auth);
  const theme = useTheme();
  const isMotionReduced = useReducedMotion();
  if (status === 'restoring') return null;
  return (
    <NavigationContainer
      key={status}
      theme={theme.navigation}
      initialState={initialState}
      onReady={onReady}
      documentTitle={{ enabled: false }}
    >
      {status === 'signedIn' ? (
        <SessionProvider member={member} company={company}>
          <SignedInStack />
        </SessionProvider>
      ) : (
        <SheetProvider>
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            {renderRoutes(status, isMotionReduced)}
          </Stack.Navigator>
        </SheetProvider>
      )}
    </NavigationContainer>
  );
}
