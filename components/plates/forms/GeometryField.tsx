import type { ReactElement } from 'react';
import { useLocale } from '@/contexts/SettingsContext';
import type { PlateEditor } from '@/hooks/plates/usePlateEditor';
import { formatIssue } from '@/lib/calc/formatWorking';
import { getFieldUnit, type PlateGeometry } from '@/lib/plates';
import { AngleField, CountField, LengthField, type NumericFieldProps } from '../../ui';

type GeometryFieldProps = {
  editor: PlateEditor;
  /** The value's path in the geometry, such as "features.2.xMm". Its suffix selects the kind of field. */
  path: string;
  label: string;
  value: number;
  setValue: (geometry: PlateGeometry, value: number) => PlateGeometry;
};

/** Edits one number of the plate, shows its issue and emphasises its dimension while in focus. */
export function GeometryField({ editor, path, label, value, setValue }: GeometryFieldProps): ReactElement {
  const { translate, formatter } = useLocale();
  const issue = editor.issues.find(({ field }) => field === path);
  const fieldProps: NumericFieldProps = {
    label,
    value,
    emptyValue: Number.NaN,
    error: issue && formatIssue(issue, formatter, translate),
    onChange: (nextValue) => editor.editGeometry((geometry) => setValue(geometry, nextValue ?? Number.NaN), path),
    onFocus: () => editor.setActivePath(path),
    onBlur: () => {
      editor.setActivePath(undefined);
      editor.finishEdit();
    },
  };
  switch (getFieldUnit(path)) {
    case 'deg':
      return <AngleField {...fieldProps} isSigned />;
    case 'count':
      return <CountField {...fieldProps} />;
    case 'mm':
      return <LengthField {...fieldProps} kind="size" />;
  }
}
