import { View } from 'react-native';
import { useUiAdapters } from '../hooks/useUiAdapters';
import { radii, spacing } from '../theme/metrics';
import { createThemedStyles, useColors } from '../theme/theme';

/** Placeholders in the shape of alert rows. */
export function SkeletonRows({ rowCount = 6, label = 'Loading alerts' }) {
  const styles = useStyles();
  const colors = useColors();
  const { Shimmer } = useUiAdapters();

  return (
    <View accessible role="progressbar" aria-label={label} style={styles.list}>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={styles.card}>
          <Shimmer
            backgroundColor={colors.surfaceMuted}
            highlightColor={colors.surface}
          >
            <View style={styles.row}>
              <View style={styles.icon} />
              <View>
                <View style={styles.title} />
                <View style={styles.subtitle} />
              </View>
            </View>
          </Shimmer>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  list: { gap: spacing.sm },
  card: {
    height: 73,
    padding: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  row: { flexDirection: 'row', gap: spacing.md },
  icon: { width: 36, height: 36, borderRadius: radii.small },
  title: { width: 200, height: 14, marginTop: spacing.xs, borderRadius: 7 },
  subtitle: { width: 124, height: 12, marginTop: spacing.md, borderRadius: 6 },
}));
