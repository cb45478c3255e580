import { expect, test } from './support/app';

test.describe('the photo viewer', () => {
  test.beforeEach(async ({ app }) => {
    await app.open();
    await app.tap('Generate sample data');
    await app.tapRow('Ana Ruiz');
    await app.tap('Add before photo');
    await app.takePhotos('Take photo', 2);
    await app.tap('Done');
    await app.tap('Before photo 1');
    await app.getControl('Next photo').hover();
  });

  test('moves to the next photo on a swipe', async ({ app }) => {
    await app.dragAcross('Before photo', 'img', [
      [0.8, 0.5],
      [0.2, 0.5],
    ]);

    await expect(app.getText('2 of 2')).toBeVisible();
  });

  test('zooms on a double tap', async ({ app, page }) => {
    const photo = app.getControl('Before photo', 'img');
    const { width } = await photo.boundingBox();

    await page.mouse.dblclick(200, 400);

    await expect.poll(async () => (await photo.boundingBox()).width).toBeGreaterThan(2 * width);
  });
});
