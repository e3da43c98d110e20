import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Row } from './Stack';
import { Touchable } from './Touchable';

/** A heading with an optional link (`linkLabel`, `onLinkPress`) or `trailing` element. */
export function SectionHeading({ title, linkLabel, onLinkPress, trailing }) {
  return (
    <Row style={styles.heading}>
      <AppText variant="heading" role="heading" style={styles.title}>
        {title}
      </AppText>
      {trailing}
      {linkLabel && (
        <Touchable
          onPress={onLinkPress}
          hitSlop={{ top: 2, bottom: 2, left: 12, right: 12 }}
          style={styles.link}
        >
          <AppText variant="label" tone="primary">
            {linkLabel}
          </AppText>
        </Touchable>
      )}
    </Row>
  );
}

/** A `SectionHeading` above its content, for a screen's column of cards. */
export function Section({ children, ...headingProps }) {
  return (
    <View style={styles.section}>
      <SectionHeading {...headingProps} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  // The heading's own height already separates it from the card above.
  section: { marginTop: -8 },
  heading: { minHeight: 44, paddingHorizontal: 4 },
  title: { flex: 1 },
  link: { minHeight: 44, justifyContent: 'center' },
});
