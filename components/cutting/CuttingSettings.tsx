import { router } from 'expo-router';
import Layers from 'lucide-react-native/icons/layers';
import Scissors from 'lucide-react-native/icons/scissors';
import type { ReactElement } from 'react';
import { useLocale, useSettings } from '@/contexts/SettingsContext';
import { useOffcuts } from '@/hooks/cutting/useCuttingQueries';
import { countPieces, formatSawSetup } from '@/lib/cutting';
import { ListRow } from '../ui';

export function CuttingSettings(): ReactElement {
  const locale = useLocale();
  const { translate, formatter } = locale;
  const { defaultStockMm, defaultKerfMm } = useSettings();
  const offcuts = useOffcuts().data;
  return (
    <>
      <ListRow
        icon={Scissors}
        hasChevron
        title={translate('sawSettings.title')}
        subtitle={`${formatter.formatLength(defaultStockMm)} · ${formatSawSetup({ kerfMm: defaultKerfMm, trimMm: 0 }, locale)}`}
        onPress={() => router.navigate('/saw-settings')}
      />
      <ListRow
        icon={Layers}
        hasChevron
        title={translate('offcuts.title')}
        subtitle={offcuts ? translate('common.pieces', { count: countPieces(offcuts) }) : undefined}
        onPress={() => router.navigate('/offcuts')}
      />
    </>
  );
}
