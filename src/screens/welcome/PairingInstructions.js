import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { radii, spacing } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/theme';

const INSTRUCTIONS = [
  'Sign in to your server’s web interface',
  'Open your profile',
  'Choose the mobile connection option',
];
// The largest scale at which a digit fits its circle.
const MAX_NUMBER_SCALE = 1.4;

export function PairingInstructions() {
  const styles = useStyles();

  return (
    <Card>
      {INSTRUCTIONS.map((instruction, index) => (
        <View key={instruction} accessible style={styles.row}>
          <View style={styles.number}>
            <AppText
              variant="secondaryStrong"
              color="info"
              maxFontSizeMultiplier={MAX_NUMBER_SCALE}
            >
              {index + 1}
            </AppText>
          </View>
          <AppText style={styles.instruction}>{instruction}</AppText>
        </View>
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  number: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.infoSurface,
  },
  instruction: { flex: 1 },
}));
