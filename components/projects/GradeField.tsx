import type { ReactElement } from 'react';
import { useLocale } from '@/contexts/SettingsContext';
import { type Grade, GRADES, type Sizing } from '@/lib/profiles';
import { SelectField } from '../ui';

type GradeFieldProps = { grades?: Grade[]; sizing: Sizing; value: string; onChange: (gradeCode: string) => void };

/** Offers `grades` and the current `value`, those of `sizing` first. */
export function GradeField({ grades = GRADES, sizing, value, onChange }: GradeFieldProps): ReactElement {
  const { translate } = useLocale();
  const offeredGrades = GRADES.filter((grade) => grade.code === value || grades.includes(grade));
  const sortedGrades = [
    ...offeredGrades.filter((grade) => grade.sizing === sizing),
    ...offeredGrades.filter((grade) => grade.sizing !== sizing),
  ];
  const options = sortedGrades.map(({ code, material, aliases }) => ({
    value: code,
    label: code,
    description: [translate(`material.${material}`), ...aliases.slice(0, 1)].join(' · '),
  }));
  return <SelectField label={translate('common.grade')} options={options} value={value} onChange={onChange} />;
}
