import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { formatCount } from '../../domain/numberFormat';
import { FLOATING_SHADOW, GUTTER, radii, spacing } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/theme';

export function AcknowledgeAllButton({ alertCount, onPress }) {
  const styles = useStyles();

  return (
    <View style={styles.backing}>
      <Button
        label={`Acknowledge all ${formatCount(alertCount)}`}
        icon={Check}
        onPress={onPress}
        style={styles.button}
      />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  // Opaque, so that rows do not show through the button while it is pressed.
  backing: {
    alignSelf: 'flex-end',
    marginHorizontal: GUTTER,
    marginBottom: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.background,
    boxShadow: FLOATING_SHADOW,
  },
  button: { paddingHorizontal: 20, borderRadius: radii.pill },
}));
