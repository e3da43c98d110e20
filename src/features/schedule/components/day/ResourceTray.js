import { FlashList } from '@shopify/flash-list';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { AppText, Row, Touchable } from '../../../../components';
import { makeStyles, radius, SCREEN_MARGIN, TOUCH_TARGET_SIZE } from '../../../../theme';
import { HOLD_PROPS } from '../../hooks/useDragController';
import { ResourceAvatar } from '../ResourceAvatar';

/** The length of an assignment that starts from a drop or from a tap on free time. */
export const DEFAULT_DURATION_MINUTES = 4 * 60;

function getTrayDrag() {
  'worklet';
  return { mode: 'create', startMinute: 0, endMinute: DEFAULT_DURATION_MINUTES, grabOffsetY: 0 };
}

function TrayItem({ resource, createGesture, onPress }) {
  const styles = useStyles();
  const { name, shortName, unavailableLabel } = resource;
  return (
    <GestureDetector gesture={createGesture({ resource, title: shortName, tone: 'primary' }, getTrayDrag)}>
      <View collapsable={false} style={styles.itemFrame}>
        <Touchable
          aria-label={[`Assign ${name}`, unavailableLabel].filter(Boolean).join(', ')}
          onPress={() => onPress(resource)}
          style={styles.item}
          {...HOLD_PROPS}
        >
          <ResourceAvatar resource={resource} size={36} isRound />
          <View style={styles.itemText}>
            <AppText variant="label" numberOfLines={1} maxFontSizeMultiplier={1.2}>
              {shortName}
            </AppText>
            {Boolean(unavailableLabel) && (
              <AppText variant="captionSmall" tone="warning" maxFontSizeMultiplier={1}>
                {unavailableLabel}
              </AppText>
            )}
          </View>
        </Touchable>
      </View>
    </GestureDetector>
  );
}

/** The `resources` without a booking on the day. Each can be dragged to a time, or tapped. */
export function ResourceTray({ title, resources, createGesture, onPress }) {
  const styles = useStyles();
  if (resources.length === 0) return null;
  return (
    <View style={styles.tray}>
      <Row justify="space-between" style={styles.heading}>
        <AppText variant="label" role="heading" maxFontSizeMultiplier={1.2}>
          {title}
        </AppText>
        <AppText
          variant="caption"
          isSecondary
          aria-hidden
          numberOfLines={1}
          maxFontSizeMultiplier={1.2}
          style={styles.hint}
        >
          Hold and drag to a time
        </AppText>
      </Row>
      <View style={styles.list}>
        <FlashList
          horizontal
          data={resources}
          keyExtractor={(resource) => resource.id}
          renderItem={({ item }) => (
            <TrayItem resource={item} createGesture={createGesture} onPress={onPress} />
          )}
          maintainVisibleContentPosition={{ disabled: true }}
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.listContent}
        />
      </View>
    </View>
  );
}

const useStyles = makeStyles((theme) => ({
  tray: {
    gap: 8,
    paddingVertical: 10,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: theme.colorBorder,
    backgroundColor: theme.colorSurface,
    boxShadow: '0 -4px 14px rgba(16, 24, 40, 0.08)',
  },
  heading: { paddingHorizontal: SCREEN_MARGIN + 4 },
  hint: { flexShrink: 1 },
  list: { height: TOUCH_TARGET_SIZE },
  listContent: { paddingHorizontal: SCREEN_MARGIN - 4 },
  itemFrame: { paddingHorizontal: 4 },
  item: {
    height: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingLeft: 5,
    paddingRight: 14,
    borderRadius: radius.full,
    borderWidth: 1,
    borderColor: theme.colorBorder,
  },
  itemText: { maxWidth: 140 },
}));
