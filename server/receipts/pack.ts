import { PACK_PRODUCT_IDS, PACK_TIERS, type PackTier, type ScanReceipt } from '../../lib/scan/contract';

/** The iOS bundle id and the Android package name. */
export const APPLICATION_ID = 'app.stalo';

/** One paid period of a scan subscription. */
export type Pack = {
  tier: PackTier;
  /** The same on every device, and new at each renewal. */
  periodId: string;
  expiresAt: Date;
  /** A store's unpaid purchase, as App Review, TestFlight and Play's licence testers make. */
  isSandbox: boolean;
};

/** Resolves to undefined for a refused `token`, and rejects if the store cannot be asked. */
export type ReceiptVerifier = (token: string) => Promise<Pack | undefined>;
export type ReceiptVerifiers = Record<ScanReceipt['store'], ReceiptVerifier>;

export function findPackTier(productId: string): PackTier | undefined {
  return PACK_TIERS.find((tier) => PACK_PRODUCT_IDS[tier] === productId);
}
