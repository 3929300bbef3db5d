import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../theme/metrics';
import { useColors } from '../theme/theme';
import { AppText } from './AppText';

export function Chip({ label, icon: Icon, tone }) {
  const colors = useColors();
  const surfaceStyle = { backgroundColor: colors[`${tone}Surface`] };

  return (
    <View style={[styles.chip, surfaceStyle]}>
      {Icon && <Icon size={13} color={colors[tone]} />}
      <AppText variant="caption" color={tone}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: 22,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.pill,
  },
});
