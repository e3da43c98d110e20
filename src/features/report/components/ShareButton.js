import { useState } from 'react';

import { ActionButton, showErrorToast } from '../../../components';
import { useCsvSharing } from '../hooks/useCsvSharing';

/** Shares the report `name` for `params`. Other props go to the button. */
export function ShareButton({ name, params, ...buttonProps }) {
  const shareCsv = useCsvSharing();
  const [isSharing, setIsSharing] = useState(false);

  async function handlePress() {
    setIsSharing(true);
    await shareCsv(name, params).catch(showErrorToast);
    setIsSharing(false);
  }

  return (
    <ActionButton
      label="Share as CSV"
      icon="share-outline"
      isLoading={isSharing}
      onPress={handlePress}
      {...buttonProps}
    />
  );
}
