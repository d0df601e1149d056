import { restorePurchases } from '@/lib/billing';
import { createCustomer, UNLOCK } from './customer';

async function createLockedCustomer() {
  const customer = await createCustomer();
  await customer.launchOnDay(31);
  return customer;
}

async function createPayingCustomer() {
  const customer = await createCustomer();
  await customer.purchaseProduct(UNLOCK);
  return customer;
}

test.each([
  ['grant', 'purchased', 'unlocked'],
  ['deny', 'denied', 'locked'],
  ['cancel', 'cancelled', 'locked'],
  ['pending', 'pending', 'locked'],
  ['unreachable', 'unreachable', 'locked'],
] as const)('the store answer %s gives the result %s and the status %s', async (answer, result, status) => {
  const { billing, purchaseProduct, loadEntitlement } = await createLockedCustomer();
  billing.answer.set(answer);
  expect(await purchaseProduct(UNLOCK)).toBe(result);
  expect((await loadEntitlement()).status).toBe(status);
});

test('a pending payment is not acknowledged, and unlocks once it is approved', async () => {
  const { billing, purchaseProduct, launchOnDay } = await createLockedCustomer();
  billing.answer.set('pending');
  await purchaseProduct(UNLOCK);
  expect(await launchOnDay(32)).toMatchObject({ status: 'locked', pendingProductId: UNLOCK });
  expect(billing.transactions.get()).toMatchObject([{ isAcknowledged: false }]);

  billing.approvePending();
  expect(await launchOnDay(33)).toMatchObject({ status: 'unlocked', pendingProductId: null });
});

test('a purchase that cannot be stored stays unacknowledged until the next launch stores it', async () => {
  const { storage, billing, purchaseProduct, launchOnDay } = await createLockedCustomer();
  const { purchase } = billing;
  billing.purchase = (productId) => purchase(productId).finally(() => storage.failAtStatement(2));

  await expect(purchaseProduct(UNLOCK)).rejects.toThrow('SQLITE_FULL');
  expect(billing.transactions.get()).toMatchObject([{ isAcknowledged: false }]);
  expect((await launchOnDay(31)).status).toBe('unlocked');
  expect(billing.transactions.get()).toMatchObject([{ isAcknowledged: true }]);
});

test('a failed acknowledgement does not fail the purchase, and is retried at launch', async () => {
  const { billing, purchaseProduct, launchOnDay } = await createLockedCustomer();
  const { purchase } = billing;
  billing.purchase = (productId) => purchase(productId).finally(() => billing.answer.set('unreachable'));

  expect(await purchaseProduct(UNLOCK)).toBe('purchased');
  billing.answer.set('grant');
  await launchOnDay(32);
  expect(billing.transactions.get()).toMatchObject([{ isAcknowledged: true }]);
});

test('restore finds a purchase from another device', async () => {
  const { store, billing, loadEntitlement } = await createLockedCustomer();
  billing.unlockOnOtherDevice();
  expect(await restorePurchases(store, billing)).toBe('restored');
  expect((await loadEntitlement()).status).toBe('unlocked');
});

test.each([
  ['grant', 'nothingToRestore'],
  ['unreachable', 'unreachable'],
] as const)('restore with no purchase and the store answer %s gives %s', async (answer, result) => {
  const { store, billing } = await createLockedCustomer();
  billing.answer.set(answer);
  expect(await restorePurchases(store, billing)).toBe(result);
});

test('a refund locks the app', async () => {
  const { billing, launchOnDay } = await createPayingCustomer();
  billing.refundAll();
  expect((await launchOnDay(40)).status).toBe('locked');
});

test('a refund during the trial returns to the trial', async () => {
  const { billing, launchOnDay } = await createPayingCustomer();
  billing.refundAll();
  expect(await launchOnDay(11)).toMatchObject({ status: 'trial', trialDaysLeft: 20 });
});

test('a new purchase outranks an earlier refund', async () => {
  const { billing, purchaseProduct, launchOnDay } = await createPayingCustomer();
  billing.refundAll();
  await purchaseProduct(UNLOCK);
  expect((await launchOnDay(40)).status).toBe('unlocked');
});

test('a store that is unreachable for a year does not lock a paying user', async () => {
  const { billing, launchOnDay } = await createPayingCustomer();
  billing.answer.set('unreachable');
  await launchOnDay(40);
  expect((await launchOnDay(400)).status).toBe('unlocked');
});

test('an empty purchase cache does not lock a paying user who is offline', async () => {
  const { billing, launchOnDay } = await createPayingCustomer();
  billing.answer.set('unreachable');
  billing.entitlements = async () => [];
  await launchOnDay(40);
  expect((await launchOnDay(400)).status).toBe('unlocked');
});

test('an unlock that a reachable store omits ends after seven days', async () => {
  const { billing, launchOnDay } = await createPayingCustomer();
  billing.transactions.set([]);
  await launchOnDay(40);
  expect((await launchOnDay(46)).status).toBe('unlocked');
  expect((await launchOnDay(47)).status).toBe('locked');
});

test('the seven days start again once the store has listed the unlock', async () => {
  const { billing, launchOnDay } = await createPayingCustomer();
  const transactions = billing.transactions.get();
  billing.transactions.set([]);
  await launchOnDay(40);
  billing.transactions.set(transactions);
  await launchOnDay(41);
  billing.transactions.set([]);
  expect((await launchOnDay(60)).status).toBe('unlocked');
});
