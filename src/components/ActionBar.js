import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER, spacing } from '../theme/metrics';
import { createThemedStyles } from '../theme/theme';

/** Stacks buttons at the bottom of a screen or sheet, clear of the navigation bar. */
export function ActionBar({ hasSurface, style, children, ...viewProps }) {
  const styles = useStyles();
  const insetStyle = { paddingBottom: useSafeAreaInsets().bottom + spacing.md };

  return (
    <View
      style={[styles.bar, hasSurface && styles.surface, insetStyle, style]}
      {...viewProps}
    >
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  bar: { gap: spacing.md, paddingHorizontal: GUTTER, paddingTop: spacing.md },
  surface: {
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
