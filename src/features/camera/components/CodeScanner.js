import { useState } from 'react';

import { Screen, StateView } from '../../../components';
import { useServices } from '../../../runtime';
import { darkTheme, ThemeProvider } from '../../../theme';
import { useCameraAccess } from '../hooks/useCameraAccess';
import { Viewfinder } from './Viewfinder';

/**
 * A whole screen that reads a code with the camera, or explains why it needs the camera.
 *
 * `onCode(text)` is called once per code, and not again before its promise has settled. The same code
 * is read again only after `isPaused` has been true. `title` is for the app bar, `heading` and `hint`
 * go above the frame, and `footer` below it. `hasError` turns the frame red. `permissionTitle` and
 * `permissionText` say what the camera is for. `readsProductBarcodes` adds EAN and the like to QR.
 */
export function CodeScanner({ permissionTitle, permissionText, ...viewfinderProps }) {
  const { linking } = useServices();
  const { permission, requestPermission } = useCameraAccess();
  const [hasCameraFailed, setHasCameraFailed] = useState(false);

  if (hasCameraFailed) {
    return (
      <Screen title={viewfinderProps.title} kind="close" hasSyncBanners={false}>
        <StateView
          icon="camera"
          title="The camera didn’t start"
          text="Close any other app that uses it, then try again."
          action={{ label: 'Try again', icon: 'refresh', onPress: () => setHasCameraFailed(false) }}
        />
      </Screen>
    );
  }
  if (permission?.granted) {
    return (
      <ThemeProvider theme={darkTheme}>
        <Viewfinder {...viewfinderProps} onCameraError={() => setHasCameraFailed(true)} />
      </ThemeProvider>
    );
  }
  const action = permission?.canAskAgain
    ? { label: 'Allow camera', icon: 'camera-outline', onPress: () => requestPermission() }
    : { label: 'Open Settings', icon: 'settings-outline', onPress: () => linking.openSettings() };
  return (
    <Screen title={viewfinderProps.title} kind="close" hasSyncBanners={false}>
      {permission && (
        <StateView
          icon="camera"
          title={permissionTitle}
          text={permission.canAskAgain ? permissionText : `${permissionText} Switch it on in Settings.`}
          action={action}
        />
      )}
    </Screen>
  );
}
