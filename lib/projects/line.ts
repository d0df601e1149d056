import * as z from 'zod/mini';
import { findGrade, findProfile } from '../profiles';
import { doEndCutsFit } from './endCuts';

export const LINE_LIMITS = {
  minLengthMm: 1,
  maxLengthMm: 24_000,
  maxQuantity: 9999,
  maxMarkLength: 40,
  maxSawAngleDeg: 89,
};

const endCutSchema = z.object({
  angleDeg: z.number().check(z.minimum(-LINE_LIMITS.maxSawAngleDeg), z.maximum(LINE_LIMITS.maxSawAngleDeg)),
  side: z.enum(['h', 'b']),
});

/** The rules of a line, for forms, imports and storage alike. */
export const lineInputSchema = z
  .object({
    profileId: z.string().check(z.refine((id) => findProfile(id) !== undefined)),
    gradeCode: z.string().check(z.refine((code) => findGrade(code) !== undefined)),
    /** From long point to long point. */
    lengthMm: z.number().check(z.minimum(LINE_LIMITS.minLengthMm), z.maximum(LINE_LIMITS.maxLengthMm)),
    quantity: z.int().check(z.minimum(1), z.maximum(LINE_LIMITS.maxQuantity)),
    mark: z.string().check(z.trim(), z.maxLength(LINE_LIMITS.maxMarkLength)),
    endCuts: z.tuple([endCutSchema, endCutSchema]),
  })
  .check(
    z.refine(
      ({ profileId, lengthMm, endCuts }) => {
        const profile = findProfile(profileId);
        return !profile || lengthMm <= 0 || doEndCutsFit(endCuts, profile.section, lengthMm);
      },
      { path: ['lengthMm'] },
    ),
  );

export type LineInput = z.infer<typeof lineInputSchema>;
export type Line = LineInput & { id: string; projectId: string; position: number };
