import { DarkTheme, DefaultTheme } from '@react-navigation/native';
import { darkColors, lightColors } from '../theme/colors';
import { useIsDarkTheme } from '../theme/theme';

const FONTS = {
  regular: { fontFamily: 'System', fontWeight: '400' },
  medium: { fontFamily: 'System', fontWeight: '600' },
  bold: { fontFamily: 'System', fontWeight: '600' },
  heavy: { fontFamily: 'System', fontWeight: '700' },
};

function buildNavigationTheme(baseTheme, colors) {
  return {
    ...baseTheme,
    fonts: FONTS,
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
