import { useNavigation } from '@react-navigation/native';
import { StyleSheet, useWindowDimensions } from 'react-native';

import {
  ActionButton,
  AppText,
  CircularProgress,
  HeroCard,
  Icon,
  Row,
  Stack,
  Touchable,
} from '../../../components';
import { formatTime } from '../../../lib/dates';
import { useNow, useSession } from '../../../runtime';
import { useTheme } from '../../../theme';
import { useSiteNames } from '../../site';
import { useClockStatus } from '../hooks/useClockStatus';
import { describeShift, formatLateness, formatShortDuration, formatStopwatch } from '../lib/workSessions';

const SECOND_MS = 1000;
const NARROW_SCREEN_WIDTH = 375;

function HeroText(props) {
  return <AppText color={useTheme().colorOnHero} {...props} />;
}

/** The only component that renders every second. */
function Stopwatch({ startedAt, variant }) {
  const elapsed = useNow(SECOND_MS) - Date.parse(startedAt);
  return (
    <HeroText variant={variant} role="timer" isTabular numberOfLines={1} adjustsFontSizeToFit>
      {formatStopwatch(elapsed)}
    </HeroText>
  );
}

function ShiftRing({ shift, now }) {
  const theme = useTheme();
  const [start, end] = [shift.startsAt, shift.endsAt].map(Date.parse);
  return (
    <CircularProgress
      value={(now - start) / (end - start)}
      size={84}
      strokeWidth={7}
      color={theme.colorOnHero}
      trackColor={theme.colorHeroTrack}
      label="Shift progress"
    >
      <HeroText variant="label" weight={700} maxFontSizeMultiplier={1}>
        {formatShortDuration(end - now)}
      </HeroText>
      <HeroText variant="captionSmall" weight={500} maxFontSizeMultiplier={1}>
        left
      </HeroText>
    </CircularProgress>
  );
}

function getHeadline({ isKnown, isClockedIn, session }, getSiteName) {
  if (!isKnown) return 'Your time';
  return isClockedIn
    ? ['Clocked in', getSiteName(session.siteId)].filter(Boolean).join(' · ')
    : 'Clocked out';
}

function getDetail({ isKnown, isClockedIn, session, shift }, now, timeZone) {
  if (!isKnown || !isClockedIn)
    return shift ? describeShift(shift, now, timeZone) : 'Scan the code at your site';
  const punctuality = session.isOnTime ? 'on time' : formatLateness(session);
  return [`Since ${formatTime(session.startedAt, timeZone)}`, punctuality].filter(Boolean).join(' · ');
}

function getScanLabel({ isKnown, isClockedIn }) {
  if (!isKnown) return 'Scan site code';
  return isClockedIn ? 'Scan to clock out' : 'Scan to clock in';
}

function StatusLine({ icon, numberOfLines, children }) {
  return (
    <Row gap={6}>
      <Icon name={icon} size={16} color={useTheme().colorOnHero} />
      <HeroText variant="label" numberOfLines={numberOfLines} style={styles.shrinking}>
        {children}
      </HeroText>
    </Row>
  );
}

/** Home's clock. Managers get the compact form, to leave room for what needs their attention. */
export function ClockHero({ home }) {
  const navigation = useNavigation();
  const { canManage: isCompact, timeZone } = useSession();
  const isNarrow = useWindowDimensions().width < NARROW_SCREEN_WIDTH;
  const getSiteName = useSiteNames();
  const status = useClockStatus(home);
  const now = useNow();
  const isRunning = status.isKnown && status.isClockedIn;
  const hasRing = isRunning && Boolean(status.currentShift);
  const timeVariant = isCompact || (hasRing && isNarrow) ? 'titleLarge' : 'display';
  const scanButton = {
    variant: 'hero',
    icon: 'scan',
    'aria-label': getScanLabel(status),
    onPress: () => navigation.navigate('Scan'),
  };

  return (
    <HeroCard style={styles.card}>
      <Row>
        <Touchable
          accessibilityHint="Opens your timesheet"
          onPress={() => navigation.navigate('Timesheet')}
          style={styles.status}
        >
          <Stack gap={2}>
            <StatusLine icon={isRunning ? 'location' : 'time'} numberOfLines={isCompact ? 1 : 2}>
              {getHeadline(status, getSiteName)}
            </StatusLine>
            {isRunning ? (
              <Stopwatch startedAt={status.session.startedAt} variant={timeVariant} />
            ) : (
              <HeroText variant={timeVariant} isTabular>
                {formatTime(now, timeZone)}
              </HeroText>
            )}
            {!isCompact && (
              <HeroText variant="label" weight={500}>
                {getDetail(status, now, timeZone)}
              </HeroText>
            )}
            {status.isPendingSync && <StatusLine icon="cloud-upload">To sync</StatusLine>}
          </Stack>
        </Touchable>
        {isCompact && <ActionButton {...scanButton} label="Scan" />}
        {!isCompact && hasRing && <ShiftRing shift={status.currentShift} now={now} />}
      </Row>
      {!isCompact && <ActionButton {...scanButton} label={getScanLabel(status)} style={styles.button} />}
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: 16 },
  status: { flex: 1 },
  shrinking: { flexShrink: 1 },
  button: { minHeight: 60 },
});
