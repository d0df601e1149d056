import { router } from 'expo-router';
import Factory from 'lucide-react-native/icons/factory';
import type { ReactElement } from 'react';
import { useLocale } from '@/contexts/SettingsContext';
import { useCompany } from '@/hooks/suppliers/useSuppliers';
import { ListRow } from '../ui';

export function CompanySettings(): ReactElement {
  const { translate } = useLocale();
  const companyName = useCompany().data?.name;
  return (
    <ListRow
      icon={Factory}
      hasChevron
      title={translate('company.title')}
      subtitle={companyName || translate('company.purpose')}
      onPress={() => router.navigate('/company')}
    />
  );
}
