import { readFileSync } from 'node:fs';
import { startTestServer } from '../server/support/testServer';
import { APP_URL } from './support/environment';
import { readPdfPages, takeOutboxEntry } from './support/outbox';
import { scanFirstPhoto } from './support/scan';
import { expect, test } from './support/test';

const SCAN_WAIT = { timeout: 65_000 };

let server;

// One server, in one worker, for both tests.
test.describe.configure({ mode: 'default' });
// Tall enough for the virtual lists to render every row.
test.use({ viewport: { width: 390, height: 1900 } });

test.beforeAll(async () => {
  server = await startTestServer({ CORS_ORIGIN: APP_URL });
});

test.afterAll(() => server?.stop());

test.beforeEach(async ({ app }) => {
  await app.open();
  await app.withDevPanel(() => app.fillFields({ 'Scan server URL': server.url }));
});

function readFixtureLines(fixtureName) {
  return JSON.parse(readFileSync(`tests/fixtures/scans/${fixtureName}.json`, 'utf8')).lines;
}

async function confirmDoubtfulLines(app) {
  while (await app.getButton(/^Check \d+ lines?$/).isVisible()) {
    await app.press(/^Check \d+ lines?$/);
    await app.press('Save');
    await app.waitForSheetToClose();
  }
}

test('a photo goes through the real server into a project', async ({ app }) => {
  await app.createProject('Gate');
  await app.press('Scan drawing');
  await scanFirstPhoto(app, '01-nl-cutlist-clean');
  await expect(app.getByTestId('review-mass')).toBeVisible(SCAN_WAIT);
  await confirmDoubtfulLines(app);
  await app.press('Add 9 lines');

  const expectedTexts = readFixtureLines('01-nl-cutlist-clean').map(({ designation, quantity, lengthMm, grade }) => {
    const size = designation.split(' ')[1].replaceAll(',', '.');
    return `${size}${quantity} × ${lengthMm} mm${grade}`;
  });
  await expect(app.getByTestId('line-row')).toContainText(expectedTexts);
  await app.press('Scan drawing');
  await expect(app.getByTestId('scans-left')).toHaveText('9');
});

test('a delivery note that the real server reads shows a planted shortage', async ({ app }) => {
  // The note has 15 square tubes.
  const orderRows = readFixtureLines('04-fr-delivery-shadow').map(({ designation, quantity, lengthMm, grade }) =>
    [designation, lengthMm, designation === 'Tube carré 40x40x2' ? 18 : quantity, grade].join(';'),
  );
  await app.loadSampleWorkshop();
  await app.createProject('Portail');
  await app.press('Import list');
  await app
    .getByRole('textbox')
    .last()
    .fill(['Profile;Length;Quantity;Grade', ...orderRows].join('\n'));
  await app.press('Review list');
  await app.press('Add 7 lines');
  await app.press('Order');
  await app.selectOption('Supplier', /Muster Stahl/);
  await app.press('Preview');
  await app.press('Send');
  await takeOutboxEntry(app);

  await app.press('Delivery check');
  await app.press('Scan note');
  await scanFirstPhoto(app, '04-fr-delivery-shadow');
  await expect(app.getByTestId('received-count')).toHaveText('58 / 61', SCAN_WAIT);
  await expect(app.getByTestId('difference-count')).toHaveText('1');
  await expect(app.getByTestId('comparison-row').filter({ hasText: '40x40x2' })).toContainText('3 short');

  await app.press('Save delivery');
  await app.press('Mail the differences');
  const mail = await takeOutboxEntry(app);
  expect(mail.body).toContain('3 zu wenig');
  expect((await readPdfPages(mail.files[0].bytes))[0]).toContain('3 zu wenig');
});
