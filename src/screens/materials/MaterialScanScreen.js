import { ActionButton, AppText, ModalSheet, showErrorToast, Stack, useSheet } from '../../components';
import { BarcodeScanner, LogMovementSheet, useBarcodeLookup } from '../../features/inventory';
import { useIsOnline } from '../../offline';
import { useServices, useSession } from '../../runtime';

function UnknownBarcodeSheet({ code, onCreateMaterial, ...sheetProps }) {
  const { canManage } = useSession();
  const isOnline = useIsOnline();
  const advice = canManage
    ? 'Add it as a new material, or edit an existing one to give it this barcode.'
    : 'Find the material by its name, and ask a manager to add the barcode.';
  return (
    <ModalSheet {...sheetProps} icon="barcode" tone="warning" title="Unknown barcode" subtitle={code}>
      <AppText isSecondary>
        {isOnline ? 'No material has this barcode.' : 'No material on this phone has this barcode.'} {advice}
      </AppText>
      <Stack gap={8}>
        {canManage && <ActionButton label="Add as a new material" onPress={onCreateMaterial} />}
        <ActionButton variant="outline" label="Scan again" onPress={sheetProps.onClose} />
      </Stack>
    </ModalSheet>
  );
}

/** Finds a material by its barcode and logs a movement of it. */
export function MaterialScanScreen({ navigation }) {
  const { haptics } = useServices();
  const findMaterial = useBarcodeLookup();
  const logSheet = useSheet();
  const unknownSheet = useSheet();

  async function handleCode(code) {
    const material = await findMaterial(code);
    if (material) {
      haptics.signalImpact();
      logSheet.open(material);
    } else {
      haptics.signalError();
      unknownSheet.open(code);
    }
  }

  // The barcode is still in front of the camera, and would open the sheet again.
  function closeLogSheet() {
    logSheet.close();
    navigation.goBack();
  }

  function createMaterial() {
    unknownSheet.close();
    navigation.replace('MaterialForm', { scan: { code: unknownSheet.value } });
  }

  return (
    <>
      <BarcodeScanner
        hint="Then log what you used or received."
        isPaused={logSheet.key > 0 || unknownSheet.isVisible}
        hasError={unknownSheet.isVisible}
        onCode={(code) => handleCode(code).catch(showErrorToast)}
      />
      {logSheet.value && (
        <LogMovementSheet isVisible={logSheet.isVisible} onClose={closeLogSheet} material={logSheet.value} />
      )}
      <UnknownBarcodeSheet
        {...unknownSheet.props}
        code={unknownSheet.value}
        onCreateMaterial={createMaterial}
      />
    </>
  );
}
