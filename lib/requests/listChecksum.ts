import CRC32 from 'crc-32';
import type { Store } from '../db';
import { findPlate } from '../plates/plateQueries';
import type { SavedPlate } from '../plates/savedPlate';
import { loadProjectContents } from '../projects';
import { type RequestItems, serializeLines } from './items';
import type { SupplierRequest } from './request';

export function computeListChecksum({ lines, plates }: RequestItems): number {
  return CRC32.str(serializeLines(lines) + JSON.stringify(plates));
}

function serializePlate({ gradeCode, quantity, geometry }: SavedPlate): string {
  return JSON.stringify([gradeCode, quantity, geometry]);
}

async function isPlateOutdated(store: Store, plate: SavedPlate): Promise<boolean> {
  const currentPlate = await findPlate(store, plate.id);
  return currentPlate !== null && serializePlate(currentPlate) !== serializePlate(plate);
}

/** Whether the project, or the single plate, has changed since the request took its items from it. */
export async function isListOutdated(
  store: Store,
  { projectId, listChecksum, plates }: SupplierRequest,
): Promise<boolean> {
  if (listChecksum === null) return plates[0] !== undefined && isPlateOutdated(store, plates[0]);
  const contents = projectId === null ? null : await loadProjectContents(store, projectId);
  return contents !== null && computeListChecksum(contents) !== listChecksum;
}
