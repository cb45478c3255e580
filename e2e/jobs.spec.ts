import { expect, matchPrefix, test } from './support/app';

test('a job runs from booking to completion and survives a reload', async ({ app, page }) => {
  await app.open();
  await app.tap('Create');
  await app.tapRow('Client,');
  await app.tap('New client');
  await app.fillField('Name', 'Ana Ruiz');
  await app.fillField('Address', '412 Alder Ln');
  await app.tap('Save');
  await app.fillField('Price', '145');
  await app.tap('Save');

  await app.tap('Start');
  await app.tap('Add before photo');
  await app.tap('Take photo');
  await expect(app.getControl('Before photo', 'img')).toBeVisible();
  await app.tap('After', 'radio');
  await app.tap('Take photo');
  await expect(app.getControl('After photo', 'img')).toBeVisible();
  await app.tap('Done');

  await app.tap('Add chemical');
  await app.tapRow('Chemical,');
  await app.tap('New chemical');
  await app.fillField('Name', 'Deltamethrin');
  await app.pickOption('Unit', 'L');
  await app.fillField('Current stock', '5');
  await app.fillField('Low-stock level', '2');
  await app.fillField('Cost', '24');
  await app.tap('Save');
  await app.fillField('Quantity', '3.5');
  await app.tap('Add to job');
  await app.tap('Complete');
  await expect(app.getControl('Record payment')).toBeVisible();

  await page.reload();

  await app.tapRow('Ana Ruiz');
  await expect(app.getText('Completed')).toBeVisible();
  await expect(app.getText('$84.00')).toBeVisible();
  await expect(page.getByAltText('Before photo')).toHaveJSProperty('naturalHeight', 1600);
  await expect(page.getByAltText('After photo')).toHaveJSProperty('naturalWidth', 1200);
  await app.tap('Back');
  await app.openTab('Inventory, 1 chemical low');
  await expect(app.getControl(matchPrefix('Deltamethrin'))).toContainText('1.5 L');
});

test('a repeat visit takes at most 7 taps and no typing', async ({ app }) => {
  await app.open();
  await app.tap('Generate sample data');
  app.tapCount = 0;

  await app.tapRow('Northside Storage');
  await app.tap('Start');
  await app.tapRow('Same as last visit');
  await app.tap('Add to job');
  await app.tap('Complete');
  await expect(app.getText('Next visit booked for Fri, Nov 12')).toBeVisible();
  await app.tap('Record payment');
  await app.tap('Save');

  await expect(app.getText('Paid')).toBeVisible();
  await expect(app.getControl(matchPrefix('Rodent bait blocks'))).toContainText('24 units');
  expect(app.tapCount).toBeLessThanOrEqual(7);
});

test('swiping a card reveals a button that starts the job', async ({ app }) => {
  const card = matchPrefix('Maple Court Apartments');
  await app.open();
  await app.tap('Generate sample data');

  await app.dragAcross(card, 'button', [
    [0.8, 0.5],
    [0.2, 0.5],
  ]);
  await app.tap('Start');

  await expect(app.getControl(card)).toContainText('In Progress');
});

test('the second tap of a double tap does not press the button that appears next', async ({
  app,
  page,
}) => {
  await page.clock.install();
  await app.open();
  await app.tap('Generate sample data');
  await app.tapRow('Northside Storage');

  await app.getControl('Start').hover();
  // With the clock paused, the interval between the taps does not depend on the machine's speed.
  await page.clock.pauseAt(Date.now() + 60_000);

  await app.tap('Start');
  while (!(await app.getControl('Complete').isVisible())) await page.clock.runFor(0);
  await page.clock.runFor(200);
  await app.getControl('Complete').click({ force: true });
  await page.clock.resume();

  await app.tap('Back');
  await expect(app.getControl(matchPrefix('Northside Storage'))).toContainText('In Progress');
});
