import { InsetPanel, StepIndicator } from '../../../components';
import { useFormatInstant } from '../hooks/useFormatInstant';
import { listSteps } from '../lib/timeline';

export function RequestSteps({ request, style }) {
  const formatInstant = useFormatInstant();
  return (
    <InsetPanel style={[{ paddingHorizontal: 4 }, style]}>
      <StepIndicator steps={listSteps(request, formatInstant)} />
    </InsetPanel>
  );
}
