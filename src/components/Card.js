import { Children, Fragment } from 'react';
import { View } from 'react-native';
import { radii, spacing } from '../theme/metrics';
import { createThemedStyles } from '../theme/theme';

/** Draws a divider between its children, which bring their own vertical padding. */
export function Card({ children, style, ...viewProps }) {
  const styles = useStyles();

  return (
    <View style={[styles.card, style]} {...viewProps}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={child.key}>
          {index > 0 && <View style={styles.divider} />}
          {child}
        </Fragment>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {
    paddingHorizontal: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  divider: { height: 1, backgroundColor: colors.border },
}));
