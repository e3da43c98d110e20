import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { SCREEN_MARGIN, TOUCH_TARGET_SIZE } from '../../theme';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { Row } from '../Stack';

/** `kind` is `tab` (a large title), `back` or `close`. `actions` are `IconButton` elements. */
export function AppBar({ title, kind = 'back', actions }) {
  const navigation = useNavigation();
  const isTabRoot = kind === 'tab';
  return (
    <Row gap={8} style={styles.bar}>
      {!isTabRoot && (
        <IconButton
          icon={kind === 'close' ? 'close' : 'chevron-back'}
          label={kind === 'close' ? 'Close' : 'Back'}
          onPress={() => navigation.goBack()}
        />
      )}
      <AppText
        role="heading"
        variant={isTabRoot ? 'titleLarge' : 'heading'}
        numberOfLines={1}
        style={isTabRoot ? styles.tabTitle : styles.stackTitle}
      >
        {title}
      </AppText>
      <Row gap={8} style={styles.actions}>
        {actions}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: 60, paddingHorizontal: SCREEN_MARGIN },
  tabTitle: { flex: 1, paddingLeft: 4 },
  stackTitle: { flex: 1, textAlign: 'center' },
  actions: { minWidth: TOUCH_TARGET_SIZE },
});
