import { useFormState } from 'react-hook-form';
import { AccessibilityInfo } from 'react-native';

import { getErrorMessage } from '../../api/ApiError';
import { ActionButton } from '../ActionButton';
import { InlineBanner } from '../feedback/InlineBanner';
import { Stack } from '../Stack';

// A phone's screen reader does not speak an `alert` when it appears.
const announceMessages = (messages) => AccessibilityInfo.announceForAccessibility(messages.join(' '));

/**
 * Returns the handler that validates `form` and calls `onSubmit(values)`. If that rejects, the input
 * stays, and the server's messages appear beside their fields, or else above the `SubmitButton`.
 */
export function createSubmitHandler(form, onSubmit) {
  return form.handleSubmit(
    async (values) => {
      try {
        await onSubmit(values);
      } catch (error) {
        const fieldErrors = Object.entries(error.fields ?? {}).filter(([name]) => name in values);
        const shownErrors = fieldErrors.length > 0 ? fieldErrors : [['root', getErrorMessage(error)]];
        shownErrors.forEach(([name, message]) => form.setError(name, { message }));
        announceMessages(shownErrors.map(([, message]) => message));
      }
    },
    (errors) => announceMessages(Object.values(errors).map(({ message }) => message)),
  );
}

export function SubmitButton({ form, onSubmit, ...buttonProps }) {
  const { errors, isSubmitting } = useFormState({ control: form.control });
  return (
    <Stack gap={8}>
      {errors.root && <InlineBanner tone="danger" title={errors.root.message} />}
      <ActionButton isLoading={isSubmitting} onPress={createSubmitHandler(form, onSubmit)} {...buttonProps} />
    </Stack>
  );
}
