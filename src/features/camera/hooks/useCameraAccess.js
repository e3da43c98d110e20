import { useEffect, useEffectEvent } from 'react';

import { useIsForeground, useServices } from '../../../runtime';

/**
 * Asks for the camera on first use, and checks again whenever the app returns to the foreground, as
 * from Settings. `permission` is null until the phone has answered.
 */
export function useCameraAccess() {
  const { camera } = useServices();
  const [permission, requestPermission, reloadPermission] = camera.usePermission();
  const isForeground = useIsForeground();
  const isUndetermined = permission?.status === 'undetermined';
  const request = useEffectEvent(() => requestPermission());
  const reload = useEffectEvent(() => reloadPermission());

  useEffect(() => {
    if (isUndetermined) request();
  }, [isUndetermined]);

  useEffect(() => {
    if (isForeground) reload();
  }, [isForeground]);

  return { permission, requestPermission };
}
