import type { UseQueryResult } from '@tanstack/react-query';
import { type CalculationSummary, listSavedCalculations } from '@/lib/tools/savedCalculations';
import { useStoreQuery } from '../useStoreQuery';

export function useSavedCalculations(): UseQueryResult<CalculationSummary[]> {
  return useStoreQuery(['savedCalculations'], listSavedCalculations);
}
