import { DarkTheme, DefaultTheme } from '@react-navigation/native';
import { darkColors, lightColors } from '../theme/colors';
import { useIsDarkTheme } from '../theme/theme';

function buildNavigationTheme(baseTheme, colors) {
  return {
    ...baseTheme,
    colors: {
      ...baseTheme.colors,
      primary: colors.link,
      background: colors.background,
      card: colors.background,
      text: colors.text,
      border: colors.border,
    },
  };
}

const darkTheme = buildNavigationTheme(DarkTheme, darkColors);
const lightTheme = buildNavigationTheme(DefaultTheme, lightColors);

export function useNavigationTheme() {
  return useIsDarkTheme() ? darkTheme : lightTheme;
}
