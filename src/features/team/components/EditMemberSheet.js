import { useForm, useWatch } from 'react-hook-form';

import { FormField, FormSheet, InlineBanner } from '../../../components';
import { useSession } from '../../../runtime';
import { useMemberActions } from '../hooks/useMemberActions';
import { NameField } from './NameField';
import { RoleField } from './RoleField';

export function EditMemberSheet({ member, ...sheetProps }) {
  const { updateMember } = useMemberActions();
  const isSelf = useSession().member.id === member.id;
  const form = useForm({ defaultValues: { name: member.name, role: member.role } });
  const role = useWatch({ control: form.control, name: 'role' });
  return (
    <FormSheet
      {...sheetProps}
      icon="person"
      title="Name and role"
      subtitle={member.name}
      form={form}
      onSubmit={(values) => updateMember(member.id, values)}
    >
      <NameField form={form} />
      <FormField form={form} name="role" as={RoleField} />
      {isSelf && role !== 'admin' && (
        <InlineBanner
          tone="warning"
          title="You will lose the Admin area"
          text="Only another admin can give it back."
        />
      )}
    </FormSheet>
  );
}
