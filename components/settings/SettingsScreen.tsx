import { router } from 'expo-router';
import Info from 'lucide-react-native/icons/info';
import Shield from 'lucide-react-native/icons/shield';
import type { ReactElement } from 'react';
import { useLocale } from '@/contexts/SettingsContext';
import { BackupSettings } from '../backup/BackupSettings';
import { PurchaseSettings } from '../billing/PurchaseSettings';
import { ReportProblemButton } from '../calculation/ReportProblemButton';
import { CuttingSettings } from '../cutting/CuttingSettings';
import { CompanySettings } from '../suppliers/CompanySettings';
import { Card, ListRow, Screen } from '../ui';
import { DisplaySettings, MeasuringSettings } from './preferences';

export function SettingsScreen(): ReactElement {
  const { translate } = useLocale();
  return (
    <Screen isTab title={translate('tabs.settings')}>
      <Card>
        <PurchaseSettings />
        <CompanySettings />
        <CuttingSettings />
        <BackupSettings />
      </Card>
      <MeasuringSettings />
      <DisplaySettings />
      <Card>
        <ListRow
          icon={Shield}
          hasChevron
          title={translate('privacy.title')}
          onPress={() => router.navigate('/privacy')}
        />
        <ListRow icon={Info} hasChevron title={translate('settings.about')} onPress={() => router.navigate('/about')} />
      </Card>
      <ReportProblemButton topic="General" />
    </Screen>
  );
}
