import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useSession } from '../../runtime';
import { makeStyles, SCREEN_MARGIN } from '../../theme';
import { QueryBanner } from '../feedback/QueryBanner';
import { SyncBanners } from '../feedback/SyncBanners';
import { AppBar } from './AppBar';

export function BottomActionBar({ children }) {
  const styles = useStyles();
  return (
    <View style={[styles.actionBar, { paddingBottom: 12 + useSafeAreaInsets().bottom }]}>{children}</View>
  );
}

/**
 * The frame of a screen: safe areas, the app bar, the offline and error banners, and room for the
 * keyboard. Its child is a `ScreenScroll`, a `RecordList`, a `QueryContent` or a `StateView`.
 *
 * `title`, `kind` and `actions` go to `AppBar`; `appBar` replaces it. `header` stays above the scrolling
 * content, and `footer` below it. `query` and `subject` ("projects") give the retry banner.
 */
export function Screen({
  title,
  kind,
  actions,
  appBar,
  header,
  footer,
  query,
  subject,
  hasSyncBanners = true,
  style,
  children,
}) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isSignedIn = useSession() !== null;
  const hasTabBar = use(BottomTabBarHeightContext) !== undefined;
  const safeArea = { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right };
  return (
    <View style={[styles.screen, safeArea, !footer && !hasTabBar && { paddingBottom: insets.bottom }, style]}>
      <KeyboardAvoidingView behavior="padding" style={styles.content}>
        {appBar ?? <AppBar title={title} kind={kind} actions={actions} />}
        <View style={styles.header}>
          {isSignedIn && hasSyncBanners && <SyncBanners />}
          {query && <QueryBanner query={query} subject={subject} />}
          {header}
          {/* Makes the gap follow the last element, and takes no room if there is none. */}
          <View />
        </View>
        <View style={styles.content}>{children}</View>
        {footer && <BottomActionBar>{footer}</BottomActionBar>}
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = makeStyles((theme) => ({
  screen: { flex: 1, backgroundColor: theme.colorBackground },
  content: { flex: 1 },
  header: { gap: 8, paddingTop: 4, paddingHorizontal: SCREEN_MARGIN },
  actionBar: {
    gap: 8,
    paddingTop: 12,
    paddingHorizontal: SCREEN_MARGIN,
    borderTopWidth: 1,
    borderColor: theme.colorBorder,
    backgroundColor: theme.colorSurface,
  },
}));
