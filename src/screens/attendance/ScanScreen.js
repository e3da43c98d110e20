import { useState } from 'react';

import { showToast, useSheet } from '../../components';
import { ScanForecast, ScanProblemSheet, useScan } from '../../features/attendance';
import { CodeScanner } from '../../features/camera';
import { openTab } from '../../navigation/openTab';
import { useServices } from '../../runtime';

export function ScanScreen({ navigation }) {
  const { haptics } = useServices();
  const { status, submitScan } = useScan();
  const problemSheet = useSheet();
  // While a scan is being saved, the screen keeps the status from before it.
  const [statusAtScan, setStatusAtScan] = useState(null);
  const isSaving = statusAtScan !== null;

  // The user can close the screen while a scan is being saved. Its outcome must still reach them.
  function showProblem(problem) {
    haptics.signalError();
    if (problem.error && !navigation.isFocused())
      showToast('Your scan wasn’t recorded. Please scan again.', { icon: 'alert-circle' });
    problemSheet.open(problem);
    setStatusAtScan(null);
  }

  function showConfirmation(event) {
    haptics.signalSuccess();
    if (navigation.isFocused()) navigation.replace('ScanConfirmation', { event });
    else navigation.navigate('ScanConfirmation', { event });
  }

  async function handleCode(payload) {
    setStatusAtScan(status);
    haptics.signalImpact();
    try {
      const event = await submitScan(payload);
      if (event.isDuplicateScan) showProblem({ repeatedEvent: event });
      else showConfirmation(event);
    } catch (error) {
      showProblem({ error });
    }
  }

  return (
    <>
      <CodeScanner
        title="Scan"
        heading={isSaving ? 'Got it' : 'Point at the site code'}
        hint={isSaving ? 'Saving your scan…' : 'Hold it inside the frame'}
        permissionTitle="Allow the camera to clock in"
        permissionText="Shiftyard uses the camera to read the site code."
        isPaused={isSaving || problemSheet.isVisible}
        hasError={problemSheet.isVisible && Boolean(problemSheet.value.error)}
        footer={<ScanForecast status={statusAtScan ?? status} />}
        onCode={handleCode}
      />
      <ScanProblemSheet
        {...problemSheet.props}
        problem={problemSheet.value}
        onLeave={() => openTab(navigation, 'Home')}
      />
    </>
  );
}
