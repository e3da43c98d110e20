import { StateView } from '../../../components';
import { formatCount } from '../../../lib/numbers';

export function ResultStep({ result: { createdCount, skippedCount }, noun }) {
  const skipped = skippedCount > 0 ? `${formatCount(skippedCount, 'row')} skipped. ` : '';
  return (
    <StateView
      icon="checkmark-circle"
      title={`${formatCount(createdCount, noun)} imported`}
      text={`${skipped}You can import this file again later: only new rows are added.`}
    />
  );
}
