import { InitialsAvatar, SelectField } from '../../../components';
import { useMembers } from '../hooks/useMembers';

/** A `SelectField` of the active members; with `includesInactive`, of all. */
export function MemberField({ includesInactive, ...props }) {
  const { items = [] } = useMembers();
  const selectedIds = [props.value].flat();
  const options = items
    .filter((member) => includesInactive || member.active || selectedIds.includes(member.id))
    .map(({ id, name }) => ({
      value: id,
      label: name,
      leading: <InitialsAvatar id={id} name={name} size={32} />,
    }));
  return <SelectField label="Person" icon="person-outline" options={options} {...props} />;
}
