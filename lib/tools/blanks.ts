import { rejectInput, toLength, type ValidationFailure } from '../calc/inputRules';
import type { Profile } from '../profiles';
import { SQUARE_END_CUTS } from '../projects';
import type { Formatter } from '../units';
import type { Piece, ResultFigure } from './tool';

/** A square-ended piece, for a cut or bend that a cut list cannot describe. Empty if the optional `lengthMm` is NaN. */
export function listBlankPieces(profile: Profile | undefined, lengthMm: number): Piece[] {
  return Number.isNaN(lengthMm) ? [] : [{ profile, lengthMm, quantity: 1, endCuts: SQUARE_END_CUTS }];
}

/** Empty if the optional `lengthMm` is NaN. */
export function listBlankFigures(lengthMm: number, formatter: Formatter): ResultFigure[] {
  return Number.isNaN(lengthMm) ? [] : [{ label: 'tools.blankLength', value: formatter.formatLength(lengthMm) }];
}

/** Rejects a member whose far end lies inside its own cut. NaN passes, since the length is optional. */
export function checkMemberLength(field: string, lengthMm: number, minMm: number): ValidationFailure | undefined {
  return lengthMm <= minMm ? rejectInput(field, 'tools.shorterThanCut', { min: toLength(minMm) }) : undefined;
}
