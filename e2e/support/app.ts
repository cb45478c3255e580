import { test as baseTest, expect, type Page } from '@playwright/test';
import { writeFile } from 'node:fs/promises';

type Name = string | RegExp;

export function matchPrefix(prefix: string) {
  return new RegExp(`^${prefix.replace(/[.*+?^${}()|[\]\\]/g, '\\$&').replace(/\s/g, '\\s')}`);
}

/** Drives the app by role and accessible name, as a screen reader would. */
export class AppDriver {
  tapCount = 0;

  constructor(readonly page: Page) {}

  /** docs/development.md lists the parameters. */
  async open(parameters: Record<string, string> = {}) {
    await this.page.goto(
      `/?${new URLSearchParams({ now: '2027-10-12T11:00', camera: 'simulated', ...parameters })}`,
    );
  }

  getControl(name: Name, role: Parameters<Page['getByRole']>[0] = 'button') {
    return this.page.getByRole(role, { name, exact: true }).first();
  }

  getText(text: Name) {
    return this.page.getByText(text, { exact: true }).filter({ visible: true }).last();
  }

  async tap(name: Name, role: Parameters<Page['getByRole']>[0] = 'button') {
    this.tapCount += 1;
    await this.getControl(name, role).click();
  }

  /** Taps the row, card or picker whose text starts with `prefix`. */
  tapRow(prefix: string) {
    return this.tap(matchPrefix(prefix));
  }

  openTab(name: string) {
    return this.tap(matchPrefix(name), 'tab');
  }

  fillField(label: string, text: string) {
    return this.getControl(label, 'textbox').fill(text);
  }

  searchFor(text: string) {
    return this.page.getByRole('searchbox').fill(text);
  }

  async pickOption(fieldLabel: string, optionPrefix: string) {
    await this.tapRow(`${fieldLabel},`);
    await this.tap(matchPrefix(optionPrefix), 'radio');
  }

  /** Drags through `points`, which are fractions of the control's width and height. */
  async dragAcross(name: Name, role: 'button' | 'img', points: [number, number][]) {
    const control = this.getControl(name, role);
    await control.scrollIntoViewIfNeeded();
    const box = await control.boundingBox();
    if (!box) throw new Error(`control ${name} is not visible`);
    for (const [index, [x, y]] of points.entries()) {
      await this.page.mouse.move(box.x + box.width * x, box.y + box.height * y, { steps: 8 });
      if (index === 0) await this.page.mouse.down();
    }
    await this.page.mouse.up();
  }

  async takePhotos(shutterName: string, photoCount: number) {
    for (let count = 1; count <= photoCount; count++) {
      await this.tap(shutterName);
      await expect(this.getText(String(count))).toBeVisible();
      await expect(this.getControl(shutterName)).toHaveAttribute('aria-busy', 'false');
    }
  }

  async tapAndPickFile(name: Name, file: { name: string; buffer: Buffer }) {
    // Playwright takes at most 50 MB as a buffer.
    const filePath = baseTest.info().outputPath(file.name);
    await writeFile(filePath, file.buffer);
    const fileChooser = this.page.waitForEvent('filechooser');
    await this.tap(name);
    await (await fileChooser).setFiles(filePath);
  }

  async tapAndDownload(name: Name) {
    const download = this.page.waitForEvent('download', { timeout: 120_000 });
    await this.tap(name);
    return download;
  }
}

/** Provides `app`, and fails the test on any uncaught error in the page. */
export const test = baseTest.extend<{ app: AppDriver }>({
  app: async ({ page }, provide) => {
    const pageErrors: Error[] = [];
    page.on('pageerror', (error) => pageErrors.push(error));
    await provide(new AppDriver(page));
    expect(pageErrors).toEqual([]);
  },
});

export { expect };
