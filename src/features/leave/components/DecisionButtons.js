import { StyleSheet } from 'react-native';

import { ActionButton, Row } from '../../../components';
import { useIsOnline } from '../../../offline';

/** `onDecide` receives `{ request, action }`, the value of a `DecisionSheet`. */
export function DecisionButtons({ request, isCompact, onDecide }) {
  const buttonProps = { isCompact, isDisabled: !useIsOnline(), style: styles.button };
  return (
    <Row gap={8}>
      <ActionButton
        {...buttonProps}
        variant="outline"
        icon="close"
        label="Reject"
        onPress={() => onDecide({ request, action: 'reject' })}
      />
      <ActionButton
        {...buttonProps}
        icon="checkmark"
        label="Approve"
        onPress={() => onDecide({ request, action: 'approve' })}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ button: { flex: 1, paddingHorizontal: 12 } });
