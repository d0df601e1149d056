import { useRef, useState } from 'react';
import { useLocale, useSettings } from '@/contexts/SettingsContext';
import { useToast } from '@/contexts/ToastContext';
import type { CanvasPoint } from '@/lib/drawing';
import { getVector, ORIGIN, type Point, type Vector } from '@/lib/geometry';
import {
  canDragFeatureFrom,
  createSketchFeature,
  createSketchOutline,
  dragCorner,
  dragFeature,
  findSelectionAt,
  GRID_SETTINGS,
  joinStrokes,
  normalizeOrigin,
  type PlateGeometry,
  recognizeStroke,
  type Stroke,
} from '@/lib/plates';
import { useAddFeature } from './useAddFeature';
import type { CameraControls } from './useCamera';
import type { PlateEditor } from './usePlateEditor';

type MovePart = (geometry: PlateGeometry, offset: Vector) => PlateGeometry;
type Drag = { kind: 'stroke'; stroke: Stroke } | { kind: 'move'; movePart: MovePart; offset: Vector };

export type Sketching = {
  /** The stroke under the finger. */
  activeStroke: Stroke;
  /** An unclosed stroke, which the next one can continue. */
  openStroke: Stroke;
  discardOpenStroke: () => void;
  /** A drag starts where the finger landed, not where it was recognised as a drag. */
  recordTouchDown: (at: CanvasPoint) => void;
  startDrag: () => void;
  updateDrag: (at: CanvasPoint) => void;
  endDrag: (outcome: 'completed' | 'cancelled') => void;
};

const DRAG_MERGE_KEY = 'drag';

/** One finger in Draw: it drags a corner or the selected feature, and elsewhere it draws. */
export function useSketching(editor: PlateEditor, camera: CameraControls, gridMm: number): Sketching {
  const { translate } = useLocale();
  const { units } = useSettings();
  const { showToast } = useToast();
  const addFeature = useAddFeature(editor);
  // Touch events can arrive faster than renders.
  const drag = useRef<Drag | null>(null);
  const touchDown = useRef(ORIGIN);
  const [activeStroke, setActiveStroke] = useState<Stroke>([]);
  const [openStroke, setOpenStroke] = useState<Stroke>([]);
  const { pxPerMm, toModel } = camera.viewport;

  const findMovablePart = (start: Point): MovePart | undefined => {
    const { layout, selection } = editor;
    if (!layout) return undefined;
    const { part, cornerIndex } = findSelectionAt(layout, start, pxPerMm, selection?.part) ?? {};
    if (part !== undefined && cornerIndex !== undefined) {
      return (geometry, offset) => dragCorner(geometry, part, cornerIndex, offset, gridMm);
    }
    const featureIndex = selection?.part;
    if (typeof featureIndex !== 'number' || !canDragFeatureFrom(layout, featureIndex, start, pxPerMm)) return undefined;
    return (geometry, offset) => dragFeature(geometry, featureIndex, offset, gridMm);
  };

  const commitStroke = (stroke: Stroke): void => {
    const joined = joinStrokes(openStroke, stroke, pxPerMm);
    const shape = recognizeStroke(joined, gridMm, pxPerMm);
    setOpenStroke(shape.kind === 'open' ? joined : []);
    if (shape.kind === 'open') return;
    if (shape.kind === 'unrecognized') {
      showToast({ message: translate('plates.strokeUnrecognized') });
    } else if (editor.isBlank) {
      const outline = createSketchOutline(shape, gridMm);
      editor.editDraft((draft) => ({ ...draft, geometry: { ...draft.geometry, outline }, isSketch: true }));
      camera.fitView();
    } else {
      addFeature(createSketchFeature(shape, GRID_SETTINGS[units].sizeStepMm), 'drawn');
    }
  };

  const recordTouchDown = (at: CanvasPoint): void => {
    touchDown.current = toModel(at);
  };

  const startDrag = (): void => {
    const start = touchDown.current;
    // While a field is invalid, the drawing shows an older geometry than the draft.
    const movePart = editor.isLayoutCurrent ? findMovablePart(start) : undefined;
    drag.current = movePart ? { kind: 'move', movePart, offset: ORIGIN } : { kind: 'stroke', stroke: [start] };
    camera.setFrozen(true);
    // The drag supersedes a typed edge length.
    if (editor.selection?.edgeIndex !== undefined) editor.setSelection(null);
  };

  const updateDrag = (at: CanvasPoint): void => {
    const current = drag.current;
    if (current?.kind === 'move') {
      const offset = getVector(touchDown.current, toModel(at));
      current.offset = offset;
      editor.editGeometry((geometry) => current.movePart(geometry, offset), DRAG_MERGE_KEY);
    } else if (current) {
      current.stroke = [...current.stroke, toModel(at)];
      setActiveStroke(current.stroke);
    }
  };

  const endDrag: Sketching['endDrag'] = (outcome) => {
    const ended = drag.current;
    if (!ended) return;
    drag.current = null;
    camera.setFrozen(false);
    if (ended.kind === 'stroke') {
      setActiveStroke([]);
      if (outcome === 'completed') commitStroke(ended.stroke);
      return;
    }
    if (outcome === 'cancelled') editor.cancelEdit(DRAG_MERGE_KEY);
    else editor.editGeometry((geometry) => normalizeOrigin(ended.movePart(geometry, ended.offset)), DRAG_MERGE_KEY);
    editor.finishEdit();
  };

  return {
    activeStroke,
    openStroke,
    discardOpenStroke: () => setOpenStroke([]),
    recordTouchDown,
    startDrag,
    updateDrag,
    endDrag,
  };
}
