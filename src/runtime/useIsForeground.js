import { focusManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

/** True while the app is open on the screen. */
export const useIsForeground = () =>
  useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
