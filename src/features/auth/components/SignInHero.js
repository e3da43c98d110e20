import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText, HeroGradient, Logo, Row, Stack } from '../../../components';
import { radius, useTheme } from '../../../theme';
import { useIsKeyboardVisible } from '../hooks/useIsKeyboardVisible';
import { AUTH_SCREEN_MARGIN } from '../lib/layout';
import { SiteIllustration } from './SiteIllustration';

const MIN_ILLUSTRATED_HEIGHT = 760;

/**
 * Takes the height that the form leaves, and reaches under the form's rounded corners. It shows only
 * the logo while the keyboard is open and on short screens.
 */
export function SignInHero() {
  const { colorOnHero } = useTheme();
  const isFocused = useIsFocused();
  const isKeyboardVisible = useIsKeyboardVisible();
  const isExpanded = useWindowDimensions().height >= MIN_ILLUSTRATED_HEIGHT && !isKeyboardVisible;
  return (
    <HeroGradient style={[styles.hero, { paddingTop: useSafeAreaInsets().top }]}>
      {isFocused && <StatusBar style="dark" />}
      {isExpanded && (
        <View aria-hidden style={styles.illustration}>
          <SiteIllustration />
        </View>
      )}
      <Stack gap={16} style={[styles.text, isExpanded && styles.expandedText]}>
        <Row gap={10}>
          <Logo isOnHero />
          <AppText variant="title" color={colorOnHero}>
            Shiftyard
          </AppText>
        </Row>
        {isExpanded && (
          <AppText variant="titleLarge" color={colorOnHero} maxFontSizeMultiplier={1}>
            {'Every crew, shift and\nsite in one place.'}
          </AppText>
        )}
      </Stack>
    </HeroGradient>
  );
}

const styles = StyleSheet.create({
  hero: { flexGrow: 1, marginBottom: -radius.hero, paddingBottom: radius.hero, overflow: 'hidden' },
  text: { paddingVertical: 18, paddingHorizontal: AUTH_SCREEN_MARGIN },
  expandedText: { paddingBottom: 150 },
  illustration: { position: 'absolute', bottom: 0, width: '100%', aspectRatio: 390 / 200 },
});
