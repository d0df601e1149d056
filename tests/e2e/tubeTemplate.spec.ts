import { readPdfPolylines } from './support/pdfPolylines';
import { readPdfPages, takeOutboxEntry } from './support/outbox';
import { expect, test } from './support/test';

const TOLERANCE_MM = 0.1;

function measureSpan(polyline) {
  const [first, last] = [polyline[0], polyline.at(-1)];
  return { xMm: Math.abs(last.xMm - first.xMm), yMm: Math.abs(last.yMm - first.yMm) };
}

function hasLine({ polylines }, expectedSpan) {
  return polylines
    .map(measureSpan)
    .some(({ xMm, yMm }) => Math.hypot(xMm - expectedSpan.xMm, yMm - expectedSpan.yMm) < TOLERANCE_MM);
}

function findCutLine({ polylines }) {
  return polylines.find((polyline) => polyline.length > 360);
}

/** The first point of each match mark's circle, relative to the start of the cut line. */
function listMatchMarks(page) {
  const [origin] = findCutLine(page);
  const circles = page.polylines.filter((polyline) => polyline.length === 25);
  return circles.map(([point]) => `${(point.xMm - origin.xMm).toFixed(1)} ${(point.yMm - origin.yMm).toFixed(1)}`);
}

async function printTemplate(app, buttonName = 'Print 1:1') {
  await app.press(buttonName);
  const { kind, files } = await takeOutboxEntry(app);
  return { kind, pages: await readPdfPolylines(files[0].bytes), texts: await readPdfPages(files[0].bytes) };
}

test('a tube on tube goes from input to ordinates and a template at exactly 1:1', async ({ app }) => {
  await app.open('/tools/tube');
  await app.fillFields({ 'Main diameter': '60,3', 'Branch diameter': '42.4', 'Branch wall': '3.2', Angle: '45' });
  await expect(app.getByTestId('tool-answer')).toHaveText('39.2 mm');
  await expect(app.getByTestId('result-row').last()).toHaveText('360°133.539.2');

  const { kind, pages, texts } = await printTemplate(app);
  expect(kind).toBe('print');
  expect(pages).toMatchObject([{ widthMm: expect.closeTo(210, 1), heightMm: expect.closeTo(297, 1) }]);
  expect(hasLine(pages[0], { xMm: 100, yMm: 0 })).toBe(true);
  expect(hasLine(pages[0], { xMm: 0, yMm: 100 })).toBe(true);
  const cutLine = findCutLine(pages[0]);
  expect(measureSpan(cutLine).xMm).toBeCloseTo(133.52, 1);
  expect(cutLine[0].yMm - Math.min(...cutLine.map(({ yMm }) => yMm))).toBeCloseTo(39.2, 1);
  expect(texts[0]).toMatch(/Page 1 of 1.*printed side out.*Beta.*Made with Stalo.*100 mm.*90°.*180°.*270°/);
});

test('a large template is tiled over Letter pages that each carry rulers and matching marks', async ({ app }) => {
  await app.open('/tools/tube');
  await app.fillFields({ 'Main diameter': '323.9', 'Branch diameter': '219.1', Angle: '90', Offset: '20' });
  await app.pickRadio('Letter');
  const { pages, texts } = await printTemplate(app, 'Share 1:1');

  // π × 219.2 is 688.64, and ceil((688.64 − 10) / (279.4 − 30)) is 3. The wrap runs along the long side.
  expect(pages).toHaveLength(3);
  for (const [index, page] of pages.entries()) {
    expect([page.widthMm, page.heightMm]).toEqual([expect.closeTo(215.9, 1), expect.closeTo(279.4, 1)]);
    expect(measureSpan(findCutLine(page)).yMm).toBeCloseTo(688.64, 1);
    expect([hasLine(page, { xMm: 100, yMm: 0 }), hasLine(page, { xMm: 0, yMm: 100 })]).toEqual([true, true]);
    expect(texts[index]).toMatch(new RegExp(`Page ${index + 1} of 3.*one-sided.*towards the 90° line`));
  }
  const sharedMarks = listMatchMarks(pages[0]).filter((mark) => listMatchMarks(pages[1]).includes(mark));
  expect(sharedMarks).toHaveLength(2);
});
