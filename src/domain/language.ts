export const LANGUAGES = ['en', 'zh', 'fr', 'hi', 'id', 'ja', 'ko', 'ms', 'es', 'vi'] as const;
export type Language = (typeof LANGUAGES)[number];

function isLanguage(code: string): code is Language {
  return LANGUAGES.some((language) => language === code);
}

/** Returns the first supported language in the device's order of preference, else English. */
export function selectLanguage(languageCodes: readonly string[]): Language {
  // Android can report Indonesian with the obsolete code `in`.
  return languageCodes.map((code) => (code === 'in' ? 'id' : code)).find(isLanguage) ?? 'en';
}

/** Combines the app's language with the device's region, as in `es-MX`. */
export function buildLocaleTag(language: Language, regionCode: string | null): string {
  const languageTag = language === 'zh' ? 'zh-Hans' : language;
  return regionCode ? `${languageTag}-${regionCode}` : languageTag;
}

/** Each language in its own script, so that a user can find theirs from any other. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  zh: '简体中文',
  fr: 'Français',
  hi: 'हिन्दी',
  id: 'Bahasa Indonesia',
  ja: '日本語',
  ko: '한국어',
  ms: 'Bahasa Melayu',
  es: 'Español',
  vi: 'Tiếng Việt',
};
