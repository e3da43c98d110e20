import { NavigationContext } from '@react-navigation/native';
import { use, useCallback, useSyncExternalStore } from 'react';

/** Like React Navigation's `useIsFocused`, but true outside a screen, as in a sheet. */
export function useIsScreenFocused() {
  const navigation = use(NavigationContext);
  const subscribe = useCallback(
    (onChange) => {
      const unsubscribers = ['focus', 'blur'].map((event) => navigation?.addListener(event, onChange));
      return () => unsubscribers.forEach((unsubscribe) => unsubscribe?.());
    },
    [navigation],
  );
  return useSyncExternalStore(subscribe, () => navigation?.isFocused() ?? true);
}
