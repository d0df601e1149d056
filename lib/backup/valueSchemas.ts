/** Stored values that no form declares. Each schema is typed against the module that stores the value. */
import * as z from 'zod/mini';
import type { BarPieces, ProfilePlan, Ticks } from '../cutting/plan';
import { lineInputSchema } from '../projects/line';
import type { RequestLine } from '../requests/items';

export const { profileId, gradeCode } = lineInputSchema.shape;
export const text = z.string();
export const positiveNumber = z.number().check(z.positive());
export const wholeNumber = z.int().check(z.nonnegative());
/** Ids become part of routes. */
export const id = z.string().check(z.regex(/^[\w-]+$/));
/** The bounds are the range of a Date. */
export const timeMs = z.int().check(z.minimum(-8.64e15), z.maximum(8.64e15));

/** A text column whose JSON fits `schema`. */
export function createJsonSchema(schema: z.ZodMiniType): z.ZodMiniString {
  return text.check(
    z.refine((json) => {
      try {
        return schema.safeParse(JSON.parse(json)).success;
      } catch {
        return false;
      }
    }),
  );
}

/** Merged lines and whole bars can exceed the limits of one line. */
const pieces = { ...lineInputSchema.shape, lengthMm: positiveNumber, quantity: wholeNumber, mark: text };
const planPiecesSchema = z.omit(z.object(pieces), { profileId: true, gradeCode: true });

export const requestLineSchema: z.ZodMiniType<RequestLine> = z.object({
  ...pieces,
  isWholeBar: z.optional(z.boolean()),
});
export const barPiecesSchema: z.ZodMiniType<BarPieces> = z.extend(planPiecesSchema, { cutWidthMm: z.number() });
export const ticksSchema: z.ZodMiniType<Ticks> = z.record(text, z.array(wholeNumber));
export const profilePlanSchema: z.ZodMiniType<Omit<ProfilePlan, 'bars'>> = z.object({
  profileId,
  gradeCode,
  provenOptimal: z.boolean(),
  lowerBoundMm: z.number(),
  savingMm: z.number(),
  unplaced: z.array(z.extend(planPiecesSchema, { reason: z.enum(['needsJoint', 'noRoomForTrim', 'outOfStock']) })),
  surplus: z.array(planPiecesSchema),
});
