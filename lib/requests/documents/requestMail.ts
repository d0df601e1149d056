import type { Store } from '../../db';
import { createDocumentPdf, type Fact, sendMail } from '../../documents';
import type { Translate } from '../../i18n';
import type { DeviceServices, Mail, OutgoingFile } from '../../services';
import { type Company, loadLogoDataUri } from '../../suppliers';
import { createDocumentLocale } from './documentLocale';
import { listTotalFacts } from './itemBlocks';
import type { RequestContent, SupplierRequest } from '../request';
import { createPlateAttachments } from './plateBlocks';
import { appendDxfNote, createRequestDocument, listRequestFacts } from './requestDocument';
import { markRequestSent } from '../requestRepository';

export function formatSignature({ name, address, phone }: Company, translate: Translate): string {
  return [translate('requestMail.closing'), name, address, phone].filter(Boolean).join('\n');
}

/** A value of several lines, such as an address, becomes an indented block under its label. */
function formatFactLine({ label, value }: Fact, translate: Translate): string {
  const valueLines = value.split('\n');
  const text = valueLines.length === 1 ? value : valueLines.map((line) => `\n  ${line}`).join('');
  return translate('requestMail.fact', { label, value: text });
}

export function createRequestMessage(request: RequestContent): Omit<Mail, 'attachments'> {
  const { kind, reference, title, supplier, company } = request;
  const locale = createDocumentLocale(request.terms);
  const { translate } = locale;
  const factLines = [...listRequestFacts(request, locale), ...listTotalFacts(request, locale)].map((fact) =>
    formatFactLine(fact, translate),
  );
  return {
    recipient: supplier.email,
    subject: `${translate(`requestDocument.${kind}`)} ${reference} – ${title}`,
    body: [
      translate('requestMail.greeting'),
      appendDxfNote(translate(`requestMail.${kind}`, { reference }), request, locale),
      factLines.join('\n'),
      formatSignature(company, translate),
    ].join('\n\n'),
  };
}

export async function createRequestPdf(
  store: Store,
  { files, printer }: DeviceServices,
  request: RequestContent,
): Promise<OutgoingFile> {
  const document = createRequestDocument(request, await loadLogoDataUri(store, files, request.logoPath));
  return createDocumentPdf(printer, document, [request.reference, request.company.name]);
}

/**
 * Opens the mail composer for a stored request, and resolves to whether the mail is known to be sent.
 * `confirmSent` asks the user, and is called only for a draft whose outcome the device cannot report.
 */
export async function sendRequest(
  store: Store,
  device: DeviceServices,
  request: SupplierRequest,
  confirmSent: () => Promise<boolean>,
): Promise<boolean> {
  const attachments = [await createRequestPdf(store, device, request), ...createPlateAttachments(request)];
  const outcome = await sendMail(device, { ...createRequestMessage(request), attachments });
  if (request.status !== 'draft') return outcome === 'sent';
  const isSent = outcome === 'unknown' ? await confirmSent() : outcome === 'sent';
  if (isSent) await markRequestSent(store, request);
  return isSent;
}
