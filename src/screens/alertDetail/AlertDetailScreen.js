import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PullToRefresh } from '../../components/PullToRefresh';
import { ToastArea, ToastSpacer } from '../../components/toast/ToastArea';
import { useAlert } from '../../hooks/useAlerts';
import {
  useApplication,
  useApplicationState,
} from '../../hooks/useApplication';
import { GUTTER, spacing } from '../../theme/metrics';
import { AlertActions } from './AlertActions';
import { AlertDescription } from './AlertDescription';
import { AlertFields } from './AlertFields';
import { AlertHeading } from './AlertHeading';
import { AlertLabels } from './AlertLabels';
import { AlertNotices } from './AlertNotices';
import { DetailPlaceholder } from './DetailPlaceholder';
import { Timeline } from './Timeline';
import { UnsentNote } from './UnsentNote';

export function AlertDetailScreen({ route, navigation }) {
  const { alertId } = route.params;
  const { fetchAlert, watchAlertDetail } = useApplication();
  const insetStyle = { height: useSafeAreaInsets().bottom };
  const alert = useAlert(alertId);
  const errorCode = useApplicationState(({ detailError }) =>
    detailError?.alertId === alertId ? detailError.code : null,
  );

  useFocusEffect(
    useCallback(() => watchAlertDetail(alertId), [watchAlertDetail, alertId]),
  );

  function reloadAlert() {
    return fetchAlert(alertId);
  }

  // A notification can change `alertId` in place; the key resets scroll and expansion.
  return (
    <View key={alertId} style={styles.screen}>
      <ToastArea>
        <ScrollView
          testID="alert-detail"
          refreshControl={<PullToRefresh onRefresh={reloadAlert} />}
          contentContainerStyle={styles.content}
        >
          {alert ? (
            <View>
              <View style={styles.summary}>
                <AlertNotices alert={alert} />
                <AlertHeading alert={alert} />
                <AlertDescription description={alert.description.trim()} />
                <AlertFields alert={alert} />
              </View>
              <UnsentNote alert={alert} />
              <AlertLabels labels={alert.labels} />
              <Timeline
                alertId={alertId}
                hasFailed={errorCode !== null}
                onRetry={reloadAlert}
              />
            </View>
          ) : (
            <DetailPlaceholder
              errorCode={errorCode}
              onRetry={reloadAlert}
              onBack={() => navigation.goBack()}
            />
          )}
          <ToastSpacer />
        </ScrollView>
      </ToastArea>
      {alert ? <AlertActions alert={alert} /> : <View style={insetStyle} />}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1, paddingHorizontal: GUTTER, paddingTop: spacing.sm },
  summary: { gap: spacing.md },
});
