import { PAYWALL_TITLE, setDay } from './support/billing';
import { readPdfPages, takeOutboxEntry } from './support/outbox';
import { expect, test } from './support/test';
import { openTool } from './support/tools';

async function addToNewProject(app, name) {
  await app.fillFields({ 'Project name': name });
  await app.press('Add');
  await app.waitForSheetToClose();
}

test('check 7: 50 + 50 at K 0.33 unfolds to 96.18 mm, and the working shows the values', async ({ app }) => {
  await app.open('/tools/bending');
  await app.pickRadio('K-factor');
  await app.fillFields({
    'Leg 1': '50',
    'Leg 2': '50',
    Thickness: '2',
    'Inside radius': '2',
    'Bend 1': '90',
    'K-factor': '0.33',
  });
  await expect(app.getByTestId('tool-answer')).toHaveText('96.18 mm');

  await app.press('Working');
  await expect(app.getByTestId('working')).toContainText('= π × (2 mm + 0.33 × 2 mm) × 90° ÷ 180°');
  await expect(app.getByTestId('working')).toContainText('= 50 mm + 50 mm − 3.82 mm');
});

test('check 11: Spacing shows the beta banner, equal gaps and a set-out list that ends at the opening', async ({
  app,
}) => {
  await app.open('/tools');
  await openTool(app, 'Spacing');
  await app.fillFields({ 'Clear opening': '2000' });
  await expect(app.getByTestId('tool-answer')).toHaveText('93.9 mm');

  // 19 gaps of 93.89 and 18 balusters of 12 make 2000.
  const gapMm = (2000 - 18 * 12) / 19;
  const expectedRows = Array.from({ length: 18 }, (_, index) => {
    const edgeMm = gapMm + index * (gapMm + 12);
    return `${index + 1}${Math.round(edgeMm)}${Math.round(edgeMm + 6)}`;
  });
  await expect(app.getByTestId('result-row')).toHaveText([...expectedRows, 'Post2000']);
  await app.getByTestId('result-row').last().scrollIntoViewIfNeeded();
  await expect(app.getByTestId('beta-banner')).toBeInViewport();
});

test('a mitred frame and the bars inside it go into one project, with no size typed twice', async ({ app }) => {
  await app.open('/tools/mitre');
  await app.press(/^Profile: /);
  await app.pickProfile('60x40x3');
  await app.pickRadio('b 40');
  await app.fillFields({ Width: '1600', Height: '1200' });
  await expect(app.getByTestId('tool-detail')).toHaveText(['45°', '2000 mm']);
  await app.press('Add to project');
  await addToNewProject(app, 'Gate');
  await app.dismissToast('Added 4 pieces');

  await app.press('Space bars in this frame');
  await expect(app.getField('Clear opening')).toHaveValue('1520');
  await app.press('Add to project');
  await app.press('Add');
  await app.press('Open');
  await expect(app.getByTestId('line-row')).toContainText([
    /60x40x3.*2 × 1600 mm.*45° b \/ 45° b/,
    /2 × 1200 mm/,
    /Round 12.*13 × 1120 mm/,
  ]);
});

test('a typed size asks for its profile before it goes into a project', async ({ app }) => {
  await app.open('/tools/mitre');
  await app.pickRadio('One piece');
  await app.pickRadio('Inside');
  await app.fillFields({ 'Profile depth': '50' });
  await app.press('Add to project');
  await app.pickProfile('100x50x4');
  await expect(app.getByTestId('piece-row')).toHaveText(/100x50x4.*1 × 1100 mm.*45° b/);
});

test.describe('in the United States', () => {
  test.use({ locale: 'en-US' });

  test('a slope from rise and run sets the pickets and then the turn at the landing', async ({ app }) => {
    await app.open('/tools');
    await openTool(app, 'Spacing');
    await app.pickRadio('Sloped');
    await app.pickRadio('Rise and run');
    await app.fillFields({ 'Slope: Rise': '7', 'Slope: Run': '11' });
    // (60 − 13 × 1/2) / 14 is 3.82 in, and 32 + 1/2 × 7/11 is 32.32 in.
    await expect(app.getByTestId('tool-answer')).toHaveText('3 13/16"');
    await expect(app.getByTestId('spacing.balusterLength')).toHaveText(`2' 8 5/16"`);

    await app.press('Back');
    await openTool(app, 'Slope and turn');
    await app.getByRole('button', 'Use last slope: 32.47°').first().click();
    await expect(app.getByTestId('calculation-warning')).toContainText('twist of 32.47°');
  });
});

