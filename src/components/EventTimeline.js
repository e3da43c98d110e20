import { View } from 'react-native';

import { makeStyles } from '../theme';
import { AppText } from './AppText';
import { IconTile } from './IconTile';
import { Row, Stack } from './Stack';
import { Touchable } from './Touchable';

/** One entry, for a virtualized list. `trailing`, an element, replaces the text `time`. */
export function TimelineEvent({ icon, tone, title, time, trailing, text, isBold, isLast, onPress, style }) {
  const styles = useStyles();
  const Container = onPress ? Touchable : View;
  return (
    <Container onPress={onPress} style={[styles.event, style]}>
      <Stack gap={4} align="center">
        <IconTile icon={icon} tone={tone} size={32} isRound />
        {!isLast && <View style={styles.line} />}
      </Stack>
      <Stack gap={2} isFlexible style={!isLast && styles.spaced}>
        <Row gap={8} align="flex-start">
          <AppText variant="label" weight={isBold ? 700 : 600} style={styles.title}>
            {title}
          </AppText>
          {trailing ?? (
            <AppText variant="caption" isSecondary>
              {time}
            </AppText>
          )}
        </Row>
        {Boolean(text) && <AppText isSecondary={!isBold}>{text}</AppText>}
      </Stack>
    </Container>
  );
}

/** `events` are the props of `TimelineEvent`, each with a `key`. */
export function EventTimeline({ events }) {
  return events.map(({ key, ...event }, index) => (
    <TimelineEvent key={key} isLast={index === events.length - 1} {...event} />
  ));
}

const useStyles = makeStyles((theme) => ({
  event: { flexDirection: 'row', gap: 12, minHeight: 48 },
  line: { flex: 1, width: 2, marginBottom: 4, backgroundColor: theme.colorBorder },
  spaced: { paddingBottom: 16 },
  title: { flex: 1 },
}));
