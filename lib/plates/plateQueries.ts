// lib/projects imports this module at start-up, so it must not import the check or lib/projects.
import type { Store } from '../db';
import type { PlateRow } from '../db/tables/plates';
import type { PlateGeometry } from './model';
import type { SavedPlate } from './savedPlate';

export function toSavedPlate(row: PlateRow): SavedPlate {
  const { id, projectId, name, gradeCode, quantity, widthMm, heightMm, netAreaMm2, cutLengthMm } = row;
  const geometry = JSON.parse(row.geometryJson) as PlateGeometry;
  return {
    id,
    projectId,
    name,
    gradeCode,
    quantity,
    geometry,
    measures: { widthMm, heightMm, netAreaMm2, cutLengthMm },
  };
}

export async function findPlate({ db }: Store, plateId: string): Promise<SavedPlate | null> {
  const row = await db.selectFrom('plate').selectAll().where('id', '=', plateId).executeTakeFirst();
  return row ? toSavedPlate(row) : null;
}

export async function findLastSavedPlate({ db }: Store): Promise<SavedPlate | null> {
  const row = await db.selectFrom('plate').selectAll().orderBy('updatedAtMs', 'desc').limit(1).executeTakeFirst();
  return row ? toSavedPlate(row) : null;
}

/** Most recently changed first. */
export async function listPlates({ db }: Store): Promise<SavedPlate[]> {
  const rows = await db
    .selectFrom('plate')
    .selectAll()
    .orderBy('updatedAtMs', 'desc')
    .orderBy('position', 'desc')
    .execute();
  return rows.map(toSavedPlate);
}

export function listProjectPlateRows({ db }: Store, projectId: string): Promise<PlateRow[]> {
  return db.selectFrom('plate').selectAll().where('projectId', '=', projectId).orderBy('position').execute();
}

/** In order of creation. */
export async function listProjectPlates(store: Store, projectId: string): Promise<SavedPlate[]> {
  return (await listProjectPlateRows(store, projectId)).map(toSavedPlate);
}
