import { StepIndicator } from '../../../components';

const STEP_LABELS = { file: 'File', columns: 'Columns', preview: 'Preview', result: 'Done' };

export function ImportSteps({ step }) {
  const currentIndex = Object.keys(STEP_LABELS).indexOf(step);
  const steps = Object.values(STEP_LABELS).map((label, index) => ({
    label,
    ...(index === currentIndex && { tone: 'primary', icon: 'ellipse', isCurrent: true }),
    ...((index < currentIndex || step === 'result') && { tone: 'success', icon: 'checkmark' }),
  }));
  return <StepIndicator steps={steps} />;
}
