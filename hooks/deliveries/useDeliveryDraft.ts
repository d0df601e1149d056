import { useMemo, useState } from 'react';
import { useStore } from '@/contexts/StoreContext';
import type { ScanLine } from '@/lib/scan';
import {
  type Allocation,
  compareDelivery,
  type Comparison,
  type ComparisonRow,
  createOutstandingLine,
  type Delivery,
  type DeliveryLine,
  isLineComplete,
  readDeliveryNote,
} from '@/lib/scan/deliveries';
import type { OrderDeliveries } from './useOrders';

export type DeliveryDraft = {
  delivery: Delivery;
  isDirty: boolean;
  /** Of the order with this delivery and all others. */
  comparison: Comparison;
  incompleteLines: DeliveryLine[];
  /** The allocations of `row` that come from this delivery. */
  listOwnAllocations: (row: ComparisonRow) => Allocation[];
  /** The ids of this delivery's lines on `row` that were not scanned. */
  listManualLineIds: (row: ComparisonRow) => string[];
  setNoteNumber: (noteNumber: string) => void;
  upsertLine: (line: DeliveryLine) => void;
  removeLines: (lineIds: string[]) => void;
  receiveOutstanding: (rows: ComparisonRow[]) => void;
};

/** Edits `savedDelivery` if it is given, else a new delivery that starts with `scanLines`. */
export function useDeliveryDraft(
  { order, items, deliveries }: OrderDeliveries,
  savedDelivery: Delivery | undefined,
  scanLines: ScanLine[] = [],
): DeliveryDraft {
  const { createId, getTimeMs } = useStore();
  const createDelivery = (): Delivery => ({
    id: createId(),
    requestId: order.id,
    noteNumber: '',
    receivedAtMs: getTimeMs(),
    lines: readDeliveryNote(scanLines, items, createId),
  });
  const [initialDelivery] = useState(() => savedDelivery ?? createDelivery());
  const [noteNumber, setNoteNumber] = useState(initialDelivery.noteNumber);
  const [lines, setLines] = useState(initialDelivery.lines);

  const comparison = useMemo(() => {
    const otherLines = deliveries.flatMap((other) => (other.id === initialDelivery.id ? [] : other.lines));
    return compareDelivery(items, [...otherLines, ...lines]);
  }, [items, deliveries, initialDelivery.id, lines]);
  const ownLineIds = useMemo(() => new Set(lines.map((line) => line.id)), [lines]);
  const listOwnAllocations = (row: ComparisonRow): Allocation[] =>
    row.allocations.filter(({ line }) => ownLineIds.has(line.id));

  return {
    delivery: { ...initialDelivery, noteNumber, lines },
    isDirty: lines !== initialDelivery.lines || noteNumber !== initialDelivery.noteNumber,
    comparison,
    incompleteLines: lines.filter((line) => !isLineComplete(line)),
    listOwnAllocations,
    listManualLineIds: (row) => listOwnAllocations(row).flatMap(({ line }) => (line.scannedName ? [] : line.id)),
    setNoteNumber,
    upsertLine: (line) =>
      setLines(ownLineIds.has(line.id) ? lines.map((old) => (old.id === line.id ? line : old)) : [...lines, line]),
    removeLines: (lineIds) => setLines(lines.filter((line) => !lineIds.includes(line.id))),
    receiveOutstanding(rows) {
      const openRows = rows.filter((row) => row.outstandingCount > 0);
      setLines([...lines, ...openRows.map((row) => createOutstandingLine(row, createId()))]);
    },
  };
}
