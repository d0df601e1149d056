import CRC32 from 'crc-32';
import type { Store } from '../db';
import { loadProjectContents } from '../projects';
import { type RequestItems, serializeLines } from './items';
import type { RequestSummary } from './request';

export function computeListChecksum({ lines, plates }: RequestItems): number {
  return CRC32.str(serializeLines(lines) + JSON.stringify(plates));
}

/** Whether the project's lines or plates have changed since the request took its items from them. */
export async function isListOutdated(store: Store, { projectId, listChecksum }: RequestSummary): Promise<boolean> {
  if (projectId === null || listChecksum === null) return false;
  const contents = await loadProjectContents(store, projectId);
  return contents !== null && computeListChecksum(contents) !== listChecksum;
}
