import { Children, Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';

import { AppText } from './AppText';
import { Chevron } from './Icon';
import { Stack } from './Stack';
import { SurfaceCard } from './SurfaceCard';
import { Touchable } from './Touchable';

/** Where a row's text starts after a 40 dp tile or avatar. */
export const TEXT_INSET = 68;

/** `subtitle` is text or an element. `leading` and `trailing` are elements. */
export function ListRow({
  title,
  titleTone,
  subtitle,
  leading,
  trailing,
  hasChevron,
  onPress,
  style,
  ...props
}) {
  const Container = onPress ? Touchable : View;
  return (
    <Container
      onPress={onPress}
      style={[styles.row, Boolean(subtitle) && styles.twoLineRow, style]}
      {...props}
    >
      {leading}
      <Stack gap={0} isFlexible>
        <AppText variant="bodyStrong" tone={titleTone} numberOfLines={2}>
          {title}
        </AppText>
        {typeof subtitle === 'string' ? (
          <AppText variant="caption" isSecondary numberOfLines={2}>
            {subtitle}
          </AppText>
        ) : (
          subtitle
        )}
      </Stack>
      {trailing}
      {hasChevron && <Chevron />}
    </Container>
  );
}

export const RowDivider = ({ inset = TEXT_INSET }) => <Divider bold style={{ marginLeft: inset }} />;

/** A card of rows, with dividers that start at `dividerInset`. */
export function RowGroup({ dividerInset, children, ...props }) {
  return (
    <SurfaceCard isFlush {...props}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <RowDivider inset={dividerInset} />}
          {row}
        </Fragment>
      ))}
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 56,
    paddingHorizontal: 16,
    paddingVertical: 8,
  },
  twoLineRow: { minHeight: 64, paddingVertical: 10 },
});
