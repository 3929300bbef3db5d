import CloudOff from 'lucide-react-native/icons/cloud-off';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { formatTimestamp } from '../domain/timeFormat';
import { useConnectionStatus } from '../hooks/useAlerts';
import { useApplicationState } from '../hooks/useApplication';
import { useTimeText } from '../hooks/useTimeText';
import { Banner } from './Banner';

const OUTAGE_APPEARANCE = {
  offline: { title: 'Offline', icon: CloudOff },
  reconnecting: { title: 'Reconnecting', icon: RotateCw },
};

function formatLastUpdate(lastSyncAt, now) {
  return `Last updated ${formatTimestamp(lastSyncAt, now)}`;
}

function selectHasData(state) {
  return state.lastSyncAt !== null || state.alertsById.size > 0;
}

/** Marks the shown data as stale. Without data, the screen's error state says it. */
export function ConnectionBanner({ style }) {
  const appearance = OUTAGE_APPEARANCE[useConnectionStatus()];
  const hasData = useApplicationState(selectHasData);
  const lastSyncAt = useApplicationState(state => state.lastSyncAt);
  const unsentCount = useApplicationState(state => state.pendingActions.length);
  const lastUpdate = useTimeText(formatLastUpdate, lastSyncAt);

  if (!appearance || !hasData) {
    return null;
  }
  return (
    <Banner
      {...appearance}
      detail={lastUpdate}
      status={unsentCount > 0 ? `${unsentCount} waiting` : null}
      style={style}
    />
  );
}
