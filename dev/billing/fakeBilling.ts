import {
  type Billing,
  findPackTier,
  MS_PER_DAY,
  type Product,
  type ProductId,
  type Purchase,
  UNLOCK_PRODUCT_ID,
} from '@/lib/billing';
import { PACK_PRODUCT_IDS } from '@/lib/scan/contract';
import type { DevState } from '../devState';

export const STORE_ANSWERS = ['grant', 'deny', 'cancel', 'pending', 'unreachable'] as const;
export type StoreAnswer = (typeof STORE_ANSWERS)[number];

/** `isOnDevice` is false for a purchase that only `restore` finds. */
export type FakeTransaction = Omit<Purchase, 'acknowledge'> & { isAcknowledged: boolean; isOnDevice: boolean };
type FakeBillingState = { answer: DevState<StoreAnswer>; transactions: DevState<FakeTransaction[]> };

/** The extra methods are events that happen outside the app. */
export type FakeBilling = Billing &
  FakeBillingState & {
    approvePending: () => void;
    refundAll: () => void;
    renewPack: () => void;
    unlockOnOtherDevice: () => void;
  };

/** Sample prices. The real ones are set in the stores. */
const PRODUCTS: Product[] = [
  { id: UNLOCK_PRODUCT_ID, displayPrice: '€39.99' },
  { id: PACK_PRODUCT_IDS[20], displayPrice: '€2.99' },
  { id: PACK_PRODUCT_IDS[60], displayPrice: '€6.99' },
  { id: PACK_PRODUCT_IDS[150], displayPrice: '€14.99' },
];
const PERIOD_MS = 30 * MS_PER_DAY;

/** A store that answers on command. */
export function createFakeBilling({ answer, transactions }: FakeBillingState, getTimeMs: () => number): FakeBilling {
  const changeListeners = new Set<() => void>();
  const notifyListeners = (): void => changeListeners.forEach((onChange) => onChange());

  function assertReachable(): void {
    if (answer.get() === 'unreachable') throw new Error('The fake store is set to "unreachable"');
  }

  function updateTransaction({ transactionId }: FakeTransaction, changes: Partial<FakeTransaction>): void {
    transactions.set(
      transactions.get().map((stored) => (stored.transactionId === transactionId ? { ...stored, ...changes } : stored)),
    );
  }

  function addTransaction(productId: ProductId, overrides: Partial<FakeTransaction> = {}): FakeTransaction {
    const isPack = productId !== UNLOCK_PRODUCT_ID;
    const transactionId = `${getTimeMs()}-${transactions.get().length}`;
    const transaction: FakeTransaction = {
      productId,
      transactionId,
      state: 'active',
      token: `${productId}:${transactionId}`,
      periodEndMs: isPack ? getTimeMs() + PERIOD_MS : null,
      nextProductId: isPack ? productId : null,
      isAcknowledged: false,
      isOnDevice: true,
      ...overrides,
    };
    transactions.set([...transactions.get(), transaction]);
    return transaction;
  }

  function convertTransaction(transaction: FakeTransaction): Purchase {
    const isExpired = transaction.state === 'active' && (transaction.periodEndMs ?? Infinity) <= getTimeMs();
    return {
      ...transaction,
      state: isExpired ? 'expired' : transaction.state,
      async acknowledge() {
        assertReachable();
        if (!transaction.isAcknowledged) updateTransaction(transaction, { isAcknowledged: true });
      },
    };
  }

  function findLatestPack(): FakeTransaction | undefined {
    return transactions.get().find(({ productId, state }) => productId !== UNLOCK_PRODUCT_ID && state === 'active');
  }

  /** An upgrade replaces the current pack at once. A downgrade waits for the renewal. */
  function grantProduct(productId: ProductId): FakeTransaction {
    const tier = findPackTier(productId);
    const oldPack = findLatestPack();
    if (tier === null || !oldPack) return addTransaction(productId);
    if (convertTransaction(oldPack).state === 'active' && tier <= (findPackTier(oldPack.productId) ?? 0)) {
      updateTransaction(oldPack, { nextProductId: productId });
      return { ...oldPack, nextProductId: productId };
    }
    updateTransaction(oldPack, { state: 'expired' });
    return addTransaction(productId);
  }

  async function listPurchases(): Promise<Purchase[]> {
    assertReachable();
    return transactions
      .get()
      .filter(({ isOnDevice }) => isOnDevice)
      .map(convertTransaction);
  }

  return {
    answer,
    transactions,
    storeName: 'apple',
    entitlements: listPurchases,
    async getProducts() {
      assertReachable();
      return PRODUCTS;
    },
    async purchase(productId) {
      assertReachable();
      if (answer.get() === 'deny') return { status: 'denied' };
      if (answer.get() === 'cancel') return { status: 'cancelled' };
      if (answer.get() === 'grant')
        return { status: 'purchased', purchase: convertTransaction(grantProduct(productId)) };
      addTransaction(productId, { state: 'pending' });
      return { status: 'pending' };
    },
    async restore() {
      assertReachable();
      transactions.set(transactions.get().map((transaction) => ({ ...transaction, isOnDevice: true })));
      return listPurchases();
    },
    subscribe(onChange) {
      changeListeners.add(onChange);
      return () => changeListeners.delete(onChange);
    },
    approvePending() {
      for (const transaction of transactions.get().filter(({ state }) => state === 'pending')) {
        updateTransaction(transaction, { state: 'expired' });
        grantProduct(transaction.productId);
      }
      notifyListeners();
    },
    refundAll() {
      transactions.set(transactions.get().map((transaction) => ({ ...transaction, state: 'refunded' })));
      notifyListeners();
    },
    renewPack() {
      const oldPack = findLatestPack();
      if (!oldPack) return;
      updateTransaction(oldPack, { state: 'expired' });
      const periodEndMs = Math.max(oldPack.periodEndMs ?? 0, getTimeMs()) + PERIOD_MS;
      addTransaction(oldPack.nextProductId as ProductId, { periodEndMs });
      notifyListeners();
    },
    unlockOnOtherDevice() {
      addTransaction(UNLOCK_PRODUCT_ID, { isAcknowledged: true, isOnDevice: false });
    },
  };
}
