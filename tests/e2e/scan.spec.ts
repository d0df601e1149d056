import { pressPack } from './support/billing';
import { takeOutboxEntry } from './support/outbox';
import { openDrawingScan, scanFirstPhoto, scanPhoto, setScanMode } from './support/scan';
import { expect, test } from './support/test';

test.beforeEach(({ app }) => openDrawingScan(app));

test('check 9: an offline scan is queued, and uses one scan on reconnect', async ({ app, page, context }) => {
  // Chromium refetches the favicon on each navigation, and logs a console error when offline.
  await page.locator('link[rel=icon]').evaluate((link) => link.setAttribute('href', 'data:,'));
  await context.setOffline(true);
  await scanFirstPhoto(app);
  await expect(app.getByTestId('scan-status')).toContainText('Will send when online');
  await app.press('Back');
  await expect(app.getByTestId('scans-left')).toHaveText('10');

  await context.setOffline(false);
  await expect(app.getByTestId('open-scans')).toContainText('Ready to review');
  await expect(app.getByTestId('scans-left')).toHaveText('9');
});

test.describe('with camera permission', () => {
  test.use({ permissions: ['camera'] });

  test('a photo is reviewed, corrected and added to the project', async ({ app }) => {
    // In a browser, expo-camera reports that it is ready before its first frame.
    await expect(app.page.locator('video')).toHaveJSProperty('readyState', 4);
    await app.press('Take photo');
    await app.press('Scan photo');
    await app.answerDialog('Agree and send');
    await expect(app.getByTestId('review-row')).toHaveCount(4);
    await expect(app.getByTestId('scan-photo')).toBeInViewport();

    await app.press('Check 1 line');
    await app.fillFields({ Length: '1770' });
    await app.press('Save');
    await app.press('Add 4 lines');
    await expect(app.getByTestId('line-row').nth(2)).toContainText('8 × 1770 mm');
  });
});

test('with the camera denied, the picker and the system settings are offered', async ({ app }) => {
  await app.press('Open camera');
  await app.press('Open settings');
  expect((await takeOutboxEntry(app)).recipient).toBe('app-settings:');
  await expect(app.getButton('Choose photo')).toBeEnabled();
});

test('declining consent queues nothing', async ({ app }) => {
  await scanPhoto(app);
  await expect(app.getText(/goes to the Stalo server/)).toBeVisible();
  await app.answerDialog('Cancel');
  await app.open('/scan');
  await expect(app.getText('No open scans')).toBeVisible();
});

test('a running job resumes after a restart', async ({ app, page }) => {
  await setScanMode(app, 'time out');
  await scanFirstPhoto(app);
  await expect(app.getByTestId('scan-status')).toContainText('Reading the photo');
  await setScanMode(app, 'succeed');
  await page.reload();
  await expect(app.getByTestId('review-row')).toHaveCount(4);
});

test('the retry of a lost reply is free', async ({ app }) => {
  await setScanMode(app, 'lose reply');
  await scanFirstPhoto(app);
  await expect(app.getByTestId('scan-status')).toContainText('did not answer');
  await setScanMode(app, 'succeed');
  await app.press('Try again');
  await expect(app.getByTestId('review-row')).toHaveCount(4);
  await app.press('Back');
  await expect(app.getByTestId('scans-left')).toHaveText('9');
});

test('discarding a third lost reply warns that it is not refunded', async ({ app }) => {
  const discardScan = async (expectedText) => {
    await expect(app.getByTestId('scan-status')).toContainText('Scan failed');
    await app.press('Discard scan');
    await expect(app.getText(expectedText)).toBeVisible();
    await app.answerDialog('Discard');
  };
  await setScanMode(app, 'lose reply');
  await scanFirstPhoto(app);
  await discardScan('you get it back');
  await scanPhoto(app);
  await discardScan('you get it back');
  await scanPhoto(app);
  await discardScan('you do not get it back');
});

test('with no scans left, a pack is offered and buying it finishes the scan', async ({ app }) => {
  await setScanMode(app, 'no scans left');
  await scanFirstPhoto(app);
  await pressPack(app, 20);
  await expect(app.getByTestId('review-row')).toHaveCount(4);
  await app.press('Back');
  await expect(app.getByTestId('scans-left')).toHaveText('19');
});
