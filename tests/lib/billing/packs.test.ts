import { getPackReceipt, saveScanBalance } from '@/lib/billing';
import { runTransaction } from '@/lib/db';
import { TEST_TIME_MS } from '../../support/database';
import { createCustomer, DAY_MS, UNLOCK } from './customer';

const FIRST_RENEWAL_MS = TEST_TIME_MS + 30 * DAY_MS;

/** Has the unlock and the 60 pack, with 7 scans left. */
async function createSubscriber() {
  const customer = await createCustomer();
  await customer.purchaseProduct(UNLOCK);
  await customer.purchaseProduct('app.stalo.scans60');
  const packRenewsAt = new Date(FIRST_RENEWAL_MS).toISOString();
  await saveScanBalance(customer.store, { freeScansLeft: 0, packScansLeft: 7, packTier: 60, packRenewsAt });
  return customer;
}

function updatePackTransaction(billing, changes) {
  const [unlock, pack] = billing.transactions.get();
  billing.transactions.set([unlock, { ...pack, ...changes }]);
}

afterEach(() => jest.useRealTimers());

test('a pack adds to the ten free scans', async () => {
  const { purchaseProduct, loadEntitlement } = await createCustomer();
  await purchaseProduct('app.stalo.scans20');
  expect(await loadEntitlement()).toMatchObject({ status: 'trial', scansLeft: 30, packRenewsAtMs: FIRST_RENEWAL_MS });
});

test('after the trial, the store is not asked for a pack without the unlock', async () => {
  const { billing, purchaseProduct, launchOnDay } = await createCustomer();
  await launchOnDay(31);
  expect(await purchaseProduct('app.stalo.scans20')).toBe('needsUnlock');
  expect(billing.transactions.get()).toEqual([]);
});

test('buying the unlock keeps a pack from the trial', async () => {
  const { purchaseProduct, loadEntitlement } = await createCustomer();
  await purchaseProduct('app.stalo.scans20');
  await purchaseProduct(UNLOCK);
  expect(await loadEntitlement()).toMatchObject({ status: 'unlocked', packScansLeft: 20 });
});

test("a launch within the period keeps the server's balance", async () => {
  const { launchOnDay } = await createSubscriber();
  expect((await launchOnDay(20)).scansLeft).toBe(7);
});

test('a renewal refills the pack without carrying scans over', async () => {
  const { billing, launchOnDay } = await createSubscriber();
  billing.renewPack();
  expect(await launchOnDay(31)).toMatchObject({ scansLeft: 60, packRenewsAtMs: FIRST_RENEWAL_MS + 30 * DAY_MS });
});

test('a renewal that keeps the transaction id, as on Google Play, refills the pack', async () => {
  const { billing, launchOnDay } = await createSubscriber();
  updatePackTransaction(billing, { periodEndMs: FIRST_RENEWAL_MS + 30 * DAY_MS });
  expect((await launchOnDay(30)).scansLeft).toBe(7);
  expect((await launchOnDay(31)).scansLeft).toBe(60);
});

test('a cancelled pack lasts until its period ends', async () => {
  const { billing, launchOnDay } = await createSubscriber();
  updatePackTransaction(billing, { nextProductId: null });
  expect(await launchOnDay(30)).toMatchObject({ scansLeft: 7, packTier: 60, nextPackTier: null });
  expect(await launchOnDay(31)).toMatchObject({ scansLeft: 0, packTier: null });
});

test('a refunded pack ends at once', async () => {
  const { billing, launchOnDay } = await createSubscriber();
  updatePackTransaction(billing, { state: 'refunded' });
  expect(await launchOnDay(2)).toMatchObject({ status: 'unlocked', scansLeft: 0, packTier: null });
});

test('an upgrade starts at once', async () => {
  const { purchaseProduct, loadEntitlement } = await createSubscriber();
  expect(await purchaseProduct('app.stalo.scans150')).toBe('purchased');
  expect(await loadEntitlement()).toMatchObject({ scansLeft: 150, packTier: 150 });
});

test('a downgrade starts at the renewal', async () => {
  const { billing, purchaseProduct, launchOnDay } = await createSubscriber();
  expect(await purchaseProduct('app.stalo.scans20')).toBe('scheduled');
  expect(await launchOnDay(2)).toMatchObject({ scansLeft: 7, packTier: 60, nextPackTier: 20 });
  billing.renewPack();
  expect(await launchOnDay(31)).toMatchObject({ scansLeft: 20, packTier: 20 });
});

test("the server's balance rolls back with the caller's transaction", async () => {
  const { store, loadEntitlement } = await createCustomer();
  const saving = runTransaction(store, async (transaction) => {
    await saveScanBalance(transaction, { freeScansLeft: 9, packScansLeft: 0, packTier: null, packRenewsAt: null });
    throw new Error('rollback');
  });
  await expect(saving).rejects.toThrow('rollback');
  expect((await loadEntitlement()).scansLeft).toBe(10);
});

test('there is no receipt without a pack', async () => {
  const { store, billing } = await createCustomer();
  expect(await getPackReceipt(store, billing)).toBeUndefined();
});

test('the receipt is that of the latest renewal', async () => {
  const { store, billing } = await createSubscriber();
  billing.renewPack();
  const { token } = billing.transactions.get().at(-1);
  expect(await getPackReceipt(store, billing)).toEqual({ store: 'apple', token });
});

test('the stored receipt is used while the store is unreachable', async () => {
  const { store, billing } = await createSubscriber();
  billing.answer.set('unreachable');
  expect((await getPackReceipt(store, billing)).token).toBe(billing.transactions.get().at(-1).token);
});

test('the stored receipt is used when the store does not answer within 3 s', async () => {
  const { store, billing } = await createSubscriber();
  billing.entitlements = () => new Promise(() => undefined);
  jest.useFakeTimers();
  const receipt = getPackReceipt(store, billing);
  await jest.advanceTimersByTimeAsync(3000);
  expect((await receipt).token).toBe(billing.transactions.get().at(-1).token);
});
