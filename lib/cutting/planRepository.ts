import { insertRows, runTransaction, type Store } from '../db/store';
import type { PlanBarRow } from '../db/tables/cutting';
import { UserError } from '../i18n/userError';
import { type BarPieces, listBars, type ProfilePlan, type SavedBar, type SavedPlan, type Ticks } from './plan';
import { getProfileKey, type PlanSettings } from './planSettings';

/** One cut of a saved plan. `copyIndex` tells identical bars apart. */
export type CutAddress = { barId: string; copyIndex: number; cutIndex: number };

function toSavedBar({ projectId, position, piecesJson, ticksJson, ...columns }: PlanBarRow): SavedBar {
  return {
    ...columns,
    pieces: JSON.parse(piecesJson) as BarPieces[],
    ticks: JSON.parse(ticksJson) as Ticks,
    isLeftoverReusable: columns.leftoverOffcutId !== null,
  };
}

export async function loadSavedPlan({ db }: Store, projectId: string): Promise<SavedPlan | null> {
  const row = await db.selectFrom('cuttingPlan').selectAll().where('projectId', '=', projectId).executeTakeFirst();
  if (!row) return null;
  const barRows = await db
    .selectFrom('planBar')
    .selectAll()
    .where('projectId', '=', projectId)
    .orderBy('position')
    .execute();
  const profiles = (JSON.parse(row.profilesJson) as Omit<ProfilePlan, 'bars'>[]).map(
    (profile): ProfilePlan<SavedBar> => ({ ...profile, bars: [] }),
  );
  const profilesByKey = new Map(profiles.map((profile) => [getProfileKey(profile), profile]));
  for (const barRow of barRows) profilesByKey.get(getProfileKey(barRow))?.bars.push(toSavedBar(barRow));
  const settings = JSON.parse(row.settingsJson) as PlanSettings;
  return { settings, linesKey: row.linesKey, savedAtMs: row.savedAtMs, profiles };
}

/** Changes no offcut. */
export async function deletePlanRows({ db }: Store, projectId: string): Promise<void> {
  await db.deleteFrom('cuttingPlan').where('projectId', '=', projectId).execute();
}

/** Changes no offcut. */
export async function insertPlanRows(store: Store, projectId: string, plan: SavedPlan): Promise<void> {
  const { settings, profiles, linesKey, savedAtMs } = plan;
  const profilesJson = JSON.stringify(profiles.map(({ bars, ...profile }) => profile));
  const barRows = listBars(plan).map(({ pieces, ticks, isLeftoverReusable, ...columns }, position) => ({
    ...columns,
    projectId,
    position,
    piecesJson: JSON.stringify(pieces),
    ticksJson: JSON.stringify(ticks),
  }));
  await insertRows(store, 'cuttingPlan', [
    { projectId, settingsJson: JSON.stringify(settings), profilesJson, linesKey, savedAtMs },
  ]);
  await insertRows(store, 'planBar', barRows);
}

export function setCutTicked(
  store: Store,
  { barId, copyIndex, cutIndex }: CutAddress,
  isTicked: boolean,
): Promise<void> {
  return runTransaction(store, async ({ db }) => {
    const row = await db
      .selectFrom('planBar')
      .select(['count', 'ticksJson'])
      .where('id', '=', barId)
      .executeTakeFirst();
    if (!row || copyIndex >= row.count) throw new UserError('cutting.planOutdated');
    const ticks = JSON.parse(row.ticksJson) as Ticks;
    const cutIndexes = new Set(ticks[copyIndex]);
    if (isTicked) cutIndexes.add(cutIndex);
    else cutIndexes.delete(cutIndex);
    if (cutIndexes.size > 0) ticks[copyIndex] = [...cutIndexes];
    else delete ticks[copyIndex];
    await db
      .updateTable('planBar')
      .set({ ticksJson: JSON.stringify(ticks) })
      .where('id', '=', barId)
      .execute();
  });
}
