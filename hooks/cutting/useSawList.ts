import { useMemo, useState } from 'react';
import { useStore } from '@/contexts/StoreContext';
import {
  getCutKey,
  listBars,
  listSawRows,
  listTickedCutKeys,
  type SavedPlan,
  type SawCut,
  type SawRow,
  setCutTicked,
} from '@/lib/cutting';
import { useAction } from '../useAction';

export type SawList = {
  rows: SawRow[];
  cutCount: number;
  /** By `getCutKey`. */
  tickedKeys: Set<string>;
  toggleCut: (cut: SawCut) => void;
};

type Tick = { cut: SawCut; isTicked: boolean };

/** A tick shows at once, and is taken back if it cannot be stored. */
export function useSawList(plan: SavedPlan): SawList {
  const store = useStore();
  const [pendingTicks, setPendingTicks] = useState<Tick[]>([]);
  const saveTick = useAction('paid', ({ cut, isTicked }: Tick) => setCutTicked(store, cut, isTicked));
  const rows = useMemo(() => listSawRows(plan), [plan]);
  const cutCount = useMemo(() => rows.filter((row) => row.kind === 'cut').length, [rows]);
  const storedKeys = useMemo(() => listBars(plan).flatMap(listTickedCutKeys), [plan]);

  const tickedKeys = new Set(storedKeys);
  for (const { cut, isTicked } of pendingTicks) {
    if (isTicked) tickedKeys.add(getCutKey(cut));
    else tickedKeys.delete(getCutKey(cut));
  }
  const toggleCut = async (cut: SawCut): Promise<void> => {
    const tick = { cut, isTicked: !tickedKeys.has(getCutKey(cut)) };
    setPendingTicks((ticks) => [...ticks, tick]);
    await saveTick.run(tick);
    setPendingTicks((ticks) => ticks.filter((pendingTick) => pendingTick !== tick));
  };
  return { rows, cutCount, tickedKeys, toggleCut };
}
