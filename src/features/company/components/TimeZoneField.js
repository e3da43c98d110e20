import { SelectField } from '../../../components';
import { formatTimeZone, TIME_ZONE_OPTIONS } from '../lib/region';

/** `value` may be an older name that the options lack, such as "Asia/Calcutta". */
export function TimeZoneField(props) {
  const selectedOption = { value: props.value, label: formatTimeZone(props.value) };
  return (
    <SelectField
      label="Time zone"
      icon="globe-outline"
      options={TIME_ZONE_OPTIONS}
      selectedOption={selectedOption}
      {...props}
    />
  );
}
