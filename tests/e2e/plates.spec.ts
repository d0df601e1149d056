import { readDxf } from '../support/dxf';
import { createPolygonOutline } from '../support/plates';
import { createEllipsePath } from '../support/strokes';
import { PAYWALL_TITLE, setDay } from './support/billing';
import { takeOutboxEntry } from './support/outbox';
import { addFeature, createCanvasStroke, drawWithFinger, locateOnPlate, tapPlate } from './support/plates';
import { expect, test } from './support/test';

const RECTANGLE_PATH = createPolygonOutline('58,110 282,110 282,278 58,278').pointsMm;

async function exportDxf(app, action = 'Share DXF', details = {}) {
  await app.press('Export DXF');
  await app.fillFields(details);
  await app.press(action);
  const { files, ...entry } = await takeOutboxEntry(app);
  return { ...entry, fileName: files[0].name, ...readDxf(files[0].bytes.toString()) };
}

test('check 8: a hole outside the plate blocks export, and after the fix the DXF has the right dimensions', async ({
  app,
}) => {
  await app.open('/tools');
  await app.press(/^Plate → DXF/);
  await expect(app.getByTestId('beta-banner')).toBeVisible();
  await app.fillFields({ Width: '250,5', Height: '150', Thickness: '12' });
  await addFeature(app, 'Hole', { 'X from left': '300', 'Y from bottom': '60', Diameter: '22' });

  await expect(app.getByTestId('plate-issue')).toHaveText('Reaches 60.5 mm outside the plate.');
  await expect(app.getButton('Export DXF')).toBeDisabled();

  await app.fillFields({ 'X from left': '200' });
  expect(await exportDxf(app, 'Share DXF', { 'Plate name': 'Foot', Quantity: '4' })).toMatchObject({
    fileName: 'Foot_t12_S235JR_4x_mm.dxf',
    bounds: [0, 0, 250.5, 150],
    circles: [[200, 60, 22]],
  });
});

test('a plate drawn with a shaky finger is dimensioned and mailed', async ({ app }) => {
  await app.open('/tools/draw');
  await drawWithFinger(app, RECTANGLE_PATH);
  await app.getByTestId('plate-mass').waitFor();
  await drawWithFinger(app, createEllipsePath([180, 194], 22));
  await expect(app.getByRole('heading', '1. Hole')).toBeVisible();

  await tapPlate(app, 0.5, 0);
  await app.fillFields({ 'True length': '400' });
  await tapPlate(app, 1, 0.5);
  await app.getByRole('heading', 'Edge 2').waitFor();
  await app.fillFields({ 'True length': '250' });
  await tapPlate(app, 0.5, 0.5);
  await app.fillFields({ Diameter: '18', 'X from left': '120', 'Y from bottom': '80' });

  expect(await exportDxf(app, 'Email DXF')).toMatchObject({
    body: expect.stringContaining('400 × 250 × 10 mm, S235JR'),
    bounds: [0, 0, 400, 250],
    circles: [[120, 80, 18]],
    netArea: expect.closeTo(100_000 - 81 * Math.PI),
  });
});

test('a mouse draws and drags a corner, and the result opens in Plate → DXF', async ({ app, page }) => {
  const dragMouse = async ([start, ...points]) => {
    await page.mouse.move(start.x, start.y);
    await page.mouse.down();
    for (const { x, y } of points) await page.mouse.move(x, y);
    await page.mouse.up();
  };
  await app.open('/tools/draw');
  await dragMouse(await createCanvasStroke(app, RECTANGLE_PATH));
  await expect(app.getText('160 × 120 × 10 mm')).toBeVisible();

  const [corner, middle] = [await locateOnPlate(app, 1, 1), await locateOnPlate(app, 0.5, 0.5)];
  await dragMouse([corner, { x: corner.x - 20, y: corner.y + 20 }, middle]);
  await expect(app.getByTestId('plate-area')).toHaveText('48 cm²');

  await app.press('Open in Plate → DXF');
  await app.press('Undo');
  await expect(app.getField('X3')).toHaveValue('160');
  await app.press('Redo');
  await expect(app.getField('X3')).toHaveValue('80');
});

