import { runTransaction, type Store } from '../db/store';
import { getDefaultGradeCode, getProfile, type Profile, recordRecentProfile } from '../profiles';
import { loadFormMemory, saveFormMemory } from '../settings/formMemory';
import { MM_PER_FOOT, type UnitSystem } from '../units';
import { SQUARE_END_CUTS } from './endCuts';
import { type LineInput, lineInputSchema } from './line';
import { addLines } from './lineRepository';
import type { Project, ProjectTarget } from './project';

const FORM_ID = 'line';
const FIRST_LENGTH_MM: Record<UnitSystem, number> = { metric: 1000, imperial: 4 * MM_PER_FOOT };

export function loadLastEnteredLine(store: Store): Promise<LineInput | null> {
  return loadFormMemory(store, FORM_ID, lineInputSchema);
}

/** What the form for a new line opens with. */
export function createLineDefaults(profile: Profile, lastLine: LineInput | null, units: UnitSystem): LineInput {
  const defaultGradeCode = getDefaultGradeCode(profile);
  // A tube's grade does not exist for a beam, so the last grade carries over only between like profiles.
  const keepsGrade = lastLine !== null && getDefaultGradeCode(getProfile(lastLine.profileId)) === defaultGradeCode;
  return {
    profileId: profile.id,
    gradeCode: keepsGrade ? lastLine.gradeCode : defaultGradeCode,
    lengthMm: lastLine?.lengthMm ?? FIRST_LENGTH_MM[units],
    quantity: 1,
    mark: '',
    endCuts: SQUARE_END_CUTS,
  };
}

/** Adds a line that the user typed, and remembers it for the next form. */
export function enterLine(outerStore: Store, target: ProjectTarget, line: LineInput): Promise<Project> {
  return runTransaction(outerStore, async (store) => {
    const project = await addLines(store, target, [line]);
    await saveFormMemory(store, FORM_ID, line);
    await recordRecentProfile(store, line.profileId);
    return project;
  });
}
