import { Big } from 'big.js';
import { StyleSheet } from 'react-native';

import { parseDecimal } from '../../lib/numbers';
import { useServices } from '../../runtime';
import { typography } from '../../theme';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { Row, Stack } from '../Stack';
import { BareInput } from './BareInput';
import { FieldFrame } from './FieldFrame';

const BUTTON_SIZE = 64;

function getValueVariant(text) {
  if (text.length <= 3) return 'displayLarge';
  return text.length <= 5 ? 'display' : 'titleLarge';
}

/** `value` is the text of a number with at most `scale` decimals. The buttons step it by 1, down to 0. */
export function QuantityStepper({ label, unit, scale, value, onChange, error }) {
  const { haptics } = useServices();
  const number = new Big(parseDecimal(value, scale) ?? 0);
  const { fontFamily, fontSize } = typography[getValueVariant(value)];

  function changeNumber(nextNumber) {
    haptics.signalSelection();
    onChange(nextNumber.lt(0) ? '0' : nextNumber.toFixed());
  }

  return (
    <FieldFrame error={error}>
      <Row gap={4} style={styles.stepper}>
        <IconButton
          variant="muted"
          size={BUTTON_SIZE}
          icon="remove"
          label="One less"
          isDisabled={number.eq(0)}
          onPress={() => changeNumber(number.minus(1))}
        />
        <Stack gap={0} isFlexible>
          <Row style={styles.value}>
            <BareInput
              aria-label={label}
              inputMode="decimal"
              placeholder="0"
              selectTextOnFocus
              maxLength={13}
              maxFontSizeMultiplier={1}
              value={value}
              onChangeText={onChange}
              style={{ fontFamily, fontSize, textAlign: 'center' }}
            />
          </Row>
          <AppText variant="caption" isSecondary align="center">
            {unit}
          </AppText>
        </Stack>
        <IconButton
          variant="muted"
          size={BUTTON_SIZE}
          icon="add"
          label="One more"
          onPress={() => changeNumber(number.plus(1))}
        />
      </Row>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  stepper: { alignSelf: 'center', width: '100%', maxWidth: 320 },
  value: { height: 76 },
});
