import { hasMitre } from '../projects/endCuts';
import type { RowReading } from './model';

const PLATE_WORD = /\b(?:pl|plt|plate|bl|blech|plaat|t[oô]le|chapa)(?![a-z])/i;
/** Parts lists call any flat part a plate, but shops saw one up to this width from flat bar. */
const MAX_FLAT_BAR_WIDTH_MM = 150;

const THICKNESS_LAST_SIZE = /(?<![\d.,])(\d{3,}) ?[x*] ?(\d{3,}) ?[x*] ?(\d\d?(?:[.,]\d)?)(?![\d.,])/i;

/** Rewrites a plate's length × width × thickness, "PL 340x320x25", in the order of a flat bar: "PL 320x25x340". */
export function normalizePlateSize(note: string): string {
  return PLATE_WORD.test(note) ? note.replace(THICKNESS_LAST_SIZE, '$2x$3x$1') : note;
}

/** Whether the source calls the row a plate, and it is wider than ordinary flat bar. */
export function isPlateRow({ profile, fields, endCuts, skipReason }: RowReading): boolean {
  return (
    !skipReason &&
    profile?.section.shape === 'flatBar' &&
    profile.section.heightMm > MAX_FLAT_BAR_WIDTH_MM &&
    !hasMitre(endCuts) &&
    PLATE_WORD.test(fields.designation)
  );
}
