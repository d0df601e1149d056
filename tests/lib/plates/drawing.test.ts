import fc from 'fast-check';
import {
  createTemplate,
  createViewport,
  drawEditorPlate,
  drawPlate,
  findSelectionAt,
  fitCamera,
  inspectPlate,
  zoomCamera,
} from '@/lib/plates';
import { createFormatter } from '@/lib/units';
import { listLabelFaults } from '../../support/drawing';
import { createHole, createNotch, createPlate, createPolygonOutline } from '../../support/plates';
import { plateArbitrary } from './arbitraries';

const formatter = createFormatter('en', 'metric');
const PAGE_SIZE = { widthPx: 660, heightPx: 360 };
const PHONE_SIZE = { widthPx: 272, heightPx: 192 };

function drawInEditor(plate, overlay = {}) {
  const { layout, issues } = inspectPlate(plate);
  const viewport = createViewport(fitCamera(layout, PHONE_SIZE), PHONE_SIZE);
  const shapes = drawEditorPlate({ layout, viewport, formatter }, PHONE_SIZE, {
    issues,
    selection: null,
    isSketching: false,
    ...overlay,
  });
  return { ...PHONE_SIZE, shapes };
}

function listTexts(shapes) {
  return shapes.filter(({ kind }) => kind === 'label').map(({ text }) => text);
}

test.each([
  ['basePlate', ['300', '300', '50', '50', '250', '250', '0', '0', '4× Ø22']],
  ['endPlate', ['200', '300', '50', '50', '150', '250', '150', '0', '0', '6× Ø18']],
  ['flange', ['Ø250', '125', '125', '0', '0', 'Ø115', '8× Ø18', 'Ø200']],
])('the drawing of a %s has all its dimensions', (templateId, expected) => {
  expect(listTexts(drawPlate(createTemplate(templateId, 'metric'), PAGE_SIZE, formatter).shapes)).toEqual(expected);
});

test('the field in focus emphasises its dimension', () => {
  const { shapes } = drawInEditor(createPlate([createHole(120, 80)]), {
    selection: { part: 0 },
    activePath: 'features.0.yMm',
  });
  expect(listTexts(shapes.filter(({ emphasis }) => emphasis === 'active'))).toEqual(['80']);
});

test.each([
  [150, false],
  [400, true],
])('a hole at x = %d is drawn as an error: %s', (xMm, expected) => {
  expect(drawInEditor(createPlate([createHole(xMm, 100)])).shapes.some(({ emphasis }) => emphasis === 'error')).toBe(
    expected,
  );
});

test('no label of a random plate is clipped or overlaps another', () => {
  const property = fc.property(
    plateArbitrary,
    fc.constantFrom(null, { part: 0 }),
    fc.boolean(),
    (plate, selection, isSketching) => {
      fc.pre(inspectPlate(plate).layout !== null);
      expect(listLabelFaults(drawInEditor(plate, { selection, isSketching }))).toEqual([]);
    },
  );
  fc.assert(property, { seed: 129, numRuns: 150 });
});

test('zooming keeps the point under the fingers stationary', () => {
  const fitted = fitCamera(inspectPlate(createPlate()).layout, PHONE_SIZE);
  const focus = { xMm: 40, yMm: 170 };
  const { xPx, yPx } = createViewport(fitted, PHONE_SIZE).toCanvas(focus);
  const zoomed = createViewport(zoomCamera(fitted, 3, focus, fitted), PHONE_SIZE);
  expect(zoomed.toCanvas(focus)).toEqual({ xPx: expect.closeTo(xPx), yPx: expect.closeTo(yPx) });
});

test.each([
  ['beside a small hole', 210, 112, { part: 0 }],
  ['in a notch', 120, 10, { part: 1 }],
  ["on an edge's label", 325, 100, { part: 'outline', edgeIndex: 1 }],
  ['near a corner', 295, 208, { part: 'outline', cornerIndex: 2 }],
  ['on bare steel', 80, 120, null],
])('a tap %s selects what is nearest', (_, xMm, yMm, expected) => {
  const outline = createPolygonOutline('0,0 300,0 300,200 0,200');
  const { layout } = inspectPlate(createPlate([createHole(200, 100, 4), createNotch()], { outline }));
  expect(findSelectionAt(layout, { xMm, yMm }, 1)).toEqual(expected);
});
