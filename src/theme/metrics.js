export const spacing = {
  xxs: 2,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  xxl: 32,
};

export const radii = { small: 10, card: 12, button: 14, sheet: 24, pill: 999 };

export const GUTTER = spacing.lg;
export const BUTTON_HEIGHT = 52;
export const MIN_TARGET_SIZE = 48;
export const PRESSED_OPACITY = 0.7;
export const FLOATING_SHADOW = '0 6px 18px rgba(2, 6, 23, 0.3)';
