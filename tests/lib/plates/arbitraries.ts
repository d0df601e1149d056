import fc from 'fast-check';
import { SIDES } from '@/lib/plates';

/** In steps of 0.1. */
function createDecimalArbitrary(min: number, max: number) {
  return fc.noBias(fc.integer({ min: 10 * min, max: 10 * max })).map((tenths) => tenths / 10);
}

const side = createDecimalArbitrary(400, 900);
const box = { widthMm: side, heightMm: side };
const corner = createDecimalArbitrary(0, 100);
const coordinate = createDecimalArbitrary(50, 400);
const position = { xMm: coordinate, yMm: coordinate };
const size = createDecimalArbitrary(10, 40);
const pitch = createDecimalArbitrary(50, 120);
const radius = createDecimalArbitrary(0, 5);
const angle = createDecimalArbitrary(-360, 360);
const count = fc.integer({ min: 1, max: 4 });

const outline = fc.oneof(
  fc.record({ shape: fc.constant('rectangle'), ...box, cornerRadiusMm: corner }),
  fc.record({ shape: fc.constant('chamferedRectangle'), ...box, chamferMm: corner }),
  fc.record({ shape: fc.constant('disc'), diameterMm: side }),
  fc.record({ shape: fc.constant('gusset'), ...box, toeMm: corner, chamferMm: corner }),
  fc.record({
    shape: fc.constant('lShape'),
    ...box,
    legWidthMm: coordinate,
    footHeightMm: coordinate,
    insideRadiusMm: corner,
  }),
  fc.record({
    shape: fc.constant('polygon'),
    pointsMm: fc.tuple(fc.tuple(corner, corner), fc.tuple(corner, side), fc.tuple(side, side), fc.tuple(side, corner)),
  }),
);

const feature = fc.oneof(
  fc.record({ type: fc.constant('hole'), ...position, diameterMm: size }),
  fc.record({ type: fc.constant('slot'), ...position, overallLengthMm: pitch, widthMm: size, angleDeg: angle }),
  fc.record({ type: fc.constant('cutout'), ...position, widthMm: pitch, heightMm: size, cornerRadiusMm: radius }),
  fc.record({
    type: fc.constant('polygonCutout'),
    pointsMm: fc.array(fc.tuple(coordinate, coordinate), { minLength: 3, maxLength: 4 }),
  }),
  fc.record({
    type: fc.constant('notch'),
    side: fc.constantFrom(...SIDES),
    offsetMm: coordinate,
    widthMm: size,
    depthMm: pitch,
    insideRadiusMm: radius,
  }),
  fc.record({ type: fc.constant('cornerHoles'), diameterMm: size, insetXMm: pitch, insetYMm: pitch }),
  fc.record({
    type: fc.constant('holeGrid'),
    ...position,
    diameterMm: size,
    columnCount: count,
    rowCount: count,
    pitchXMm: pitch,
    pitchYMm: pitch,
  }),
  fc.record({
    type: fc.constant('boltCircle'),
    ...position,
    diameterMm: size,
    circleDiameterMm: pitch,
    holeCount: count,
    startAngleDeg: angle,
  }),
);

/** Every outline and feature. Some of the plates are blocked. */
export const plateArbitrary = fc.record({
  outline,
  features: fc.array(feature, { minLength: 1, maxLength: 4 }),
  thicknessMm: createDecimalArbitrary(1, 12),
  densityKgM3: fc.constant(7850),
});
