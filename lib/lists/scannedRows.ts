import { EMPTY_FIELDS, type SourceRow } from './model';
import { createNameReader } from './nameReader';
import { formatNumberCell } from './values';

export type ScannedLine = {
  designation: string;
  lengthMm: number | null;
  quantity: number | null;
  grade: string | null;
  uncertain?: boolean;
};

/** Converts the lines that the scan service returns into rows for the review. */
export function createScannedRows(lines: readonly ScannedLine[]): SourceRow[] {
  const names = createNameReader();
  return lines.map(({ designation, lengthMm, quantity, grade, uncertain }, index) => {
    const lengthText = lengthMm === null ? '' : `${Number(lengthMm.toFixed(1))} mm`;
    return {
      rowNumber: index + 1,
      sourceText: [quantity === null ? '' : `${quantity} ×`, designation, lengthText, grade].filter(Boolean).join(' '),
      skipReason: null,
      fields: {
        ...EMPTY_FIELDS,
        designation,
        nameReading: names.readName(designation),
        lengthText: lengthMm === null ? '' : formatNumberCell(lengthMm),
        headerUnit: 'mm',
        quantityText: String(quantity ?? ''),
        gradeText: grade ?? '',
        splitProblems: uncertain ? [{ code: 'uncertain', text: '' }] : [],
      },
    };
  });
}
