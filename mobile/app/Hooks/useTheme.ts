import { type Theme, THEMES } from '@Constants/Theme';
import { usePreferences } from '@Stores/preferences';
import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';

// A context costs less than one store subscription for each piece of text on screen.
export const ThemeContext = createContext<Theme>(THEMES.dark);

export const useTheme = (): Theme => useContext(ThemeContext);

export const useChosenTheme = (): Theme => THEMES[usePreferences((state) => state.themeMode)];

/** Makes a hook that gives a style sheet, built once for each theme. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (theme: Theme) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const sheets: Partial<Record<Theme['mode'], Styles>> = {};
  return function useStyles() {
    const theme = useTheme();
    return (sheets[theme.mode] ??= StyleSheet.create(build(theme)));
  };
}
