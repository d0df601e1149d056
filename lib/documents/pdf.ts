import { UserError } from '../i18n';
import type { OutgoingFile, Printer } from '../services';
import { createFileName } from './fileName';
import type { DocumentModel } from './model';
import { PAGE_DIMENSIONS } from './page';
import { paginateBlocks } from './paginate';
import { renderDocumentHtml } from './renderHtml';

export const PDF_MIME_TYPE = 'application/pdf';

export async function createDocumentPdf(
  printer: Printer,
  document: DocumentModel,
  nameParts: string[],
): Promise<OutgoingFile> {
  const html = renderDocumentHtml(document, printer.needsExplicitPages ? paginateBlocks(document) : undefined);
  const bytes = await printer.createPdf(html, PAGE_DIMENSIONS[document.pageSize]).catch(() => {
    throw new UserError('sharing.pdfFailed');
  });
  return { name: createFileName(nameParts, 'pdf'), mimeType: PDF_MIME_TYPE, bytes };
}
