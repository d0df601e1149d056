import { type ReactElement, useEffect } from 'react';
import { useEntitlement } from '@/contexts/EntitlementContext';
import { useLocale } from '@/contexts/SettingsContext';
import { useCheckout } from '@/hooks/billing/useCheckout';
import { Button, DialogBody, Row } from '../ui';
import { RestoreButton, UnlockButton } from './checkoutButtons';
import { CheckoutStatus } from './CheckoutStatus';
import { UnlockTerms } from './UnlockTerms';

/** Closes by itself once the app is unlocked, whether by a purchase, a restore or an approved payment. */
export function Paywall({ onClose }: { onClose: () => void }): ReactElement {
  const { translate } = useLocale();
  const checkout = useCheckout();
  const isUnlocked = useEntitlement().data?.status === 'unlocked';
  useEffect(() => {
    if (isUnlocked) onClose();
  }, [isUnlocked, onClose]);
  return (
    <DialogBody
      title={translate('billing.paywallTitle')}
      message={translate('billing.paywallMessage')}
      buttons={
        <>
          <CheckoutStatus checkout={checkout} />
          <UnlockButton checkout={checkout} />
          <Row>
            <RestoreButton checkout={checkout} />
            <Button label={translate('billing.notNow')} onPress={onClose} />
          </Row>
        </>
      }
    >
      <UnlockTerms />
    </DialogBody>
  );
}
