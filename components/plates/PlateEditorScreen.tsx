import { Stack } from 'expo-router';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import Ruler from 'lucide-react-native/icons/ruler';
import { type ReactElement, useState } from 'react';
import { useLocale } from '@/contexts/SettingsContext';
import { usePlateActions } from '@/hooks/plates/usePlateActions';
import { usePlateEditor } from '@/hooks/plates/usePlateEditor';
import { useSheet } from '@/hooks/useSheet';
import {
  createDraft,
  createTemplate,
  formatPlateSize,
  GRID_SETTINGS,
  type PlateDraft,
  type SavedPlate,
  type TemplateId,
} from '@/lib/plates';
import { Button, IconButton, Row, Screen, useLeaveGuard } from '../ui';
import { PlateCanvas } from './canvas/PlateCanvas';
import { EditorLayout } from './EditorLayout';
import { OutlineControls, OverviewForm, SketchControls } from './forms/OverviewForm';
import { SelectionForm } from './forms/SelectionForm';
import { PlateReadout } from './PlateReadout';
import { PlateSheet, type PlateSheetKind } from './PlateSheet';

export type EditorMode = 'sizes' | 'sketch';
type PlateEditorScreenProps = { initialMode: EditorMode; initialDraft: PlateDraft; openedPlate: SavedPlate | null };

const NO_BACK_GESTURE = { gestureEnabled: false };

/** Plate → DXF and Draw are two modes of one editor, so a plate and its undo history pass between them. */
export function PlateEditorScreen({ initialMode, initialDraft, openedPlate }: PlateEditorScreenProps): ReactElement {
  const { translate, formatter } = useLocale();
  const [mode, setMode] = useState(initialMode);
  const [gridMm, setGridMm] = useState(GRID_SETTINGS[formatter.units].defaultMm);
  const sheet = useSheet<PlateSheetKind>();
  const editor = usePlateEditor(initialDraft);
  const { draft, calculation, selection, isBlank } = editor;
  const actions = usePlateActions(draft, openedPlate, sheet.close);
  useLeaveGuard(actions.hasUnsavedChanges);

  const isSketching = mode === 'sketch' || isBlank;
  const result = calculation.ok ? calculation.result : undefined;
  const size = result && formatPlateSize({ measures: result, geometry: draft.geometry }, formatter);
  const changeMode = (nextMode: EditorMode): void => {
    editor.setSelection(null);
    setMode(nextMode);
  };
  const applyTemplate = (templateId: TemplateId): void => {
    editor.editDraft(({ gradeCode }) => createDraft(createTemplate(templateId, formatter.units), gradeCode));
    actions.suggestName(translate(`plateTemplate.${templateId}`));
  };

  const overview = (
    <OverviewForm editor={editor}>
      {isSketching ? (
        <SketchControls
          editor={editor}
          gridMm={gridMm}
          onGridChange={setGridMm}
          onOpenSizes={() => changeMode('sizes')}
        />
      ) : (
        <OutlineControls
          editor={editor}
          onTemplate={actions.savedPlate || initialMode === 'sketch' ? undefined : applyTemplate}
        />
      )}
    </OverviewForm>
  );
  const footer = (
    <Row>
      <Button label={translate('common.save')} isDisabled={!result} onPress={() => sheet.open('save')} />
      <Button
        variant="primary"
        label={translate('plates.export')}
        isDisabled={!result}
        onPress={() => sheet.open('export')}
      />
    </Row>
  );

  return (
    <Screen
      isWide
      layout="fill"
      title={actions.savedPlate?.name ?? translate(isSketching ? 'plates.drawTitle' : 'plates.sizesTitle')}
      subtitle={
        result
          ? `${size} · ${formatter.formatQuantity(result.massKg, 'kg')}`
          : translate(isBlank ? 'plates.nothingDrawn' : 'plates.exportBlocked')
      }
      actions={
        isSketching ? (
          <IconButton
            icon={Ruler}
            label={translate('plates.sizesTitle')}
            isDisabled={isBlank}
            onPress={() => changeMode('sizes')}
          />
        ) : (
          <IconButton icon={PencilLine} label={translate('plates.drawTitle')} onPress={() => changeMode('sketch')} />
        )
      }
      footer={isBlank ? null : footer}
    >
      {/* On iOS, a stroke to the right would otherwise start the swipe back. */}
      <Stack.Screen options={NO_BACK_GESTURE} />
      <EditorLayout
        isSketching={isSketching}
        renderCanvas={(isCompact) => (
          <PlateCanvas editor={editor} isSketching={isSketching} gridMm={gridMm} isCompact={isCompact} />
        )}
        hasSelection={selection !== null}
        readout={isBlank ? null : <PlateReadout result={result} />}
        formKey={JSON.stringify([mode, selection])}
        form={selection ? <SelectionForm editor={editor} selection={selection} /> : overview}
      />
      {sheet.subject ? (
        <PlateSheet
          key={sheet.openCount}
          kind={sheet.subject}
          summary={`${size} · ${draft.gradeCode}`}
          warnings={editor.warnings}
          actions={actions}
          isOpen={sheet.isOpen}
          onClose={sheet.close}
        />
      ) : null}
    </Screen>
  );
}
