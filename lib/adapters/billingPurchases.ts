import {
  finishTransaction,
  getAvailablePurchases,
  getPendingTransactionsIOS,
  type Purchase as IapPurchase,
  type PurchaseAndroid,
  type PurchaseIOS,
} from 'expo-iap';
import { Platform } from 'react-native';
import { isProductId, type Purchase, UNLOCK_PRODUCT_ID } from '../billing';

type StoreFields = Pick<Purchase, 'state' | 'periodEndMs' | 'nextProductId'>;

function readAppleState({
  revocationDateIOS,
  expirationDateIOS,
  isUpgradedIOS,
  purchaseState,
}: PurchaseIOS): Purchase['state'] {
  if (revocationDateIOS) return 'refunded';
  if (isUpgradedIOS || (expirationDateIOS ?? Infinity) <= Date.now()) return 'expired';
  return purchaseState === 'purchased' ? 'active' : 'pending';
}

function readAppleFields(purchase: PurchaseIOS): StoreFields {
  const renewal = purchase.renewalInfoIOS;
  return {
    state: readAppleState(purchase),
    periodEndMs: purchase.expirationDateIOS ? Math.round(purchase.expirationDateIOS) : null,
    nextProductId: renewal?.willAutoRenew === false ? null : (renewal?.autoRenewPreference ?? undefined),
  };
}

/** Play Billing gives the device no expiry date. The scan server's date replaces this estimate after a scan. */
function estimatePeriodEndMs(purchaseTimeMs: number): number {
  const periodEnd = new Date(purchaseTimeMs);
  do {
    const dayOfMonth = periodEnd.getUTCDate();
    periodEnd.setUTCMonth(periodEnd.getUTCMonth() + 1);
    // 31 January renews on the last day of February.
    if (periodEnd.getUTCDate() !== dayOfMonth) periodEnd.setUTCDate(0);
  } while (periodEnd.getTime() <= Date.now());
  return periodEnd.getTime();
}

function readGoogleFields(purchase: PurchaseAndroid): StoreFields {
  const state = purchase.purchaseState === 'purchased' ? 'active' : 'pending';
  return {
    state: purchase.isSuspendedAndroid ? 'expired' : state,
    periodEndMs: purchase.productId === UNLOCK_PRODUCT_ID ? null : estimatePeriodEndMs(purchase.transactionDate),
    nextProductId: purchase.isAutoRenewing ? undefined : null,
  };
}

/** Returns undefined for a product that this version does not sell. */
export function convertPurchase(purchase: IapPurchase, isFinished: boolean): Purchase | undefined {
  if (!isProductId(purchase.productId)) return undefined;
  return {
    productId: purchase.productId,
    transactionId: purchase.id,
    token: purchase.purchaseToken ?? null,
    ...(Platform.OS === 'ios' ? readAppleFields(purchase as PurchaseIOS) : readGoogleFields(purchase)),
    async acknowledge() {
      if (!isFinished) await finishTransaction({ purchase, isConsumable: false });
    },
  };
}

export async function listPurchases(): Promise<Purchase[]> {
  // Apple's full history names a refund, where the active list would only omit the purchase.
  const purchases = await getAvailablePurchases({ onlyIncludeActiveItemsIOS: false });
  const unfinished =
    Platform.OS === 'ios'
      ? await getPendingTransactionsIOS()
      : purchases.filter((purchase: PurchaseAndroid) => !purchase.isAcknowledgedAndroid);
  const unfinishedIds = new Set(unfinished.map(({ id }) => id));
  return purchases.flatMap((purchase) => convertPurchase(purchase, !unfinishedIds.has(purchase.id)) ?? []);
}
