import type { ReactElement } from 'react';
import { useLocale } from '@/contexts/SettingsContext';
import type { Checkout } from '@/hooks/billing/useCheckout';
import { UNLOCK_PRODUCT_ID } from '@/lib/billing';
import { Button } from '../ui';

/** Disabled until the store has named its price. */
export function UnlockButton({ checkout }: { checkout: Checkout }): ReactElement {
  const { translate } = useLocale();
  const price = checkout.getPrice(UNLOCK_PRODUCT_ID);
  return (
    <Button
      variant="primary"
      label={price ? translate('billing.unlockFor', { price }) : translate('billing.unlock')}
      isDisabled={!price}
      isBusy={checkout.priceStatus === 'loading' || checkout.activeRequest === UNLOCK_PRODUCT_ID}
      onPress={() => checkout.purchase(UNLOCK_PRODUCT_ID)}
    />
  );
}

export function RestoreButton({ checkout }: { checkout: Checkout }): ReactElement {
  const { translate } = useLocale();
  return (
    <Button
      label={translate('billing.restore')}
      isBusy={checkout.activeRequest === 'restore'}
      onPress={checkout.restore}
    />
  );
}
