import type { UseQueryResult } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { loadPurchaseList, type PurchaseList } from '@/lib/cutting';
import { type ComposerSource, listPurchaseLines, type RequestItems, type SupplyMode } from '@/lib/requests';
import { useStoreQuery } from '../useStoreQuery';

export type Supply = {
  mode: SupplyMode;
  setMode: (mode: SupplyMode) => void;
  purchaseList: UseQueryResult<PurchaseList | null>;
  /** Null while whole bars are chosen and the plan is loading or missing. */
  items: RequestItems | null;
};

/** The choice between the source's pieces and the whole bars of its project's saved plan. */
export function useSupply({ projectId, lines, plates }: ComposerSource, defaultMode: SupplyMode): Supply {
  const [chosenMode, setMode] = useState<SupplyMode>();
  const mode = chosenMode ?? defaultMode;
  const plannedProjectId = mode === 'wholeBars' ? projectId : null;
  const purchaseList = useStoreQuery(['purchaseList', plannedProjectId], async (store) =>
    plannedProjectId === null ? null : loadPurchaseList(store, plannedProjectId),
  );
  const items = useMemo(() => {
    if (mode === 'cutPieces') return { lines, plates };
    return purchaseList.data ? { lines: listPurchaseLines(purchaseList.data), plates } : null;
  }, [mode, lines, plates, purchaseList.data]);
  return { mode, setMode, purchaseList, items };
}
