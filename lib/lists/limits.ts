import { UserError } from '../i18n/userError';

const BYTES_PER_MB = 1024 * 1024;

export const LIST_LIMITS = {
  maxLineCount: 10_000,
  /** Non-empty rows: the lines, with their titles, headers and totals. */
  maxRowCount: 12_000,
  /** Of the last non-empty row. */
  maxRowNumber: 50_000,
  maxColumnCount: 100,
  maxSizeMb: 10,
  maxNoteLength: 400,
};

export function assertListSize(sizeBytes: number): void {
  const { maxSizeMb } = LIST_LIMITS;
  if (sizeBytes > maxSizeMb * BYTES_PER_MB) throw new UserError('lists.tooLarge', { max: maxSizeMb });
}

export function assertLineCount(count: number, maxCount: number): void {
  if (count > maxCount) throw new UserError('lists.tooManyLines', { max: LIST_LIMITS.maxLineCount });
}
