import { defineConfig } from '@playwright/test';
import baseConfig from '../../playwright.config';

const NARROW_VIEWPORT = { width: 320, height: 640 };

export default defineConfig({
  ...baseConfig,
  testDir: '.',
  testMatch: '*.tour.ts',
  fullyParallel: true,
  use: { ...baseConfig.use, deviceScaleFactor: 2 },
  projects: [
    ...['light', 'dark'].map((colorScheme) => ({
      name: `en-${colorScheme}`,
      use: { colorScheme, locale: 'en-GB' },
    })),
    ...Object.entries({ 'fr-FR': 'EUR', 'hi-IN': 'INR', 'ja-JP': 'JPY', 'vi-VN': 'VND' }).map(
      ([locale, currency]) => ({
        name: `${locale.slice(0, 2)}-320`,
        testIgnore: ['dialogs.tour.ts', 'states.tour.ts'],
        use: { locale, currency, viewport: NARROW_VIEWPORT },
      }),
    ),
  ],
});
