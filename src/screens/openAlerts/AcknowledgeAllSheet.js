import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';
import { SEVERITY_APPEARANCE } from '../../components/alertAppearance';
import { Chip } from '../../components/Chip';
import { ConfirmationSheet } from '../../components/sheet/ConfirmationSheet';
import { formatCount, formatQuantity } from '../../domain/numberFormat';
import { useApplication } from '../../hooks/useApplication';
import { useUiAdapters } from '../../hooks/useUiAdapters';
import { spacing } from '../../theme/metrics';

/** Covers only `alerts`, the ones that were counted when the sheet opened. */
export function AcknowledgeAllSheet({ alerts, onClose }) {
  const { acknowledgeAll } = useApplication();
  const { haptics } = useUiAdapters();

  function acknowledgeAlerts() {
    haptics.playAction();
    acknowledgeAll(alerts.map(alert => alert.id));
    onClose();
  }

  return (
    <ConfirmationSheet
      isOpen
      title={`Acknowledge ${formatQuantity(alerts.length, 'alert')}?`}
      message="Your team will see that you’re working on them. Alerts that arrive from now on aren’t included."
      confirmButton={{
        label: 'Acknowledge',
        icon: Check,
        onPress: acknowledgeAlerts,
      }}
      onClose={onClose}
    >
      <View style={styles.severities}>
        {Object.entries(SEVERITY_APPEARANCE).map(([severity, appearance]) => {
          const count = alerts.filter(
            alert => alert.severity === severity,
          ).length;
          return (
            count > 0 && (
              <Chip
                key={severity}
                {...appearance}
                label={`${formatCount(count)} ${severity}`}
              />
            )
          );
        })}
      </View>
    </ConfirmationSheet>
  );
}

const styles = StyleSheet.create({
  severities: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    paddingBottom: spacing.xs,
  },
});
