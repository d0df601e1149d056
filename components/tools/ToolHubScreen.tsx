import { router } from 'expo-router';
import Save from 'lucide-react-native/icons/save';
import type { ReactElement } from 'react';
import { useLocale } from '@/contexts/SettingsContext';
import { useSavedCalculations } from '@/hooks/tools/useSavedCalculations';
import { isBetaTool, TOOL_IDS } from '@/lib/tools/toolIds';
import { ToolCard } from '../calculation/ToolCard';
import { PlateTools } from '../plates/PlateTools';
import { Card, Column, ListRow, Screen } from '../ui';
import { TOOL_PICTURES } from './toolPictures';

export function ToolHubScreen(): ReactElement {
  const { translate } = useLocale();
  const savedCount = useSavedCalculations().data?.length ?? 0;
  return (
    <Screen isTab title={translate('tabs.tools')}>
      <Column gap="sm">
        {TOOL_IDS.map((toolId) => (
          <ToolCard
            key={toolId}
            title={translate(`${toolId}.title`)}
            description={translate(`${toolId}.description`)}
            picture={TOOL_PICTURES[toolId]}
            isBeta={isBetaTool(toolId)}
            onPress={() => router.navigate(`/tools/${toolId}`)}
          />
        ))}
        <PlateTools />
        <Card>
          <ListRow
            hasChevron
            icon={Save}
            title={translate('savedCalculations.title')}
            value={savedCount > 0 ? String(savedCount) : undefined}
            onPress={() => router.navigate('/tools/saved')}
          />
        </Card>
      </Column>
    </Screen>
  );
}
