import fc from 'fast-check';
import { measureBounds } from '@/lib/geometry';
import { checkPlate, createPlateDxfFile, inspectPlate, plateToDxf } from '@/lib/plates';
import { readDxf } from '../../support/dxf';
import {
  createHole,
  createHoleGrid,
  createPlate,
  createPlateInput,
  createRectangleOutline,
  createSlot,
} from '../../support/plates';
import { plateArbitrary } from './arbitraries';

const PLATE = createPlate([createHole(50, 60, 22), createSlot(200, 100, { angleDeg: 90 })], {
  outline: createRectangleOutline(300, 200, 15),
});

test('the header says R12 and millimetres', () => {
  expect(readDxf(plateToDxf(PLATE)).header).toMatchObject({ $ACADVER: 'AC1009', $INSUNITS: 4 });
});

test('the entities are closed polylines and circles on one layer', () => {
  expect(readDxf(plateToDxf(PLATE)).entities).toMatchObject([
    { type: 'POLYLINE', layer: '0', shape: true },
    { type: 'CIRCLE', layer: '0' },
    { type: 'POLYLINE', layer: '0', shape: true },
  ]);
});

test('a slot is two lines and two half circles', () => {
  const { vertices } = readDxf(plateToDxf(PLATE)).entities[2];
  expect(vertices.map(({ x, y, bulge = 0 }) => `${x},${y} ${bulge}`)).toEqual([
    '210,80 0',
    '210,120 1',
    '190,120 0',
    '190,80 1',
  ]);
});

test('a disc is a circle', () => {
  expect(readDxf(plateToDxf(createPlate([], { outline: { shape: 'disc', diameterMm: 220 } }))).circles).toEqual([
    [110, 110, 220],
  ]);
});

test.each([
  [{ type: 'cornerHoles', diameterMm: 20, insetXMm: 40, insetYMm: 30 }, '40,30 260,30 40,170 260,170'],
  [createHoleGrid(), '50,50 150,50 250,50 50,130 150,130 250,130'],
  [
    { type: 'boltCircle', xMm: 150, yMm: 100, diameterMm: 20, circleDiameterMm: 120, holeCount: 4, startAngleDeg: 90 },
    '150,160 90,100 150,40 210,100',
  ],
])('pattern %# has its holes at the expected centres', (pattern, expected) => {
  const { circles } = readDxf(plateToDxf(createPlate([pattern])));
  expect(circles.map(([x, y]) => `${x},${y}`).join(' ')).toBe(expected);
});

test('the comment stands between the last section and the end of the file', () => {
  expect(plateToDxf(PLATE)).toMatch(/\nENDSEC\n999\nMade with Stalo\n0\nEOF\n$/);
});

test('a blocked plate is not exported', () => {
  expect(() => plateToDxf(createPlate([createHole(400, 100)]))).toThrow('plates.blocked');
});

test.each([
  [{}, 'Base-plate_t10_S235JR_4x_mm.dxf'],
  [
    { name: '../Süd: 1/2', gradeCode: '1.4301', geometry: createPlate([], { thicknessMm: 6.35 }) },
    'Süd-1-2_t6.35_1.4301_4x_mm.dxf',
  ],
])('file name %# gives name, thickness, grade, quantity and unit', (overrides, expected) => {
  expect(createPlateDxfFile(createPlateInput(overrides)).name).toBe(expected);
});

test('a random valid plate has the same area and bounds after export and parsing', () => {
  const property = fc.property(plateArbitrary, (plate) => {
    const calculation = checkPlate(plate);
    fc.pre(calculation.ok);
    const { minXMm, minYMm, maxXMm, maxYMm } = measureBounds(inspectPlate(plate).layout.outline);
    const { netArea, bounds } = readDxf(plateToDxf(plate));
    // readDxf replaces arcs with chords, which loses a fraction of 1 mm².
    expect(netArea).toBeCloseTo(calculation.result.netAreaMm2, 0);
    expect(bounds).toEqual([minXMm, minYMm, maxXMm, maxYMm].map((valueMm) => expect.closeTo(valueMm, 3)));
  });
  fc.assert(property, { seed: 1009, numRuns: 200 });
});
