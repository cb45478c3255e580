import type { TestInfo } from '@playwright/test';
import type { TFunction } from 'i18next';
import { selectLanguage } from '../../src/domain/language';
import { createI18n } from '../../src/i18n/createI18n';
import { test as appTest } from '../support/app';

const OUTPUT_DIRECTORY = 'dist/screenshots';
const SETTLE_DELAY_MS = 600;

interface TourFixtures {
  currency: string;
  t: TFunction;
  openSampleApp: (parameters?: Record<string, string>) => Promise<void>;
  /** Saves the screen, then `scrollCount` more views further down it. */
  captureScreen: (name: string, scrollCount?: number) => Promise<void>;
}

export function getOutputPath(testInfo: TestInfo, fileName: string) {
  return `${OUTPUT_DIRECTORY}/${testInfo.project.name}/${fileName}`;
}

export const tour = appTest.extend<TourFixtures>({
  currency: ['USD', { option: true }],

  t: ({ locale }, provide) => provide(createI18n(selectLanguage(locale.split('-'))).t),

  openSampleApp: ({ app, currency, t }, provide) =>
    provide(async (parameters) => {
      await app.open({ currency, ...parameters });
      await app.tap(t('sample.generate'));
      await app.getControl(t('jobs.new')).waitFor();
    }),

  captureScreen: async ({ page, viewport }, provide, testInfo) => {
    const devTools = await page.context().newCDPSession(page);
    const insets = viewport.width < 390 ? { top: 20 } : { top: 47, bottom: 34 };
    await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });

    await provide(async (name, scrollCount = 0) => {
      for (let index = 0; index <= scrollCount; index++) {
        if (index > 0) {
          await page.mouse.move(8, viewport.height / 2);
          await page.mouse.wheel(0, viewport.height * 0.7);
        }
        await page.waitForTimeout(SETTLE_DELAY_MS);
        await page.screenshot({
          path: getOutputPath(testInfo, `${name}-${index + 1}.png`),
        });
      }
    });
  },
});
