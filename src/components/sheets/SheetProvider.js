import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { createContext, use, useEffect, useId, useMemo, useState } from 'react';
import { View } from 'react-native';

import { useServices } from '../../runtime';

const SheetStackContext = createContext(null);

/**
 * Hosts the sheets, and keeps a screen reader out of `children` while one is open. `aria-modal` does not
 * do that: a `View` ignores it on iOS, and Android has no equivalent.
 */
export function SheetProvider({ children }) {
  const isScreenReaderEnabled = useServices().screenReader.useIsEnabled();
  const [openSheetIds, setOpenSheetIds] = useState([]);
  const stack = useMemo(
    () => ({ isScreenReaderEnabled, openSheetIds, setOpenSheetIds }),
    [isScreenReaderEnabled, openSheetIds],
  );
  return (
    <SheetStackContext value={stack}>
      <BottomSheetModalProvider>
        <View collapsable={false} aria-hidden={openSheetIds.length > 0} style={{ flex: 1 }}>
          {children}
        </View>
      </BottomSheetModalProvider>
    </SheetStackContext>
  );
}

/** While a screen reader is on, registers a sheet that `isOpen`. Returns true if a later sheet covers it. */
export function useIsSheetCovered(isOpen) {
  const id = useId();
  const { isScreenReaderEnabled, openSheetIds, setOpenSheetIds } = use(SheetStackContext);
  useEffect(() => {
    if (!isOpen || !isScreenReaderEnabled) return undefined;
    setOpenSheetIds((ids) => [...ids, id]);
    return () => setOpenSheetIds((ids) => ids.filter((openId) => openId !== id));
  }, [id, isOpen, isScreenReaderEnabled, setOpenSheetIds]);
  return openSheetIds.slice(0, -1).includes(id);
}
