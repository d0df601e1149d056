import type { ReactNode } from 'react';
import { useEntitlement } from '@/contexts/EntitlementContext';
import { useLocale } from '@/contexts/SettingsContext';
import type { Checkout, CheckoutResult } from '@/hooks/billing/useCheckout';
import { type Entitlement, ownsProduct } from '@/lib/billing';
import { Banner, Button, type Tone } from '../ui';

type ShownResult = Exclude<CheckoutResult, 'cancelled'>;

const RESULT_TONES: Record<ShownResult, Tone> = {
  purchased: 'success',
  scheduled: 'success',
  restored: 'success',
  packRestored: 'warning',
  nothingToRestore: 'warning',
  pending: 'warning',
  needsUnlock: 'warning',
  denied: 'error',
  unreachable: 'error',
  notStored: 'error',
};

function selectShownResult({ lastAnswer, priceStatus }: Checkout, entitlement?: Entitlement): ShownResult | undefined {
  if (lastAnswer && lastAnswer.result !== 'cancelled') {
    const isApproved = lastAnswer.result === 'pending' && entitlement && ownsProduct(entitlement, lastAnswer.request);
    return isApproved ? 'purchased' : lastAnswer.result;
  }
  if (priceStatus === 'unreachable') return 'unreachable';
  return entitlement?.pendingProductId ? 'pending' : undefined;
}

/** The store's latest answer. */
export function CheckoutStatus({ checkout }: { checkout: Checkout }): ReactNode {
  const { translate } = useLocale();
  const result = selectShownResult(checkout, useEntitlement().data);
  if (!result) return null;
  return (
    <Banner testID="checkout-status" tone={RESULT_TONES[result]} message={translate(`billingResult.${result}`)}>
      {checkout.priceStatus === 'unreachable' ? (
        <Button label={translate('common.retry')} onPress={checkout.reloadPrices} />
      ) : null}
    </Banner>
  );
}