test('two fingers pan and zoom, and draw nothing', async ({ app }) => {
  await app.open('/tools/plate');
  await app.press('Draw');
  await app.getText('Grid (mm)').waitFor();
  const [left, right] = [await locateOnPlate(app, 0, 0.5), await locateOnPlate(app, 1, 0.5)];
  await app.performTouch(
    Array.from({ length: 12 }, (_, step) =>
      [-1, 1].map((side) => ({ x: 180 + side * (25 + 8 * step), y: left.y + 8 * step })),
    ),
  );
  await app.getButton('Show the whole plate').waitFor();

  const [newLeft, newRight] = [await locateOnPlate(app, 0, 0.5), await locateOnPlate(app, 1, 0.5)];
  expect(newRight.x - newLeft.x).toBeGreaterThan(1.5 * (right.x - left.x));
  expect(newLeft.y).toBeGreaterThan(left.y + 30);
  await expect(app.getButton('Undo')).toBeDisabled();
});

test('on a small phone the drawing stays in view while a size is typed', async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await app.open('/tools/plate');
  await addFeature(app, 'Row or grid of holes', { Diameter: '14' });
  await expect(app.getField('Diameter')).toBeInViewport();
  await expect(app.getByTestId('plate-drawing').getByText('3× Ø14')).toBeInViewport({ ratio: 1 });
});

test('the editor refuses a hole past the limit', async ({ app }) => {
  await app.open('/tools/plate?widthMm=3000&heightMm=1500');
  await addFeature(app, 'Row or grid of holes', {
    'Pitch X': '40',
    'Pitch Y': '30',
    'Holes per row': '50',
    Rows: '20',
  });
  await addFeature(app, 'Hole');
  await expect(app.getByTestId('toast')).toContainText('A plate holds at most 1000 holes');
});

test('leaving with unsaved changes asks first', async ({ app }) => {
  await app.open('/plates');
  await app.press('New plate');
  await app.fillFields({ Width: '420' });
  await app.press('Back');
  await app.answerDialog('Keep editing');
  await expect(app.getField('Width')).toHaveValue('420');
});

test('a plate is saved in a project, duplicated and deleted', async ({ app }) => {
  await app.open('/plates');
  await app.press('New plate');
  await app.press('Base plate');
  await app.press('Save');
  await app.getByRole('switch', 'Part of a project').click();
  await app.fillFields({ Quantity: '4', 'Project name': 'Canopy' });
  await app.press('Save');
  await app.waitForSheetToClose();
  await app.press('Back');

  await app.press('Actions for Base plate');
  await app.answerDialog('Duplicate');
  await app.press('Actions for Base plate (copy)');
  await app.answerDialog('Delete');
  await app.answerDialog('Delete');
  await expect(app.getByTestId('plate-row')).toHaveText([/Base plate.*300 × 300 × 20 mm.*Canopy/]);

  await app.open();
  await app.openProject('Canopy');
  await expect(app.getByTestId('total-mass')).toHaveText('55.6 kg');
});

test('asking for a price opens the request for the plate', async ({ app, page }) => {
  await app.open('/tools/plate');
  await app.press('Flange');
  await app.press('Export DXF');
  await app.press('Save and ask for a price');
  await expect(page).toHaveURL(/\/plate\/[\w-]+\/request/);
  await expect(app.getText(/Ø250 × 12 mm/)).toBeVisible();
});

test('after the trial a plate can be edited, but its DXF opens the paywall', async ({ app }) => {
  await app.open('/tools/plate');
  await setDay(app, 31);
  await app.fillFields({ Thickness: '20' });
  await expect(app.getByTestId('plate-mass')).toHaveText('9.42 kg');
  await app.press('Export DXF');
  await app.press('Share DXF');
  await expect(app.getText(PAYWALL_TITLE)).toBeVisible();
});
