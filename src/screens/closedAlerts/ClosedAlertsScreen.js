import { useFocusEffect } from '@react-navigation/native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { StyleSheet } from 'react-native';
import { Banner } from '../../components/Banner';
import { ConnectionBanner } from '../../components/ConnectionBanner';
import { TabHeader } from '../../components/TabHeader';
import { ToastArea } from '../../components/toast/ToastArea';
import { useClosedAlerts, useConnectionStatus } from '../../hooks/useAlerts';
import {
  useApplication,
  useApplicationState,
} from '../../hooks/useApplication';
import { GUTTER, spacing } from '../../theme/metrics';
import { ClosedAlertList } from './ClosedAlertList';

export function ClosedAlertsScreen() {
  const { watchClosedList, refreshClosedAlerts } = useApplication();
  const alerts = useClosedAlerts();
  const status = useApplicationState(state => state.closedList.status);
  const isOffline = useConnectionStatus() === 'offline';
  const hasLoaded = useApplicationState(state => state.closedRange !== null);
  const isStale = status === 'failed' && (hasLoaded || alerts.length > 0);

  useFocusEffect(watchClosedList);

  return (
    <>
      <TabHeader title="Closed alerts" subtitle="Last 7 days" />
      {isStale && !isOffline ? (
        <Banner
          icon={CloudOff}
          title="Couldn’t refresh"
          detail="Showing saved alerts"
          actionLabel="Retry"
          onAction={() => refreshClosedAlerts()}
          style={styles.banner}
        />
      ) : (
        <ConnectionBanner style={styles.banner} />
      )}
      <ToastArea>
        <ClosedAlertList alerts={alerts} />
      </ToastArea>
    </>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: GUTTER, marginBottom: spacing.sm },
});
