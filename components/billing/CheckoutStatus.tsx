import type { ReactNode } from 'react';
import { useEntitlement } from '@/contexts/EntitlementContext';
import { useLocale } from '@/contexts/SettingsContext';
import type { Checkout, CheckoutResult } from '@/hooks/billing/useCheckout';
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

function selectShownResult({ result, priceStatus }: Checkout, isPaymentPending: boolean): ShownResult | undefined {
  // A cancellation needs no message, and a pending payment is shown only for as long as it is stored.
  if (result && result !== 'cancelled' && result !== 'pending') return result;
  if (priceStatus === 'unreachable') return 'unreachable';
  return isPaymentPending ? 'pending' : undefined;
}

/** The store's latest answer. */
export function CheckoutStatus({ checkout }: { checkout: Checkout }): ReactNode {
  const { translate } = useLocale();
  const result = selectShownResult(checkout, Boolean(useEntitlement().data?.pendingProductId));
  if (!result) return null;
  return (
    <Banner testID="checkout-status" tone={RESULT_TONES[result]} message={translate(`billingResult.${result}`)}>
      {checkout.priceStatus === 'unreachable' ? (
        <Button label={translate('common.retry')} onPress={checkout.reloadPrices} />
      ) : null}
    </Banner>
  );
}
