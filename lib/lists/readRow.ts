import { type Profile, readGrade } from '../profiles';
import { doEndCutsFit, hasMitre, SQUARE_END_CUTS } from '../projects/endCuts';
import { LINE_LIMITS, type LineInput } from '../projects/line';
import { type LengthUnit, MM_PER_M, type ParseError, parseLengthMm } from '../units';
import type { LineFields, Problem, ProblemCode, RowReading, SourceRow } from './model';
import { parseEndCuts, parseQuantity } from './values';

const LENGTH_PROBLEMS: Record<ParseError, ProblemCode> = {
  empty: 'missingLength',
  invalid: 'invalidLength',
  ambiguous: 'ambiguousLength',
};
const BARE_NUMBER = /^[\d\s.,/¼-¾⅐-⅞-]+$/;

type LengthReading = { lengthMm: number | null; isBare: boolean; problemCode?: ProblemCode };
type NameResult = { profile: Profile | null; candidates: Profile[]; problemCode?: ProblemCode };

function readLength({ lengthText, headerUnit }: LineFields, bareUnit: LengthUnit): LengthReading {
  const isBare = headerUnit === null && BARE_NUMBER.test(lengthText);
  const parsed = parseLengthMm(lengthText, headerUnit ?? bareUnit);
  if (!parsed.ok) return { lengthMm: null, isBare, problemCode: LENGTH_PROBLEMS[parsed.error] };
  const lengthMm = parsed.value;
  if (lengthMm < LINE_LIMITS.minLengthMm || lengthMm > LINE_LIMITS.maxLengthMm) {
    return { lengthMm: null, isBare, problemCode: 'lengthOutOfRange' };
  }
  // "IPE 200 6" is far more likely 6 m than 6 mm.
  const couldBeMetres = isBare && bareUnit === 'mm' && lengthMm * MM_PER_M <= LINE_LIMITS.maxLengthMm;
  return { lengthMm, isBare, problemCode: couldBeMetres ? 'implausibleLength' : undefined };
}

function resolveName({ designation, nameReading }: LineFields): NameResult {
  if (nameReading.status === 'found') return { profile: nameReading.profile, candidates: [] };
  const { status, candidates } = nameReading;
  return { profile: null, candidates, problemCode: designation === '' ? 'missingProfile' : `${status}Profile` };
}

/** Converts the text of each field to its value, and lists what keeps the row from being a valid line. */
export function readRow({ rowNumber, sourceText, skipReason, fields }: SourceRow, bareUnit: LengthUnit): RowReading {
  const { designation, lengthText, quantityText, gradeText, mark, endCutsText } = fields;
  const { profile, candidates, problemCode: nameProblemCode } = resolveName(fields);
  const { lengthMm, isBare, problemCode: lengthProblemCode } = readLength(fields, bareUnit);
  const quantity = quantityText === null ? 1 : parseQuantity(quantityText);
  const grade = profile ? readGrade(gradeText, profile) : undefined;
  const endCuts = parseEndCuts(endCutsText);

  const problems: Problem[] = [];
  if (nameProblemCode) problems.push({ code: nameProblemCode, text: designation });
  if (lengthProblemCode) problems.push({ code: lengthProblemCode, text: lengthText });
  if (quantity === null)
    problems.push({ code: quantityText ? 'invalidQuantity' : 'missingQuantity', text: quantityText ?? '' });
  if (profile && !grade) problems.push({ code: 'unknownGrade', text: gradeText });
  if (mark.length > LINE_LIMITS.maxMarkLength) problems.push({ code: 'markTooLong', text: mark });
  if (!endCuts) problems.push({ code: 'invalidEndCuts', text: endCutsText });
  if (profile && lengthMm && endCuts && hasMitre(endCuts) && !doEndCutsFit(endCuts, profile.section, lengthMm)) {
    problems.push({ code: 'endCutsCross', text: endCutsText });
  }

  return {
    rowNumber,
    sourceText,
    skipReason,
    fields,
    profile,
    candidates,
    lengthMm,
    hasBareLength: isBare,
    quantity,
    isQuantityAssumed: quantityText === null,
    gradeCode: grade?.gradeCode ?? null,
    isGradeAssumed: grade?.isAssumed ?? false,
    mark,
    endCuts: endCuts ?? SQUARE_END_CUTS,
    problems: skipReason ? [] : problems.concat(fields.splitProblems),
  };
}

/** Returns null for a row that is skipped or has a problem. */
export function toLineInput(row: RowReading): LineInput | null {
  const { skipReason, problems, profile, lengthMm, quantity, gradeCode, mark, endCuts } = row;
  if (skipReason || problems.length > 0 || !profile || !lengthMm || !quantity || !gradeCode) return null;
  return { profileId: profile.id, lengthMm, quantity, gradeCode, mark, endCuts };
}
