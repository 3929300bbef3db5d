import { Text } from 'react-native';
import { createThemedStyles } from '../theme/theme';
import { typography } from '../theme/typography';

export const MAX_FONT_SCALE = 2;

/** `variant` is a key of `typography`, and `color` a key of the theme's colours. */
export function AppText({
  variant = 'body',
  color = 'text',
  isCentered,
  isTabular,
  style,
  ...textProps
}) {
  const styles = useStyles();
  const colorStyles = useColorStyles();

  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        styles[variant],
        colorStyles[color],
        isCentered && styles.centered,
        isTabular && styles.tabular,
        style,
      ]}
      {...textProps}
    />
  );
}

const useStyles = createThemedStyles(() => ({
  ...typography,
  centered: { textAlign: 'center' },
  tabular: { fontVariant: ['tabular-nums'] },
}));

const useColorStyles = createThemedStyles(colors =>
  Object.fromEntries(
    Object.entries(colors).map(([name, color]) => [name, { color }]),
  ),
);
