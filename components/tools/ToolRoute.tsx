import { useLocalSearchParams } from 'expo-router';
import type { ComponentType, ReactElement } from 'react';
import { useLocale, useSettings } from '@/contexts/SettingsContext';
import { type Calculator, useCalculator } from '@/hooks/tools/useCalculator';
import { useStoreQuery } from '@/hooks/useStoreQuery';
import { loadToolSession, type Tool, type ToolSession } from '@/lib/tools';
import { QueryScreen } from '../ui';

type ToolRouteProps<Values, Result> = {
  tool: Tool<Values, Result>;
  screen: ComponentType<{ calculator: Calculator<Values, Result> }>;
};

function LoadedTool<Values, Result>({
  tool,
  screen: ToolForm,
  session,
}: ToolRouteProps<Values, Result> & { session: ToolSession<Values> }): ReactElement {
  return <ToolForm calculator={useCalculator(tool, session)} />;
}

/** Opens a tool with its last values, or with the saved calculation in the `calculationId` parameter. */
export function ToolRoute<Values, Result>({ tool, screen }: ToolRouteProps<Values, Result>): ReactElement {
  const { calculationId } = useLocalSearchParams<{ calculationId?: string }>();
  const { translate } = useLocale();
  const { units } = useSettings();
  const query = useStoreQuery(['toolSession', tool.id, units, calculationId], (store) =>
    loadToolSession(store, tool, units, calculationId),
  );
  return (
    <QueryScreen title={translate(`${tool.id}.title`)} query={query}>
      {(session) => <LoadedTool key={calculationId} tool={tool} screen={screen} session={session} />}
    </QueryScreen>
  );
}
