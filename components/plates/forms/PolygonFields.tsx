import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLocale } from '@/contexts/SettingsContext';
import type { PlateEditor } from '@/hooks/plates/usePlateEditor';
import { getCyclicItem, TOLERANCE_MM } from '@/lib/geometry';
import {
  getEdgePath,
  getPartPath,
  getPolygonCorners,
  GRID_SETTINGS,
  insertCorner,
  isFirstSketchSize,
  measureEdgeLengthMm,
  type Part,
  PLATE_LIMITS,
  removeCorner,
  setEdgeLength,
  setPolygonCorners,
} from '@/lib/plates';
import { Button, IconButton, LengthField, SPACE } from '../../ui';
import { GeometryField } from './GeometryField';

type PolygonProps = { editor: PlateEditor; part: Part };

const AXES = [
  { key: 'xMm', label: 'X' },
  { key: 'yMm', label: 'Y' },
] as const;

export function CornerFields({ editor, part, cornerIndex }: PolygonProps & { cornerIndex: number }): ReactElement {
  const { translate } = useLocale();
  const corners = getPolygonCorners(editor.draft.geometry, part);
  const deleteCorner = (): void => {
    editor.editDraft((draft) => removeCorner(draft, part, cornerIndex));
    if (editor.selection?.cornerIndex !== undefined) editor.setSelection(null);
  };
  return (
    <View style={styles.corner}>
      {AXES.map(({ key, label }, axisIndex) => (
        <View key={key} style={styles.coordinate}>
          <GeometryField
            editor={editor}
            path={`${getPartPath(part)}.pointsMm.${cornerIndex}.${axisIndex}`}
            label={`${label}${cornerIndex + 1}`}
            value={getCyclicItem(corners, cornerIndex)[key]}
            setValue={(geometry, value) =>
              setPolygonCorners(
                geometry,
                part,
                corners.map((corner, index) => (index === cornerIndex ? { ...corner, [key]: value } : corner)),
              )
            }
          />
        </View>
      ))}
      <View style={styles.deleteButton}>
        <IconButton
          icon={Trash}
          color="textMuted"
          label={translate('common.deleteNamed', { name: translate('plates.corner', { number: cornerIndex + 1 }) })}
          isDisabled={corners.length <= PLATE_LIMITS.minCornerCount}
          onPress={deleteCorner}
        />
      </View>
    </View>
  );
}

function AddCornerButton({ editor, part, edgeIndex }: PolygonProps & { edgeIndex: number }): ReactElement {
  const { translate } = useLocale();
  const isFull = getPolygonCorners(editor.draft.geometry, part).length >= PLATE_LIMITS.maxCornerCount;
  const addCorner = (): void => {
    editor.editDraft((draft) => insertCorner(draft, { part, edgeIndex }));
    if (editor.selection?.edgeIndex !== undefined) editor.setSelection({ part, cornerIndex: edgeIndex + 1 });
  };
  const label = isFull
    ? translate('plateIssue.cornerCount', { max: PLATE_LIMITS.maxCornerCount })
    : translate('plates.addCorner');
  return <Button icon={Plus} label={label} isDisabled={isFull} onPress={addCorner} />;
}

export function CornerList({ editor, part }: PolygonProps): ReactElement {
  const corners = getPolygonCorners(editor.draft.geometry, part);
  return (
    <>
      {corners.map((_, index) => (
        <CornerFields key={index} editor={editor} part={part} cornerIndex={index} />
      ))}
      <AddCornerButton editor={editor} part={part} edgeIndex={corners.length - 1} />
    </>
  );
}

export function EdgeFields({ editor, part, edgeIndex }: PolygonProps & { edgeIndex: number }): ReactElement {
  const { translate, formatter } = useLocale();
  const edge = { part, edgeIndex };
  // Every keystroke applies to the draft as it was when the edge was selected.
  const [baseDraft] = useState(editor.draft);
  const [typedMm, setTypedMm] = useState<number | null>(() => measureEdgeLengthMm(baseDraft.geometry, edge));
  const isApplied =
    typedMm === null || Math.abs(typedMm - measureEdgeLengthMm(editor.draft.geometry, edge)) <= TOLERANCE_MM;
  const changeLength = (lengthMm: number | null): void => {
    setTypedMm(lengthMm);
    const { sizeStepMm } = GRID_SETTINGS[formatter.units];
    editor.editDraft(
      () => setEdgeLength(baseDraft, edge, lengthMm ?? Number.NaN, sizeStepMm),
      getEdgePath(part, edgeIndex),
    );
  };
  return (
    <>
      <LengthField
        kind="size"
        autoFocus
        label={translate('plates.edgeLength')}
        value={typedMm}
        onChange={changeLength}
        onSubmit={() => isApplied && editor.setSelection(null)}
        hint={isFirstSketchSize(baseDraft, edge) ? translate('plates.firstSizeHint') : undefined}
        error={isApplied ? undefined : translate('plates.edgeDoesNotFit')}
      />
      <AddCornerButton editor={editor} part={part} edgeIndex={edgeIndex} />
    </>
  );
}

const styles = StyleSheet.create({
  corner: { flexDirection: 'row', gap: SPACE.sm },
  coordinate: { flex: 1 },
  deleteButton: { alignSelf: 'flex-end' },
});
