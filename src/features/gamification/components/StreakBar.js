import { View } from 'react-native';

import { AppText, Icon, Row } from '../../../components';
import { makeStyles, radius, useTheme } from '../../../theme';
import { countStreakSteps } from '../lib/streak';

/** One segment for each day that a streak award needs. */
export function StreakBar({ streak }) {
  const styles = useStyles();
  const stepCount = countStreakSteps(streak);
  return (
    <Row aria-hidden gap={4}>
      {Array.from({ length: streak.targetDayCount }, (_, index) => (
        <View key={index} style={[styles.segment, index < stepCount && styles.filledSegment]} />
      ))}
    </Row>
  );
}

export function StreakCaption({ text }) {
  const styles = useStyles();
  return (
    <Row gap={4}>
      <Icon name="flame" size={15} color={useTheme().tones.primary.graphic} />
      <AppText variant="caption" style={styles.caption}>
        {text}
      </AppText>
    </Row>
  );
}

const useStyles = makeStyles((theme) => ({
  segment: { flex: 1, height: 6, borderRadius: radius.full, backgroundColor: theme.colorSurfaceMuted },
  filledSegment: { backgroundColor: theme.tones.primary.graphic },
  caption: { flexShrink: 1 },
}));
