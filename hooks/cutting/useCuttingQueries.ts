import type { UseQueryResult } from '@tanstack/react-query';
import { listOffcuts, loadPlanInputs, type Offcut, type PlanInputs } from '@/lib/cutting';
import { useStoreQuery } from '../useStoreQuery';

export function useOffcuts(): UseQueryResult<Offcut[]> {
  return useStoreQuery(['offcuts'], listOffcuts);
}

export function usePlanInputs(projectId: string): UseQueryResult<PlanInputs> {
  return useStoreQuery(['planInputs', projectId], (store) => loadPlanInputs(store, projectId));
}
