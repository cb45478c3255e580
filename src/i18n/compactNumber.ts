import type { Language } from '../domain/language';

// Hermes has no compact notation on iOS. Each list is in descending order.
const COMPACT_UNITS: Record<Language, { size: number; suffix: string }[]> = {
  en: [
    { size: 1e9, suffix: 'B' },
    { size: 1e6, suffix: 'M' },
    { size: 1e3, suffix: 'k' },
  ],
  zh: [
    { size: 1e8, suffix: '亿' },
    { size: 1e4, suffix: '万' },
  ],
  fr: [
    { size: 1e9, suffix: ' Md' },
    { size: 1e6, suffix: ' M' },
    { size: 1e3, suffix: ' k' },
  ],
  hi: [
    { size: 1e7, suffix: ' क॰' },
    { size: 1e5, suffix: ' लाख' },
  ],
  id: [
    { size: 1e9, suffix: ' M' },
    { size: 1e6, suffix: ' jt' },
    { size: 1e3, suffix: ' rb' },
  ],
  ja: [
    { size: 1e8, suffix: '億' },
    { size: 1e4, suffix: '万' },
  ],
  ko: [
    { size: 1e8, suffix: '억' },
    { size: 1e4, suffix: '만' },
  ],
  ms: [
    { size: 1e9, suffix: 'B' },
    { size: 1e6, suffix: 'J' },
    { size: 1e3, suffix: 'K' },
  ],
  es: [
    { size: 1e6, suffix: ' M' },
    { size: 1e3, suffix: ' mil' },
  ],
  vi: [
    { size: 1e9, suffix: ' tỷ' },
    { size: 1e6, suffix: ' tr' },
    { size: 1e3, suffix: 'k' },
  ],
};

/** Shortens a chart label, as in `10k` or `1万`. */
export function formatCompactNumber(
  value: number,
  language: Language,
  formatNumber: (value: number) => string,
): string {
  const unit = COMPACT_UNITS[language].find(({ size }) => value >= size);
  return unit ? formatNumber(value / unit.size) + unit.suffix : formatNumber(value);
}
