import { useEffect, useState } from 'react';
import { usePanGesture } from 'react-native-gesture-handler';
import { clamp, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useUiAdapters } from '../../hooks/useUiAdapters';

export const ACTION_THRESHOLD = 88;

const ACTIVATION_RANGE = [-12, 12];
const RETURN_DURATION_MS = 200;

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
  const [phase, setPhase] = useState('idle');
  const offset = useSharedValue(0);
  const minOffset = isResolveAllowed ? -Infinity : 0;
  const maxOffset = isAcknowledgeAllowed ? Infinity : 0;

  const gesture = usePanGesture({
    testID,
    activeOffsetX: ACTIVATION_RANGE,
    failOffsetY: ACTIVATION_RANGE,
    onActivate: () => {
      scheduleOnRN(setPhase, 'dragging');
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
      scheduleOnRN(setPhase, 'returning');
      offset.set(withTiming(0, { duration: RETURN_DURATION_MS }));
    },
  });

  useEffect(() => {
    if (phase === 'dragging') {
      onSwipingChange(true);
      return () => onSwipingChange(false);
    }
    if (phase === 'returning') {
      const timeout = setTimeout(() => setPhase('idle'), RETURN_DURATION_MS);
      return () => clearTimeout(timeout);
    }
    return undefined;
  }, [phase, onSwipingChange]);

  return { gesture, offset, isDisplaced: phase !== 'idle' };
}
