import { View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { makeStyles, radius } from '../../theme';
import { RowGroup } from '../ListRow';
import { Row, Stack } from '../Stack';
import { SurfaceCard } from '../SurfaceCard';

const PULSE = {
  animationName: { from: { opacity: 1 }, to: { opacity: 0.5 } },
  animationDuration: 700,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
};

function Bar({ width, height = 12 }) {
  return <View style={[useStyles().bar, { width, height }]} />;
}

function PlaceholderRow({ style }) {
  return (
    <Row style={style}>
      <View style={useStyles().tile} />
      <Stack gap={8} isFlexible>
        <Bar width="80%" height={14} />
        <Bar width="50%" />
      </Stack>
      <Bar width={58} height={24} />
    </Row>
  );
}

function PlaceholderCard() {
  return (
    <SurfaceCard style={{ gap: 16 }}>
      <PlaceholderRow />
      <Bar width="100%" height={6} />
      <Row>
        <Bar width={64} />
        <Bar width={72} />
      </Row>
    </SurfaceCard>
  );
}

/** Grey shapes for a first load: `shape` is `cards` or `rows`. They pulse until `isStalled`. */
export function LoadingPlaceholder({ shape = 'cards', count = shape === 'cards' ? 3 : 5, isStalled }) {
  const indexes = Array.from({ length: count }, (_, index) => index);
  const isStill = useReducedMotion() || isStalled;
  return (
    <Animated.View accessible role="progressbar" aria-label="Loading" style={isStill ? undefined : PULSE}>
      {shape === 'cards' ? (
        <Stack>
          {indexes.map((index) => (
            <PlaceholderCard key={index} />
          ))}
        </Stack>
      ) : (
        <RowGroup>
          {indexes.map((index) => (
            <PlaceholderRow key={index} style={{ padding: 16 }} />
          ))}
        </RowGroup>
      )}
    </Animated.View>
  );
}

const useStyles = makeStyles((theme) => ({
  bar: { borderRadius: radius.full, backgroundColor: theme.colorSurfaceMuted },
  tile: { width: 40, height: 40, borderRadius: radius.tile, backgroundColor: theme.colorSurfaceMuted },
}));
