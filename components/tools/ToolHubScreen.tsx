import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useLocale } from '@/contexts/SettingsContext';
import { isBetaTool, TOOL_IDS } from '@/lib/tools/toolIds';
import { ToolCard } from '../calculation/ToolCard';
import { PlateTools } from '../plates/PlateTools';
import { Column, Screen } from '../ui';
import { TOOL_PICTURES } from './toolPictures';

export function ToolHubScreen(): ReactElement {
  const { translate } = useLocale();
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
      </Column>
    </Screen>
  );
}
