import { View } from 'react-native';

import { AppText, HeroGradient, Icon, InitialsAvatar, Row, Touchable } from '../../../components';
import { formatCount } from '../../../lib/numbers';
import { useSession } from '../../../runtime';
import { makeStyles, radius, useTheme } from '../../../theme';
import { getFirstName } from '../../member';

export const PODIUM_SIZE = 3;

const CIRCLE_SIZES = [360, 240, 130];

/** From left to right: the second, the first and the third entry. */
const STEPS = [
  { entryIndex: 1, height: 72, avatarSize: 52 },
  { entryIndex: 0, height: 96, avatarSize: 60 },
  { entryIndex: 2, height: 58, avatarSize: 52 },
];

function PodiumStep({ entry, name, height, avatarSize, onPress }) {
  const styles = useStyles();
  const color = useTheme().colorOnHero;
  const isOwn = useSession().member.id === entry.memberId;
  const textProps = { color, numberOfLines: 1, maxFontSizeMultiplier: 1.2 };
  const Container = onPress ? Touchable : View;
  return (
    <Container
      accessible
      aria-label={`Rank ${entry.rank}, ${name}, ${formatCount(entry.points, 'point')}`}
      onPress={onPress && (() => onPress(entry.memberId))}
      style={styles.step}
    >
      {entry.rank === 1 && <Icon name="trophy" size={20} color={color} />}
      <View style={styles.avatarRing}>
        <InitialsAvatar id={entry.memberId} name={name} size={avatarSize} />
      </View>
      <AppText variant="label" {...textProps}>
        {isOwn ? 'You' : getFirstName(name)}
      </AppText>
      <View style={[styles.block, { minHeight: height }]}>
        <AppText variant="title" {...textProps}>
          {entry.rank}
        </AppText>
        <AppText variant="caption" weight={600} {...textProps}>
          {formatCount(entry.points, 'point')}
        </AppText>
      </View>
    </Container>
  );
}

/** The first three of `entries`. `onMemberPress(memberId)` is optional. */
export function Podium({ entries, getMemberName, onMemberPress }) {
  const styles = useStyles();
  return (
    <HeroGradient style={styles.card}>
      {CIRCLE_SIZES.map((size) => (
        <View key={size} style={[styles.circle, { width: size, height: size, top: 68 - size / 2 }]} />
      ))}
      <Row gap={8} align="flex-end">
        {STEPS.map(({ entryIndex, ...step }) => {
          const entry = entries[entryIndex];
          return entry ? (
            <PodiumStep
              key={entryIndex}
              entry={entry}
              name={getMemberName(entry.memberId)}
              onPress={onMemberPress}
              {...step}
            />
          ) : (
            <View key={entryIndex} style={[styles.step, styles.block, { height: step.height }]} />
          );
        })}
      </Row>
    </HeroGradient>
  );
}

const useStyles = makeStyles((theme) => ({
  card: { paddingTop: 14, paddingHorizontal: 16, borderRadius: radius.hero, overflow: 'hidden' },
  circle: {
    position: 'absolute',
    alignSelf: 'center',
    borderRadius: radius.full,
    backgroundColor: theme.colorHeroDecoration,
  },
  step: { flex: 1, alignItems: 'center', gap: 4 },
  avatarRing: { padding: 3, borderRadius: radius.full, backgroundColor: theme.colorWhite },
  block: {
    width: '100%',
    alignItems: 'center',
    paddingVertical: 5,
    borderTopLeftRadius: radius.field,
    borderTopRightRadius: radius.field,
    backgroundColor: theme.colorHeroTrack,
  },
}));
