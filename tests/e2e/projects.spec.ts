import { expect, test } from './support/test';

// 3 × 6 m × 22.4 kg/m (EN 10365).
const GATE_MASS = '403.2 kg';

async function createGate(app) {
  await app.open();
  await app.createProject('Gate');
  await app.addLines('IPE 200', [{ length: '6000', quantity: '3' }]);
}

async function switchUnits(app, units) {
  await app.press('Back');
  await app.openTab('Settings');
  await app.pickRadio(units);
  await app.openProject('Gate');
}

test('check 1: an empty app weighs 3 × IPE 200 at 6000 mm', async ({ app }) => {
  await app.open('/projects');
  await expect(app.getText('No projects yet')).toBeVisible();
  await createGate(app);

  await expect(app.getByTestId('total-mass')).toHaveText(GATE_MASS);
  await expect(app.getByTestId('line-row')).toContainText('S235JR');
});

test('check 3: imperial shows ft-in and lb, and switching back restores the values', async ({ app }) => {
  await createGate(app);
  await switchUnits(app, 'Imperial');
  await expect(app.getByTestId('total-mass')).toHaveText('888.9 lb');
  await expect(app.getByTestId('line-row')).toContainText(`3 × 19' 8 1/4"`);

  await switchUnits(app, 'Metric');
  await expect(app.getByTestId('total-mass')).toHaveText(GATE_MASS);
  await expect(app.getByTestId('line-row')).toContainText('3 × 6000 mm');
});

test('a length that was not touched keeps its exact value through an edit in imperial', async ({ app }) => {
  await createGate(app);
  await switchUnits(app, 'Imperial');
  await app.getByTestId('line-row').click();
  await app.fillFields({ Quantity: '4' });
  await app.press('Save');
  await app.waitForSheetToClose();

  await switchUnits(app, 'Metric');
  await expect(app.getByTestId('line-row')).toContainText('4 × 6000 mm');
});

test('the imperial key row types feet and fractions', async ({ app, page }) => {
  await createGate(app);
  await switchUnits(app, 'Imperial');
  await app.getByTestId('line-row').click();
  await app.fillFields({ Length: '6' });
  await app.press('Feet');
  await app.getField('Length').press('End');
  await page.keyboard.type('3');
  await app.press('1/2');
  await app.press('Save');

  await expect(app.getByTestId('line-row')).toContainText(`3 × 6' 3 1/2"`);
});

test('a project survives a reload', async ({ app, page }) => {
  await createGate(app);
  await page.reload();
  await expect(app.getByTestId('total-mass')).toHaveText(GATE_MASS);
});

test('a deleted line comes back with undo', async ({ app }) => {
  await createGate(app);
  await app.getByTestId('line-row').click();
  await app.press('Delete');
  await expect(app.getByTestId('total-mass')).toHaveText('0.0 kg');
  await app.press('Undo');
  await expect(app.getByTestId('total-mass')).toHaveText(GATE_MASS);
});

test('a length past the limit is refused with the range', async ({ app }) => {
  await createGate(app);
  await app.getByTestId('line-row').click();
  await app.fillFields({ Length: '25 m' });
  await app.press('Save');
  await expect(app.getText('Must be from 1 mm to 24000 mm.')).toBeVisible();
});

test('closing an edited line asks before discarding', async ({ app }) => {
  await createGate(app);
  await app.getByTestId('line-row').click();
  await app.fillFields({ Length: '1234' });
  await app.press('Close');
  await app.answerDialog('Keep editing');
  await expect(app.getField('Length')).toHaveValue('1234');
});

test('end cuts are saved with their signs', async ({ app }) => {
  await createGate(app);
  await app.getByTestId('line-row').click();
  await app.press(/^End cuts/);
  await app.fillFields({ 'Saw angle, left end': '35', 'Saw angle, right end': '35' });
  await app.press('Plus or minus: Saw angle, right end');
  await app.press('Save');
  await expect(app.getByTestId('line-row')).toContainText('35° h / -35° h');
});

test('a price per kg gives a cost estimate', async ({ app }) => {
  await createGate(app);
  await app.press('Project actions');
  await app.answerDialog('Name, notes and price');
  await app.fillFields({ 'Price per kg (optional)': '1,25' });
  await app.press('Save');
  await expect(app.getByTestId('cost')).toHaveText('£504.00');
});

test("the working under the total has the user's numbers and the standard", async ({ app }) => {
  await createGate(app);
  await app.press('Summary');
  await app.press('Working');
  await expect(app.getByTestId('working')).toContainText('= 22.4 kg/m × 18 m × 7,850 kg/m³ ÷ 7,850 kg/m³');
  await expect(app.getByTestId('working')).toContainText('EN 10365');
});

test('a duplicate has the same lines', async ({ app }) => {
  await createGate(app);
  await app.press('Project actions');
  await app.answerDialog('Duplicate');
  await expect(app.getByRole('heading', 'Gate (copy)')).toBeVisible();
  await expect(app.getByTestId('total-mass')).toHaveText(GATE_MASS);
});

test('a swipe deletes a project after confirmation', async ({ app }) => {
  await createGate(app);
  await app.press('Back');
  const box = await app.getByTestId('project-row').boundingBox();
  await app.performTouch([280, 260, 220, 180, 140, 100].map((x) => [{ x, y: box.y + box.height / 2 }]));
  await app.answerDialog('Delete');
  await expect(app.getText('No projects yet')).toBeVisible();
});
