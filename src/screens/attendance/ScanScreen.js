import { useState } from 'react';

import { useSheet } from '../../components';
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

  function showProblem(problem) {
    haptics.signalError();
    problemSheet.open(problem);
    setStatusAtScan(null);
  }

  async function handleCode(payload) {
    setStatusAtScan(status);
    haptics.signalImpact();
    try {
      const event = await submitScan(payload);
      if (event.isDuplicateScan) return showProblem({ repeatedEvent: event });
      haptics.signalSuccess();
      return navigation.replace('ScanConfirmation', { event });
    } catch (error) {
      return showProblem({ error });
    }
  }

  return (
    <>
      <CodeScanner
        title="Scan"
        heading={isSaving ? 'Got it' : 'Point at the site code'}
        hint={isSaving ? 'Saving your scan…' : 'Hold it inside the frame'}
        permissionTitle="Allow the camera to clock in"
        permissionText="Shiftyard uses the camera only to read the site code."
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
