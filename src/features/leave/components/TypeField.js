import { SegmentedControl } from '../../../components';
import { LEAVE_TYPES } from '../lib/appearance';

export function TypeField({ value, onChange }) {
  const options = Object.entries(LEAVE_TYPES).map(([type, { label, icon }]) => ({
    value: type,
    label,
    icon: type === value ? icon : `${icon}-outline`,
  }));
  return <SegmentedControl isOnBackground options={options} value={value} onChange={onChange} />;
}
