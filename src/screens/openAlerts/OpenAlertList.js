import { useScrollToTop } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { LinearTransition } from 'react-native-reanimated';
import { PullToRefresh } from '../../components/PullToRefresh';
import { ToastSpacer } from '../../components/toast/ToastArea';
import { useApplication } from '../../hooks/useApplication';
import { GUTTER, spacing } from '../../theme/metrics';
import { ListNotices } from './ListNotices';
import { OpenAlertRow } from './OpenAlertRow';

const ROW_TRANSITION = LinearTransition.duration(220);
const FIRST_VISIBLE_ROW_ANCHOR = { minIndexForVisible: 0 };
const SCROLLED_OFFSET = spacing.lg;

/** Returns `value`, or while `isFrozen` the last value from before. */
function useFrozenValue(value, isFrozen) {
  const lastValueRef = useRef(value);

  useEffect(() => {
    if (!isFrozen) {
      lastValueRef.current = value;
    }
  }, [value, isFrozen]);

  return isFrozen ? lastValueRef.current : value;
}

/**
 * At the top, rows make way for an arriving alert. Once scrolled, the visible
 * rows are anchored instead, and during a swipe no row moves at all. A change
 * of `scrollResetKey` returns to the top.
 */
export function OpenAlertList({
  alerts,
  scrollResetKey,
  placeholder,
  onOpen,
  onResolve,
}) {
  const { acknowledge, refresh } = useApplication();
  const listRef = useRef(null);
  const [isScrolled, setIsScrolled] = useState(false);
  const [isSwiping, setIsSwiping] = useState(false);
  const shownAlerts = useFrozenValue(alerts, isSwiping);

  useScrollToTop(listRef);

  useEffect(() => {
    listRef.current.scrollToOffset({ offset: 0, animated: false });
  }, [scrollResetKey]);

  const renderRow = useCallback(
    ({ item }) => (
      <OpenAlertRow
        alert={item}
        onOpen={onOpen}
        onAcknowledge={acknowledge}
        onResolve={onResolve}
        onSwipingChange={setIsSwiping}
      />
    ),
    [onOpen, acknowledge, onResolve],
  );

  return (
    <Animated.FlatList
      ref={listRef}
      testID="open-alert-list"
      data={shownAlerts}
      renderItem={renderRow}
      windowSize={7}
      itemLayoutAnimation={isScrolled ? undefined : ROW_TRANSITION}
      skipEnteringExitingAnimations
      maintainVisibleContentPosition={
        isScrolled ? FIRST_VISIBLE_ROW_ANCHOR : undefined
      }
      // Android's clipping detaches the rows that anchoring and animations measure.
      removeClippedSubviews={false}
      onScroll={event =>
        setIsScrolled(event.nativeEvent.contentOffset.y > SCROLLED_OFFSET)
      }
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      refreshControl={<PullToRefresh onRefresh={refresh} />}
      ListHeaderComponent={ListNotices}
      ListEmptyComponent={placeholder}
      ListFooterComponent={ToastSpacer}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: GUTTER, paddingTop: spacing.xs },
});
