import Ionicons from '@expo/vector-icons/Ionicons';
import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';

import { ToastHost } from './components';
import { RecoveryBoundary } from './navigation/RecoveryBoundary';
import { RootNavigator } from './navigation/RootNavigator';
import { createRuntime } from './runtime/createRuntime';
import { RuntimeContext } from './runtime/RuntimeContext';
import { darkTheme, FONT_ASSETS, lightTheme } from './theme';

SplashScreen.preventAutoHideAsync();

/** `services` come from the entry point. `initialNavigationState` opens the app on another screen than Home. */
export function App({ services, initialNavigationState }) {
  const [runtime] = useState(() => createRuntime(services));
  const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme;
  const [areFontsLoaded, fontError] = useFonts({ ...FONT_ASSETS, ...Ionicons.font });
  useEffect(() => runtime.start(), [runtime]);
  if (!areFontsLoaded && !fontError) return null;

  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: theme.colorBackground }}>
      <SafeAreaProvider>
        <RuntimeContext value={runtime}>
          <StoreProvider store={runtime.store}>
            <QueryClientProvider client={runtime.queryClient}>
              <PaperProvider theme={theme}>
                <StatusBar style="auto" />
                <RecoveryBoundary>
                  <RootNavigator initialState={initialNavigationState} onReady={SplashScreen.hide} />
                </RecoveryBoundary>
                <ToastHost />
              </PaperProvider>
            </QueryClientProvider>
          </StoreProvider>
        </RuntimeContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
