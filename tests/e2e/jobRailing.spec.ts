import { readDxf } from '../support/dxf';
import { takeOutboxEntry } from './support/outbox';
import { readPdfPageSize, readPdfPolylines } from './support/pdfPolylines';
import { previewAndSend, readPdfText } from './support/requests';
import { expect, test } from './support/test';
import { openTool } from './support/tools';

const MM_PER_INCH = 25.4;
const LETTER_PAGE = { widthMm: expect.closeTo(8.5 * MM_PER_INCH, 0), heightMm: expect.closeTo(11 * MM_PER_INCH, 0) };

test.use({ locale: 'en-US' });

async function addPieces(app, textsByLabel) {
  await app.press('Add to project');
  await app.fillFields(textsByLabel);
  await app.press('Add');
  await app.waitForSheetToClose();
  await app.dismissToast('Porch stair');
}

async function shareSheet(app) {
  await app.press('Share as PDF');
  const entry = await takeOutboxEntry(app);
  expect(await readPdfPageSize(entry.files[0].bytes)).toMatchObject(LETTER_PAGE);
  return readPdfText(entry);
}

test('job: a stair railing in feet and inches, from rise and run to the order', async ({ app }) => {
  test.slow();

  await test.step('pickets are spaced on a slope from rise and run', async () => {
    await app.open();
    await app.openTab('Tools');
    await openTool(app, 'Spacing');
    await app.pickRadio('Sloped');
    await app.pickRadio('Rise and run');
    await app.fillFields({ 'Slope: Rise': '7', 'Slope: Run': '11', 'Clear opening': `5' 4 3/8"`, Height: '30 1/4' });
    await app.press('Usual limits by country');
    await app.answerDialog(/^United States, stairs/);

    // ceil((64.375 − 4.3125) / (4.3125 + 0.5)) is 13 pickets, and (64.375 − 13 × 0.5) / 14 is 4.134 in.
    await expect(app.getByTestId('tool-answer')).toHaveText('4 1/8"');
    await expect(app.getByTestId('tool-detail').first()).toHaveText('13');
    // atan(7 / 11) is 32.47°. Along the rail, the first edge is at 4.9 in and the far post at 76.304 in.
    expect(await shareSheet(app)).toMatch(/32\.47°.* 1 4 7\/8" 5 3\/16" 4 3\/8".*Post 76 5\/16"/);
    await addPieces(app, { 'Project name': 'Porch stair', 'Piece mark': 'Picket' });
    await app.press('Back');
  });

  await test.step('the posts get a fishmouth template on Letter', async () => {
    await openTool(app, 'Tube on tube');
    await app.press('Plumb post under last slope: 57.53°');
    await app.press(/^Branch: /);
    await app.pickProfile('1-1/4 sch 40 pipe');
    await expect(app.getButton('Main tube: Pipe1-1/2STD')).toBeVisible();
    await app.getField(/^Branch length/).fill('35 1/2');

    // ASTM A53: 1.66 × 0.14 in on 1.9 in. A numeric search over the wall puts the cut 0.653 to 1.654 in from the axis.
    await expect(app.getByTestId('tool-answer')).toHaveText('1"');
    await app.press('Print 1:1');
    const entry = await takeOutboxEntry(app);
    const pages = await readPdfPolylines(entry.files[0].bytes);
    expect(pages).toMatchObject([LETTER_PAGE]);
    const cutLine = pages[0].polylines.find((polyline) => polyline.length > 360);
    expect((cutLine.at(-1).xMm - cutLine[0].xMm) / MM_PER_INCH).toBeCloseTo(Math.PI * (1.66 + 0.004), 2);
    await addPieces(app, { 'Number of sets': '2', 'Piece mark': 'Post' });
    await app.press('Back');
  });

  await test.step('the rail turns onto the landing', async () => {
    await openTool(app, 'Slope and turn');
    await app.getByRole('button', 'Use last slope: 32.47°').first().click();
    await app.press(/^Profile: /);
    await app.pickProfile('pipe 1 1/2 std');
    await app.fillFields({ 'Centre length 1': `6'6"`, 'Centre length 2': '42' });

    // A level rail that turns 90° in plan is square to the sloped rail, whatever the slope.
    await expect(app.getByTestId('tool-answer')).toHaveText('45°');
    expect(await shareSheet(app)).toMatch(/Member 1.*6' 6 15\/16".*Member 2.*3' 6 15\/16"/);
    await addPieces(app, { 'Piece mark': 'Rail' });
    await app.press('Back');
  });

  await test.step('a folded tread becomes a plate in the project', async () => {
    await openTool(app, 'Bending plate');
    await app.press('Add bend');
    await app.fillFields({ Thickness: '3/16', 'Leg 1': '1 1/2', 'Leg 2': '12', 'Leg 3': '1.75' });
    await expect(app.getByTestId('calculation-warning')).toContainText('may crack');
    await app.fillFields({ 'Inside radius': '3/8' });

    // Each bend deducts 2 × (3/8 + 3/16) − π/2 × (3/8 + 0.4 × 3/16) = 0.4181 in from 15.25 in.
    await expect(app.getByTestId('tool-answer')).toHaveText('14.414 in');
    expect(await shareSheet(app)).toMatch(/1 9\/32" \(1\.291"\).*12 7\/8" \(12\.873"\)/);
    await app.press('Use blank as a plate');
    await app.fillFields({ 'Blank width': '38' });
    await app.press('Open in the plate editor');
    await app.press('Save');
    await app.getByRole('switch', 'Part of a project').setChecked(true);
    await app.fillFields({ 'Plate name': 'Tread', Quantity: '6' });
    await app.press('Save');
    await app.waitForSheetToClose();
    await app.press('Back');
    await app.press('Back');
  });

  await test.step('the project lists every piece to its long point', async () => {
    await app.openProject('Porch stair');
    // 30.25 + 0.5 × 7/11, 35.5 − 0.653, and 78 and 42 plus half of 1.9.
    await expect(app.getByTestId('line-row')).toContainText([
      /13 × 2' 6 9\/16"/,
      /2 × 2' 10 7\/8"/,
      /1 × 6' 6 15\/16"/,
      /1 × 3' 6 15\/16"/,
    ]);
  });

  await test.step('the order goes out on Letter, in inches and pounds, with the tread as a DXF', async () => {
    await app.press('Order');
    await app.press('Choose a supplier');
    await app.answerDialog('New supplier');
    await app.fillFields({ Name: 'Lakeside Steel', 'E-mail address': 'sales@lakeside.example' });
    await app.press('Save');
    await app.waitForSheetToClose();
    await app.press('Add company details');
    await app.fillFields({ 'Company name': 'Miller Ironworks', Address: '410 Forge Road, Erie, PA' });
    await app.press('Save');
    const mail = await previewAndSend(app);

    expect(mail).toMatchObject({ recipient: 'sales@lakeside.example', subject: expect.stringMatching(/O-\d{4}-0001/) });
    const [pdf, dxf] = mail.files;
    expect(await readPdfPageSize(pdf.bytes)).toMatchObject(LETTER_PAGE);
    const text = await readPdfText(mail);
    // 0.85, 2.27 and 2.72 lb/ft from the AISC tables; plate at 0.2836 lb/in³.
    expect(text).toMatch(/Picket Square 1\/2 in A36 2' 6 9\/16".* 32\.47° h \/ -32\.47° h 13 28\.2 lb/);
    expect(text).toMatch(/Post Pipe1-1\/4STD A53-B 2' 10 7\/8".* 2 13\.2 lb/);
    expect(text).toMatch(/Rail Pipe1-1\/2STD A53-B 6' 6 15\/16".* 1 17\.9 lb/);
    expect(text).toContain('Tread 14.414 × 38 × 3/16 in A36 6 174.8 lb');
    const boundsInches = readDxf(dxf.bytes.toString()).bounds.map((valueMm) => valueMm / MM_PER_INCH);
    expect(boundsInches).toEqual([0, 0, expect.closeTo(14.414, 3), expect.closeTo(38, 3)]);
    await expect(app.getButton('Status: Sent')).toBeVisible();
  });
});
