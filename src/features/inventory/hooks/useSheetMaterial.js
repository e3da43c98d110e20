import { useState } from 'react';
import { useFormState } from 'react-hook-form';

import { useMaterial } from './useMaterials';

/**
 * Returns the current state of `initialMaterial` for a sheet with `form`. It stands still while the form
 * is saved and the sheet closes, because the material then already includes the form's own change.
 */
export function useSheetMaterial(initialMaterial, form, isVisible) {
  const { data: current = initialMaterial } = useMaterial(initialMaterial.id);
  const { isSubmitting } = useFormState({ control: form.control });
  const [shown, setShown] = useState(initialMaterial);
  if (isVisible && !isSubmitting && shown !== current) setShown(current);
  return shown;
}