test('slope and turn gives the saw settings and the corner marks of both members', async ({ app }) => {
  await app.open('/tools/compound');
  await app.fillFields({ 'Slope 1': '30', 'Slope 2': '30', Width: '60' });
  await expect(app.getByTestId('tool-answer')).toHaveText('34.7° / 15.9°');
  await expect(app.getByTestId('compound.bevel')).toHaveText(['15.89°, top short', '15.89°, bottom short']);
  await expect(app.getByTestId('compound.topLeft')).toHaveText(['55.4 mm', '41.6 mm']);
});

test('impossible input names the field and the reason, and a report carries both', async ({ app }) => {
  await app.open('/tools/bending');
  await app.fillFields({ 'Leg 2': '5' });
  await expect(app.getByTestId('calculation-error')).toHaveText(
    'Leg 2: Too short for its bends. It needs at least 7 mm.',
  );
  await expect(app.getByTestId('tool-answer')).toHaveText('–');

  await app.press('Report problem');
  expect((await takeOutboxEntry(app)).body).toMatch(/"legsMm":\[80,5\].*bending\.legTooShort/s);
});

test('a calculation is saved by name, reopened after a restart and shared as a PDF', async ({ app }) => {
  await app.open('/tools/bending');
  await app.press('Add bend');
  await app.fillFields({
    'Leg 1': '40',
    'Leg 2': '100',
    'Leg 3': '60',
    'Bend 1': '135',
    'Bend 2': '-45',
    Thickness: '4',
    'Inside radius': '6',
  });
  await app.press('Save calculation');
  await app.fillFields({ Name: 'Tread <b>' });
  await app.press('Save');
  await app.waitForSheetToClose();

  await app.open('/tools');
  await app.press(/^Saved calculations/);
  await app.press(/^Tread <b>/);
  await expect(app.getByTestId('tool-answer')).toHaveText('195.2 mm');
  await app.press('Share as PDF');
  const [pdf] = (await takeOutboxEntry(app)).files;
  expect((await readPdfPages(pdf.bytes)).join(' ')).toMatch(
    /Tread <b>.*Beta.*195\.2 mm.*136\.41.*Working.*DIN 6935.*Made with Stalo/,
  );
});

test('a form opens with the values that it last had', async ({ app }) => {
  await app.open('/tools');
  await openTool(app, 'Mitre');
  await app.fillFields({ Width: '1234,5' });
  await app.press('Back');
  await openTool(app, 'Mitre');
  await expect(app.getField('Width')).toHaveValue('1234.5');
});

test('a flat blank opens in the plate editor with its sizes', async ({ app }) => {
  await app.open('/tools/bending');
  await app.fillFields({ 'Leg 2': '45' });
  await app.press('Use blank as a plate');
  await app.fillFields({ 'Blank width': '900' });
  await app.press('Open in the plate editor');
  await expect(app.getField('Width')).toHaveValue('118.96');
  await expect(app.getField('Height')).toHaveValue('900');
});

test('a bent flat bar is added at its cut size, with a warning that an offcut would do', async ({ app }) => {
  await app.open('/tools/bending');
  await app.loadSampleWorkshop();
  await app.press(/^Flat bar/);
  await app.pickProfile('flat 40x8');
  await app.fillFields({ 'Inside radius': '8' });
  await app.press('Add to project');
  // DIN 6935 at r = t has k = 0.65: 80 + 50 − (2 × 16 − π/2 × 10.6) is 114.65.
  await expect(app.getByTestId('piece-row')).toHaveText(/40x8.*1 × 115 mm/);
  await expect(app.getByTestId('offcut-warning')).toContainText('Rack B');
});

test('after the trial a tool still calculates, and sharing opens the paywall', async ({ app }) => {
  await app.open('/tools/mitre');
  await setDay(app, 31);
  await app.fillFields({ Width: '2000' });
  await expect(app.getByTestId('tool-answer')).toHaveText('2000 × 900 mm');
  await app.press('Share as PDF');
  await expect(app.getText(PAYWALL_TITLE)).toBeVisible();
});
