import { useState } from 'react';

import { getErrorMessage } from '../../api/ApiError';
import { ActionButton } from '../ActionButton';
import { AppText } from '../AppText';
import { InlineBanner } from '../feedback/InlineBanner';
import { Stack } from '../Stack';
import { ModalSheet } from './ModalSheet';

function ConfirmActions({ confirmLabel, cancelLabel = 'Cancel', isDestructive, onConfirm, onClose }) {
  const [state, setState] = useState({ isPending: false, error: null });

  async function handleConfirm() {
    setState({ isPending: true, error: null });
    try {
      await onConfirm();
      onClose();
    } catch (error) {
      setState({ isPending: false, error });
    }
  }

  return (
    <Stack gap={8}>
      {state.error && <InlineBanner tone="danger" title={getErrorMessage(state.error)} />}
      <ActionButton
        label={confirmLabel}
        variant={isDestructive ? 'destructive' : 'primary'}
        isLoading={state.isPending}
        onPress={handleConfirm}
      />
      <ActionButton label={cancelLabel} variant="outline" onPress={onClose} />
    </Stack>
  );
}

/** Asks before `onConfirm`. The sheet closes when that resolves, and shows the error if it rejects. */
export function ConfirmSheet({ isVisible, onClose, icon, title, subtitle, text, children, ...actionProps }) {
  const tone = actionProps.isDestructive ? 'danger' : 'primary';
  return (
    <ModalSheet
      isVisible={isVisible}
      onClose={onClose}
      icon={icon}
      tone={tone}
      title={title}
      subtitle={subtitle}
    >
      {Boolean(text) && <AppText isSecondary>{text}</AppText>}
      {children}
      <ConfirmActions {...actionProps} onClose={onClose} />
    </ModalSheet>
  );
}

export function DiscardSheet(props) {
  return (
    <ConfirmSheet
      icon="trash"
      title="Discard your changes?"
      text="What you entered won’t be saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      isDestructive
      {...props}
    />
  );
}
