import type { PackTier } from '../../lib/scan/contract';
import { createSubscriptionFetcher, type ServiceAccount, type Subscription } from './googleApi';
import { findPackTier, type ReceiptVerifier } from './pack';

/** For all requests of one verification together. */
const TIMEOUT_MS = 5000;
/** A cancelled subscription stays valid until its `expiryTime`. */
const ENTITLED_STATES = [
  'SUBSCRIPTION_STATE_ACTIVE',
  'SUBSCRIPTION_STATE_IN_GRACE_PERIOD',
  'SUBSCRIPTION_STATE_CANCELED',
];
/** Renewals append "..0", "..1" and so on to the first order id. */
const RENEWAL_SUFFIX = /\.\.\d+$/;

type Order = { id: string; tier: PackTier; expiresAt: Date; linkedPurchaseToken?: string };

/** Skips the new line item of a deferred downgrade, which has no order yet. */
function findLatestOrder({ lineItems, linkedPurchaseToken }: Subscription): Order | undefined {
  const orders = lineItems.flatMap(({ productId, expiryTime, latestSuccessfulOrderId: id }) => {
    const tier = findPackTier(productId);
    return tier && id && expiryTime ? [{ id, tier, expiresAt: new Date(expiryTime), linkedPurchaseToken }] : [];
  });
  return orders.sort((first, second) => second.expiresAt.getTime() - first.expiresAt.getTime())[0];
}

export function createGoogleVerifier(account: ServiceAccount, apiUrl: string): ReceiptVerifier {
  const fetchSubscription = createSubscriptionFetcher(account, apiUrl);

  /** An upgrade or re-signup is a new order within the same paid period, and must not refill the allowance. */
  async function findFirstOrderOfPeriod(order: Order, signal: AbortSignal): Promise<Order> {
    if (!order.linkedPurchaseToken || RENEWAL_SUFFIX.test(order.id)) return order;
    const linkedSubscription = await fetchSubscription(order.linkedPurchaseToken, signal);
    const previousOrder = linkedSubscription && findLatestOrder(linkedSubscription);
    // A downgrade takes effect at renewal, so it starts a new period.
    if (!previousOrder || previousOrder.tier > order.tier) return order;
    return findFirstOrderOfPeriod(previousOrder, signal);
  }

  return async (token) => {
    const signal = AbortSignal.timeout(TIMEOUT_MS);
    const subscription = await fetchSubscription(token, signal);
    if (!subscription || !ENTITLED_STATES.includes(subscription.subscriptionState)) return undefined;
    const order = findLatestOrder(subscription);
    if (!order || order.expiresAt.getTime() <= Date.now()) return undefined;
    const firstOrder = await findFirstOrderOfPeriod(order, signal);
    return {
      tier: order.tier,
      periodId: `google:${firstOrder.id}`,
      expiresAt: order.expiresAt,
      isSandbox: subscription.testPurchase !== undefined,
    };
  };
}
