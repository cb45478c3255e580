import type { DefaultTheme } from 'styled-components/native';
import type { Language } from '../domain/language';
import { DARK_COLORS, LIGHT_COLORS, type ColorRole, type Colors } from './colors';
import { createTypography, type Typography } from './typography';

export type ColorScheme = 'light' | 'dark';

declare module 'styled-components/native' {
  interface DefaultTheme {
    scheme: ColorScheme;
    colors: Colors;
    typography: Typography;
  }
}

export function createTheme(scheme: ColorScheme, language: Language): DefaultTheme {
  return {
    scheme,
    colors: scheme === 'dark' ? DARK_COLORS : LIGHT_COLORS,
    typography: createTypography(language),
  };
}

/** Returns a styled-components interpolation for `role`. */
export function getColor(role: ColorRole): (props: { theme: DefaultTheme }) => string {
  return ({ theme }) => theme.colors[role];
}
