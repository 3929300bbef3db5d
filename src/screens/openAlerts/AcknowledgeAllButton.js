import Check from 'lucide-react-native/icons/check';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { formatCount } from '../../domain/numberFormat';
import { FLOATING_SHADOW, GUTTER, radii, spacing } from '../../theme/metrics';

export function AcknowledgeAllButton({ alertCount, onPress }) {
  return (
    <Button
      label={`Acknowledge all ${formatCount(alertCount)}`}
      icon={Check}
      onPress={onPress}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: {
    alignSelf: 'flex-end',
    marginHorizontal: GUTTER,
    marginBottom: spacing.md,
    paddingHorizontal: 20,
    borderRadius: radii.pill,
    boxShadow: FLOATING_SHADOW,
  },
});
