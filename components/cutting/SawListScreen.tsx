import type { FlashListRef } from '@shopify/flash-list';
import { useKeepAwake } from 'expo-keep-awake';
import { router } from 'expo-router';
import Scissors from 'lucide-react-native/icons/scissors';
import { type ReactElement, useRef } from 'react';
import { useLocale } from '@/contexts/SettingsContext';
import { useSawList } from '@/hooks/cutting/useSawList';
import { formatProfileAndGrade, getCutKey, listProfileWarnings, type SavedPlan, type SawRow } from '@/lib/cutting';
import type { Project, ProjectContents } from '@/lib/projects';
import { Banner, Button, EmptyState, Readout, Screen, VirtualList, ProgressBar } from '../ui';
import { PlanInputsQuery } from './PlanInputsQuery';
import { WarningList } from './planRows';
import { SawBarRow, SawCutRow } from './sawRows';

function getRowKey(row: SawRow): string {
  return row.kind === 'bar' ? String(row.number) : getCutKey(row);
}

function SawList({ project, plan, isStale }: { project: Project; plan: SavedPlan; isStale: boolean }): ReactElement {
  // A browser may refuse the wake lock, and releasing one that was never granted is no failure.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const locale = useLocale();
  const { translate } = locale;
  const list = useRef<FlashListRef<SawRow>>(null);
  const { rows, cutCount, tickedKeys, toggleCut } = useSawList(plan);
  const tickedCount = tickedKeys.size;
  const warnings = plan.profiles.flatMap((profile) =>
    listProfileWarnings(profile, locale).map((warning) => `${formatProfileAndGrade(profile, locale)} · ${warning}`),
  );

  const scrollToOpenBar = (): void => {
    const openCutIndex = rows.findIndex((row) => row.kind === 'cut' && !tickedKeys.has(getCutKey(row)));
    const barIndex = rows.findLastIndex((row, index) => row.kind === 'bar' && index < openCutIndex);
    if (barIndex > 0) void list.current?.scrollToIndex({ index: barIndex });
  };

  return (
    <Screen
      layout="fill"
      title={translate('cutting.sawList')}
      subtitle={project.name}
      pinned={
        <>
          <Readout
            testID="saw-progress"
            label={translate(tickedCount === cutCount ? 'cutting.allCut' : 'cutting.piecesCut')}
            value={`${tickedCount} / ${cutCount}`}
          />
          <ProgressBar label={translate('cutting.piecesCut')} fraction={tickedCount / cutCount} />
          {isStale ? <Banner testID="plan-stale" tone="warning" message={translate('cutting.stale')} /> : null}
        </>
      }
    >
      <VirtualList
        ref={list}
        testID="saw-list"
        data={rows}
        getItemType={(row) => row.kind}
        keyExtractor={getRowKey}
        renderItem={({ item: row }) =>
          row.kind === 'bar' ? (
            <SawBarRow row={row} />
          ) : (
            <SawCutRow piece={row.piece} isTicked={tickedKeys.has(getCutKey(row))} onToggle={() => toggleCut(row)} />
          )
        }
        ListHeaderComponent={<WarningList warnings={warnings} />}
        onLoad={scrollToOpenBar}
      />
    </Screen>
  );
}

export function SawListScreen({ contents: { project } }: { contents: ProjectContents }): ReactElement {
  const { translate } = useLocale();
  const title = translate('cutting.sawList');
  return (
    <PlanInputsQuery title={title} projectId={project.id}>
      {({ savedPlan, isStale }) =>
        savedPlan?.profiles.some((profile) => profile.bars.length > 0) ? (
          <SawList project={project} plan={savedPlan} isStale={isStale} />
        ) : (
          <Screen title={title} subtitle={project.name}>
            <EmptyState
              icon={Scissors}
              title={translate('cutting.nothingToSawTitle')}
              message={translate('cutting.nothingToSawMessage')}
            >
              <Button
                variant="primary"
                label={translate('projects.cuttingPlan')}
                onPress={() => router.dismissTo(`/project/${project.id}/plan`)}
              />
            </EmptyState>
          </Screen>
        )
      }
    </PlanInputsQuery>
  );
}
