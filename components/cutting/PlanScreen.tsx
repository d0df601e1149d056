import { router } from 'expo-router';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Scissors from 'lucide-react-native/icons/scissors';
import { type ReactElement, useMemo, useState } from 'react';
import { useLocale } from '@/contexts/SettingsContext';
import { useToast } from '@/contexts/ToastContext';
import { type Planner, usePlanner } from '@/hooks/cutting/usePlanner';
import { useSheet } from '@/hooks/useSheet';
import {
  PLAN_LIMITS,
  type PlanInputs,
  type PlanSettings,
  type PlanTotals,
  type ProfileAndGrade,
  type ProjectPlan,
  summarizePlan,
} from '@/lib/cutting';
import type { Project, ProjectContents } from '@/lib/projects';
import { Banner, Button, EmptyState, IconButton, LoadingState, Readout, Row, Screen, useLeaveGuard } from '../ui';
import { PlanBody } from './PlanBody';
import { PlanInputsQuery } from './PlanInputsQuery';
import { PlanSettingsSheet } from './PlanSettingsSheet';
import { RequestButtons } from './RequestButtons';
import { SearchStatus } from './SearchStatus';
import { UnplacedBanner } from './UnplacedBanner';
import { usePlanMenu } from './usePlanMenu';

type PlannerProps = { project: Project; inputs: PlanInputs };
type PlanProps = PlannerProps & { planner: Planner; plan: ProjectPlan };

function PlanReadout({ totals }: { totals: PlanTotals }): ReactElement {
  const { translate, formatter } = useLocale();
  return (
    <Readout
      testID="bars-to-buy"
      label={translate('cutting.toBuy')}
      value={translate('cutting.bars', { count: totals.newBarCount })}
      details={[
        { label: translate('common.weight'), value: formatter.formatQuantity(totals.newMassKg, 'kg') },
        {
          testID: 'total-waste',
          label: translate('cutting.waste'),
          value: formatter.formatQuantity(totals.wastePct, 'percent'),
        },
      ]}
    />
  );
}

function PlanButtons({ project, inputs, planner, plan }: PlanProps): ReactElement {
  const { translate } = useLocale();
  const { showToast } = useToast();
  const saveDraft = async (): Promise<void> => {
    if (await planner.saveDraft()) showToast({ message: translate('cutting.saved') });
  };
  if (planner.isDraft) {
    return (
      <Row>
        {inputs.savedPlan ? <Button label={translate('common.cancel')} onPress={planner.discardDraft} /> : null}
        <Button
          variant="primary"
          label={translate('cutting.save')}
          isDisabled={planner.search.budgetMs !== null}
          isBusy={planner.isSaving}
          onPress={saveDraft}
        />
      </Row>
    );
  }
  return (
    <Row>
      <Button
        variant={inputs.isStale ? 'primary' : 'secondary'}
        label={translate('cutting.planAgain')}
        onPress={() => planner.planWith(plan.settings)}
      />
      <Button
        variant={inputs.isStale ? 'secondary' : 'primary'}
        label={translate('cutting.sawList')}
        onPress={() => router.navigate(`/project/${project.id}/saw-list`)}
      />
    </Row>
  );
}

function PlanView(props: PlanProps): ReactElement {
  const { project, inputs, planner, plan } = props;
  const { isDraft } = planner;
  const { translate } = useLocale();
  const totals = useMemo(() => summarizePlan(plan.profiles), [plan]);
  const openMenu = usePlanMenu(project, inputs, plan);
  const settingsSheet = useSheet<ProfileAndGrade | undefined>();
  const [hasEditedSettings, setHasEditedSettings] = useState(false);
  useLeaveGuard(isDraft && hasEditedSettings);
  const applySettings = (settings: PlanSettings): void => {
    setHasEditedSettings(true);
    planner.planWith(settings);
  };

  const isReadyToOrder = !isDraft && !inputs.isStale && totals.newBarCount > 0;
  const status = (
    <>
      <UnplacedBanner plan={plan} onApply={applySettings} />
      {inputs.isStale && !isDraft ? (
        <Banner testID="plan-stale" tone="warning" message={translate('cutting.stale')} />
      ) : (
        <SearchStatus plan={plan} totals={totals} search={isDraft ? planner.search : undefined} />
      )}
      {isDraft && inputs.keptBars.length > 0 ? <Banner message={translate('cutting.keptExplanation')} /> : null}
      {isReadyToOrder ? <RequestButtons projectId={project.id} /> : null}
    </>
  );
  return (
    <Screen
      isWide
      layout="fill"
      title={translate('projects.cuttingPlan')}
      subtitle={isDraft ? `${project.name} · ${translate('cutting.notSaved')}` : project.name}
      actions={<IconButton icon={EllipsisVertical} label={translate('cutting.menu')} onPress={openMenu} />}
      pinned={<PlanReadout totals={totals} />}
      footer={<PlanButtons {...props} />}
    >
      <PlanBody
        lines={inputs.lines}
        plan={plan}
        totals={totals}
        isDraft={plan !== inputs.savedPlan}
        status={status}
        onEditSettings={settingsSheet.open}
      />
      <PlanSettingsSheet
        key={settingsSheet.openCount}
        settings={plan.settings}
        profile={settingsSheet.subject}
        onApply={applySettings}
        isOpen={settingsSheet.isOpen}
        onClose={settingsSheet.close}
      />
    </Screen>
  );
}

function PlannerScreen({ project, inputs }: PlannerProps): ReactElement {
  const { translate } = useLocale();
  const planner = usePlanner(project.id, inputs);
  const titles = { title: translate('projects.cuttingPlan'), subtitle: project.name };
  if (inputs.lines.length === 0 && !inputs.savedPlan) {
    return (
      <Screen {...titles}>
        <EmptyState icon={Scissors} title={translate('projects.noLinesTitle')} message={translate('cutting.noLines')}>
          <Button
            variant="primary"
            label={translate('projects.addLine')}
            onPress={() => router.replace(`/project/${project.id}/add`)}
          />
        </EmptyState>
      </Screen>
    );
  }
  if (planner.plan && !planner.isTooLarge)
    return <PlanView project={project} inputs={inputs} planner={planner} plan={planner.plan} />;
  return (
    <Screen isWide {...titles}>
      {planner.isTooLarge ? (
        <Banner tone="error" message={translate('cutting.tooLarge', PLAN_LIMITS)} />
      ) : (
        <LoadingState />
      )}
    </Screen>
  );
}

export function PlanScreen({ contents: { project } }: { contents: ProjectContents }): ReactElement {
  const { translate } = useLocale();
  return (
    <PlanInputsQuery title={translate('projects.cuttingPlan')} projectId={project.id}>
      {(inputs) => <PlannerScreen project={project} inputs={inputs} />}
    </PlanInputsQuery>
  );
}
