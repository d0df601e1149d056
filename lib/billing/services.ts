import type { ScanReceipt } from '../scan/contract';
import type { ProductId } from './products';

/** `displayPrice` is formatted by the store, in the user's currency. */
export type Product = { id: ProductId; displayPrice: string };

export type Purchase = {
  productId: ProductId;
  transactionId: string;
  state: 'active' | 'pending' | 'expired' | 'refunded';
  /** Apple's signed transaction or Google's purchase token. */
  token: string | null;
  /** The end of a subscription's paid period. */
  periodEndMs: number | null;
  /** What a subscription renews as: null if it is cancelled, undefined if it renews and the store omits as what. */
  nextProductId: string | null | undefined;
  /** Tells the store that the purchase is delivered. Does nothing if it already is. */
  acknowledge: () => Promise<void>;
};

export type PurchaseOutcome =
  { status: 'purchased'; purchase: Purchase } | { status: 'pending' | 'cancelled' | 'denied' };

/** The app store's billing. Every async method rejects if the store is unreachable. */
export type Billing = {
  getProducts: () => Promise<Product[]>;
  /** After a downgrade, the outcome's purchase is the current pack, which runs until its period ends. */
  purchase: (productId: ProductId) => Promise<PurchaseOutcome>;
  /** Synchronizes with the store account, which may ask the user to sign in. */
  restore: () => Promise<Purchase[]>;
  /** The purchases that the device knows of, unacknowledged ones included. Never prompts. */
  entitlements: () => Promise<Purchase[]>;
  /** Reports renewals, refunds and approved payments. Returns a function that unsubscribes. */
  subscribe: (onChange: () => void) => () => void;
  storeName: ScanReceipt['store'];
};

export type BillingServices = { billing: Billing };
