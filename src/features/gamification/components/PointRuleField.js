import { StyleSheet, View } from 'react-native';

import { AppText, BareInput, FieldFrame, IconButton, IconTile, Row } from '../../../components';
import { FONT_FAMILIES } from '../../../theme';

const MAX_POINTS = 1000;

export const POINT_VALUE_RULES = {
  validate: (text) =>
    (/^\d+$/.test(text.trim()) && Number(text) <= MAX_POINTS) ||
    `Enter a whole number from 0 to ${MAX_POINTS}.`,
};

/** One rule of `POINT_REASONS` with a stepper. `value` is text, because it can also be typed. */
export function PointRuleField({ reason, value = '', onChange, error }) {
  const points = Number.parseInt(value, 10) || 0;
  const stepBy = (step) => onChange(String(Math.min(Math.max(points + step, 0), MAX_POINTS)));
  return (
    <FieldFrame error={error} style={styles.field}>
      <Row wraps justify="flex-end">
        <Row style={styles.description}>
          <IconTile icon={reason.icon} tone={reason.tone} />
          <AppText variant="bodyStrong" style={styles.title}>
            {reason.label}
          </AppText>
        </Row>
        <Row gap={4}>
          <IconButton
            variant="muted"
            icon="remove"
            label={`Fewer points: ${reason.label}`}
            isDisabled={points <= 0}
            onPress={() => stepBy(-1)}
          />
          <View style={styles.inputBox}>
            <BareInput
              aria-label={`Points: ${reason.label}`}
              inputMode="numeric"
              maxLength={String(MAX_POINTS).length}
              maxFontSizeMultiplier={1}
              selectTextOnFocus
              value={value}
              onChangeText={onChange}
              style={styles.input}
            />
          </View>
          <IconButton
            variant="muted"
            icon="add"
            label={`More points: ${reason.label}`}
            isDisabled={points >= MAX_POINTS}
            onPress={() => stepBy(1)}
          />
        </Row>
      </Row>
      <AppText variant="caption" isSecondary>
        {reason.ruleText}
      </AppText>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  field: { padding: 16 },
  description: { flexGrow: 1, flexBasis: 140 },
  title: { flex: 1 },
  inputBox: { width: 60, height: 48 },
  input: { fontFamily: FONT_FAMILIES[700], fontSize: 22, textAlign: 'center' },
});
