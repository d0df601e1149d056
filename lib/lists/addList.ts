import { runTransaction, type Store } from '../db';
import { type PlateInput, savePlate } from '../plates';
import { getProfile } from '../profiles';
import { addLines, type LineInput, type Project, type ProjectTarget } from '../projects';
import type { ReviewedList } from './review';

/** A flat's section stands on edge, so `section.widthMm` is its thickness. */
function convertToPlate({ profileId, lengthMm, quantity, gradeCode, mark }: LineInput, namePrefix: string): PlateInput {
  const { section } = getProfile(profileId);
  return {
    name: `${namePrefix} ${mark}`,
    quantity,
    gradeCode,
    geometry: {
      outline: { shape: 'rectangle', widthMm: lengthMm, heightMm: section.heightMm, cornerRadiusMm: 0 },
      features: [],
      thicknessMm: section.widthMm,
    },
  };
}

/** Adds the lines and the plates, all or nothing. `plateNamePrefix` is the translated "Plate". */
export function addList(
  outerStore: Store,
  target: ProjectTarget,
  { lines, plateLines }: ReviewedList,
  plateNamePrefix: string,
): Promise<Project> {
  return runTransaction(outerStore, async (store) => {
    const project = await addLines(store, target, lines);
    const destination = { target: { projectId: project.id, newName: '' } };
    for (const line of plateLines) await savePlate(store, convertToPlate(line, plateNamePrefix), destination);
    return project;
  });
}
