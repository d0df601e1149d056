import * as z from 'zod/mini';
import { TOLERANCE_MM } from '../geometry';

export const PLATE_LIMITS = {
  minSizeMm: 0.1,
  maxSizeMm: 24_000,
  maxThicknessMm: 300,
  /** Each hole of a pattern counts. */
  maxCutCount: 1000,
  maxNotchCount: 20,
  minCornerCount: 3,
  maxCornerCount: 100,
  maxNameLength: 80,
  maxQuantity: 9999,
};

const { minSizeMm, maxSizeMm } = PLATE_LIMITS;
const sizeSchema = z.number().check(z.minimum(minSizeMm), z.maximum(maxSizeMm));
const sizeOrZeroSchema = z.number().check(z.minimum(0), z.maximum(maxSizeMm));
const coordinateSchema = z.number().check(z.minimum(-maxSizeMm), z.maximum(maxSizeMm));
const angleSchema = z.number().check(z.minimum(-360), z.maximum(360));
const countSchema = z.int().check(z.minimum(1), z.maximum(PLATE_LIMITS.maxCutCount));
const pointsSchema = z
  .array(z.tuple([coordinateSchema, coordinateSchema]))
  .check(z.minLength(PLATE_LIMITS.minCornerCount), z.maxLength(PLATE_LIMITS.maxCornerCount));
const positionFields = { xMm: coordinateSchema, yMm: coordinateSchema };
const boxFields = { widthMm: sizeSchema, heightMm: sizeSchema };

/** A range for `field` that depends on its sibling fields. It applies once those are valid. */
function limitField<Value extends Record<Field, number>, Field extends string>(
  field: Field,
  getRange: (value: Value) => { minimum?: number; maximum?: number },
): z.core.$ZodCheck<Value> {
  return z.check<Value>(({ value, issues }) => {
    if (issues.length > 0) return;
    const { minimum = -Infinity, maximum = Infinity } = getRange(value);
    const issue = { origin: 'number', input: value[field], path: [field] };
    if (issue.input < minimum - TOLERANCE_MM) issues.push({ ...issue, code: 'too_small', minimum });
    if (issue.input > maximum + TOLERANCE_MM) issues.push({ ...issue, code: 'too_big', maximum });
  });
}

function getCornerRange({ widthMm, heightMm }: { widthMm: number; heightMm: number }): { maximum: number } {
  return { maximum: Math.min(widthMm, heightMm) / 2 };
}

const outlineSchema = z.discriminatedUnion('shape', [
  z
    .object({ shape: z.literal('rectangle'), ...boxFields, cornerRadiusMm: sizeOrZeroSchema })
    .check(limitField('cornerRadiusMm', (box) => getCornerRange(box))),
  z
    .object({ shape: z.literal('chamferedRectangle'), ...boxFields, chamferMm: sizeOrZeroSchema })
    .check(limitField('chamferMm', (box) => getCornerRange(box))),
  z.object({ shape: z.literal('disc'), diameterMm: sizeSchema }),
  // A right triangle. `toeMm` blunts both sharp ends; `chamferMm` clears the weld in the square corner.
  z.object({ shape: z.literal('gusset'), ...boxFields, toeMm: sizeOrZeroSchema, chamferMm: sizeOrZeroSchema }).check(
    limitField('toeMm', (box) => ({ maximum: Math.min(box.widthMm, box.heightMm) - minSizeMm })),
    limitField('chamferMm', (box) => ({ maximum: Math.min(box.widthMm, box.heightMm) - minSizeMm })),
  ),
  z
    .object({
      shape: z.literal('lShape'),
      ...boxFields,
      legWidthMm: sizeSchema,
      footHeightMm: sizeSchema,
      insideRadiusMm: sizeOrZeroSchema,
    })
    .check(
      limitField('legWidthMm', ({ widthMm }) => ({ maximum: widthMm - minSizeMm })),
      limitField('footHeightMm', ({ heightMm }) => ({ maximum: heightMm - minSizeMm })),
      limitField('insideRadiusMm', ({ widthMm, heightMm, legWidthMm, footHeightMm }) => ({
        maximum: Math.min(widthMm - legWidthMm, heightMm - footHeightMm),
      })),
    ),
  z.object({ shape: z.literal('polygon'), pointsMm: pointsSchema }),
]);

export const SIDES = ['bottom', 'top', 'left', 'right'] as const;

const featureSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('hole'), ...positionFields, diameterMm: sizeSchema }),
  z
    .object({
      type: z.literal('slot'),
      ...positionFields,
      overallLengthMm: sizeSchema,
      widthMm: sizeSchema,
      angleDeg: angleSchema,
    })
    .check(limitField('overallLengthMm', ({ widthMm }) => ({ minimum: widthMm }))),
  z
    .object({ type: z.literal('cutout'), ...positionFields, ...boxFields, cornerRadiusMm: sizeOrZeroSchema })
    .check(limitField('cornerRadiusMm', (box) => getCornerRange(box))),
  z.object({ type: z.literal('polygonCutout'), pointsMm: pointsSchema }),
  // Measured from the outline's bounds. `offsetMm` runs from their left or bottom to the start of the notch.
  z
    .object({
      type: z.literal('notch'),
      side: z.enum(SIDES),
      offsetMm: sizeOrZeroSchema,
      widthMm: sizeSchema,
      depthMm: sizeSchema,
      insideRadiusMm: sizeOrZeroSchema,
    })
    .check(limitField('insideRadiusMm', ({ widthMm, depthMm }) => ({ maximum: Math.min(widthMm / 2, depthMm) }))),
  // The insets run from the outline's bounds to the centres.
  z.object({ type: z.literal('cornerHoles'), diameterMm: sizeSchema, insetXMm: sizeSchema, insetYMm: sizeSchema }),
  // The position is the centre of the lower left hole.
  z.object({
    type: z.literal('holeGrid'),
    ...positionFields,
    diameterMm: sizeSchema,
    columnCount: countSchema,
    rowCount: countSchema,
    pitchXMm: sizeOrZeroSchema,
    pitchYMm: sizeOrZeroSchema,
  }),
  z.object({
    type: z.literal('boltCircle'),
    ...positionFields,
    diameterMm: sizeSchema,
    circleDiameterMm: sizeSchema,
    holeCount: countSchema,
    startAngleDeg: angleSchema,
  }),
]);

/** The origin is lower left and y points up. A feature's position is its centre; angles run anticlockwise from x. */
export const plateGeometrySchema = z.object({
  outline: outlineSchema,
  features: z.array(featureSchema),
  thicknessMm: z.number().check(z.minimum(minSizeMm), z.maximum(PLATE_LIMITS.maxThicknessMm)),
});

export type PlateGeometry = z.infer<typeof plateGeometrySchema>;
export type Plate = PlateGeometry & { densityKgM3: number };
export type Outline = PlateGeometry['outline'];
export type Feature = PlateGeometry['features'][number];
export type Notch = Extract<Feature, { type: 'notch' }>;
export type Coordinates = [xMm: number, yMm: number];

type NumericKeys<Shape> = Shape extends unknown
  ? { [Key in keyof Shape]: Shape[Key] extends number ? Key : never }[keyof Shape]
  : never;
/** The name of any number in a plate's geometry. */
export type NumericField = NumericKeys<PlateGeometry | Outline | Feature>;
