import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useFormState } from 'react-hook-form';

import { Screen } from '../layout/Screen';
import { ScreenScroll } from '../layout/ScreenScroll';
import { DiscardSheet } from '../sheets/ConfirmSheet';
import { useSheet } from '../sheets/useSheet';
import { SubmitButton } from './SubmitButton';

/**
 * A full-screen form that asks before discarding input. After `onSubmit` resolves it calls
 * `onSaved(result)`, which goes back by default. `summary` is shown above the button.
 */
export function FormScreen({
  title,
  form,
  onSubmit,
  onSaved,
  submitLabel = 'Save',
  isSubmitDisabled,
  summary,
  children,
}) {
  const navigation = useNavigation();
  const discardSheet = useSheet();
  const isSavedRef = useRef(false);
  const { isDirty } = useFormState({ control: form.control });

  usePreventRemove(isDirty, ({ data: { action } }) =>
    isSavedRef.current ? navigation.dispatch(action) : discardSheet.open(action),
  );

  async function handleSubmit(values) {
    const result = await onSubmit(values);
    isSavedRef.current = true;
    if (onSaved) onSaved(result);
    else navigation.goBack();
  }

  const footer = (
    <>
      {summary}
      <SubmitButton form={form} onSubmit={handleSubmit} label={submitLabel} isDisabled={isSubmitDisabled} />
    </>
  );
  return (
    <Screen title={title} kind="close" footer={footer}>
      <ScreenScroll gap={16}>{children}</ScreenScroll>
      <DiscardSheet {...discardSheet.props} onConfirm={() => navigation.dispatch(discardSheet.value)} />
    </Screen>
  );
}
