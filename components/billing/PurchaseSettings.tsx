import { router } from 'expo-router';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactElement } from 'react';
import { useEntitlement } from '@/contexts/EntitlementContext';
import { useLocale } from '@/contexts/SettingsContext';
import { ListRow } from '../ui';

export function PurchaseSettings(): ReactElement {
  const { translate } = useLocale();
  const entitlement = useEntitlement().data;
  const statusParts = entitlement && [
    translate(`billingStatus.${entitlement.status}Label`),
    translate(`billingStatus.${entitlement.status}`, { count: entitlement.trialDaysLeft }),
  ];
  return (
    <ListRow
      testID="purchase-settings"
      icon={KeyRound}
      hasChevron
      title={translate('billing.title')}
      subtitle={statusParts?.join(' · ')}
      onPress={() => router.navigate('/purchases')}
    />
  );
}
