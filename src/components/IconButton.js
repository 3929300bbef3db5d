import { Pressable } from 'react-native';
import { MIN_TARGET_SIZE, PRESSED_OPACITY, radii } from '../theme/metrics';
import { createThemedStyles, useColors } from '../theme/theme';

/** `variant` is 'surface', 'primary' or 'plain'. `label` is the accessible name. */
export function IconButton({
  icon: Icon,
  label,
  variant = 'surface',
  color = variant === 'primary' ? 'onPrimary' : 'textSecondary',
  style,
  ...pressableProps
}) {
  const styles = useStyles();
  const colors = useColors();

  return (
    <Pressable
      role="button"
      aria-label={label}
      style={({ pressed }) => [
        styles.button,
        styles[variant],
        pressed && styles.pressed,
        style,
      ]}
      {...pressableProps}
    >
      <Icon size={20} color={colors[color]} />
    </Pressable>
  );
}

const useStyles = createThemedStyles(colors => ({
  button: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  surface: { backgroundColor: colors.surface },
  primary: { backgroundColor: colors.primary },
  plain: { backgroundColor: 'transparent' },
  pressed: { opacity: PRESSED_OPACITY },
}));
