import { PACK_PRODUCT_IDS, PACK_TIERS, type PackTier } from '../scan/contract';

export const UNLOCK_PRODUCT_ID = 'app.stalo.unlock';

export type ProductId = typeof UNLOCK_PRODUCT_ID | (typeof PACK_PRODUCT_IDS)[PackTier];

/** Returns null if `productId` is not a scan pack. */
export function findPackTier(productId: string | null): PackTier | null {
  return PACK_TIERS.find((tier) => PACK_PRODUCT_IDS[tier] === productId) ?? null;
}

export function isProductId(productId: string): productId is ProductId {
  return productId === UNLOCK_PRODUCT_ID || findPackTier(productId) !== null;
}
