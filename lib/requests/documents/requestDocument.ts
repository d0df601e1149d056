import type { DocumentModel, Fact, Party } from '../../documents';
import type { MessageKey } from '../../i18n';
import { createItemBlocks } from './itemBlocks';
import { createDocumentLocale, type DocumentLocale } from './documentLocale';
import { isSinglePlateRequest, type RequestContent } from '../request';
import { formatCalendarDate, suppliesMillTestReport } from '../terms';

const CERTIFICATE_STANDARD = 'EN 10204';

export function listParties(
  { supplier, company }: Pick<RequestContent, 'supplier' | 'company'>,
  { translate }: DocumentLocale,
): Party[] {
  const countryName = supplier.countryCode === 'other' ? '' : translate(`country.${supplier.countryCode}`);
  const vatLine = company.vatId ? `${translate('company.vatId')} ${company.vatId}` : '';
  const parties = [
    {
      heading: translate('requestDocument.to'),
      name: supplier.name,
      lines: [supplier.address, countryName, supplier.email].filter(Boolean),
    },
    {
      heading: translate('requestDocument.from'),
      name: company.name,
      lines: [company.address, company.phone, company.email, vatLine].filter(Boolean),
    },
  ];
  return parties.filter(({ name, lines }) => name !== '' || lines.length > 0);
}

/** The project and the terms that the user filled in. */
export function listRequestFacts(request: RequestContent, { translate, formatter }: DocumentLocale): Fact[] {
  const { title, supplier, quoteReference, terms } = request;
  const { deliveryMethod, deliveryAddress, requestedDate, needsCertificate, remark } = terms;
  const certificateName = suppliesMillTestReport(supplier)
    ? translate('requests.millTestReport')
    : `${translate('requests.certificate')} (${CERTIFICATE_STANDARD})`;
  const entries: [MessageKey, string][] = [
    ['projects.project', isSinglePlateRequest(request) ? '' : title],
    ['requestDocument.quoteReference', quoteReference ?? ''],
    ['requestDocument.customerNumber', supplier.customerNumber],
    ['requestDocument.deliveryAddress', deliveryMethod === 'delivery' ? deliveryAddress : ''],
    ['requestDocument.delivery', deliveryMethod === 'pickUp' ? translate('requestDocument.pickUp') : ''],
    ['requestDocument.requestedDate', requestedDate ? formatCalendarDate(requestedDate, formatter) : ''],
    ['requestDocument.certificate', needsCertificate ? certificateName : ''],
    ['requestDocument.remark', remark],
  ];
  return entries.filter(([, value]) => value !== '').map(([key, value]) => ({ label: translate(key), value }));
}

export function appendDxfNote(text: string, { plates }: RequestContent, { translate }: DocumentLocale): string {
  return plates.length > 0 ? `${text} ${translate('requestDocument.dxfNote')}` : text;
}

/** In the language and units of the request's terms, whatever the app's are. */
export function createRequestDocument(request: RequestContent, logoDataUri?: string): DocumentModel {
  const { kind, reference, issuedAtMs, supplier, terms } = request;
  const locale = createDocumentLocale(terms);
  const { translate, formatter } = locale;
  const title = translate(`requestDocument.${kind}`);
  const facts = [
    { label: translate('requestDocument.reference'), value: reference },
    { label: translate('requestDocument.date'), value: formatter.formatDate(issuedAtMs) },
    ...listRequestFacts(request, locale),
  ];
  return {
    language: terms.language,
    pageSize: supplier.countryCode === 'US' ? 'Letter' : 'A4',
    title,
    subtitle: reference,
    pageLabel: reference,
    logoDataUri,
    blocks: [
      { kind: 'parties', parties: listParties(request, locale) },
      { kind: 'facts', facts },
      { kind: 'paragraph', text: appendDxfNote(translate(`requestDocument.${kind}Intro`), request, locale) },
      ...createItemBlocks(request, locale),
    ],
  };
}
