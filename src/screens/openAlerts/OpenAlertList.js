import { useScrollToTop } from '@react-navigation/native';
import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { LinearTransition } from 'react-native-reanimated';
import { PullToRefresh } from '../../components/PullToRefresh';
import { ToastSpacer } from '../../components/toast/ToastArea';
import { useApplication } from '../../hooks/useApplication';
import { GUTTER } from '../../theme/metrics';
import { ListNotices, NOTICES_MIN_HEIGHT } from './ListNotices';
import { OpenAlertRow } from './OpenAlertRow';
import { useFrozenValue } from './useFrozenValue';

const ROW_TRANSITION = LinearTransition.duration(220);
const FIRST_VISIBLE_ITEM_ANCHOR = { minIndexForVisible: 0 };

// The notices are an item because a list header cannot be the scroll anchor. At
// the top they are, so a new first row pushes the others down and is seen.
const NOTICES_ITEM = {};

function getItemKey(item) {
  return item === NOTICES_ITEM ? 'notices' : `alert-${item.id}`;
}

/**
 * An arriving alert does not move the first visible item, and during a swipe no
 * row moves at all. A change of `scrollResetKey` returns to the top.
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
  const items = useMemo(() => [NOTICES_ITEM, ...shownAlerts], [shownAlerts]);

  useScrollToTop(listRef);

  useEffect(() => {
    listRef.current.scrollToOffset({ offset: 0, animated: false });
  }, [scrollResetKey]);

  const renderItem = useCallback(
    ({ item }) =>
      item === NOTICES_ITEM ? (
        <ListNotices />
      ) : (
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
      data={items}
      keyExtractor={getItemKey}
      renderItem={renderItem}
      windowSize={7}
      // Animating the anchor's own position would scroll the list on every frame.
      itemLayoutAnimation={isScrolled ? undefined : ROW_TRANSITION}
      skipEnteringExitingAnimations
      maintainVisibleContentPosition={FIRST_VISIBLE_ITEM_ANCHOR}
      // Android's clipping detaches the rows that anchoring and animations measure.
      removeClippedSubviews={false}
      onScroll={event =>
        setIsScrolled(event.nativeEvent.contentOffset.y >= NOTICES_MIN_HEIGHT)
      }
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      refreshControl={<PullToRefresh onRefresh={refresh} />}
      ListFooterComponent={
        <>
          {shownAlerts.length === 0 && placeholder}
          <ToastSpacer />
        </>
      }
      ListFooterComponentStyle={styles.footer}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: GUTTER },
  footer: { flexGrow: 1 },
});
