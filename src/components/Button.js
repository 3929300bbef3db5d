import { ActivityIndicator, Pressable } from 'react-native';
import {
  BUTTON_HEIGHT,
  PRESSED_OPACITY,
  radii,
  spacing,
} from '../theme/metrics';
import { createThemedStyles, useColors } from '../theme/theme';
import { AppText, MAX_FONT_SCALE } from './AppText';

// At this scale a large label is as big as a regular one at full scale.
const MAX_LARGE_LABEL_SCALE = 1.75;

const LABEL_COLOR_BY_VARIANT = {
  primary: 'onPrimary',
  secondary: 'text',
  danger: 'onPrimary',
  inverse: 'background',
};

/** `icon` is a lucide component. Other props go to the Pressable. */
export function Button({
  label,
  icon: Icon,
  variant = 'primary',
  isLarge = false,
  isDisabled = false,
  isBusy = false,
  maxLabelScale = isLarge ? MAX_LARGE_LABEL_SCALE : MAX_FONT_SCALE,
  style,
  ...pressableProps
}) {
  const styles = useStyles();
  const colors = useColors();
  const labelColor = LABEL_COLOR_BY_VARIANT[variant];

  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      style={({ pressed }) => [
        styles.button,
        styles[variant],
        isLarge && styles.large,
        pressed && styles.pressed,
        isDisabled && styles.disabled,
        style,
      ]}
      {...pressableProps}
    >
      {isBusy && <ActivityIndicator color={colors[labelColor]} />}
      {Icon && !isBusy && (
        <Icon size={isLarge ? 24 : 20} color={colors[labelColor]} />
      )}
      <AppText
        variant={isLarge ? 'headline' : 'rowTitle'}
        color={labelColor}
        maxFontSizeMultiplier={maxLabelScale}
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
  inverse: { backgroundColor: colors.text },
  large: { minHeight: 68, borderRadius: 20 },
  pressed: { opacity: PRESSED_OPACITY },
  disabled: { opacity: 0.45 },
  label: { flexShrink: 1 },
}));
