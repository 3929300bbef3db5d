import { ActivityIndicator, Pressable } from 'react-native';
import {
  BUTTON_HEIGHT,
  PRESSED_OPACITY,
  radii,
  spacing,
} from '../theme/metrics';
import { createThemedStyles, useColors } from '../theme/theme';
import { AppText } from './AppText';

/** `variant` is 'primary', 'secondary' or 'danger'. `icon` is a lucide component. */
export function Button({
  label,
  icon: Icon,
  variant = 'primary',
  isDisabled = false,
  isBusy = false,
  style,
  ...pressableProps
}) {
  const styles = useStyles();
  const colors = useColors();
  const labelColor = variant === 'secondary' ? 'text' : 'onPrimary';

  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      style={({ pressed }) => [
        styles.button,
        styles[variant],
        pressed && styles.pressed,
        isDisabled && styles.disabled,
        style,
      ]}
      {...pressableProps}
    >
      {isBusy && <ActivityIndicator color={colors[labelColor]} />}
      {Icon && !isBusy && <Icon size={20} color={colors[labelColor]} />}
      <AppText
        variant="rowTitle"
        color={labelColor}
        isCentered
        isTabular
        style={styles.label}
      >
        {label}
      </AppText>
    </Pressable>
  );
}

const useStyles = createThemedStyles(colors => ({
  button: {
    minHeight: BUTTON_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
  },
  primary: { backgroundColor: colors.primary },
  secondary: { backgroundColor: colors.surfaceMuted },
  danger: { backgroundColor: colors.dangerFill },
  pressed: { opacity: PRESSED_OPACITY },
  disabled: { opacity: 0.45 },
  label: { flexShrink: 1 },
}));
