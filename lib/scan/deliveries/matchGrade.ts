import { getGrade, type Profile, readGrade } from '../../profiles';

/** Separates dual certification ("304/304L"), a delivery condition ("S355J2+N") and a standard ("EN 10025-2"). */
const GRADE_PART_SEPARATOR = /[+/,;()]|\s(?=(?:DIN |NEN |BS )?EN ?1\d{4})/i;
/** The strength class or alloy, without quality or temper: S355, A500, 6060. */
const GRADE_STEM = /^[SA]\d+|\b6\d{3}\b/;

function isStemOf(text: string, gradeCode: string): boolean {
  const stem = GRADE_STEM.exec(gradeCode)?.[0];
  // Plain S355 is not weathering steel.
  if (!stem || getGrade(gradeCode).material === 'weathering') return false;
  return text.replace(/\s/g, '').toUpperCase().endsWith(stem);
}

/** Merchants often leave the H off a hollow section's grade. */
function removeHollowSuffix(gradeCode: string): string {
  return gradeCode.replace(/H$/, '');
}

/** False only if `gradeText` contradicts `orderedCode`. An empty or short grade does not. */
export function isGradeCompatible(gradeText: string, orderedCode: string, profile: Profile): boolean {
  if (gradeText === orderedCode) return true;
  const parts = gradeText.split(GRADE_PART_SEPARATOR).filter((part) => /\w/.test(part));
  if (parts.length === 0) return true;
  return parts.some((part) => {
    const reading = readGrade(part, profile);
    const isJustSteel = reading?.isAssumed && !/\d/.test(part);
    if (isJustSteel) return parts.length === 1;
    const statedCode = reading?.gradeCode ?? part.trim().toUpperCase();
    return removeHollowSuffix(statedCode) === removeHollowSuffix(orderedCode) || isStemOf(part, orderedCode);
  });
}
