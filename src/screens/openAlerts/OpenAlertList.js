import { useCallback, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  FadeIn,
  FadeOut,
  LinearTransition,
} from 'react-native-reanimated';
import { PullToRefresh } from '../../components/PullToRefresh';
import { ToastSpacer } from '../../components/toast/ToastArea';
import { useApplication } from '../../hooks/useApplication';
import { GUTTER, spacing } from '../../theme/metrics';
import { NewAlertsButton } from './FloatingButtons';
import { ListNotices } from './ListNotices';
import { OpenAlertRow } from './OpenAlertRow';
import { useDeferredArrivals } from './useDeferredArrivals';
import { useFrozenValue } from './useFrozenValue';
import { useListScroll } from './useListScroll';

const ENTER_ANIMATION = FadeIn.duration(220);
const EXIT_ANIMATION = FadeOut.duration(120);
const ROW_TRANSITION = LinearTransition.duration(220);
const FIRST_VISIBLE_ITEM_ANCHOR = { minIndexForVisible: 0 };

// An item, because a list header cannot be the scroll anchor. It anchors an
// unscrolled list, so a new first row pushes the others down and is seen.
const NOTICES_ITEM = {};

function getItemKey(item) {
  return item === NOTICES_ITEM ? 'notices' : `alert-${item.id}`;
}

/**
 * An arriving alert moves no visible row of a scrolled list, and during a swipe
 * no row moves at all. A change of `scrollResetKey` returns to the top.
 */
export function OpenAlertList({
  alerts,
  scrollResetKey,
  placeholder,
  onOpen,
  onResolve,
}) {
  const { acknowledge, refresh } = useApplication();
  const { listRef, isScrolled, trackScroll, scrollToTop } =
    useListScroll(scrollResetKey);
  const { includedAlerts, deferredCount, trackVisibleAlerts } =
    useDeferredArrivals(alerts, isScrolled);
  const [isSwiping, setIsSwiping] = useState(false);
  const shownAlerts = useFrozenValue(includedAlerts, isSwiping);
  const items = useMemo(() => [NOTICES_ITEM, ...shownAlerts], [shownAlerts]);

  // Scrolling mounts and unmounts rows, which must not look like arrivals.
  const renderItem = useCallback(
    ({ item }) =>
      item === NOTICES_ITEM ? (
        <ListNotices />
      ) : (
        <Animated.View
          entering={isScrolled ? undefined : ENTER_ANIMATION}
          exiting={isScrolled ? undefined : EXIT_ANIMATION}
          style={styles.cell}
        >
          <OpenAlertRow
            alert={item}
            onOpen={onOpen}
            onAcknowledge={acknowledge}
            onResolve={onResolve}
            onSwipingChange={setIsSwiping}
          />
        </Animated.View>
      ),
    [isScrolled, onOpen, acknowledge, onResolve],
  );

  return (
    <>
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
        onScroll={trackScroll}
        onViewableItemsChanged={trackVisibleAlerts}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        refreshControl={<PullToRefresh onRefresh={refresh} />}
        ListFooterComponent={
          <>
            {shownAlerts.length + deferredCount === 0 && placeholder}
            <ToastSpacer />
          </>
        }
        ListFooterComponentStyle={styles.footer}
        contentContainerStyle={styles.content}
      />
      {deferredCount > 0 && (
        <NewAlertsButton alertCount={deferredCount} onPress={scrollToTop} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: GUTTER },
  cell: { paddingBottom: spacing.sm },
  footer: { flexGrow: 1 },
});
