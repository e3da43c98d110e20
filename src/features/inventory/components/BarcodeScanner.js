import { CodeScanner } from '../../camera';

/** A whole screen that reads a material's barcode. Props go to `CodeScanner`. */
export function BarcodeScanner(props) {
  return (
    <CodeScanner
      title="Scan barcode"
      heading="Point at the barcode"
      permissionTitle="Scanning needs the camera"
      permissionText="Shiftyard uses it to read the barcode of a material."
      readsProductBarcodes
      {...props}
    />
  );
}
