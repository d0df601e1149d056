import * as z from 'zod/mini';
import { LANGUAGES } from '../i18n';
import type { LineInput } from '../projects';
import { addressSchema, type Company, type Supplier } from '../suppliers';
import { UNIT_SYSTEMS } from '../units';

export const REQUEST_STATUSES = ['draft', 'sent', 'answered', 'closed'] as const;
export const DELIVERY_METHODS = ['unspecified', 'delivery', 'pickUp'] as const;
export const REQUEST_LIMITS = { maxRemarkLength: 2000, maxPriceAmount: 100_000_000 };

export type RequestKind = 'quote' | 'order';
export type RequestStatus = (typeof REQUEST_STATUSES)[number];

export const requestTermsSchema = z
  .object({
    language: z.enum(LANGUAGES),
    units: z.enum(UNIT_SYSTEMS),
    deliveryMethod: z.enum(DELIVERY_METHODS),
    deliveryAddress: addressSchema,
    /** A calendar date, YYYY-MM-DD, so that it does not shift with the time zone. */
    requestedDate: z.nullable(z.iso.date()),
    needsCertificate: z.boolean(),
    remark: z.string().check(z.trim(), z.maxLength(REQUEST_LIMITS.maxRemarkLength)),
  })
  .check(
    z.refine(({ deliveryMethod, deliveryAddress }) => deliveryMethod !== 'delivery' || deliveryAddress !== '', {
      path: ['deliveryAddress'],
    }),
  );

export const priceAmountSchema = z.number().check(z.positive(), z.maximum(REQUEST_LIMITS.maxPriceAmount));

export type RequestTerms = z.infer<typeof requestTermsSchema>;
export type Price = { amount: number; currencyCode: string };
/** A whole bar is a stock length from the cutting plan, which the supplier does not cut. */
export type RequestLine = LineInput & { isWholeBar?: boolean };
export type RequestItems = { lines: RequestLine[] };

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

/** Holds its own copy of the items, supplier and company, so it outlives changes to them. */
export type SupplierRequest = RequestSummary & RequestItems & { terms: RequestTerms; company: Company };

export const DEFAULT_TERMS: RequestTerms = {
  language: 'en',
  units: 'metric',
  deliveryMethod: 'unspecified',
  deliveryAddress: '',
  requestedDate: null,
  needsCertificate: false,
  remark: '',
};
