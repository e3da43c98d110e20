import { useFormState } from 'react-hook-form';

import { getErrorMessage } from '../../api/ApiError';
import { ActionButton } from '../ActionButton';
import { InlineBanner } from '../feedback/InlineBanner';
import { Stack } from '../Stack';

/**
 * Returns the handler that validates `form` and calls `onSubmit(values)`. If that rejects, the input
 * stays, and the server's messages appear beside their fields, or else above the `SubmitButton`.
 */
export function createSubmitHandler(form, onSubmit) {
  return form.handleSubmit(async (values) => {
    try {
      await onSubmit(values);
    } catch (error) {
      const fieldErrors = Object.entries(error.fields ?? {}).filter(([name]) => name in values);
      fieldErrors.forEach(([name, message]) => form.setError(name, { message }));
      if (fieldErrors.length === 0) form.setError('root', { message: getErrorMessage(error) });
    }
  });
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
