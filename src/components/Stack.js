import { View } from 'react-native';

import { CARD_GAP } from '../theme';

/** Children from top to bottom. `isFlexible` takes the remaining space of the parent. */
export function Stack({ gap = CARD_GAP, align, isFlexible, style, ...props }) {
  return <View style={[{ gap, alignItems: align }, isFlexible && { flex: 1 }, style]} {...props} />;
}

/** Children from left to right, centred vertically unless `align` says otherwise. */
export function Row({ align = 'center', justify, wraps, style, ...props }) {
  const rowStyle = { flexDirection: 'row', justifyContent: justify, flexWrap: wraps ? 'wrap' : 'nowrap' };
  return <Stack align={align} style={[rowStyle, style]} {...props} />;
}
