import { expect, test } from './support/test';

async function openModel(app) {
  await app.open('/profile/en-rhs-60x40x3-cf');
  await app.pickRadio('3D');
  const model = app.getByTestId('model-drawn');
  const box = await model.boundingBox();
  const initialImage = await model.screenshot();
  const expectRedraw = () => expect.poll(async () => (await model.screenshot()).equals(initialImage)).toBe(false);
  return { x: box.x + box.width / 2, y: box.y + box.height / 2, expectRedraw };
}

const OFFSETS = [20, 30, 45, 60, 75, 90];

test('check 2: a search for HEB 300 leads to its properties and standard', async ({ app }) => {
  await app.open();
  await app.pickProfile('HEB 300');

  // EN 10365 and the Orange Book.
  await expect(app.getByRole('heading', 'HEB 300')).toBeVisible();
  await expect(app.getByTestId('mass-per-length')).toHaveText('117 kg/m');
  await expect(app.getByTestId('figure-tw')).toHaveText('11 mm');
  await expect(app.getByTestId('figure-tf')).toHaveText('19 mm');
  await expect(app.getByTestId('figure-Iy')).toHaveText('25,170 cm⁴');
  await expect(app.getText('EN 10365')).toBeVisible();
});

test('a US name is found while the toggle is on EN', async ({ app }) => {
  await app.open();
  await app.pickProfile('W 12 X 26');
  await expect(app.getByRole('heading', 'W12X26')).toBeVisible();
});

test('a family chip lists that family', async ({ app }) => {
  await app.open();
  await app.pickRadio('HEB');
  await expect(app.getByTestId('profile-row').first()).toContainText('HEB 100');
});

test('a computed size is marked, and opens again after a reload', async ({ app, page }) => {
  await app.open();
  await app.pickProfile('RO 60,3x2,9');
  await expect(app.getText('This size is not in the catalogue')).toBeVisible();
  await page.reload();

  // EN 10220 lists 4.11 kg/m.
  await expect(app.getByTestId('mass-per-length')).toHaveText('4.11 kg/m');
});

test('the arrows step through the sizes', async ({ app }) => {
  await app.open('/profile/en-ipe-200');
  await app.press('Next size');
  await expect(app.getByRole('heading', 'IPE 220')).toBeVisible();
});

test('a favourite heads the library', async ({ app }) => {
  await app.open('/profile/en-unp-140');
  await app.press('Add to favourites');
  await expect(app.getButton('Remove from favourites')).toBeVisible();
  await app.open();

  await expect(app.getByRole('heading', 'Favourites')).toBeVisible();
  await expect(app.getText('UNP 140')).toBeInViewport();
});

test('"Add to list" creates a project and confirms with a toast', async ({ app }) => {
  await app.open('/profile/en-ipe-200');
  await app.press('Add to list');
  await app.fillFields({ 'Project name': 'Lintel', Length: '2,5 m', Quantity: '2' });
  await expect(app.getByTestId('line-mass')).toHaveText('112.0 kg');
  await app.press('Add');

  await expect(app.getByTestId('toast')).toContainText('Added 2 × 2500 mm to “Lintel”');
  await app.press('Open');
  await expect(app.getByTestId('total-mass')).toHaveText('112.0 kg');
});

test('one finger turns the 3D model', async ({ app }) => {
  const { x, y, expectRedraw } = await openModel(app);
  await app.performTouch(OFFSETS.map((offset) => [{ x: x + offset, y }]));
  await expectRedraw();
});

test('a pinch zooms the 3D model', async ({ app }) => {
  const { x, y, expectRedraw } = await openModel(app);
  await app.performTouch(
    OFFSETS.map((offset) => [
      { x: x - offset, y },
      { x: x + offset, y },
    ]),
  );
  await expectRedraw();
});

test('a mouse turns the 3D model', async ({ app, page }) => {
  const { x, y, expectRedraw } = await openModel(app);
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x + 80, y + 20, { steps: 5 });
  await page.mouse.up();
  await expectRedraw();
});
