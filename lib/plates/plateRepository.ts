import { runTransaction, type Store } from '../db/store';
import type { ProjectTarget } from '../projects/project';
import { resolveProjectTarget, touchProject } from '../projects/projectRepository';
import { measureValidPlate } from './checkPlate';
import { PLATE_LIMITS } from './model';
import { toSavedPlate } from './plateQueries';
import { type PlateInput, plateInputSchema, type SavedPlate } from './savedPlate';

/** Without `plateId` a new plate is created. Without `target` the plate belongs to no project. */
export type PlateDestination = { plateId?: string; target?: ProjectTarget };

async function getNextPosition({ db }: Store): Promise<number> {
  const { lastPosition } = await db
    .selectFrom('plate')
    .select(({ fn }) => fn.max<number | null>('position').as('lastPosition'))
    .executeTakeFirstOrThrow();
  return (lastPosition ?? 0) + 1;
}

/** The target that keeps a plate in its present project, or in none. */
export function getPlateTarget({ projectId }: Pick<SavedPlate, 'projectId'>): ProjectTarget | undefined {
  return projectId === null ? undefined : { projectId, newName: '' };
}

/** Rejects with a UserError if the plate is blocked, so that no request can hold one. */
export function savePlate(
  outerStore: Store,
  input: PlateInput,
  { plateId, target }: PlateDestination = {},
): Promise<SavedPlate> {
  return runTransaction(outerStore, async (store) => {
    const measures = measureValidPlate(input);
    const { geometry, ...details } = plateInputSchema.parse(input);
    const columns = {
      ...details,
      ...measures,
      geometryJson: JSON.stringify(geometry),
      projectId: target ? (await resolveProjectTarget(store, target)).id : null,
      updatedAtMs: store.getTimeMs(),
    };
    const row = await store.db
      .insertInto('plate')
      .values({ ...columns, id: plateId ?? store.createId(), position: await getNextPosition(store) })
      .onConflict((conflict) => conflict.column('id').doUpdateSet(columns))
      .returningAll()
      .executeTakeFirstOrThrow();
    return toSavedPlate(row);
  });
}

/** `nameSuffix` is the translated "(copy)". The copy belongs to no project, so no total or order changes. */
export function duplicatePlate(store: Store, plate: SavedPlate, nameSuffix: string): Promise<SavedPlate> {
  const name = `${plate.name.slice(0, PLATE_LIMITS.maxNameLength - nameSuffix.length - 1)} ${nameSuffix}`;
  return savePlate(store, { ...plate, name });
}

function writeProjectId(outerStore: Store, plate: SavedPlate, projectId: string | null): Promise<void> {
  return runTransaction(outerStore, async (store) => {
    if (plate.projectId) await touchProject(store, plate.projectId);
    await store.db.updateTable('plate').set({ projectId }).where('id', '=', plate.id).execute();
  });
}

/** The plate itself stays saved. */
export function removePlateFromProject(store: Store, plate: SavedPlate): Promise<void> {
  return writeProjectId(store, plate, null);
}

/** Undoes `removePlateFromProject`, given the plate as it was before. */
export function restorePlateToProject(store: Store, plate: SavedPlate): Promise<void> {
  return writeProjectId(store, plate, plate.projectId);
}

export function deletePlate(outerStore: Store, plateId: string): Promise<void> {
  return runTransaction(outerStore, async (store) => {
    const row = await store.db.deleteFrom('plate').where('id', '=', plateId).returning('projectId').executeTakeFirst();
    if (row?.projectId) await touchProject(store, row.projectId);
  });
}
