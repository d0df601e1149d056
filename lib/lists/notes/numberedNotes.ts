import type { LineFields } from '../model';
import type { NameReader } from '../nameReader';
import { splitNote } from './splitNote';

const LEADING_NUMBER = /^(\d+) (?![x×] )/i;
/** Two notes that start with 1 and 2 are most likely quantities. */
const MIN_NUMBERED_NOTE_COUNT = 3;

/** Whether the notes start with 1, 2, 3 and so on, as a table copied from a PDF does. */
export function areNotesNumbered(rows: string[][]): boolean {
  const numbers = rows.flatMap(([text = '']) => LEADING_NUMBER.exec(text)?.[1] ?? []);
  return numbers.length >= MIN_NUMBERED_NOTE_COUNT && numbers.every((number, index) => Number(number) === index + 1);
}

/** The leading number is the position if the note has a quantity besides. Otherwise it could be either. */
export function splitNumberedNote(text: string, names: NameReader): LineFields[] {
  const [prefix, position] = LEADING_NUMBER.exec(text) ?? [];
  if (!prefix || !position) return splitNote(text, names);
  const lines = splitNote(text.slice(prefix.length), names);
  if (lines[0]?.quantityText) return lines.map((fields) => ({ ...fields, mark: fields.mark || position }));
  return splitNote(text, names).map((fields) => ({
    ...fields,
    splitProblems: [...fields.splitProblems, { code: 'positionOrQuantity', text: position }],
  }));
}
