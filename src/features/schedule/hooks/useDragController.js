import { useCallback, useEffect, useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import {
  measure,
  scrollTo,
  useAnimatedRef,
  useAnimatedScrollHandler,
  useFrameCallback,
  useSharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useServices } from '../../../runtime';
import { GRID_PADDING, GUTTER_WIDTH, MINUTE_HEIGHT } from '../lib/dayLayout';
import { clampNumber, containsPoint, findDropTarget, getEdgeScrollSpeed } from '../lib/dragTarget';
import { MINUTES_PER_DAY } from '../lib/wallClock';

const HOLD_DURATION_MS = 250;
/** A finger that has moved less than this is still only holding. */
const MIN_DRAG_DISTANCE = 6;
const MAX_FRAME_MS = 50;
const CONTENT_HEIGHT = MINUTES_PER_DAY * MINUTE_HEIGHT + 2 * GRID_PADDING;

/** For a `Touchable` under a drag gesture: the hold that lifts it must not also count as a tap. */
export const HOLD_PROPS = { delayLongPress: HOLD_DURATION_MS, onLongPress: () => {} };

/**
 * Runs the drags of the day view on the UI thread. React hears only of the lift and of the drop:
 * `onDrop(item, drag, target)`, with the types of `findDropTarget`. `columnKinds` has the kind of each column.
 */
export function useDragController({ columnKinds, columnWidth, onDrop }) {
  const { haptics } = useServices();
  const [lifted, setLifted] = useState(null);
  const rootRef = useAnimatedRef();
  const stripRef = useAnimatedRef();
  const gridRef = useAnimatedRef();
  const verticalRef = useAnimatedRef();
  const horizontalRef = useAnimatedRef();
  const scrollX = useSharedValue(0);
  const scrollY = useSharedValue(0);
  /** The running drag and the frames measured at its start, or null. */
  const session = useSharedValue(null);
  const pointer = useSharedValue({ x: 0, y: 0, hasMoved: false });
  const target = useSharedValue(null);

  const handleVerticalScroll = useAnimatedScrollHandler((event) => scrollY.set(event.contentOffset.y));
  const handleHorizontalScroll = useAnimatedScrollHandler((event) => scrollX.set(event.contentOffset.x));

  function updateTarget() {
    'worklet';
    const { drag, gridFrame, stripFrame } = session.get();
    const layout = {
      gridFrame,
      stripFrame,
      scrollX: scrollX.get(),
      scrollY: scrollY.get(),
      columnWidth,
      columnKinds,
    };
    const nextTarget = findDropTarget(drag, pointer.get(), layout);
    if (JSON.stringify(nextTarget) !== JSON.stringify(target.get())) target.set(nextTarget);
  }

  const edgeScroller = useFrameCallback(({ timeSincePreviousFrame }) => {
    const point = pointer.get();
    if (!session.get() || !point.hasMoved) return;
    const { drag, gridFrame } = session.get();
    if (!containsPoint(gridFrame, point)) return;
    const elapsedMs = Math.min(timeSincePreviousFrame ?? 0, MAX_FRAME_MS);
    const viewportWidth = gridFrame.width - GUTTER_WIDTH;
    const speedY = getEdgeScrollSpeed(point.y - gridFrame.pageY, gridFrame.height);
    const speedX =
      drag.mode === 'move'
        ? getEdgeScrollSpeed(point.x - gridFrame.pageX - GUTTER_WIDTH / 2, viewportWidth + GUTTER_WIDTH / 2)
        : 0;
    if (speedY !== 0) {
      scrollY.set(
        clampNumber(scrollY.get() + speedY * elapsedMs, 0, Math.max(CONTENT_HEIGHT - gridFrame.height, 0)),
      );
      scrollTo(verticalRef, 0, scrollY.get(), false);
    }
    if (speedX !== 0) {
      scrollX.set(
        clampNumber(
          scrollX.get() + speedX * elapsedMs,
          0,
          Math.max(columnKinds.length * columnWidth - viewportWidth, 0),
        ),
      );
      scrollTo(horizontalRef, scrollX.get(), 0, false);
    }
    updateTarget();
  }, false);
  useEffect(() => edgeScroller.setActive(lifted !== null), [edgeScroller, lifted]);

  /** Ends the drag without a drop, as when someone else deletes the lifted assignment. */
  const cancelDrag = useCallback(() => {
    session.set(null);
    setLifted(null);
  }, [session]);

  // It reads the lifted item, because the tray can recycle the gesture's view for another one.
  function handleRelease(dropTarget) {
    setLifted(null);
    if (lifted && dropTarget) onDrop(lifted.item, lifted.drag, dropTarget);
  }

  /** Returns the gesture that lifts `item`. `getDrag(event)` is a worklet that returns its `Drag`. */
  function createGesture(item, getDrag) {
    function handleLift(drag) {
      haptics.signalImpact();
      setLifted({ item, drag });
    }

    return Gesture.Pan()
      .activateAfterLongPress(HOLD_DURATION_MS)
      .onStart((event) => {
        const drag = getDrag(event);
        const frames = {
          rootFrame: measure(rootRef),
          gridFrame: measure(gridRef),
          stripFrame: measure(stripRef),
        };
        session.set({ handlerTag: event.handlerTag, drag, ...frames });
        pointer.set({ x: event.absoluteX, y: event.absoluteY, hasMoved: false });
        target.set(null);
        scheduleOnRN(handleLift, drag);
      })
      .onUpdate((event) => {
        if (session.get()?.handlerTag !== event.handlerTag) return;
        const hasMoved =
          pointer.get().hasMoved || Math.hypot(event.translationX, event.translationY) > MIN_DRAG_DISTANCE;
        pointer.set({ x: event.absoluteX, y: event.absoluteY, hasMoved });
        if (hasMoved) updateTarget();
      })
      .onEnd((event, isCompleted) => {
        if (session.get()?.handlerTag !== event.handlerTag) return;
        scheduleOnRN(handleRelease, isCompleted ? target.get() : null);
        session.set(null);
      });
  }

  return {
    lifted,
    createGesture,
    cancelDrag,
    rootRef,
    stripRef,
    gridRef,
    verticalRef,
    horizontalRef,
    scrollX,
    scrollY,
    session,
    pointer,
    target,
    handleVerticalScroll,
    handleHorizontalScroll,
  };
}
