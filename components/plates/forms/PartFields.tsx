import type { ReactNode } from 'react';
import { useLocale } from '@/contexts/SettingsContext';
import type { PlateEditor } from '@/hooks/plates/usePlateEditor';
import type { MessageKey } from '@/lib/i18n';
import {
  type Feature,
  findPart,
  getPartPath,
  isHorizontalSide,
  type NumericField,
  type Outline,
  type Part,
  SIDES,
  updatePart,
} from '@/lib/plates';
import { Row, Segmented } from '../../ui';
import { GeometryField } from './GeometryField';
import { CornerList } from './PolygonFields';

/** A part shows those of these fields that it has. Related fields are adjacent, so that they share a row. */
const FIELD_ORDER: NumericField[] = [
  'xMm',
  'yMm',
  'insetXMm',
  'insetYMm',
  'columnCount',
  'rowCount',
  'pitchXMm',
  'pitchYMm',
  'overallLengthMm',
  'widthMm',
  'heightMm',
  'depthMm',
  'offsetMm',
  'diameterMm',
  'holeCount',
  'circleDiameterMm',
  'legWidthMm',
  'footHeightMm',
  'toeMm',
  'chamferMm',
  'cornerRadiusMm',
  'insideRadiusMm',
  'angleDeg',
  'startAngleDeg',
];

function getFieldLabel(field: NumericField, shape: Outline | Feature): MessageKey {
  if (field === 'offsetMm' && 'side' in shape && !isHorizontalSide(shape.side)) return 'plates.offsetFromBottom';
  if (field === 'diameterMm' && 'circleDiameterMm' in shape) return 'plates.holeDiameter';
  return `plateField.${field}`;
}

/** The fields of the outline or of one feature. */
export function PartFields({ editor, part }: { editor: PlateEditor; part: Part }): ReactNode {
  const { translate } = useLocale();
  const shape = findPart(editor.draft.geometry, part);
  if (!shape) return null;
  if ('pointsMm' in shape) return <CornerList editor={editor} part={part} />;
  const values: Partial<Record<NumericField, number>> = shape;
  return (
    <>
      {'side' in shape ? (
        <Segmented
          label={translate('plates.side')}
          options={SIDES.map((side) => ({ value: side, label: translate(`plateSide.${side}`) }))}
          value={shape.side}
          onChange={(side) => editor.editGeometry((geometry) => updatePart(geometry, part, { side }))}
        />
      ) : null}
      <Row>
        {FIELD_ORDER.map((field) =>
          values[field] === undefined ? null : (
            <GeometryField
              key={field}
              editor={editor}
              path={`${getPartPath(part)}.${field}`}
              label={translate(getFieldLabel(field, shape))}
              value={values[field]}
              setValue={(geometry, value) => updatePart(geometry, part, { [field]: value })}
            />
          ),
        )}
      </Row>
    </>
  );
}
