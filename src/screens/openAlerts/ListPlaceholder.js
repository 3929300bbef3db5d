import Check from 'lucide-react-native/icons/check';
import Search from 'lucide-react-native/icons/search';
import { StyleSheet } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import { LoadFailure } from '../../components/LoadFailure';
import { SkeletonRows } from '../../components/SkeletonRows';
import {
  useApplication,
  useApplicationState,
} from '../../hooks/useApplication';

function selectLoadStatus(state) {
  if (!state.isCacheLoaded) {
    return 'loading';
  }
  if (state.lastSyncAt !== null) {
    return 'loaded';
  }
  return state.hasSyncError || !state.isOnline ? 'failed' : 'loading';
}

/** Says why the list has no rows. Only a list that loaded in full may claim to be empty. */
export function ListPlaceholder({ filter, hasAlerts }) {
  const { refresh } = useApplication();
  const loadStatus = useApplicationState(selectLoadStatus);
  const hasMalformedAlerts = useApplicationState(
    state => state.malformedAlertCount > 0,
  );

  if (hasAlerts) {
    const hasQuery = Boolean(filter.query?.trim());
    return (
      <EmptyState
        icon={Search}
        title={hasQuery ? 'No matching alerts' : `No ${filter.status} alerts`}
        message={
          hasQuery
            ? 'Try another title, service or label.'
            : 'Other alerts are still open.'
        }
        action={{
          label: 'Show all alerts',
          variant: 'secondary',
          onPress: filter.clearFilter,
        }}
        style={hasQuery && styles.aboveKeyboard}
      />
    );
  }
  if (loadStatus === 'loading') {
    return <SkeletonRows />;
  }
  if (loadStatus === 'failed') {
    return <LoadFailure title="Couldn’t load alerts" onRetry={refresh} />;
  }
  if (hasMalformedAlerts) {
    return null;
  }
  return (
    <EmptyState
      icon={Check}
      tone="success"
      title="No open alerts"
      message="New alerts appear here as soon as your server sends them."
    />
  );
}

const styles = StyleSheet.create({
  aboveKeyboard: { justifyContent: 'flex-start' },
});
