import { chooseListFile, reviewListText } from './support/lists';
import { takeOutboxEntry } from './support/outbox';
import { expect, test } from './support/test';

const MESSAGE = 'Gate for Piet\n3x IPE 200 6000 S235\n6 st 40x40x3 L=1850\n2x 40x40x3 900\n10 bolts M12x40';

test('a pasted message is mended in the review and added to the project', async ({ app, context, page }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await app.open();
  await app.createProject('Gate');
  await app.press('Import list');
  await page.evaluate((text) => navigator.clipboard.writeText(text), MESSAGE);
  await app.press('Paste from clipboard');
  await expect(app.getByTestId('review-row').filter({ hasText: 'Gate for Piet' })).toContainText('Skipped');

  await app.press('Check 3 lines');
  await app.press(/^SHS 40x40x3.*cold-formed/);
  await app.press('Save');
  await app.waitForSheetToClose();
  await app.press('Check 1 line');
  await app.press('Leave out');
  await app.waitForSheetToClose();
  await app.press('Add 3 lines');

  await expect(app.getByTestId('line-row')).toHaveText([
    /IPE 200.*3 × 6000 mm/,
    /SHS 40x40x3.*6 × 1850 mm/,
    /SHS 40x40x3.*2 × 900 mm/,
  ]);
});

test('the review changes the unit of bare lengths', async ({ app }) => {
  await app.open('/import');
  await reviewListText(app, '3x IPE 200 6');
  await expect(app.getText('6 mm is very short. Is it in metres?')).toBeVisible();
  await app.pickRadio('m');

  // 3 × 6 m × 22.4 kg/m (EN 10365).
  await expect(app.getByTestId('review-mass')).toHaveText('403.2 kg');
});

test('the review swaps columns that no header names', async ({ app }) => {
  await app.open('/import');
  await reviewListText(app, 'Flat 50x10;150;120');
  await app.selectOption('Length', /^Column 3/);

  await expect(app.getByTestId('review-row')).toContainText('150 × 120 mm');
  await expect(app.getButton('Add 1 line')).toBeEnabled();
});

test('a workbook becomes a new project, whose export imports again', async ({ app }) => {
  await app.open('/projects');
  await app.press('Import list');
  await chooseListFile(app, 'tests/fixtures/lists/gate.xlsx');
  await expect(app.getField('Project name')).toHaveValue('gate');
  await app.press('Add 5 lines');
  await expect(app.getByTestId('line-row')).toHaveCount(5);
  const expectedRows = await app.getByTestId('line-row').allTextContents();

  await app.press('Project actions');
  await app.answerDialog('Export to Excel');
  const [{ name, bytes }] = (await takeOutboxEntry(app)).files;
  await app.press('Back');
  await app.press('Import list');
  await chooseListFile(app, { name, mimeType: 'application/octet-stream', buffer: bytes });
  await app.press('Add 5 lines');

  await expect(app.getByTestId('line-row')).toHaveText(expectedRows);
});

test('a refused file is named, and the typed text stays', async ({ app }) => {
  await app.open('/import');
  await app.fillFields({ 'Or paste or type the list': MESSAGE });
  await chooseListFile(app, { name: 'drawing.pdf', mimeType: 'application/pdf', buffer: Buffer.from('%PDF-1.7') });

  await expect(app.getByRole('alert')).toContainText('“drawing.pdf” cannot be read as a list');
  await expect(app.getField('Or paste or type the list')).toHaveValue(MESSAGE);
});
