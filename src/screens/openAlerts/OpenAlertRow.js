import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { shallow } from 'zustand/vanilla/shallow';
import { AlertRow } from '../../components/AlertRow';
import { isActionAllowed } from '../../domain/pendingActions';
import { useUiAdapters } from '../../hooks/useUiAdapters';
import { radii } from '../../theme/metrics';
import { SwipeUnderlay } from './SwipeUnderlay';
import { useRowSwipe } from './useRowSwipe';

function SwipeableAlertRow({
  alert,
  onOpen,
  onAcknowledge,
  onResolve,
  onSwipingChange,
}) {
  const { haptics } = useUiAdapters();
  const isAcknowledgeAllowed = isActionAllowed(alert.status, 'ack');
  const isResolveAllowed = isActionAllowed(alert.status, 'resolve');
  const accessibilityActions = [
    isAcknowledgeAllowed && { name: 'acknowledge', label: 'Acknowledge' },
    isResolveAllowed && { name: 'resolve', label: 'Resolve' },
  ].filter(Boolean);

  function runAction(actionName) {
    if (actionName === 'acknowledge') {
      haptics.playAction();
      onAcknowledge(alert.id);
    } else if (actionName === 'resolve') {
      onResolve(alert.id);
    }
  }

  const { gesture, offset, isDisplaced } = useRowSwipe({
    testID: `alert-swipe-${alert.id}`,
    isAcknowledgeAllowed,
    isResolveAllowed,
    onAction: runAction,
    onSwipingChange,
  });
  const offsetStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: offset.get() }],
  }));

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false} style={styles.clip}>
        {isDisplaced && <SwipeUnderlay offset={offset} />}
        <Animated.View style={offsetStyle}>
          <AlertRow
            alert={alert}
            onOpen={onOpen}
            disabled={isDisplaced}
            accessibilityActions={accessibilityActions}
            onAccessibilityAction={event =>
              runAction(event.nativeEvent.actionName)
            }
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

// An alert with a queued action is a fresh copy on each change of the list.
function arePropsEqual(
  { alert, ...callbacks },
  { alert: nextAlert, ...nextCallbacks },
) {
  return shallow(alert, nextAlert) && shallow(callbacks, nextCallbacks);
}

export const OpenAlertRow = memo(SwipeableAlertRow, arePropsEqual);

const styles = StyleSheet.create({
  clip: { borderRadius: radii.card, overflow: 'hidden' },
});
