import { takeOutboxEntry } from './support/outbox';
import { expect, test } from './support/test';

test('a language applies at once, with its number format', async ({ app }) => {
  await app.open('/settings');
  await app.selectOption('Language', 'Deutsch');
  await app.openTab('Profile');
  await app.pickProfile('Fl 50x5');

  await expect(app.getByRole('heading', 'Flachstahl 50x5')).toBeVisible();
  await expect(app.getByTestId('mass-per-length')).toHaveText('1,96 kg/m');
});

test('dark mode applies at once', async ({ app }) => {
  await app.open('/settings');
  await app.pickRadio('Dark');
  await expect(app.getByRole('heading', 'Settings')).toHaveCSS('color', 'rgb(241, 240, 236)');
});

test('a second browser tab says that the app is open elsewhere', async ({ app, context }) => {
  await app.open();
  const secondPage = await context.newPage();
  await secondPage.goto('/');
  await expect(secondPage.getByText('open in another tab')).toBeVisible();
});

test('"Report problem" prepares a mail with the version and locale', async ({ app }) => {
  await app.open('/settings');
  await app.press('Report problem');
  expect(await takeOutboxEntry(app)).toMatchObject({
    recipient: 'mailto:reports@stalo.example',
    body: expect.stringMatching(/Stalo 1\.\d+\.\d+[^]*en-GB, metric/),
  });
});

test.describe('on a US device', () => {
  test.use({ locale: 'en-US' });

  test('the library starts with US sizes in lb/ft', async ({ app }) => {
    await app.open();
    await expect(app.getByTestId('profile-row').first()).toContainText(/W4X13.*13 lb\/ft/);
  });
});
