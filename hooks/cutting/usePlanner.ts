import { useState } from 'react';
import { useSettings } from '@/contexts/SettingsContext';
import { useStore } from '@/contexts/StoreContext';
import {
  createPlanSettings,
  isPlannable,
  type PlanInputs,
  type PlanSettings,
  type ProjectPlan,
  savePlan,
} from '@/lib/cutting';
import { useAction } from '../useAction';
import { type PlanSearch, usePlanSearch } from './usePlanSearch';

export type Planner = {
  /** The draft if there is one, else the saved plan. Null until first-fit has run. */
  plan: ProjectPlan | null;
  isDraft: boolean;
  /** The project is past the planner's limits, so the draft has no plan. */
  isTooLarge: boolean;
  search: PlanSearch;
  /** Starts a draft with these settings. */
  planWith: (settings: PlanSettings) => void;
  discardDraft: () => void;
  saveDraft: () => Promise<boolean>;
  isSaving: boolean;
};

/** Shows the saved plan, or a draft when the project has none or the user plans again. */
export function usePlanner(projectId: string, inputs: PlanInputs): Planner {
  const store = useStore();
  const appSettings = useSettings();
  const [draftSettings, setDraftSettings] = useState(() => (inputs.savedPlan ? null : createPlanSettings(appSettings)));
  const save = useAction('paid', (plan: ProjectPlan) => savePlan(store, projectId, plan));
  const isDraft = draftSettings !== null;
  const isTooLarge = isDraft && !isPlannable(inputs.lines);
  // Saving changes `inputs`, which must not start another search.
  const search = usePlanSearch(inputs, save.isPending || isTooLarge ? null : draftSettings);
  const discardDraft = (): void => setDraftSettings(null);
  return {
    plan: (isDraft ? search.plan : undefined) ?? inputs.savedPlan,
    isDraft,
    isTooLarge,
    search,
    planWith: (settings) => setDraftSettings({ ...settings, minOffcutMm: appSettings.minOffcutMm }),
    discardDraft,
    async saveDraft() {
      const isSaved = search.plan !== undefined && (await save.run(search.plan));
      if (isSaved) discardDraft();
      return isSaved;
    },
    isSaving: save.isPending,
  };
}
