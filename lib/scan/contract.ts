/** The wire format of `POST /scan`, shared by the app and the server. */
import * as z from 'zod/mini';

export const SCAN_PATH = '/scan';

export const SCAN_LIMITS = {
  maxRequestBytes: 6_000_000,
  maxImageBytes: 4_000_000,
  maxImagePixels: 25_000_000,
  maxReceiptTokenLength: 16_384,
  maxLostJobIdCount: 10,
  maxLineCount: 200,
  maxDesignationLength: 120,
  maxGradeLength: 40,
  maxLengthMm: 24_000,
  maxQuantity: 9999,
  /** Reads of one job, the first included. */
  maxAttemptCount: 5,
  /** Counted jobs that `lostJobIds` can refund in one allowance. */
  maxRefundCount: 2,
} as const;

export const FREE_SCAN_COUNT = 10;

/** Scans per paid period. */
export const PACK_TIERS = [20, 60, 150] as const;
export type PackTier = (typeof PACK_TIERS)[number];

/** The subscription ids in both stores. */
export const PACK_PRODUCT_IDS = {
  20: 'app.stalo.scans20',
  60: 'app.stalo.scans60',
  150: 'app.stalo.scans150',
} as const satisfies Record<PackTier, string>;

export const scanKindSchema = z.enum(['drawing', 'delivery']);

export const scanReceiptSchema = z.object({
  store: z.enum(['apple', 'google']),
  /** Apple's signed transaction (JWS) or Google's purchase token. */
  token: z.string().check(z.minLength(1), z.maxLength(SCAN_LIMITS.maxReceiptTokenLength)),
});

export const scanRequestSchema = z.object({
  /** A retry sends the same `jobId`, `kind` and `image`, and is not counted again. */
  jobId: z.guid(),
  kind: scanKindSchema,
  installId: z.string().check(z.regex(/^[0-9a-f]{64}$/)),
  /** A JPEG or PNG file in base64. */
  image: z.string().check(z.minLength(1)),
  receipt: z.optional(scanReceiptSchema),
  /** Discarded jobs whose response never arrived. */
  lostJobIds: z.optional(z.array(z.guid()).check(z.maxLength(SCAN_LIMITS.maxLostJobIdCount))),
});

export const scanLineSchema = z.object({
  /** The profile name as text. The app matches it to the catalogue. */
  designation: z.string().check(z.minLength(1), z.maxLength(SCAN_LIMITS.maxDesignationLength)),
  lengthMm: z.nullable(z.number().check(z.minimum(1), z.maximum(SCAN_LIMITS.maxLengthMm))),
  quantity: z.nullable(z.int().check(z.minimum(1), z.maximum(SCAN_LIMITS.maxQuantity))),
  grade: z.nullable(z.string().check(z.minLength(1), z.maxLength(SCAN_LIMITS.maxGradeLength))),
  uncertain: z.boolean(),
});

const countSchema = z.int().check(z.minimum(0));

export const scanBalanceSchema = z.object({
  freeScansLeft: countSchema,
  packScansLeft: countSchema,
  /** Scans per period of the pack in `receipt`; null without an accepted receipt. */
  packTier: z.nullable(z.literal(PACK_TIERS)),
  packRenewsAt: z.nullable(z.iso.datetime()),
  /** Lost jobs that can still be refunded in the allowance that pays for the next scan. */
  refundsLeft: countSchema,
});

export const SCAN_ERROR_HTTP_STATUS = {
  bad_request: 400,
  no_scans_left: 402,
  receipt_refused: 402,
  job_conflict: 409,
  too_large: 413,
  bad_image: 415,
  unreadable: 422,
  busy: 429,
  unavailable: 503,
  timeout: 504,
} as const;

export type ScanErrorCode = keyof typeof SCAN_ERROR_HTTP_STATUS;

export const scanResponseSchema = z.object({
  /** Null when the request was refused before it was parsed. */
  jobId: z.nullable(z.guid()),
  /** `processing` (HTTP 202): an earlier request with this `jobId` is running; resend after `Retry-After`. */
  status: z.enum(['done', 'processing', 'failed']),
  result: z.nullable(z.array(scanLineSchema).check(z.minLength(1), z.maxLength(SCAN_LIMITS.maxLineCount))),
  error: z.optional(z.enum(Object.keys(SCAN_ERROR_HTTP_STATUS) as ScanErrorCode[])),
  reader: z.optional(z.enum(['model', 'ocr'])),
  balance: z.optional(scanBalanceSchema),
});

export type ScanKind = z.infer<typeof scanKindSchema>;
export type ScanReceipt = z.infer<typeof scanReceiptSchema>;
export type ScanRequest = z.infer<typeof scanRequestSchema>;
export type ScanLine = z.infer<typeof scanLineSchema>;
export type ScanBalance = z.infer<typeof scanBalanceSchema>;
export type ScanResponse = z.infer<typeof scanResponseSchema>;
