import type { StyleSheet } from 'react-native';
import { DARK_THEME, LIGHT_THEME, type Theme } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

interface ThemedStyles<Styles> {
  light: Styles;
  dark: Styles;
}

/** Builds a style sheet for each theme once, at module level, so that every instance of a component shares it. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles
): ThemedStyles<Styles> {
  return { light: buildStyles(LIGHT_THEME), dark: buildStyles(DARK_THEME) };
}

export function useThemedStyles<Styles>({ light, dark }: ThemedStyles<Styles>): Styles {
  return useTheme().isDark ? dark : light;
}
