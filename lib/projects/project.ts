import * as z from 'zod/mini';

export const PROJECT_LIMITS = { maxNameLength: 80, maxNotesLength: 5000, maxPricePerKg: 10_000, maxLineCount: 20_000 };

export const projectDetailsSchema = z.object({
  name: z.string().check(z.trim(), z.minLength(1), z.maxLength(PROJECT_LIMITS.maxNameLength)),
  notes: z.string().check(z.maxLength(PROJECT_LIMITS.maxNotesLength)),
  pricePerKg: z.nullable(z.number().check(z.positive(), z.maximum(PROJECT_LIMITS.maxPricePerKg))),
});

export type ProjectDetails = z.infer<typeof projectDetailsSchema>;
export type Project = ProjectDetails & { id: string; createdAtMs: number; updatedAtMs: number };

/** Where new work goes: an existing project or, if `projectId` is null, a new one called `newName`. */
export const projectTargetSchema = z
  .object({ projectId: z.nullable(z.string()), newName: z.string() })
  .check(
    z.refine(
      ({ projectId, newName }) => projectId !== null || projectDetailsSchema.shape.name.safeParse(newName).success,
    ),
  );

export type ProjectTarget = z.infer<typeof projectTargetSchema>;
