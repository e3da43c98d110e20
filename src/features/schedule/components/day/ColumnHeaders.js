import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { AppText, Stack } from '../../../../components';
import { makeStyles } from '../../../../theme';
import { GUTTER_WIDTH } from '../../lib/dayLayout';
import { ResourceAvatar } from '../ResourceAvatar';

/** The names above `visibleColumns` (`{ resource, columnIndex }`), which follow `scrollX`. */
export function ColumnHeaders({ visibleColumns, columnWidth, scrollX, corner }) {
  const styles = useStyles();
  const scrollStyle = useAnimatedStyle(() => ({ transform: [{ translateX: -scrollX.get() }] }));
  return (
    <View style={styles.row}>
      <View style={styles.corner}>{corner}</View>
      <View aria-hidden style={styles.viewport}>
        <Animated.View style={scrollStyle}>
          {visibleColumns.map(({ resource, columnIndex }) => (
            <Stack
              key={resource.id}
              gap={2}
              align="center"
              style={[styles.header, { left: columnIndex * columnWidth, width: columnWidth }]}
            >
              <ResourceAvatar resource={resource} />
              <AppText variant="caption" numberOfLines={1} maxFontSizeMultiplier={1.1}>
                {resource.shortName}
              </AppText>
            </Stack>
          ))}
        </Animated.View>
      </View>
    </View>
  );
}

const useStyles = makeStyles(() => ({
  row: { height: 64, flexDirection: 'row' },
  corner: { width: GUTTER_WIDTH, alignItems: 'flex-end', justifyContent: 'center', paddingRight: 2 },
  viewport: { flex: 1, overflow: 'hidden' },
  header: { position: 'absolute', top: 8, paddingHorizontal: 2 },
}));
