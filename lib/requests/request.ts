import * as z from 'zod/mini';
import type { Company, Supplier } from '../suppliers';
import type { RequestItems } from './items';
import type { RequestTerms } from './terms';

export const REQUEST_STATUSES = ['draft', 'sent', 'answered', 'closed'] as const;
export const MAX_PRICE_AMOUNT = 100_000_000;

export const priceSchema = z.object({
  amount: z.number().check(z.positive(), z.maximum(MAX_PRICE_AMOUNT)),
  currencyCode: z.string(),
});

export type Price = z.infer<typeof priceSchema>;
export type RequestKind = 'quote' | 'order';
export type RequestStatus = (typeof REQUEST_STATUSES)[number];

export type RequestInput = RequestItems & {
  kind: RequestKind;
  /** Null for a plate without a project, and once the project is deleted. */
  projectId: string | null;
  /** The name of the project or plate. */
  title: string;
  supplier: Supplier;
  terms: RequestTerms;
  /** The quote that an order follows. */
  quoteReference?: string | null;
  /** Of the project's list when the items were taken from it. Null for a single plate. */
  listChecksum?: number | null;
  price?: Price | null;
};

export type RequestSummary = Required<Omit<RequestInput, keyof RequestItems | 'terms'>> & {
  id: string;
  reference: string;
  status: RequestStatus;
  createdAtMs: number;
  /** The date on the document. */
  issuedAtMs: number;
  massKg: number;
  pieceCount: number;
};

/** Holds its own copy of the items, supplier, company and logo, so it outlives changes to them. */
export type SupplierRequest = RequestSummary &
  RequestItems & { terms: RequestTerms; company: Company; logoPath: string | null };

/** All that a document needs. The preview has it before anything is stored. */
export type RequestContent = RequestInput &
  Pick<SupplierRequest, 'reference' | 'issuedAtMs' | 'company'> &
  Partial<Pick<SupplierRequest, 'logoPath'>>;

/** The request was made from one plate, so its `title` names that plate and not a project. */
export function isSinglePlateRequest({ listChecksum = null, lines }: RequestInput): boolean {
  return listChecksum === null && lines.length === 0;
}
