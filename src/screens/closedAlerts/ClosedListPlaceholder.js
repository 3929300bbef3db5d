import Archive from 'lucide-react-native/icons/archive';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { EmptyState } from '../../components/EmptyState';
import { SkeletonRows } from '../../components/SkeletonRows';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import {
  useApplication,
  useApplicationState,
} from '../../hooks/useApplication';

const FAILURE_TITLE = 'Couldn’t load closed alerts';

/** Fills a list with no rows. Only a successful load may call the list empty. */
export function ClosedListPlaceholder() {
  const { refreshClosedAlerts } = useApplication();
  const status = useApplicationState(state => state.closedList.status);
  useAnnouncement(status === 'failed' ? FAILURE_TITLE : null);

  if (status === 'failed') {
    return (
      <EmptyState
        icon={CloudOff}
        tone="warning"
        title={FAILURE_TITLE}
        message="Check your connection to the server, then retry."
        action={{
          label: 'Retry',
          icon: RotateCw,
          onPress: () => refreshClosedAlerts(),
        }}
      />
    );
  }
  if (status === 'ready') {
    return (
      <EmptyState
        icon={Archive}
        title="No closed alerts"
        message="Resolved alerts stay here for 7 days."
      />
    );
  }
  return <SkeletonRows label="Loading closed alerts" />;
}
