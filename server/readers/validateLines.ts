import { SCAN_LIMITS, type ScanLine, scanLineSchema } from '../../lib/scan/contract';
import { ScanError } from '../errors';

/** Stands for a designation that could not be read, so that the review still shows its line. */
const UNKNOWN_DESIGNATION = '?';

/** Replaces control and formatting characters, such as line breaks and bidirectional overrides. */
function normalizeText(text: string): string {
  return text.replace(/[\p{C}\s]+/gu, ' ').trim();
}

function validateLine(line: ScanLine): ScanLine {
  const { shape } = scanLineSchema;
  const designation = shape.designation.safeParse(normalizeText(line.designation));
  const grade = shape.grade.safeParse(normalizeText(line.grade ?? '') || null);
  const lengthMm = shape.lengthMm.safeParse(line.lengthMm).data ?? null;
  const quantity = shape.quantity.safeParse(line.quantity).data ?? null;
  return {
    designation: designation.data ?? UNKNOWN_DESIGNATION,
    lengthMm,
    quantity,
    grade: grade.data ?? null,
    uncertain: line.uncertain || !designation.success || !grade.success || lengthMm === null || quantity === null,
  };
}

/** Fits a reader's output to the contract. A value outside it is cleared, and its line is marked uncertain. */
export function validateLines(lines: ScanLine[]): ScanLine[] {
  if (lines.length > SCAN_LIMITS.maxLineCount) throw new ScanError('too_large');
  const validLines = lines.map(validateLine);
  if (validLines.every(({ designation }) => designation === UNKNOWN_DESIGNATION)) throw new ScanError('unreadable');
  return validLines;
}
