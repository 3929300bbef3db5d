import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { darkColors, lightColors } from './colors';

/** Holds 'dark' or 'light'. A subtree that is dark in both themes provides 'dark'. */
export const ColorSchemeContext = createContext('dark');

export function useIsDarkTheme() {
  return useContext(ColorSchemeContext) === 'dark';
}

export function useColors() {
  return useIsDarkTheme() ? darkColors : lightColors;
}

/** Builds both themes' style sheets once, and returns a hook that selects one. */
export function createThemedStyles(buildStyles) {
  const darkStyles = StyleSheet.create(buildStyles(darkColors));
  const lightStyles = StyleSheet.create(buildStyles(lightColors));

  return function useStyles() {
    return useIsDarkTheme() ? darkStyles : lightStyles;
  };
}
