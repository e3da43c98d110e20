import { StyleSheet, View } from 'react-native';

import { AppText, LinearProgress, Row, Stack, ToneBadge, Touchable } from '../../../components';

/**
 * A name and a value above a bar that is `fraction` full. `note` precedes the value; `caption` and
 * `badges` (props of `ToneBadge`) follow the bar.
 */
export function ReportRow({ name, value, note, fraction, tone, leading, caption, badges = [], onPress }) {
  const Container = onPress ? Touchable : View;
  return (
    <Container onPress={onPress} style={styles.row}>
      {leading}
      <Stack gap={7} isFlexible>
        <Row gap={10}>
          <AppText weight={500} numberOfLines={2} style={styles.name}>
            {name}
          </AppText>
          {Boolean(note) && (
            <AppText variant="caption" isSecondary>
              {note}
            </AppText>
          )}
          <AppText weight={700}>{value}</AppText>
        </Row>
        <View aria-hidden>
          <LinearProgress value={fraction} tone={tone} />
        </View>
        {(Boolean(caption) || badges.length > 0) && (
          <Row wraps gap={6}>
            {badges.map((badge) => (
              <ToneBadge key={badge.label} {...badge} />
            ))}
            {Boolean(caption) && (
              <AppText variant="caption" isSecondary style={styles.caption}>
                {caption}
              </AppText>
            )}
          </Row>
        )}
      </Stack>
    </Container>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingHorizontal: 16, paddingVertical: 14 },
  name: { flex: 1 },
  caption: { flexShrink: 1 },
});
