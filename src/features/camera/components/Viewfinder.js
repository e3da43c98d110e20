import { StatusBar } from 'expo-status-bar';
import { useEffect, useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppBar, AppText, IconButton, Stack } from '../../../components';
import { useIsScreenFocused } from '../../../lib/useIsScreenFocused';
import { useIsForeground, useServices } from '../../../runtime';
import { makeStyles, SCREEN_MARGIN } from '../../../theme';
import { ViewfinderFrame } from './ViewfinderFrame';

const MAX_FRAME_SIZE = 280;
const FRAME_HEIGHT_FRACTION = 0.34;

/** The camera reports a code with every frame. This passes on each code once, until `isReading` restarts. */
function useSingleRead(onCode, isReading) {
  const stateRef = useRef({ isHandling: false, lastCode: null });
  useEffect(() => {
    if (isReading) stateRef.current.lastCode = null;
  }, [isReading]);

  async function handleCode(code) {
    const state = stateRef.current;
    if (state.isHandling || code === state.lastCode) return;
    Object.assign(state, { isHandling: true, lastCode: code });
    try {
      await onCode(code);
    } finally {
      state.isHandling = false;
    }
  }

  return isReading ? handleCode : undefined;
}

export function Viewfinder({
  title,
  heading,
  hint,
  footer,
  isPaused,
  hasError,
  readsProductBarcodes,
  onCode,
  onCameraError,
}) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const frameSize = Math.min(
    MAX_FRAME_SIZE,
    Math.round(useWindowDimensions().height * FRAME_HEIGHT_FRACTION),
  );
  const { Scanner } = useServices().camera;
  const [isTorchOn, setIsTorchOn] = useState(false);
  const isFocused = useIsScreenFocused();
  const isOnScreen = useIsForeground() && isFocused;
  const handleCode = useSingleRead(onCode, isOnScreen && !isPaused);

  return (
    <View style={styles.screen}>
      {isFocused && <StatusBar style="light" />}
      {isOnScreen && (
        <Scanner
          style={StyleSheet.absoluteFill}
          isTorchOn={isTorchOn}
          readsProductBarcodes={readsProductBarcodes}
          onCode={handleCode}
          onError={onCameraError}
        />
      )}
      <View style={[styles.top, { paddingTop: insets.top }]}>
        <AppBar title={title} kind="close" />
        <Stack gap={4} aria-live="polite" style={styles.instructions}>
          <AppText variant="title" align="center">
            {heading}
          </AppText>
          <AppText align="center">{hint}</AppText>
        </Stack>
      </View>
      <View style={styles.middle}>
        <View style={styles.side} />
        <ViewfinderFrame size={frameSize} hasError={hasError} />
        <View style={styles.side} />
      </View>
      <View style={[styles.bottom, { paddingBottom: SCREEN_MARGIN + insets.bottom }]}>
        <Stack gap={8} align="center" style={styles.torch}>
          <IconButton
            role="switch"
            aria-checked={isTorchOn}
            label="Torch"
            icon="flashlight"
            size={64}
            variant={isTorchOn ? 'primary' : 'muted'}
            style={!isTorchOn && styles.torchOff}
            onPress={() => setIsTorchOn(!isTorchOn)}
          />
          <AppText variant="label" aria-hidden>
            Torch
          </AppText>
        </Stack>
        {footer}
      </View>
    </View>
  );
}

const useStyles = makeStyles((theme) => ({
  screen: { flex: 1, backgroundColor: theme.colorBackground },
  top: { flexGrow: 1, backgroundColor: theme.colorScrim },
  instructions: { flexGrow: 1, justifyContent: 'center', padding: SCREEN_MARGIN },
  middle: { flexDirection: 'row', pointerEvents: 'none' },
  side: { flex: 1, backgroundColor: theme.colorScrim },
  bottom: { flexGrow: 1, paddingHorizontal: SCREEN_MARGIN, backgroundColor: theme.colorScrim },
  torchOff: { backgroundColor: theme.colorSurfaceRaised },
  torch: { flexGrow: 1, justifyContent: 'center', paddingVertical: 12 },
}));
