import { router } from 'expo-router';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { useLocale } from '@/contexts/SettingsContext';
import { Card, ListRow, Screen } from '../ui';
import { DisplaySettings, MeasuringSettings } from './preferences';

export function SettingsScreen(): ReactElement {
  const { translate } = useLocale();
  return (
    <Screen isTab title={translate('tabs.settings')}>
      <MeasuringSettings />
      <DisplaySettings />
      <Card>
        <ListRow icon={Info} hasChevron title={translate('settings.about')} onPress={() => router.navigate('/about')} />
      </Card>
    </Screen>
  );
}
