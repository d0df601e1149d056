import { LIST_LIMITS } from './limits';
import type { LineFields } from './model';
import type { NameReader } from './nameReader';

const TOTAL_LABEL =
  /^(?:(?:sub|sous|grand|eind)[ -]?)?(?:totaa?l(?:e|es|s|gewicht)?|totaux|sum|som|suma|somme|(?:zwischen|end)?summe|(?:ins)?gesamt[a-zä]*)(?![a-z])/i;
const DATE_OR_PHONE = /\b\d{1,4}([-/.])\d\d?\1(?:20)?\d\d\b|\b20\d\d-\d+|(?:\+|(?<![\d.,])(?<!\d )0)\d[\d -]{7,}/;

function hasDigit(text: string | null): boolean {
  return text !== null && /\d/.test(text);
}

/** `values` are the non-empty cells. Beside a known profile, "total" further along the row is a mark or a remark. */
export function isTotalRow(values: string[], { nameReading }: LineFields): boolean {
  return values.slice(0, nameReading.status === 'found' ? 1 : undefined).some((value) => TOTAL_LABEL.test(value));
}

/** Whether a note was meant as a line. A title, a date or a greeting was not. */
export function isLineNote(fields: LineFields, sourceText: string, names: NameReader): boolean {
  const { designation, nameReading, lengthText, quantityText } = fields;
  if (nameReading.status === 'found' || designation.length > LIST_LIMITS.maxNoteLength) return true;
  const hasFamilyWord = designation.match(/[a-z]{2,}/gi)?.some((word) => names.classifyWord(word) === 'family');
  if (hasFamilyWord) return true;
  return !DATE_OR_PHONE.test(sourceText) && (lengthText !== '' || quantityText !== null || /\dx\d/i.test(designation));
}

/** Above a header, "Frame HEA 200" is a title. Only a note with a length and a quantity is a line there. */
export function isCompleteNote({ designation, lengthText, quantityText, splitProblems }: LineFields): boolean {
  return designation !== '' && lengthText !== '' && quantityText !== null && splitProblems.length === 0;
}

/** Whether a table row was meant as a line. Rows of a title block have numbers too, but not in every column. */
export function isLineRow(
  { designation, nameReading, lengthText, quantityText }: LineFields,
  isAboveHeader: boolean,
): boolean {
  if (nameReading.status === 'found') return true;
  const numbers = [designation, lengthText, quantityText].filter(
    (text) => hasDigit(text) && !DATE_OR_PHONE.test(text ?? ''),
  );
  return numbers.length >= (isAboveHeader ? 3 : 1);
}
