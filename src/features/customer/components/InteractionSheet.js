import { useForm } from 'react-hook-form';

import {
  ActionButton,
  ConfirmSheet,
  FormField,
  FormSheet,
  SegmentedControl,
  useSheet,
} from '../../../components';
import { requireValue, TEXT_RULES } from '../../../lib/fieldRules';
import { useInteractionChanges } from '../hooks/useInteractions';
import { trimValues } from '../lib/formValues';
import { INTERACTION_KINDS } from '../lib/interactions';

const KIND_OPTIONS = Object.entries(INTERACTION_KINDS).map(([value, { label, icon }]) => ({
  value,
  label,
  icon,
}));

/** Edits `interaction`, or without one adds to `interactions`, the log of `customer`. */
export function InteractionSheet({ customer, interactions, interaction, ...sheetProps }) {
  const { createInteraction, updateInteraction, deleteInteraction } = useInteractionChanges(
    customer,
    interactions,
  );
  const deleteSheet = useSheet();
  const form = useForm({
    defaultValues: { kind: interaction?.kind ?? 'note', text: interaction?.text ?? '' },
  });

  const saveInteraction = (values) =>
    interaction ? updateInteraction(interaction, trimValues(values)) : createInteraction(trimValues(values));

  async function handleDelete() {
    await deleteInteraction(interaction);
    sheetProps.onClose();
  }

  return (
    <>
      <FormSheet
        {...sheetProps}
        icon="chatbubble-ellipses"
        title={interaction ? 'Edit activity' : 'New activity'}
        subtitle={customer.name}
        form={form}
        onSubmit={saveInteraction}
        footer={
          interaction && (
            <ActionButton
              label="Delete activity"
              variant="text"
              tone="danger"
              isCompact
              onPress={() => deleteSheet.open()}
            />
          )
        }
      >
        <FormField form={form} name="kind" as={SegmentedControl} options={KIND_OPTIONS} />
        <FormField
          form={form}
          name="text"
          label="Details"
          kind="multiline"
          placeholder="What was said or agreed?"
          rules={requireValue('Write a few words first.', TEXT_RULES)}
        />
      </FormSheet>
      <ConfirmSheet
        {...deleteSheet.props}
        icon="trash"
        title={`Delete this ${interaction?.kind}?`}
        text="It disappears for everyone, and can’t be brought back."
        confirmLabel="Delete"
        isDestructive
        onConfirm={handleDelete}
      />
    </>
  );
}
