import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { ResolveSheet } from '../../components/resolveSheet/ResolveSheet';
import { ToastArea } from '../../components/toast/ToastArea';
import { filterByStatus } from '../../domain/alertFilter';
import { useApplication } from '../../hooks/useApplication';
import { useThrottledOpenAlerts } from '../../hooks/useThrottledOpenAlerts';
import { AcknowledgeAllSheet } from './AcknowledgeAllSheet';
import { AcknowledgeAllButton } from './FloatingButtons';
import { ListControls } from './ListControls';
import { ListPlaceholder } from './ListPlaceholder';
import { OpenAlertList } from './OpenAlertList';
import { OpenAlertsHeader } from './OpenAlertsHeader';
import { useAlertFilter } from './useAlertFilter';

export function OpenAlertsScreen({ navigation }) {
  const { watchOpenList } = useApplication();
  const alerts = useThrottledOpenAlerts();
  const filter = useAlertFilter(alerts);
  const [resolvingAlertId, setResolvingAlertId] = useState(null);
  const [alertsToAcknowledge, setAlertsToAcknowledge] = useState(null);
  const triggeredAlerts = filterByStatus(filter.listedAlerts, 'triggered');
  const isSearchOffered = alerts.length > 0 && filter.query === null;

  useFocusEffect(watchOpenList);

  const openAlert = useCallback(
    alertId => {
      Keyboard.dismiss();
      navigation.navigate('AlertDetail', { alertId });
    },
    [navigation],
  );

  return (
    <View style={styles.screen}>
      <OpenAlertsHeader
        alertCount={alerts.length}
        onSearch={isSearchOffered ? () => filter.setQuery('') : undefined}
      />
      <ListControls filter={filter} hasAlerts={alerts.length > 0} />
      <ToastArea
        floatingAction={
          triggeredAlerts.length >= 2 && (
            <AcknowledgeAllButton
              alertCount={triggeredAlerts.length}
              onPress={() => setAlertsToAcknowledge(triggeredAlerts)}
            />
          )
        }
      >
        <OpenAlertList
          alerts={filter.listedAlerts}
          scrollResetKey={`${filter.status} ${filter.query}`}
          placeholder={
            <ListPlaceholder filter={filter} hasAlerts={alerts.length > 0} />
          }
          onOpen={openAlert}
          onResolve={setResolvingAlertId}
        />
      </ToastArea>
      {resolvingAlertId !== null && (
        <ResolveSheet
          alertId={resolvingAlertId}
          onClose={() => setResolvingAlertId(null)}
        />
      )}
      {alertsToAcknowledge && (
        <AcknowledgeAllSheet
          alerts={alertsToAcknowledge}
          onClose={() => setAlertsToAcknowledge(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
