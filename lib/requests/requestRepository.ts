import { runTransaction, type Store } from '../db/store';
import type { RequestRow } from '../db/tables/requests';
import { UserError } from '../i18n';
import { summarizeByProfile, sumTotals } from '../projects';
import { type Company, loadCompany, type Supplier } from '../suppliers';
import { allocateReference } from './references';
import {
  type RequestInput,
  type RequestLine,
  type RequestStatus,
  type RequestSummary,
  type RequestTerms,
  requestTermsSchema,
  type SupplierRequest,
} from './request';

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
  'priceAmount',
  'priceCurrencyCode',
  'supplierJson',
] as const;

type SummaryRow = Pick<RequestRow, (typeof SUMMARY_COLUMNS)[number]>;

function toSummary({ supplierJson, priceAmount, priceCurrencyCode, ...columns }: SummaryRow): RequestSummary {
  const price = priceAmount && priceCurrencyCode ? { amount: priceAmount, currencyCode: priceCurrencyCode } : null;
  return { ...columns, price, supplier: JSON.parse(supplierJson) as Supplier };
}

function toRequest({ companyJson, termsJson, linesJson, platesJson, ...columns }: RequestRow): SupplierRequest {
  return {
    ...toSummary(columns),
    company: JSON.parse(companyJson) as Company,
    terms: JSON.parse(termsJson) as RequestTerms,
    lines: JSON.parse(linesJson) as RequestLine[],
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

/** Stores a draft under a new reference. */
export function createRequest(outerStore: Store, input: RequestInput): Promise<SupplierRequest> {
  return runTransaction(outerStore, async (store) => {
    const { massKg, pieceCount } = sumTotals(summarizeByProfile(input.lines));
    if (pieceCount === 0) throw new UserError('projects.noLinesTitle');
    const row: RequestRow = {
      id: store.createId(),
      projectId: input.projectId,
      title: input.title,
      kind: input.kind,
      reference: await allocateReference(store, input.kind),
      quoteReference: input.quoteReference ?? null,
      status: 'draft',
      createdAtMs: store.getTimeMs(),
      issuedAtMs: store.getTimeMs(),
      massKg,
      pieceCount,
      priceAmount: input.price?.amount ?? null,
      priceCurrencyCode: input.price?.currencyCode ?? null,
      supplierJson: JSON.stringify(input.supplier),
      companyJson: JSON.stringify(await loadCompany(store)),
      termsJson: JSON.stringify(requestTermsSchema.parse(input.terms)),
      linesJson: JSON.stringify(input.lines),
      platesJson: '[]',
    };
    await store.db.insertInto('request').values(row).execute();
    return toRequest(row);
  });
}

export async function setRequestStatus({ db }: Store, requestId: string, status: RequestStatus): Promise<void> {
  await db.updateTable('request').set({ status }).where('id', '=', requestId).execute();
}

export async function deleteRequest({ db }: Store, requestId: string): Promise<void> {
  await db.deleteFrom('request').where('id', '=', requestId).execute();
}
