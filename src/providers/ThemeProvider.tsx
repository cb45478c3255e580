import { useMemo, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useColorScheme } from 'react-native';
import { ThemeProvider as StyledThemeProvider } from 'styled-components/native';
import type { ThemePreference } from '../domain/enums';
import { selectLanguage } from '../domain/language';
import { createTheme } from '../theme/theme';

/** Nest one to fix the scheme of a subtree, such as the camera or a printed report. */
export function ThemeProvider({
  preference,
  children,
}: PropsWithChildren<{ preference: ThemePreference }>): ReactElement {
  const { i18n } = useTranslation();
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = preference === 'system' ? systemScheme : preference;
  const language = selectLanguage([i18n.language]);
  const theme = useMemo(() => createTheme(scheme, language), [scheme, language]);
  return <StyledThemeProvider theme={theme}>{children}</StyledThemeProvider>;
}
