import { ScrollView, useWindowDimensions, View } from 'react-native';

import { makeStyles, radius } from '../../theme';
import { ActionButton } from '../ActionButton';
import { AppText } from '../AppText';
import { IconTile } from '../IconTile';

const SHORT_SCREEN_HEIGHT = 700;

function SideCard({ style }) {
  const styles = useStyles();
  return (
    <View style={[styles.card, styles.sideCard, style]}>
      <View style={styles.square} />
      {[76, 60, 68].map((width) => (
        <View key={width} style={[styles.line, { width }]} />
      ))}
    </View>
  );
}

/**
 * Fills a screen that has nothing to list. `action` and `secondaryAction` are `{ label, icon, onPress }`.
 * `isNeutral` is the grey look, for no results and no access.
 */
export function StateView({ icon, title, text, action, secondaryAction, isNeutral }) {
  const styles = useStyles();
  const isShortScreen = useWindowDimensions().height < SHORT_SCREEN_HEIGHT;
  return (
    <ScrollView contentContainerStyle={styles.container} keyboardShouldPersistTaps="handled">
      <View
        aria-hidden
        style={[styles.halo, isNeutral && styles.neutralHalo, isShortScreen && styles.smallHalo]}
      >
        <SideCard style={styles.leftCard} />
        <SideCard style={styles.rightCard} />
        <View style={[styles.card, styles.frontCard]}>
          <IconTile icon={icon} tone={isNeutral ? 'inverse' : 'hero'} size={68} />
          <View style={[styles.line, { width: 80, marginTop: 8 }]} />
          <View style={[styles.line, { width: 48 }]} />
        </View>
      </View>
      <AppText variant="title" role="heading" align="center">
        {title}
      </AppText>
      <AppText isSecondary align="center" style={styles.text}>
        {text}
      </AppText>
      {action && <ActionButton variant={isNeutral ? 'outline' : 'primary'} {...action} />}
      {secondaryAction && <ActionButton variant="text" isCompact {...secondaryAction} />}
    </ScrollView>
  );
}

const useStyles = makeStyles((theme) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    padding: 24,
    paddingBottom: 48,
  },
  halo: {
    width: 210,
    height: 210,
    marginBottom: 14,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    backgroundColor: theme.colorHalo,
  },
  neutralHalo: { backgroundColor: theme.colorBorder },
  smallHalo: { transform: [{ scale: 0.7 }], marginTop: -32, marginBottom: -22 },
  card: { gap: 8, borderRadius: radius.card, backgroundColor: theme.colorSurface, ...theme.elevation },
  sideCard: { position: 'absolute', top: 56, width: 104, height: 120, padding: 14 },
  leftCard: { left: -12, transform: [{ rotate: '-12deg' }] },
  rightCard: { right: -12, alignItems: 'flex-end', transform: [{ rotate: '12deg' }] },
  frontCard: {
    width: 120,
    height: 148,
    alignItems: 'center',
    justifyContent: 'center',
    boxShadow: '0 10px 24px rgba(16, 24, 40, 0.12)',
  },
  square: { width: 28, height: 28, borderRadius: 9, backgroundColor: theme.colorSurfaceMuted },
  line: { height: 8, borderRadius: radius.full, backgroundColor: theme.colorSurfaceMuted },
  text: { maxWidth: 280, marginBottom: 16, lineHeight: 22 },
}));
