import Archive from 'lucide-react-native/icons/archive';
import { EmptyState } from '../../components/EmptyState';
import { LoadFailure } from '../../components/LoadFailure';
import { SkeletonRows } from '../../components/SkeletonRows';
import {
  useApplication,
  useApplicationState,
} from '../../hooks/useApplication';

/** Fills a list with no rows. Only a list that has loaded may claim to be empty. */
export function ClosedListPlaceholder() {
  const { refreshClosedAlerts } = useApplication();
  const status = useApplicationState(state => state.closedList.status);
  const hasLoaded = useApplicationState(state => state.closedRange !== null);

  if (hasLoaded) {
    return (
      <EmptyState
        icon={Archive}
        title="No closed alerts"
        message="Resolved alerts stay here for 7 days."
      />
    );
  }
  if (status === 'failed') {
    return (
      <LoadFailure
        title="Couldn’t load closed alerts"
        onRetry={refreshClosedAlerts}
      />
    );
  }
  return <SkeletonRows label="Loading closed alerts" />;
}
