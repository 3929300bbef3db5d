import BellRing from 'lucide-react-native/icons/bell-ring';
import { ScrollView, StyleSheet } from 'react-native';
import { Banner } from '../../components/Banner';
import { ConnectionBanner } from '../../components/ConnectionBanner';
import { formatQuantity } from '../../domain/numberFormat';
import { GUTTER, spacing } from '../../theme/metrics';
import { SearchBar } from './SearchBar';
import { StatusFilter } from './StatusFilter';

/** What stays above the scrolling list. With very large text it scrolls by itself. */
export function ListControls({ filter, hasAlerts }) {
  return (
    <ScrollView
      alwaysBounceVertical={false}
      scrollsToTop={false}
      keyboardShouldPersistTaps="always"
      style={styles.controls}
      contentContainerStyle={styles.content}
    >
      {filter.query !== null && (
        <SearchBar
          query={filter.query}
          onChange={filter.setQuery}
          onClose={() => filter.setQuery(null)}
        />
      )}
      {filter.hiddenNewAlertCount > 0 && (
        <Banner
          tone="danger"
          icon={BellRing}
          title={formatQuantity(filter.hiddenNewAlertCount, 'new alert')}
          detail="Hidden by your filter"
          actionLabel="Show"
          onAction={filter.clearFilter}
        />
      )}
      <ConnectionBanner />
      {hasAlerts && (
        <StatusFilter
          alerts={filter.searchResults}
          selectedStatus={filter.status}
          onSelect={filter.setStatus}
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  controls: { flexGrow: 0, maxHeight: '45%' },
  content: {
    gap: spacing.sm,
    paddingHorizontal: GUTTER,
    paddingBottom: spacing.sm,
  },
});
