import { sql } from 'kysely';
import * as z from 'zod/mini';
import { runTransaction, type Store } from '../db/store';
import type { OffcutRow } from '../db/tables/cutting';
import { TOLERANCE_MM } from '../geometry';
import { UserError } from '../i18n/userError';
import { type LineInput, lineInputSchema } from '../projects/line';
import { groupByProfile } from '../projects/totals';
import { getProfileKey, PLAN_LIMITS, type ProfileAndGrade } from './planSettings';

export const OFFCUT_LIMITS = {
  minLengthMm: 1,
  maxLengthMm: PLAN_LIMITS.maxStockMm,
  maxQuantity: PLAN_LIMITS.maxPieceCount,
  maxNoteLength: 80,
};

export const offcutInputSchema = z.object({
  profileId: lineInputSchema.shape.profileId,
  gradeCode: lineInputSchema.shape.gradeCode,
  lengthMm: z.number().check(z.minimum(OFFCUT_LIMITS.minLengthMm), z.maximum(OFFCUT_LIMITS.maxLengthMm)),
  quantity: z.int().check(z.minimum(1), z.maximum(OFFCUT_LIMITS.maxQuantity)),
  note: z.string().check(z.trim(), z.maxLength(OFFCUT_LIMITS.maxNoteLength)),
});

export type OffcutInput = z.infer<typeof offcutInputSchema>;
/** The source is the project whose saved plan leaves this offcut over. */
export type Offcut = OffcutRow & { sourceProjectId: string | null; sourceProjectName: string | null };

/** Shortest first. Includes offcuts at quantity 0, which plans have taken. */
export function listOffcutRecords({ db }: Store): Promise<Offcut[]> {
  return db
    .selectFrom('offcut')
    .leftJoin('planBar', 'planBar.leftoverOffcutId', 'offcut.id')
    .leftJoin('project', 'project.id', 'planBar.projectId')
    .selectAll('offcut')
    .select(['project.id as sourceProjectId', 'project.name as sourceProjectName'])
    .orderBy('offcut.lengthMm')
    .orderBy('offcut.createdAtMs')
    .execute();
}

/** The offcuts that are free to use, shortest first. */
export async function listOffcuts(store: Store): Promise<Offcut[]> {
  return (await listOffcutRecords(store)).filter((offcut) => offcut.quantity > 0);
}

/** By family, then from light to heavy. Offcuts of one profile and grade keep their order. */
export function sortOffcutsByProfile(offcuts: Offcut[]): Offcut[] {
  return groupByProfile(offcuts)
    .sort(
      ({ profile: first }, { profile: second }) =>
        first.family.localeCompare(second.family) || first.massKgPerM - second.massKgPerM,
    )
    .flatMap((group) => group.lines);
}

/** The offcuts that a piece of `line` could be cut from. A project's own leftovers do not count. */
export function filterSuitableOffcuts(
  offcuts: Offcut[],
  line: ProfileAndGrade & { lengthMm: number },
  projectId: string | null,
): Offcut[] {
  return offcuts.filter(
    (offcut) =>
      getProfileKey(offcut) === getProfileKey(line) &&
      offcut.lengthMm + TOLERANCE_MM >= line.lengthMm &&
      (projectId === null || offcut.sourceProjectId !== projectId),
  );
}

/** How many of `lines` have a piece that could be cut from one of `offcuts`. */
export function countLinesFittingOffcuts(offcuts: Offcut[], lines: LineInput[], projectId: string | null): number {
  return groupByProfile(lines).flatMap(({ profile, grade, lines: profileLines }) => {
    const anyLength = { profileId: profile.id, gradeCode: grade.code, lengthMm: 0 };
    const profileOffcuts = filterSuitableOffcuts(offcuts, anyLength, projectId);
    const longestMm = profileOffcuts.reduce((maxMm, offcut) => Math.max(maxMm, offcut.lengthMm), 0);
    return profileLines.filter((line) => line.lengthMm <= longestMm + TOLERANCE_MM);
  }).length;
}

/** Deletes the offcuts at quantity 0 that no plan refers to. */
export async function pruneOffcuts({ db }: Store): Promise<void> {
  await sql`delete from offcut where quantity = 0
    and not exists (select 1 from planBar where sourceOffcutId = offcut.id)
    and not exists (select 1 from planBar where leftoverOffcutId = offcut.id)`.execute(db);
}

/** Adds a signed change to each offcut's quantity. Rejects if an offcut is missing or would go below 0. */
export async function adjustOffcutQuantities({ db }: Store, changesById: Map<string, number>): Promise<void> {
  const { rows } = await sql`update offcut set quantity = quantity + change.value
    from json_each(${JSON.stringify(Object.fromEntries(changesById))}) as change
    where offcut.id = change.key and quantity + change.value >= 0
    returning quantity`.execute(db);
  if (rows.length < changesById.size) throw new UserError('cutting.offcutTaken');
}

export async function addOffcut(store: Store, input: OffcutInput): Promise<void> {
  const row = { ...offcutInputSchema.parse(input), id: store.createId(), createdAtMs: store.getTimeMs() };
  await store.db.insertInto('offcut').values(row).execute();
}

/** Deletes the free pieces of an offcut. Those that a plan has taken stay with that plan. */
export function deleteOffcut(outerStore: Store, offcutId: string): Promise<void> {
  return runTransaction(outerStore, async (store) => {
    await store.db.updateTable('offcut').set({ quantity: 0 }).where('id', '=', offcutId).execute();
    await pruneOffcuts(store);
  });
}

/** Another profile, grade or length makes it a new offcut, since plans rely on those of the old one. */
export function updateOffcut(outerStore: Store, offcutId: string, input: OffcutInput): Promise<void> {
  return runTransaction(outerStore, async (store) => {
    const { profileId, gradeCode, lengthMm, quantity, note } = offcutInputSchema.parse(input);
    const updated = await store.db
      .updateTable('offcut')
      .set({ quantity, note })
      .where((where) => where.and({ id: offcutId, profileId, gradeCode, lengthMm }))
      .returning('id')
      .executeTakeFirst();
    if (updated) return;
    await deleteOffcut(store, offcutId);
    await addOffcut(store, input);
  });
}
