import { useForm } from 'react-hook-form';

import { FormSheet } from '../../../components';
import { useSession } from '../../../runtime';
import { useMemberActions } from '../hooks/useMemberActions';
import { NameField } from './NameField';

/** Renames the signed-in member. */
export function EditNameSheet(sheetProps) {
  const { updateOwnName } = useMemberActions();
  const form = useForm({ defaultValues: { name: useSession().member.name } });
  return (
    <FormSheet
      {...sheetProps}
      icon="person"
      title="Your name"
      subtitle="Your colleagues see it throughout the app."
      form={form}
      onSubmit={({ name }) => updateOwnName(name)}
    >
      <NameField form={form} autoComplete="name" />
    </FormSheet>
  );
}
