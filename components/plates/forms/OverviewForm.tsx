import Eraser from 'lucide-react-native/icons/eraser';
import Ruler from 'lucide-react-native/icons/ruler';
import type { ReactElement, ReactNode } from 'react';
import { useLocale, useSettings } from '@/contexts/SettingsContext';
import type { PlateEditor } from '@/hooks/plates/usePlateEditor';
import {
  createBlankGeometry,
  createDraft,
  formatDimension,
  GRID_SETTINGS,
  TEMPLATE_IDS,
  type TemplateId,
} from '@/lib/plates';
import { PLATE_GRADES } from '@/lib/profiles';
import { ReportProblemButton } from '../../calculation/ReportProblemButton';
import { WorkingPanel } from '../../calculation/WorkingPanel';
import { GradeField } from '../../projects/GradeField';
import { Button, Chip, ChipRow, Row, Section, Segmented, Text } from '../../ui';
import { FeatureList } from './FeatureList';
import { GeometryField } from './GeometryField';
import { OutlineFields } from './OutlineFields';

/** The top of the overview in Plate → DXF. Without `onTemplate` it offers no templates. */
export function OutlineControls({
  editor,
  onTemplate,
}: {
  editor: PlateEditor;
  onTemplate?: (templateId: TemplateId) => void;
}): ReactElement {
  const { translate } = useLocale();
  const shapeName = translate(`plateShape.${editor.draft.geometry.outline.shape}`);
  return (
    <>
      {onTemplate ? (
        <Section title={translate('plates.startFrom')}>
          <ChipRow>
            {TEMPLATE_IDS.map((templateId) => (
              <Chip
                key={templateId}
                text={translate(`plateTemplate.${templateId}`)}
                onPress={() => onTemplate(templateId)}
              />
            ))}
          </ChipRow>
        </Section>
      ) : null}
      <Section title={`${translate('plates.outline')} · ${shapeName}`}>
        <OutlineFields editor={editor} />
      </Section>
    </>
  );
}

type SketchControlsProps = {
  editor: PlateEditor;
  gridMm: number;
  onGridChange: (gridMm: number) => void;
  onOpenSizes: () => void;
};

/** The top of the overview in Draw. */
export function SketchControls({ editor, gridMm, onGridChange, onOpenSizes }: SketchControlsProps): ReactElement {
  const { translate, formatter } = useLocale();
  const clearDrawing = (): void =>
    editor.editDraft(({ geometry, gradeCode }) => createDraft(createBlankGeometry(geometry.thicknessMm), gradeCode));
  return (
    <>
      <Text color="textMuted">{translate(editor.isBlank ? 'plates.blankHint' : 'plates.sketchHint')}</Text>
      <Segmented
        label={translate('plates.grid', { unit: formatter.getUnitSymbol('mm') })}
        options={GRID_SETTINGS[formatter.units].optionsMm.map((value) => ({
          value,
          label: formatDimension(value, formatter),
        }))}
        value={gridMm}
        onChange={onGridChange}
      />
      {editor.isBlank ? null : (
        <Row minCellWidth={160}>
          <Button icon={Eraser} label={translate('plates.clear')} onPress={clearDrawing} />
          <Button icon={Ruler} label={translate('plates.openSizes')} onPress={onOpenSizes} />
        </Row>
      )}
    </>
  );
}

/** The whole plate, shown while nothing is selected. `children` are the controls of the current mode. */
export function OverviewForm({ editor, children }: { editor: PlateEditor; children: ReactNode }): ReactElement {
  const { translate } = useLocale();
  const { sizing } = useSettings();
  const {
    calculation,
    draft: { geometry, gradeCode },
  } = editor;
  return (
    <>
      {children}
      {editor.isBlank ? null : (
        <>
          <Row>
            <GeometryField
              editor={editor}
              path="thicknessMm"
              label={translate('plateField.thicknessMm')}
              value={geometry.thicknessMm}
              setValue={(current, thicknessMm) => ({ ...current, thicknessMm })}
            />
            <GradeField
              grades={PLATE_GRADES}
              sizing={sizing}
              value={gradeCode}
              onChange={(code) => editor.editDraft((draft) => ({ ...draft, gradeCode: code }))}
            />
          </Row>
          <FeatureList editor={editor} />
        </>
      )}
      {calculation.ok ? <WorkingPanel solution={calculation} /> : null}
      <ReportProblemButton
        topic="Plate"
        inputs={{ gradeCode, ...geometry }}
        result={calculation.ok ? calculation.result : calculation.issues}
      />
    </>
  );
}
