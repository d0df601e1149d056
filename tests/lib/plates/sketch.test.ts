import fc from 'fast-check';
import { createSketchFeature, createSketchOutline, inspectPlate, joinStrokes, recognizeStroke } from '@/lib/plates';
import { createCutout, createPlate, createPolygonOutline } from '../../support/plates';
import { createEllipsePath, simulateStroke } from '../../support/strokes';

const GRID_MM = 20;
const RECTANGLE = createPolygonOutline('0,0 240,0 240,160 0,160');

function drawStroke(path, options = {}) {
  return simulateStroke(path, { seed: 2718, ...options }).map(([xMm, yMm]) => ({ xMm, yMm }));
}

function recognizePath(path, options?) {
  return recognizeStroke(drawStroke(path, options), GRID_MM, 1);
}

describe.each([
  ['starts at a corner', {}],
  ['starts in the middle of an edge', { startFraction: 0.13 }],
  ['stops short of its start', { coverage: 0.96 }],
  ['overshoots its start', { coverage: 1.1 }],
  ['is fast', { stepPx: 18, coverage: 1 }],
  ['is slow', { stepPx: 1, jitterPx: 1 }],
])('a shaky stroke that %s', (_, options) => {
  test.each([
    ['rectangle', RECTANGLE],
    ['triangle', createPolygonOutline('0,0 240,0 0,180')],
    ['gusset', createPolygonOutline('0,0 240,0 240,60 60,200 0,200')],
    ['L', createPolygonOutline('0,0 240,0 240,80 80,80 80,200 0,200')],
  ])('becomes the exact %s', (_, outline) => {
    expect(createSketchOutline(recognizePath(outline.pointsMm, options), GRID_MM)).toEqual(outline);
  });
});

test('a clockwise stroke gives the same outline', () => {
  expect(createSketchOutline(recognizePath([...RECTANGLE.pointsMm].reverse()), GRID_MM)).toEqual(RECTANGLE);
});

test('a large round stroke becomes a disc', () => {
  expect(createSketchOutline(recognizePath(createEllipsePath([0, 0], 105, 95)), GRID_MM)).toEqual({
    shape: 'disc',
    diameterMm: 200,
  });
});

test.each([12, 25, 50])('a round stroke of radius %d becomes a hole on the grid', (radius) => {
  const feature = createSketchFeature(recognizePath(createEllipsePath([63, 78], radius)), 1);
  expect(feature).toEqual({ type: 'hole', xMm: 60, yMm: 80, diameterMm: expect.closeTo(2 * radius, -1) });
});

test('a square stroke becomes a rectangular cut-out', () => {
  const { pointsMm } = createPolygonOutline('40,40 100,40 100,100 40,100');
  expect(createSketchFeature(recognizePath(pointsMm), 1)).toEqual(createCutout(70, 70, 60, 60));
});

test('a stroke that ends far from its start stays open', () => {
  expect(recognizePath(RECTANGLE.pointsMm, { coverage: 0.7 })).toEqual({ kind: 'open' });
});

test('two strokes from the same corner close one outline', () => {
  const first = drawStroke(RECTANGLE.pointsMm, { coverage: 0.5 });
  const second = drawStroke(RECTANGLE.pointsMm, { startFraction: 0.51, coverage: 0.48 }).reverse();
  expect(createSketchOutline(recognizeStroke(joinStrokes(first, second, 1), GRID_MM, 1), GRID_MM)).toEqual(RECTANGLE);
});

test('a scribble gives no shape, or one that can be laid out', () => {
  const coordinate = fc.integer({ min: 0, max: 300 });
  const scribble = fc.array(fc.record({ xMm: coordinate, yMm: coordinate }), { minLength: 1, maxLength: 12 });
  const property = fc.property(scribble, (points) => {
    const shape = recognizeStroke([...points, points[0]], GRID_MM, 1);
    if (shape.kind === 'open' || shape.kind === 'unrecognized') return;
    const plate = createPlate([createSketchFeature(shape, 1)], { outline: createSketchOutline(shape, GRID_MM) });
    expect(inspectPlate(plate).layout).not.toBeNull();
  });
  fc.assert(property, { seed: 314, numRuns: 200 });
});
