import { AccessibilityInfo } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';

import { getErrorMessage } from '../../api/ApiError';
import { useServices } from '../../runtime';
import { makeStyles, radius, SCREEN_MARGIN, useTheme } from '../../theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Row } from '../Stack';
import { Touchable } from '../Touchable';

const VISIBILITY_MS = 4000;
/** Long enough to hear the message and then find its action. */
const SCREEN_READER_VISIBILITY_MS = 15_000;
const BOTTOM_BAR_CLEARANCE = 92;

/** `action` is `{ label, onPress }`, such as Undo. */
export function showToast(message, { icon = 'checkmark-circle', action } = {}) {
  AccessibilityInfo.announceForAccessibility(message);
  Toast.show({ type: 'message', props: { message, icon, action } });
}

export const showErrorToast = (error) => showToast(getErrorMessage(error), { icon: 'alert-circle' });

function ToastMessage({ message, icon, action }) {
  const styles = useStyles();
  const color = useTheme().colorOnInverse;

  function handleActionPress() {
    Toast.hide();
    action.onPress();
  }

  return (
    <Row role="status" style={styles.toast}>
      <Icon name={icon} color={color} />
      <AppText variant="label" color={color} style={styles.message}>
        {message}
      </AppText>
      {action && (
        <Touchable onPress={handleActionPress} style={styles.action}>
          <AppText variant="label" weight={700} color={color} style={styles.actionLabel}>
            {action.label}
          </AppText>
        </Touchable>
      )}
    </Row>
  );
}

const TOAST_CONFIG = { message: ({ isVisible, props }) => (isVisible ? <ToastMessage {...props} /> : null) };

export function ToastHost() {
  const isScreenReaderEnabled = useServices().screenReader.useIsEnabled();
  const bottomOffset = useSafeAreaInsets().bottom + BOTTOM_BAR_CLEARANCE;
  return (
    <Toast
      config={TOAST_CONFIG}
      position="bottom"
      bottomOffset={bottomOffset}
      visibilityTime={isScreenReaderEnabled ? SCREEN_READER_VISIBILITY_MS : VISIBILITY_MS}
    />
  );
}

const useStyles = makeStyles((theme) => ({
  toast: {
    alignSelf: 'stretch',
    minHeight: 52,
    marginHorizontal: SCREEN_MARGIN,
    paddingHorizontal: 16,
    borderRadius: radius.field,
    backgroundColor: theme.colorInverse,
  },
  message: { flex: 1, paddingVertical: 10 },
  action: { minHeight: 48, minWidth: 48, alignItems: 'flex-end', justifyContent: 'center' },
  actionLabel: { textDecorationLine: 'underline' },
}));
