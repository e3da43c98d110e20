import { useCallback, useState } from 'react';

/**
 * The state of one sheet. Spread `props` onto it. `open(value)` shows it for `value`, which stays set
 * while the sheet closes. `key` changes with each opening: give it to a sheet that holds a form.
 */
export function useSheet() {
  const [state, setState] = useState({ isVisible: false, value: undefined, key: 0 });
  const open = useCallback((value) => setState(({ key }) => ({ isVisible: true, value, key: key + 1 })), []);
  const close = useCallback(() => setState((current) => ({ ...current, isVisible: false })), []);
  return { ...state, open, close, props: { isVisible: state.isVisible, onClose: close } };
}
