import { CameraView, useCameraPermissions } from 'expo-camera';

const PRODUCT_BARCODE_TYPES = [
  'ean13',
  'ean8',
  'upc_a',
  'upc_e',
  'code128',
  'code39',
  'itf14',
  'datamatrix',
  'qr',
];

/**
 * Calls `onCode(text)` for every frame that shows a code, and reads none while `onCode` is undefined.
 * Calls `onError` if the camera does not start.
 */
function Scanner({ onCode, onError, isTorchOn, readsProductBarcodes, style }) {
  return (
    <CameraView
      style={style}
      facing="back"
      onMountError={onError}
      enableTorch={isTorchOn}
      barcodeScannerSettings={{ barcodeTypes: readsProductBarcodes ? PRODUCT_BARCODE_TYPES : ['qr'] }}
      onBarcodeScanned={onCode && ((result) => onCode(result.data))}
    />
  );
}

/** `usePermission()` returns `[permission, requestPermission, reloadPermission]`, as expo-camera's hook does. */
export const camera = { Scanner, usePermission: useCameraPermissions };
