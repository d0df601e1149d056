import { decodePDFRawStream, PDFDocument, PDFName, PDFNumber, PDFRawStream } from '@cantoo/pdf-lib';
import type { AppDriver } from './appDriver';
import { readPdfPages, takeOutboxEntry } from './outbox';

/** From the composer's form, with a supplier chosen. */
export async function previewAndSend(app: AppDriver, answer: 'Confirm' | 'Cancel' = 'Confirm') {
  await app.press('Preview');
  await app.press('Send');
  return takeOutboxEntry(app, answer);
}

/** The text of an outbox entry's first file. */
export async function readPdfText({ files }) {
  return (await readPdfPages(files[0].bytes)).join(' ');
}

/** The raster images in an outbox entry's first file. */
export async function readPdfImages({ files }) {
  const { context } = await PDFDocument.load(new Uint8Array(files[0].bytes));
  return context
    .enumerateIndirectObjects()
    .map(([, object]) => object)
    .filter((object) => object instanceof PDFRawStream)
    .filter(({ dict }) => dict.get(PDFName.of('Subtype')) === PDFName.of('Image'))
    .map((image) => ({
      widthPx: image.dict.lookup(PDFName.of('Width'), PDFNumber).asNumber(),
      heightPx: image.dict.lookup(PDFName.of('Height'), PDFNumber).asNumber(),
      firstPixel: [...decodePDFRawStream(image).getBytes(3)],
    }));
}

export function toggleDeviceSwitch(app: AppDriver, name: string) {
  return app.withDevPanel((panel) => panel.getByRole('switch', { name, exact: true }).click());
}
