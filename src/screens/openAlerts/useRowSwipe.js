import { useState } from 'react';
import { usePanGesture } from 'react-native-gesture-handler';
import { clamp, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useUiAdapters } from '../../hooks/useUiAdapters';

export const ACTION_THRESHOLD = 88;

const ACTIVATION_RANGE = [-12, 12];
const RETURN_TIMING = { duration: 200 };

function getSwipeAction(offset) {
  'worklet';
  if (Math.abs(offset) < ACTION_THRESHOLD) {
    return null;
  }
  return offset > 0 ? 'acknowledge' : 'resolve';
}

/**
 * Calls `onAction(name)` when the row is released beyond the threshold:
 * 'acknowledge' to the right and 'resolve' to the left.
 */
export function useRowSwipe({
  testID,
  isAcknowledgeAllowed,
  isResolveAllowed,
  onAction,
  onSwipingChange,
}) {
  const { playThreshold } = useUiAdapters().haptics;
  const [isDisplaced, setIsDisplaced] = useState(false);
  const offset = useSharedValue(0);
  const minOffset = isResolveAllowed ? -Infinity : 0;
  const maxOffset = isAcknowledgeAllowed ? Infinity : 0;

  const gesture = usePanGesture({
    testID,
    activeOffsetX: ACTIVATION_RANGE,
    failOffsetY: ACTIVATION_RANGE,
    onActivate: () => {
      scheduleOnRN(setIsDisplaced, true);
      scheduleOnRN(onSwipingChange, true);
    },
    onUpdate: ({ translationX }) => {
      const nextOffset = clamp(translationX, minOffset, maxOffset);
      if (getSwipeAction(nextOffset) !== getSwipeAction(offset.get())) {
        scheduleOnRN(playThreshold);
      }
      offset.set(nextOffset);
    },
    onDeactivate: ({ canceled }) => {
      const action = getSwipeAction(offset.get());
      if (action && !canceled) {
        scheduleOnRN(onAction, action);
      }
      scheduleOnRN(onSwipingChange, false);
      offset.set(
        withTiming(0, RETURN_TIMING, isFinished => {
          if (isFinished) {
            scheduleOnRN(setIsDisplaced, false);
          }
        }),
      );
    },
  });

  return { gesture, offset, isDisplaced };
}
