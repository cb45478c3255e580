// Renders the PNG files in assets/ from assets/mark.svg.
import { chromium } from '@playwright/test';
import { readFileSync } from 'node:fs';
import { LIGHT_COLORS } from '../src/theme/colors';
import { findChromium } from './findChromium';

const GRADIENT = `background: linear-gradient(${LIGHT_COLORS.chart}, ${LIGHT_COLORS.primary})`;

const ICONS = [
  { name: 'icon', sizePx: 1024, markPercent: 68, frameStyle: GRADIENT },
  { name: 'adaptive-icon', sizePx: 1024, markPercent: 48, frameStyle: '' },
  {
    name: 'splash-icon',
    sizePx: 512,
    markPercent: 62,
    frameStyle: `${GRADIENT}; border-radius: 50%`,
  },
  { name: 'notification-icon', sizePx: 96, markPercent: 92, frameStyle: '' },
];

async function renderIcons(): Promise<void> {
  const mark = readFileSync('assets/mark.svg', 'utf8');
  const browser = await chromium.launch({ executablePath: findChromium() });
  for (const { name, sizePx, markPercent, frameStyle } of ICONS) {
    const page = await browser.newPage({ viewport: { width: sizePx, height: sizePx } });
    await page.setContent(`
      <div style="position: fixed; inset: 0; display: grid; place-items: center; ${frameStyle}">
        <div style="width: ${markPercent}%; display: flex">${mark}</div>
      </div>`);
    await page.screenshot({ path: `assets/${name}.png`, omitBackground: true });
  }
  await browser.close();
}

void renderIcons();
