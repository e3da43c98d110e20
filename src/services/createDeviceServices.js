import { BottomSheetTextInput } from '@gorhom/bottom-sheet';

import { camera } from './camera';
import { crypto } from './crypto';
import { documentPicker } from './documentPicker';
import { haptics } from './haptics';
import { linking } from './linking';
import { locale } from './locale';
import { createNetwork } from './network';
import { screenReader } from './screenReader';
import { secureStore } from './secureStore';
import { sharing } from './sharing';

/** Returns everything through which the app reaches the phone and the server at `apiUrl`. */
export function createDeviceServices(apiUrl) {
  return {
    apiUrl,
    httpAdapter: 'xhr',
    WebSocket,
    SheetTextInput: BottomSheetTextInput,
    camera,
    crypto,
    documentPicker,
    haptics,
    linking,
    locale,
    network: createNetwork(apiUrl),
    screenReader,
    secureStore,
    sharing,
  };
}
