import type { ReactElement } from 'react';
import { PurchasesScreen } from '@/components/billing/PurchasesScreen';
import { QueryScreen } from '@/components/ui';
import { useEntitlement } from '@/contexts/EntitlementContext';
import { useLocale } from '@/contexts/SettingsContext';

export default function PurchasesRoute(): ReactElement {
  const { translate } = useLocale();
  return (
    <QueryScreen title={translate('billing.title')} query={useEntitlement()}>
      {(entitlement) => <PurchasesScreen entitlement={entitlement} />}
    </QueryScreen>
  );
}
