import { BarcodeScanner } from '../../features/inventory';

/** Reads a barcode for the material form below it. */
export function BarcodeCaptureScreen({ navigation }) {
  return (
    <BarcodeScanner
      hint="It is added to this material."
      onCode={(code) => navigation.popTo('MaterialForm', { scan: { code } }, { merge: true })}
    />
  );
}
