import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactElement } from 'react';
import { useServices } from '@/contexts/ServicesContext';
import { useLocale } from '@/contexts/SettingsContext';
import { useCheckout } from '@/hooks/billing/useCheckout';
import { useAction } from '@/hooks/useAction';
import { type Entitlement, STORE_LINKS } from '@/lib/billing';
import { Button, Card, Readout, Screen, Section, ValueRow } from '../ui';
import { RestoreButton, UnlockButton } from './checkoutButtons';
import { CheckoutStatus } from './CheckoutStatus';
import { LegalLinks } from './LegalLinks';
import { PackList } from './PackList';
import { UnlockTerms } from './UnlockTerms';

function StatusReadout({ entitlement }: { entitlement: Entitlement }): ReactElement {
  const { translate } = useLocale();
  const { status, trialDaysLeft, scansLeft } = entitlement;
  return (
    <Readout
      testID="entitlement-status"
      label={translate(`billingStatus.${status}Label`)}
      value={translate(`billingStatus.${status}`, { count: trialDaysLeft })}
      details={[{ label: translate('billing.scansLeft'), value: String(scansLeft), testID: 'scan-balance' }]}
    />
  );
}

function ScanBalance({ entitlement }: { entitlement: Entitlement }): ReactElement {
  const { translate, formatter } = useLocale();
  const { freeScansLeft, packScansLeft, packTier, nextPackTier, packRenewsAtMs } = entitlement;
  return (
    <Card>
      <ValueRow label={translate('billing.freeScansLeft')} value={String(freeScansLeft)} />
      {packTier === null ? null : (
        <ValueRow
          testID="pack-balance"
          label={translate('billing.packScansLeft')}
          value={translate('billing.packBalance', { left: packScansLeft, tier: packTier })}
        />
      )}
      {packRenewsAtMs === null ? null : (
        <ValueRow
          testID="pack-renewal"
          label={translate(nextPackTier === null ? 'billing.endsOn' : 'billing.renewsOn')}
          value={formatter.formatDate(packRenewsAtMs)}
        />
      )}
    </Card>
  );
}

export function PurchasesScreen({ entitlement }: { entitlement: Entitlement }): ReactElement {
  const { translate } = useLocale();
  const { billing, openUrl } = useServices();
  const checkout = useCheckout();
  const openSubscriptions = useAction('free', () => openUrl(STORE_LINKS[billing.storeName].subscriptionsUrl));
  const isUnlocked = entitlement.status === 'unlocked';
  return (
    <Screen
      title={translate('billing.title')}
      pinned={<StatusReadout entitlement={entitlement} />}
      footer={
        <>
          <CheckoutStatus checkout={checkout} />
          {isUnlocked ? null : <UnlockButton checkout={checkout} />}
          <RestoreButton checkout={checkout} />
        </>
      }
    >
      {isUnlocked ? null : <UnlockTerms />}
      <Section title={translate('billing.scans')}>
        <ScanBalance entitlement={entitlement} />
      </Section>
      <Section title={translate('billing.packs')}>
        <PackList entitlement={entitlement} checkout={checkout} />
        {entitlement.packTier === null ? null : (
          <Button icon={ExternalLink} label={translate('billing.manage')} onPress={openSubscriptions.run} />
        )}
        <LegalLinks />
      </Section>
    </Screen>
  );
}
