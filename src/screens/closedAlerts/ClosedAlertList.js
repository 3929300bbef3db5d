import { useNavigation, useScrollToTop } from '@react-navigation/native';
import { memo, useMemo, useRef } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';
import { AlertRow } from '../../components/AlertRow';
import { PullToRefresh } from '../../components/PullToRefresh';
import { groupAlertsByDay } from '../../domain/alertsByDay';
import {
  useApplication,
  useApplicationState,
} from '../../hooks/useApplication';
import { GUTTER, spacing } from '../../theme/metrics';
import { ClosedListFooter } from './ClosedListFooter';
import { ClosedListPlaceholder } from './ClosedListPlaceholder';
import { DayHeader } from './DayHeader';

function ClosedAlertRow({ alert }) {
  const navigation = useNavigation();

  return (
    <View style={styles.row}>
      <AlertRow
        alert={alert}
        onOpen={alertId => navigation.navigate('AlertDetail', { alertId })}
      />
    </View>
  );
}

const MemoizedRow = memo(ClosedAlertRow);

function renderRow({ item }) {
  return <MemoizedRow alert={item} />;
}

function renderDayHeader({ section }) {
  return <DayHeader dayStart={section.dayStart} />;
}

function buildSections(alerts) {
  return groupAlertsByDay(alerts).map(group => ({
    key: String(group.dayStart),
    dayStart: group.dayStart,
    data: group.alerts,
  }));
}

export function ClosedAlertList({ alerts }) {
  const { refreshClosedAlerts, loadMoreClosedAlerts } = useApplication();
  const status = useApplicationState(state => state.closedList.status);
  const sections = useMemo(() => buildSections(alerts), [alerts]);
  const listRef = useRef(null);
  useScrollToTop(listRef);

  // A failed page waits for Retry: its footer changes the content height,
  // which fires onEndReached again and would repeat the request in a loop.
  function loadNextPage() {
    if (status === 'ready') {
      loadMoreClosedAlerts();
    }
  }

  return (
    <SectionList
      ref={listRef}
      testID="closed-alert-list"
      sections={sections}
      renderItem={renderRow}
      renderSectionHeader={renderDayHeader}
      stickySectionHeadersEnabled
      onEndReached={loadNextPage}
      ListEmptyComponent={ClosedListPlaceholder}
      ListFooterComponent={alerts.length > 0 ? ClosedListFooter : null}
      refreshControl={<PullToRefresh onRefresh={refreshClosedAlerts} />}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: GUTTER },
  row: { paddingBottom: spacing.sm },
});
