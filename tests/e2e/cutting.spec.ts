import { reviewListText } from './support/lists';
import { readPdfPages, takeOutboxEntry } from './support/outbox';
import { expect, test } from './support/test';

const CHECK_4_LINES = [
  { length: '2500', quantity: '4', mark: 'A' },
  { length: '3200', quantity: '2', mark: 'B' },
];

async function openPlan(app, lines) {
  await app.createProject('Gate');
  await app.addLines('IPE 200', lines);
  await app.press('Cutting plan');
}

test.beforeEach(({ app }) => app.open());

test('check 4: a saved plan stores its leftover, and a later project is told of it', async ({ app }) => {
  await openPlan(app, CHECK_4_LINES);
  await expect(app.getByTestId('bars-to-buy')).toHaveText('3 bars');
  await expect(app.getByTestId('plan-quality')).toContainText('Best possible');
  await expect(app.getByTestId('plan-bar')).toHaveText([
    /^2 × 6000 mm.*B: 1 × 3200 mm\sA: 1 × 2500 mmScrap 294 mm/,
    /^1 × 6000 mm.*A: 2 × 2500 mmKeep 994 mm/,
  ]);
  await app.press('Save plan');
  await app.dismissToast('Plan saved');

  await app.press('Back');
  await app.press('Back');
  await app.openTab('Settings');
  await app.press(/^Offcuts/);
  await expect(app.getByTestId('offcut-row')).toHaveText([/IPE 200[^]*1 × 994 mm/]);

  await app.press('Back');
  await app.createProject('Bracket');
  await app.press('Add line');
  await app.pickProfile('IPE 200');
  await app.fillFields({ Length: '994' });
  await expect(app.getByTestId('offcut-warning')).toContainText('1 × 994 mm');
  await app.fillFields({ Length: '995' });
  await expect(app.getByTestId('offcut-warning')).toBeHidden();
});

test('the review of an import counts the lines that fit an offcut', async ({ app }) => {
  await openPlan(app, CHECK_4_LINES);
  await app.press('Save plan');
  await app.dismissToast('Plan saved');
  await app.open('/import');
  await reviewListText(app, '1x IPE 200 994\n1x IPE 200 995');
  await expect(app.getByTestId('offcut-matches')).toContainText('1 line fits');
});

test('a ticked cut survives a changed cut list, a new plan and a restart', async ({ app, page }) => {
  await openPlan(app, CHECK_4_LINES);
  await app.press('Save plan');
  await app.press('Saw list');
  await app.getByRole('checkbox').first().click();
  await expect(app.getByTestId('saw-progress')).toHaveText('1 / 6');

  await app.press('Back');
  await app.press('Back');
  await app.addLines('IPE 200', [{ length: '900', quantity: '1' }]);
  await app.press('Cutting plan');
  await expect(app.getByTestId('plan-stale')).toBeVisible();
  await app.press('Plan again');
  await expect(app.getByTestId('plan-bar').filter({ hasText: 'Already cut' })).toContainText('1 × 6000 mm');
  await app.press('Save plan');
  await app.press('Saw list');
  await page.waitForURL(/saw-list/);
  await page.reload();
  await expect(app.getByTestId('saw-progress')).toHaveText('1 / 7');
});

test('a part needs a joint until a longer stock length is added', async ({ app }) => {
  await openPlan(app, [{ length: '7000', quantity: '2' }]);
  await expect(app.getByTestId('purchase-row')).toContainText('Needs joint · 2 × 7000 mm');

  await app.press(/^Stock and saw/);
  await app.press('Add stock length');
  await app.fillFields({ 'Length 2': '12000', 'Available 2': '1' });
  await app.press('Update plan');
  await expect(app.getByTestId('purchase-row')).toContainText(/1 × 12000 mm.*Not enough stock · 1 × 7000 mm/);
});

test('the plan is shared as a PDF', async ({ app }) => {
  await openPlan(app, CHECK_4_LINES);
  await app.press('Plan actions');
  await app.answerDialog('Share as PDF');
  const { files } = await takeOutboxEntry(app);
  const [pageText] = await readPdfPages(files[0].bytes);
  expect(pageText).toMatch(/Cutting plan Gate.*2 × 6000 mm Bars 1–2.*Keep 994 mm.*Made with Stalo/);
});

test('a new plan starts from the saw settings', async ({ app }) => {
  await app.openTab('Settings');
  await app.press(/^Saw settings/);
  await app.fillFields({ 'Stock length': '6100', Kerf: '2,5', 'Minimum offcut': '90' });
  await app.press('Save');
  await openPlan(app, [{ length: '3000', quantity: '2' }]);
  await expect(app.getByTestId('plan-bar')).toHaveText(/^1 × 6100 mm.*Keep 95 mm/);
});

test('an offcut is added, edited and deleted', async ({ app }) => {
  await app.openTab('Settings');
  await app.press(/^Offcuts/);
  await app.press('Add offcut');
  await app.pickProfile('IPE 200');
  await app.getByRole('heading', 'Add offcut').waitFor();
  await app.fillFields({ Length: '1200', Quantity: '2' });
  await app.press('Save');
  await app.waitForSheetToClose();

  await app.getByTestId('offcut-row').click();
  await app.fillFields({ Length: '1150' });
  await app.press('Save');
  await app.waitForSheetToClose();
  await expect(app.getByTestId('offcut-row')).toContainText('2 × 1150 mm');

  await app.getByTestId('offcut-row').click();
  await app.press('Delete');
  await app.answerDialog('Delete');
  await expect(app.getText('No offcuts yet')).toBeVisible();
});
