import Check from 'lucide-react-native/icons/check';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { formatCount, formatQuantity } from '../../domain/numberFormat';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { FLOATING_SHADOW, GUTTER, radii, spacing } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/theme';

// A larger label wraps on a 320-point screen, and the button then hides a row.
const MAX_LABEL_SCALE = 1.5;

export function AcknowledgeAllButton({ alertCount, onPress }) {
  const styles = useStyles();

  return (
    <View style={[styles.container, styles.bottomEnd]}>
      <Button
        label={`Acknowledge all ${formatCount(alertCount)}`}
        icon={Check}
        maxLabelScale={MAX_LABEL_SCALE}
        onPress={onPress}
        style={styles.button}
      />
    </View>
  );
}

export function NewAlertsButton({ alertCount, onPress }) {
  const styles = useStyles();
  const label = formatQuantity(alertCount, 'new alert');
  useAnnouncement(label);

  return (
    <View style={[styles.container, styles.topCenter]}>
      <Button
        label={label}
        icon={ChevronUp}
        maxLabelScale={MAX_LABEL_SCALE}
        variant="danger"
        hitSlop={spacing.xs}
        onPress={onPress}
        style={[styles.button, styles.small]}
      />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  // Opaque, so that rows do not show through the button while it is pressed.
  container: {
    borderRadius: radii.pill,
    backgroundColor: colors.background,
    boxShadow: FLOATING_SHADOW,
  },
  bottomEnd: {
    alignSelf: 'flex-end',
    marginHorizontal: GUTTER,
    marginBottom: spacing.md,
  },
  topCenter: { position: 'absolute', top: spacing.sm, alignSelf: 'center' },
  button: { paddingHorizontal: 20, borderRadius: radii.pill },
  small: { minHeight: 40, paddingStart: spacing.md },
}));
