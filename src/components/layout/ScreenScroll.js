import { ScrollView } from 'react-native';

import { CARD_GAP, SCREEN_MARGIN } from '../../theme';
import { usePullToRefresh } from './usePullToRefresh';

/** A scrolling column of cards. With `query`, pulling down reloads it. */
export function ScreenScroll({ query, gap = CARD_GAP, contentContainerStyle, ...props }) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      refreshControl={usePullToRefresh(query)}
      contentContainerStyle={[
        { gap, paddingHorizontal: SCREEN_MARGIN, paddingBottom: 24 },
        contentContainerStyle,
      ]}
      {...props}
    />
  );
}
