import { runTransaction, type Store } from '../db/store';
import type { RequestRow } from '../db/tables/requests';
import { UserError } from '../i18n';
import type { SavedPlate } from '../plates/savedPlate';
import { type Company, findLogoPath, findSupplier, loadCompany, type Supplier } from '../suppliers';
import { type RequestLine, serializeLines, sumItems } from './items';
import { allocateReference } from './references';
import {
  type Price,
  priceSchema,
  type RequestInput,
  type RequestStatus,
  type RequestSummary,
  type SupplierRequest,
} from './request';
import { type RequestTerms, requestTermsSchema } from './terms';

const SUMMARY_COLUMNS = [
  'id',
  'projectId',
  'title',
  'kind',
  'reference',
  'quoteReference',
  'status',
  'createdAtMs',
  'issuedAtMs',
  'massKg',
  'pieceCount',
  'listChecksum',
  'priceAmount',
  'priceCurrencyCode',
  'supplierJson',
] as const;

type SummaryRow = Pick<RequestRow, (typeof SUMMARY_COLUMNS)[number]>;

function toSummary({ supplierJson, priceAmount, priceCurrencyCode, ...columns }: SummaryRow): RequestSummary {
  const price = priceAmount && priceCurrencyCode ? { amount: priceAmount, currencyCode: priceCurrencyCode } : null;
  return { ...columns, price, supplier: JSON.parse(supplierJson) as Supplier };
}

function toPriceColumns(price: Price | null): Pick<RequestRow, 'priceAmount' | 'priceCurrencyCode'> {
  if (!price) return { priceAmount: null, priceCurrencyCode: null };
  const { amount, currencyCode } = priceSchema.parse(price);
  return { priceAmount: amount, priceCurrencyCode: currencyCode };
}

function toRequest({
  logoPath,
  companyJson,
  termsJson,
  linesJson,
  platesJson,
  ...columns
}: RequestRow): SupplierRequest {
  return {
    ...toSummary(columns),
    logoPath,
    company: JSON.parse(companyJson) as Company,
    terms: JSON.parse(termsJson) as RequestTerms,
    lines: JSON.parse(linesJson) as RequestLine[],
    plates: JSON.parse(platesJson) as SavedPlate[],
  };
}

/** Newest first, without their lines. With no `projectId` it lists all requests. */
export async function listRequests({ db }: Store, projectId?: string): Promise<RequestSummary[]> {
  const query = db
    .selectFrom('request')
    .select(SUMMARY_COLUMNS)
    .orderBy('createdAtMs', 'desc')
    .orderBy('reference', 'desc');
  const rows = await (projectId === undefined ? query : query.where('projectId', '=', projectId)).execute();
  return rows.map(toSummary);
}

export async function findRequest({ db }: Store, requestId: string): Promise<SupplierRequest | null> {
  const row = await db.selectFrom('request').selectAll().where('id', '=', requestId).executeTakeFirst();
  return row ? toRequest(row) : null;
}

/** All quotes for exactly the items of `requestId`, including that request if it is a quote. */
export async function listQuotesForSameItems({ db }: Store, requestId: string): Promise<RequestSummary[]> {
  const rows = await db
    .selectFrom('request')
    .innerJoin('request as source', (join) =>
      join
        .on('source.id', '=', requestId)
        .onRef('request.projectId', 'is', 'source.projectId')
        .onRef('request.linesJson', '=', 'source.linesJson')
        .onRef('request.platesJson', '=', 'source.platesJson'),
    )
    .select(SUMMARY_COLUMNS.map((column) => `request.${column}` as const))
    .where('request.kind', '=', 'quote')
    .orderBy('request.reference')
    .execute();
  return rows.map(toSummary);
}

async function createDraftRow(
  store: Store,
  input: RequestInput,
  identity: Pick<RequestRow, 'id' | 'reference' | 'createdAtMs'>,
): Promise<RequestRow> {
  const totals = sumItems(input);
  if (totals.pieceCount === 0) throw new UserError('requests.emptyProject');
  return {
    ...identity,
    ...totals,
    ...toPriceColumns(input.price ?? null),
    projectId: input.projectId,
    title: input.title,
    kind: input.kind,
    quoteReference: input.quoteReference ?? null,
    listChecksum: input.listChecksum ?? null,
    status: 'draft',
    issuedAtMs: store.getTimeMs(),
    supplierJson: JSON.stringify(input.supplier),
    logoPath: await findLogoPath(store),
    companyJson: JSON.stringify(await loadCompany(store)),
    termsJson: JSON.stringify(requestTermsSchema.parse(input.terms)),
    linesJson: serializeLines(input.lines),
    platesJson: JSON.stringify(input.plates),
  };
}

/** Stores a draft under a new reference. */
export function createRequest(outerStore: Store, input: RequestInput): Promise<SupplierRequest> {
  return runTransaction(outerStore, async (store) => {
    const reference = await allocateReference(store, input.kind);
    const row = await createDraftRow(store, input, { id: store.createId(), reference, createdAtMs: store.getTimeMs() });
    await store.db.insertInto('request').values(row).execute();
    return toRequest(row);
  });
}

/** Rewrites `draft` with today's date and company. It keeps its reference unless the supplier changes. */
export function updateDraft(outerStore: Store, draft: RequestSummary, input: RequestInput): Promise<SupplierRequest> {
  return runTransaction(outerStore, async (store) => {
    const isSameSupplier = input.supplier.id === draft.supplier.id;
    const reference = isSameSupplier ? draft.reference : await allocateReference(store, input.kind);
    const row = await createDraftRow(store, input, { id: draft.id, reference, createdAtMs: draft.createdAtMs });
    await store.db.updateTable('request').set(row).where('id', '=', draft.id).execute();
    return toRequest(row);
  });
}

/**
 * Call it before a stored request is sent. A draft takes the current date, company and supplier details.
 * A sent request takes only the supplier's current e-mail address, so that a corrected address is used.
 */
export async function refreshRequest(store: Store, request: SupplierRequest): Promise<SupplierRequest> {
  const currentSupplier = (await findSupplier(store, request.supplier.id)) ?? request.supplier;
  if (request.status === 'draft') return updateDraft(store, request, { ...request, supplier: currentSupplier });
  const supplier = { ...request.supplier, email: currentSupplier.email };
  await store.db
    .updateTable('request')
    .set({ supplierJson: JSON.stringify(supplier) })
    .where('id', '=', request.id)
    .execute();
  return { ...request, supplier };
}

/** Sending an order closes the quote that it follows. */
export function markRequestSent(outerStore: Store, { id, quoteReference }: RequestSummary): Promise<void> {
  return runTransaction(outerStore, async (store) => {
    await setRequestStatus(store, id, 'sent');
    if (quoteReference === null) return;
    await store.db.updateTable('request').set({ status: 'closed' }).where('reference', '=', quoteReference).execute();
  });
}

/** A price marks the request as answered, unless it is closed. */
export async function setRequestPrice({ db }: Store, request: RequestSummary, price: Price | null): Promise<void> {
  const status = price && request.status !== 'closed' ? 'answered' : request.status;
  await db
    .updateTable('request')
    .set({ ...toPriceColumns(price), status })
    .where('id', '=', request.id)
    .execute();
}

export async function setRequestStatus({ db }: Store, requestId: string, status: RequestStatus): Promise<void> {
  await db.updateTable('request').set({ status }).where('id', '=', requestId).execute();
}

export async function deleteRequest({ db }: Store, requestId: string): Promise<void> {
  await db.deleteFrom('request').where('id', '=', requestId).execute();
}
