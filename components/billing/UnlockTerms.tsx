import Eye from 'lucide-react-native/icons/eye';
import LockOpen from 'lucide-react-native/icons/lock-open';
import type { ReactElement } from 'react';
import { useLocale } from '@/contexts/SettingsContext';
import { FREE_SCAN_COUNT } from '@/lib/scan/contract';
import { Card, ListRow } from '../ui';

/** What the unlock buys, and what works without it. */
export function UnlockTerms(): ReactElement {
  const { translate } = useLocale();
  return (
    <Card>
      <ListRow
        icon={LockOpen}
        title={translate('billing.paidTitle')}
        subtitle={translate('billing.paidFeatures', { freeScanCount: FREE_SCAN_COUNT })}
      />
      <ListRow icon={Eye} title={translate('billing.freeTitle')} subtitle={translate('billing.freeFeatures')} />
    </Card>
  );
}
