import { useMemo, useState } from 'react';
import type { Calculation } from '@/lib/calc/calculation';
import {
  applyEdit,
  cancelEdit,
  createHistory,
  finishEdit,
  type History,
  inspectPlate,
  isBlankGeometry,
  type PlateDraft,
  type PlateGeometry,
  type PlateInspection,
  type PlateLayout,
  type PlateResult,
  redoEdit,
  type Selection,
  setGeometry,
  undoEdit,
  weighInspectedPlate,
} from '@/lib/plates';
import { getGrade } from '@/lib/profiles';

export type PlateEditor = Pick<PlateInspection, 'issues' | 'warnings'> & {
  draft: PlateDraft;
  /** No outline has been drawn yet. */
  isBlank: boolean;
  calculation: Calculation<PlateResult>;
  /** The last layout that could be formed, so that the drawing stays while a field is half typed. */
  layout: PlateLayout | null;
  isLayoutCurrent: boolean;
  selection: Selection | null;
  setSelection: (selection: Selection | null) => void;
  /** The path of the field in focus. */
  activePath: string | undefined;
  setActivePath: (path: string | undefined) => void;
  /** See `applyEdit` for `mergeKey`. */
  editDraft: (update: (draft: PlateDraft) => PlateDraft, mergeKey?: string) => void;
  editGeometry: (update: (geometry: PlateGeometry) => PlateGeometry, mergeKey?: string) => void;
  finishEdit: () => void;
  cancelEdit: (mergeKey: string) => void;
  canUndo: boolean;
  canRedo: boolean;
  undoEdit: () => void;
  redoEdit: () => void;
};

export function usePlateEditor(initialDraft: PlateDraft): PlateEditor {
  const [history, setHistory] = useState(() => createHistory(initialDraft));
  const [selection, setSelection] = useState<Selection | null>(null);
  const [activePath, setActivePath] = useState<string>();
  const draft = history.present;
  const isBlank = isBlankGeometry(draft.geometry);
  const inspection = useMemo(() => inspectPlate(draft.geometry), [draft.geometry]);
  const calculation = useMemo(
    () => weighInspectedPlate(inspection, getGrade(draft.gradeCode).densityKgM3),
    [inspection, draft.gradeCode],
  );
  const [lastLayout, setLastLayout] = useState(inspection.layout);
  if (inspection.layout && inspection.layout !== lastLayout) setLastLayout(inspection.layout);

  const editDraft: PlateEditor['editDraft'] = (update, mergeKey) =>
    setHistory((previous) => applyEdit(previous, update, mergeKey));
  const changeSelection: PlateEditor['setSelection'] = (nextSelection) => {
    setHistory(finishEdit);
    setActivePath(undefined);
    setSelection(nextSelection);
  };
  const restoreDraft = (restore: (previous: History<PlateDraft>) => History<PlateDraft>): void => {
    const restored = restore(history);
    setHistory(restored);
    // Any other selection may not exist in the restored draft.
    const isFeatureSelected =
      typeof selection?.part === 'number' && (selection.edgeIndex ?? selection.cornerIndex) === undefined;
    const hasSameFeatureCount = restored.present.geometry.features.length === draft.geometry.features.length;
    if (!isFeatureSelected || !hasSameFeatureCount) changeSelection(null);
  };

  return {
    draft,
    isBlank,
    calculation,
    issues: isBlank ? [] : inspection.issues,
    warnings: inspection.warnings,
    layout: isBlank ? null : lastLayout,
    isLayoutCurrent: inspection.layout !== null,
    selection,
    setSelection: changeSelection,
    activePath,
    setActivePath,
    editDraft,
    editGeometry: (update, mergeKey) => editDraft((base) => setGeometry(base, update(base.geometry)), mergeKey),
    finishEdit: () => setHistory(finishEdit),
    cancelEdit: (mergeKey) => setHistory((previous) => cancelEdit(previous, mergeKey)),
    canUndo: history.past.length > 0,
    canRedo: history.future.length > 0,
    undoEdit: () => restoreDraft(undoEdit),
    redoEdit: () => restoreDraft(redoEdit),
  };
}
