import Copy from 'lucide-react-native/icons/copy';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLocale } from '@/contexts/SettingsContext';
import { useAddFeature } from '@/hooks/plates/useAddFeature';
import type { PlateEditor } from '@/hooks/plates/usePlateEditor';
import type { Translate } from '@/lib/i18n';
import {
  formatPartName,
  getIssuePart,
  moveToFreePosition,
  type PlateGeometry,
  removeFeature,
  type Selection,
} from '@/lib/plates';
import { IssueList } from '../../calculation/IssueList';
import { Button, Column, Row, SPACE, Text } from '../../ui';
import { OutlineFields } from './OutlineFields';
import { PartFields } from './PartFields';
import { CornerFields, EdgeFields } from './PolygonFields';

type SelectionProps = { editor: PlateEditor; selection: Selection };

function FeatureFields({ editor, featureIndex }: { editor: PlateEditor; featureIndex: number }): ReactNode {
  const { translate, formatter } = useLocale();
  const addFeature = useAddFeature(editor);
  const { layout, draft, warnings } = editor;
  const feature = draft.geometry.features[featureIndex];
  if (!feature || !layout) return null;
  const deleteFeature = (): void => {
    editor.setSelection(null);
    editor.editDraft((current) => removeFeature(current, featureIndex));
  };
  return (
    <>
      <PartFields editor={editor} part={featureIndex} />
      <Text variant="caption" color="textMuted">
        {translate(`plateHint.${feature.type}`)}
      </Text>
      <IssueList tone="warning" issues={warnings.filter((warning) => getIssuePart(warning) === featureIndex)} />
      <Row>
        <Button
          icon={Copy}
          label={translate('common.duplicate')}
          onPress={() => addFeature(moveToFreePosition(feature, layout, formatter.units), 'form')}
        />
        <Button variant="danger" icon={Trash} label={translate('common.delete')} onPress={deleteFeature} />
      </Row>
    </>
  );
}

function SelectionFields({ editor, selection: { part, edgeIndex, cornerIndex } }: SelectionProps): ReactElement {
  if (edgeIndex !== undefined) return <EdgeFields editor={editor} part={part} edgeIndex={edgeIndex} />;
  if (cornerIndex !== undefined) return <CornerFields editor={editor} part={part} cornerIndex={cornerIndex} />;
  return part === 'outline' ? <OutlineFields editor={editor} /> : <FeatureFields editor={editor} featureIndex={part} />;
}

function formatTitle(
  { part, edgeIndex, cornerIndex }: Selection,
  geometry: PlateGeometry,
  translate: Translate,
): string {
  if (edgeIndex !== undefined) return translate('plates.edge', { number: edgeIndex + 1 });
  if (cornerIndex !== undefined) return translate('plates.corner', { number: cornerIndex + 1 });
  return formatPartName(geometry, part, translate);
}

/** The form of whatever is selected in the drawing. */
export function SelectionForm({ editor, selection }: SelectionProps): ReactElement {
  const { translate } = useLocale();
  return (
    <Column gap="md">
      <View style={styles.header}>
        <Text role="heading" variant="heading" style={styles.title}>
          {formatTitle(selection, editor.draft.geometry, translate)}
        </Text>
        <Button label={translate('common.done')} onPress={() => editor.setSelection(null)} />
      </View>
      <SelectionFields editor={editor} selection={selection} />
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm, marginVertical: -SPACE.sm },
  title: { flex: 1 },
});
