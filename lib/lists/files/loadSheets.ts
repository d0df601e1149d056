import { UserError } from '../../i18n/userError';
import type { PickedFile } from '../../services';
import { assertListSize } from '../limits';

/** Pasted text and a text file are one sheet with no name. */
export type Sheet = { name: string; rows: string[][] };

const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];
const BINARY_CONTENT = /^%PDF-|[\0-\x08]/;

export async function loadTextSheets(text: string): Promise<Sheet[]> {
  const { parseListText } = await import('../parseText');
  return [{ name: '', rows: parseListText(text) }];
}

/** Reads a CSV, TSV, text or XLSX file, whatever its extension. Each format's libraries load on first use. */
export async function loadFileSheets({ name, sizeBytes, readBytes }: PickedFile): Promise<Sheet[]> {
  assertListSize(sizeBytes);
  const bytes = await readBytes();
  if (ZIP_SIGNATURE.every((byte, index) => bytes[index] === byte)) {
    const { readWorkbook } = await import('./readWorkbook');
    return readWorkbook(bytes, name);
  }
  const { decodeText } = await import('./decodeText');
  const text = decodeText(bytes);
  if (BINARY_CONTENT.test(text)) throw new UserError('lists.unsupportedFile', { name });
  return loadTextSheets(text);
}
