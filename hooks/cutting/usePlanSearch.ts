import { useEffect, useRef, useState } from 'react';
import { type PlanInputs, type PlanSettings, type ProjectPlan, startProjectSearch } from '@/lib/cutting';

export type PlanSearch = {
  /** The best plan so far. Undefined until first-fit has run. */
  plan: ProjectPlan | undefined;
  /** The time that the running search may take, or null when none is running. */
  budgetMs: number | null;
  stop: () => void;
  searchLonger: () => void;
};

type SearchStatus = Pick<PlanSearch, 'plan' | 'budgetMs'> & { inputs?: PlanInputs; error?: unknown };

const FIRST_BUDGET_MS = 2000;
const LONGER_BUDGET_MS = 20_000;

/** Plans again whenever `inputs` or `settings` change: first-fit at once, then the search. Null settings pause it. */
export function usePlanSearch(inputs: PlanInputs, settings: PlanSettings | null): PlanSearch {
  const [status, setStatus] = useState<SearchStatus>({ plan: undefined, budgetMs: null });
  const controls = useRef<Pick<PlanSearch, 'stop' | 'searchLonger'>>(null);

  useEffect(() => {
    if (!settings) return undefined;
    const startedSearch = startProjectSearch(inputs, settings);
    let abortController = new AbortController();
    let bestPlan: ProjectPlan | undefined;
    let isActive = true;

    const runSearch = async (budgetMs: number): Promise<void> => {
      abortController = new AbortController();
      try {
        const continueSearch = await startedSearch;
        bestPlan ??= await continueSearch({ budgetMs: 0 });
        if (isActive) setStatus({ inputs, plan: bestPlan, budgetMs });
        bestPlan = await continueSearch({ budgetMs, signal: abortController.signal });
        if (isActive) setStatus({ inputs, plan: bestPlan, budgetMs: null });
      } catch (error) {
        if (isActive) setStatus({ plan: undefined, budgetMs: null, error });
      }
    };
    controls.current = { stop: () => abortController.abort(), searchLonger: () => runSearch(LONGER_BUDGET_MS) };
    void runSearch(FIRST_BUDGET_MS);
    return () => {
      isActive = false;
      abortController.abort();
    };
  }, [inputs, settings]);

  if (status.error) throw status.error;
  // The previous plan stays on screen while first-fit runs for the next, and must not pass for finished.
  const isStarting = settings !== null && (status.inputs !== inputs || status.plan?.settings !== settings);
  return {
    plan: status.plan,
    budgetMs: isStarting ? FIRST_BUDGET_MS : status.budgetMs,
    stop: () => controls.current?.stop(),
    searchLonger: () => controls.current?.searchLonger(),
  };
}
