import { type ReactElement, useEffect } from 'react';
import { useShowDialog } from '@/contexts/DialogContext';
import { useEntitlement, useRequestAccess } from '@/contexts/EntitlementContext';
import { useLocale } from '@/contexts/SettingsContext';
import { useStore } from '@/contexts/StoreContext';
import { useCheckout } from '@/hooks/billing/useCheckout';
import { loadEntitlement } from '@/lib/billing';
import { Button, DialogBody, QueryView, Row } from '../ui';
import { RestoreButton } from './checkoutButtons';
import { CheckoutStatus } from './CheckoutStatus';
import { LegalLinks } from './LegalLinks';
import { PackList } from './PackList';

type PackOfferProps = { initialScansLeft: number; onClose: () => void };

function PackOffer({ initialScansLeft, onClose }: PackOfferProps): ReactElement {
  const { translate, formatter } = useLocale();
  const checkout = useCheckout();
  const query = useEntitlement();
  const hasMoreScans = (query.data?.scansLeft ?? 0) > initialScansLeft;
  useEffect(() => {
    if (hasMoreScans) onClose();
  }, [hasMoreScans, onClose]);
  const renewsAtMs = query.data?.nextPackTier ? query.data.packRenewsAtMs : null;
  return (
    <DialogBody
      title={translate(initialScansLeft === 0 ? 'billing.offerTitle' : 'billing.packs')}
      message={renewsAtMs ? translate('billing.offerRenewal', { date: formatter.formatDate(renewsAtMs) }) : undefined}
      buttons={
        <>
          <CheckoutStatus checkout={checkout} />
          <Row>
            <RestoreButton checkout={checkout} />
            <Button label={translate('billing.notNow')} onPress={onClose} />
          </Row>
        </>
      }
    >
      <QueryView query={query}>{(entitlement) => <PackList entitlement={entitlement} checkout={checkout} />}</QueryView>
      <LegalLinks onNavigate={onClose} />
    </DialogBody>
  );
}

/** Offers the scan packs, after the paywall if the app is locked. Resolves to whether the user gained scans. */
export function useOfferPacks(): () => Promise<boolean> {
  const store = useStore();
  const showDialog = useShowDialog();
  const requestAccess = useRequestAccess();
  const { refetch } = useEntitlement();
  return async () => {
    if (!(await requestAccess())) return false;
    const initialScansLeft = (await refetch()).data?.scansLeft ?? 0;
    await showDialog((close) => <PackOffer initialScansLeft={initialScansLeft} onClose={close} />);
    return (await loadEntitlement(store)).scansLeft > initialScansLeft;
  };
}
