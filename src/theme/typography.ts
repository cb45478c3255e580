import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import type { TextStyle } from 'react-native';
import type { Language } from '../domain/language';

export const FONT_ASSETS = {
  Inter400: Inter_400Regular,
  Inter500: Inter_500Medium,
  Inter600: Inter_600SemiBold,
  Inter700: Inter_700Bold,
};

const SYSTEM_FONT_LANGUAGES: readonly Language[] = ['zh', 'hi', 'ja', 'ko'];

export type TextVariant =
  | 'display'
  | 'title'
  | 'heading'
  | 'bodyStrong'
  | 'body'
  | 'labelStrong'
  | 'label'
  | 'secondary'
  | 'captionStrong'
  | 'caption'
  | 'badge'
  | 'tab';

export type Typography = Record<TextVariant, TextStyle>;

export function createTypography(language: Language): Typography {
  // Devanagari marks extend further above and below the line than Vietnamese ones.
  const lineHeightRatio = language === 'hi' ? 1.6 : 1.4;

  function createStyle(fontSize: number, fontWeight: 400 | 500 | 600 | 700): TextStyle {
    // Inter has no glyphs for these languages, and its fallback would ignore the weight.
    const font = SYSTEM_FONT_LANGUAGES.includes(language)
      ? { fontWeight }
      : { fontFamily: `Inter${fontWeight}` };
    return { ...font, fontSize, lineHeight: Math.round(fontSize * lineHeightRatio) };
  }

  return {
    display: createStyle(28, 700),
    title: createStyle(22, 700),
    heading: createStyle(18, 600),
    bodyStrong: createStyle(16, 600),
    body: createStyle(16, 400),
    labelStrong: createStyle(15, 600),
    label: createStyle(15, 500),
    secondary: createStyle(15, 400),
    captionStrong: createStyle(13, 600),
    caption: createStyle(13, 400),
    badge: createStyle(12, 600),
    tab: createStyle(12, 500),
  };
}
