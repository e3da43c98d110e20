import { useFormState } from 'react-hook-form';

import { DiscardSheet } from '../sheets/ConfirmSheet';
import { ModalSheet } from '../sheets/ModalSheet';
import { useSheet } from '../sheets/useSheet';
import { SubmitButton } from './SubmitButton';

/**
 * A form in a sheet that asks before discarding input. It closes after `onSubmit` resolves, unless the
 * result is `false`. `footer` follows the button. Other props go to `ModalSheet`.
 */
export function FormSheet({
  form,
  onSubmit,
  onClose,
  submitLabel = 'Save',
  submitVariant,
  isSubmitDisabled,
  footer,
  children,
  ...sheetProps
}) {
  const discardSheet = useSheet();
  const { isDirty } = useFormState({ control: form.control });

  async function handleSubmit(values) {
    if ((await onSubmit(values)) !== false) onClose();
  }

  return (
    <>
      <ModalSheet
        {...sheetProps}
        canSwipeToClose={!isDirty}
        onClose={isDirty ? () => discardSheet.open() : onClose}
      >
        {children}
        <SubmitButton
          form={form}
          onSubmit={handleSubmit}
          label={submitLabel}
          variant={submitVariant}
          isDisabled={isSubmitDisabled}
        />
        {footer}
      </ModalSheet>
      <DiscardSheet {...discardSheet.props} onConfirm={onClose} />
    </>
  );
}
