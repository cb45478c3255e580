export const LIGHT_COLORS = {
  background: '#F5F5F5',
  surface: '#FFFFFF',
  surfaceMuted: '#EBEBEB',
  text: '#1F1F1F',
  textMuted: '#595959',
  separator: '#F0F0F0',
  inputBorder: '#8C8C8C',
  primary: '#0958D9',
  onPrimary: '#FFFFFF',
  primaryContainer: '#E6F4FF',
  chart: '#1677FF',
  success: '#237804',
  successContainer: '#E8F7DF',
  warning: '#874D00',
  warningContainer: '#FFF3D1',
  error: '#CF1322',
  errorContainer: '#FFF1F0',
  badge: '#CF1322',
  onBadge: '#FFFFFF',
  scrim: 'rgba(0, 0, 0, 0.55)',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorRole = keyof Colors;

export const DARK_COLORS: Colors = {
  background: '#000000',
  surface: '#1A1A1A',
  surfaceMuted: '#2B2B2B',
  text: '#FFFFFF',
  textMuted: '#B0B0B0',
  separator: '#303030',
  inputBorder: '#737373',
  primary: '#65A9F3',
  onPrimary: '#001D40',
  primaryContainer: '#112545',
  chart: '#3C89E8',
  success: '#8FD460',
  successContainer: '#1D3712',
  warning: '#F3CC62',
  warningContainer: '#443111',
  error: '#F89F9A',
  errorContainer: '#431418',
  badge: '#CF1322',
  onBadge: '#FFFFFF',
  scrim: 'rgba(0, 0, 0, 0.7)',
};

/** Pairs of roles with a contrast of at least 4.5:1. */
export const TONES = {
  neutral: { foreground: 'textMuted', background: 'surfaceMuted' },
  primary: { foreground: 'primary', background: 'primaryContainer' },
  success: { foreground: 'success', background: 'successContainer' },
  warning: { foreground: 'warning', background: 'warningContainer' },
  error: { foreground: 'error', background: 'errorContainer' },
} as const satisfies Record<string, { foreground: ColorRole; background: ColorRole }>;

export type Tone = keyof typeof TONES;
