import { useWatch } from 'react-hook-form';

import { FormField, SegmentedControl } from '../../../../components';
import { useSession } from '../../../../runtime';
import { AssetField } from '../../../asset';
import { MemberField } from '../../../member';

const KIND_OPTIONS = [
  { value: 'member', label: 'Person', icon: 'person' },
  { value: 'asset', label: 'Asset', icon: 'construct' },
];

const FIELDS = {
  member: { name: 'memberIds', label: 'Who', Picker: MemberField, missingMessage: 'Choose a person.' },
  asset: { name: 'assetIds', label: 'What', Picker: AssetField, missingMessage: 'Choose an asset.' },
};

/** Holds an array of IDs, also where only one can be picked. */
function IdListField({ Picker, isMultiple, value, onChange, ...props }) {
  if (isMultiple) return <Picker isMultiple value={value} onChange={onChange} {...props} />;
  return <Picker value={value[0]} onChange={(id) => onChange([id])} {...props} />;
}

/** A new assignment can have several people or assets. An edit can swap one for another of its kind. */
export function ResourceFields({ form, isNew }) {
  const { hasModule } = useSession();
  const kind = useWatch({ control: form.control, name: 'kind' });
  const { missingMessage, ...field } = FIELDS[kind];
  const validate = (ids, values) => values.kind !== kind || ids.length > 0 || missingMessage;
  return (
    <>
      {isNew && hasModule('assets') && (
        <FormField form={form} name="kind" as={SegmentedControl} options={KIND_OPTIONS} />
      )}
      <FormField key={kind} form={form} as={IdListField} isMultiple={isNew} rules={{ validate }} {...field} />
    </>
  );
}
