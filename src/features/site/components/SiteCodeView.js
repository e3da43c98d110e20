import { useKeepAwake } from 'expo-keep-awake';
import { StatusBar } from 'expo-status-bar';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  AppText,
  CircularProgress,
  HeroGradient,
  IconButton,
  Row,
  RowDivider,
  Stack,
} from '../../../components';
import { formatLongDate, formatTime, toLocalDate } from '../../../lib/dates';
import { useNow } from '../../../runtime';
import {
  lightTheme,
  makeStyles,
  radius,
  SCREEN_MARGIN,
  ThemeProvider,
  TOUCH_TARGET_SIZE,
  useTheme,
} from '../../../theme';
import { getTimeslot, TIMESLOT_MS } from '../lib/payload';
import { SiteCode } from './SiteCode';

const SECOND_MS = 1000;
const MAX_PHONE_CODE_SIZE = 278;
const TABLET_CODE_FRACTION = 0.42;
const CARD_PADDING = 28;
const SHORT_SCREEN_HEIGHT = 700;
const HALO_SIZES = [760, 620, 480];

function useCodeSize() {
  const { width, height } = useWindowDimensions();
  const preferredSize = Math.max(MAX_PHONE_CODE_SIZE, Math.min(width, height) * TABLET_CODE_FRACTION);
  return Math.floor(Math.min(preferredSize, width - 2 * (CARD_PADDING + 20), height * 0.4));
}

function CodeCard({ site, now }) {
  const styles = useStyles();
  const size = useCodeSize();
  const remainingMs = TIMESLOT_MS - (now % TIMESLOT_MS);
  const remainingSeconds = remainingMs / SECOND_MS;
  const isSmall = size < MAX_PHONE_CODE_SIZE;
  return (
    <View style={[styles.card, { width: size + 2 * CARD_PADDING }]}>
      <SiteCode id={site.id} qrSecret={site.qrSecret} timeslot={getTimeslot(now)} size={size} />
      {!isSmall && <RowDivider inset={0} />}
      <Row gap={isSmall ? 12 : 16}>
        <CircularProgress
          value={remainingMs / TIMESLOT_MS}
          size={isSmall ? 52 : 72}
          strokeWidth={isSmall ? 5 : 7}
          label="Time left for this code"
        >
          <AppText variant={isSmall ? 'heading' : 'title'} isTabular maxFontSizeMultiplier={1}>
            {remainingSeconds}
          </AppText>
        </CircularProgress>
        <Stack gap={2} isFlexible>
          <AppText variant="bodyStrong">New code in {remainingSeconds} s</AppText>
          <AppText variant="caption" isSecondary>
            Changes every 30 seconds, so screenshots expire.
          </AppText>
        </Stack>
      </Row>
    </View>
  );
}

/** A whole screen with the live code of `site`. It needs no session and no connection. */
export function SiteCodeView({ site, companyName, timeZone, closeLabel = 'Close', onClose, action }) {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const color = useTheme().colorOnHero;
  const isShortScreen = useWindowDimensions().height < SHORT_SCREEN_HEIGHT;
  const now = useNow(SECOND_MS);
  return (
    <HeroGradient style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
      <StatusBar style="dark" />
      {HALO_SIZES.map((size) => (
        <View key={size} style={[styles.halo, { width: size, height: size, margin: -size / 2 }]} />
      ))}
      <Row gap={8} style={styles.bar}>
        <IconButton variant="hero" icon="close" label={closeLabel} onPress={onClose} />
        <AppText variant="heading" color={color} align="center" numberOfLines={1} style={styles.company}>
          {companyName}
        </AppText>
        <View style={styles.action}>{action}</View>
      </Row>
      <ScrollView contentContainerStyle={styles.content}>
        <Stack gap={4}>
          <AppText variant="titleLarge" role="heading" color={color} align="center" numberOfLines={2}>
            {site.name}
          </AppText>
          <AppText weight={500} color={color} align="center">
            Scan with Shiftyard to clock in or out
          </AppText>
        </Stack>
        <ThemeProvider theme={lightTheme}>
          <CodeCard site={site} now={now} />
        </ThemeProvider>
        <Stack gap={0} align="center">
          <AppText variant={isShortScreen ? 'title' : 'display'} color={color} isTabular>
            {formatTime(now, timeZone, 'HH:mm:ss')}
          </AppText>
          {!isShortScreen && (
            <AppText variant="label" color={color}>
              {formatLongDate(toLocalDate(now, timeZone))}
            </AppText>
          )}
        </Stack>
      </ScrollView>
    </HeroGradient>
  );
}

const useStyles = makeStyles((theme) => ({
  screen: { flex: 1, overflow: 'hidden' },
  halo: {
    position: 'absolute',
    top: '50%',
    left: '50%',
    borderRadius: radius.full,
    backgroundColor: theme.colorHeroDecoration,
  },
  bar: { minHeight: 60, paddingHorizontal: SCREEN_MARGIN },
  company: { flex: 1 },
  action: { width: TOUCH_TARGET_SIZE },
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'space-evenly',
    gap: 12,
    paddingHorizontal: SCREEN_MARGIN,
    paddingBottom: 12,
  },
  card: {
    gap: 20,
    padding: CARD_PADDING,
    paddingBottom: 20,
    borderRadius: radius.hero,
    backgroundColor: theme.colorWhite,
  },
}));
