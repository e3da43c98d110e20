import jsQR from 'jsqr';
import { useCallback, useState } from 'react';
import { View } from 'react-native';

async function decodeQrCode(file) {
  const bitmap = await createImageBitmap(file);
  const context = new OffscreenCanvas(bitmap.width, bitmap.height).getContext('2d');
  context.drawImage(bitmap, 0, 0);
  const { data, width, height } = context.getImageData(0, 0, bitmap.width, bitmap.height);
  return jsQR(data, width, height)?.data;
}

/** Reads a QR code from a picture instead of a camera: click the viewfinder to choose one. */
function Scanner({ onCode, style }) {
  async function handleChange({ target }) {
    const code = await decodeQrCode(target.files[0]);
    target.value = '';
    if (code) onCode?.(code);
  }
  return (
    <View style={[style, { backgroundColor: '#3A404B' }]}>
      <input
        type="file"
        accept="image/*"
        aria-label="Camera picture"
        onChange={handleChange}
        style={{ flex: 1, opacity: 0, cursor: 'pointer' }}
      />
    </View>
  );
}

function readPermission() {
  const granted = localStorage.getItem('dev.cameraPermission') !== 'denied';
  return { granted, status: granted ? 'granted' : 'denied', canAskAgain: false };
}

function usePermission() {
  const [permission, setPermission] = useState(readPermission);
  const reloadPermission = useCallback(async () => {
    const current = readPermission();
    setPermission(current);
    return current;
  }, []);
  return [permission, reloadPermission, reloadPermission];
}

export const camera = { Scanner, usePermission };
