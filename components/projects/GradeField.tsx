import type { ReactElement } from 'react';
import { useLocale } from '@/contexts/SettingsContext';
import { GRADES, type Sizing } from '@/lib/profiles';
import { SelectField } from '../ui';

type GradeFieldProps = { sizing: Sizing; value: string; onChange: (gradeCode: string) => void };

/** Offers every grade, those of `sizing` first. */
export function GradeField({ sizing, value, onChange }: GradeFieldProps): ReactElement {
  const { translate } = useLocale();
  const grades = [
    ...GRADES.filter((grade) => grade.sizing === sizing),
    ...GRADES.filter((grade) => grade.sizing !== sizing),
  ];
  const options = grades.map(({ code, material, aliases }) => ({
    value: code,
    label: code,
    description: [translate(`material.${material}`), ...aliases.slice(0, 1)].join(' · '),
  }));
  return <SelectField label={translate('common.grade')} options={options} value={value} onChange={onChange} />;
}
