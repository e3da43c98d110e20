import { act } from '@testing-library/react-native';
import { AppState, BackHandler } from 'react-native';

// The presets' AppState and BackHandler emit nothing, so their listeners are recorded here.
function recordListeners(emitter) {
  const listeners = new Set();
  beforeEach(() => {
    listeners.clear();
    jest.spyOn(emitter, 'addEventListener').mockImplementation((eventName, listener) => {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    });
  });
  return listeners;
}

const appStateListeners = recordListeners(AppState);
const backListeners = recordListeners(BackHandler);

/** `state` is `active`, `inactive` or `background`. */
export const emitAppState = (state) =>
  act(async () => appStateListeners.forEach((listener) => listener(state)));

/** As on Android, the newest listener runs first, and one that returns true ends the event. */
export const pressBackButton = () =>
  act(async () => void [...backListeners].reverse().some((listener) => listener()));
