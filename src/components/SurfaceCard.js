import { View } from 'react-native';

import { makeStyles, radius } from '../theme';
import { Touchable } from './Touchable';

/** `isFlush` removes the padding, for rows. With `onPress` the whole card is a button. */
export function SurfaceCard({ isFlush, onPress, style, ...props }) {
  const styles = useStyles();
  const Container = onPress ? Touchable : View;
  return <Container onPress={onPress} style={[styles.card, !isFlush && styles.padded, style]} {...props} />;
}

/** A tinted panel inside a card or a sheet. */
export function InsetPanel({ style, ...props }) {
  return <View style={[useStyles().panel, style]} {...props} />;
}

const useStyles = makeStyles((theme) => ({
  card: { backgroundColor: theme.colorSurface, borderRadius: radius.card, ...theme.elevation },
  padded: { padding: 16 },
  panel: { backgroundColor: theme.colorBackground, borderRadius: radius.field, padding: 14 },
}));
