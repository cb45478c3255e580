import { defineConfig } from '@playwright/test';
import { findChromium } from './scripts/findChromium';

const PREVIEW_URL = 'http://localhost:8090';

export default defineConfig({
  testDir: 'e2e',
  timeout: 180_000,
  expect: { timeout: 20_000 },
  forbidOnly: true,
  reporter: 'list',
  use: {
    baseURL: process.env.APP_URL ?? PREVIEW_URL,
    actionTimeout: 20_000,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    contextOptions: { reducedMotion: 'reduce' },
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  // APP_URL names a server that is already running, such as that of `npm run dev`.
  webServer: process.env.APP_URL
    ? undefined
    : {
        command: 'npm run preview --workspace dev',
        cwd: __dirname,
        url: PREVIEW_URL,
        timeout: 600_000,
      },
});
