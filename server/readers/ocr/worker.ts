import type { ScanKind, ScanLine } from '../../../lib/scan/contract';
import type { GrayscaleImage } from '../../image';
import { loadOcrEngine, recognizePage } from './engine';
import { extractLines } from './extractLines';

export type OcrTask = { kind: ScanKind; image: GrayscaleImage };

const enginePromise = loadOcrEngine();

/** Returns undefined for a page with too much text. */
export default async function readPage({ kind, image }: OcrTask): Promise<ScanLine[] | undefined> {
  const boxes = await recognizePage(await enginePromise, image);
  return boxes && extractLines(boxes, kind);
}
