import type { ReactElement } from 'react';
import { useLocale } from '@/contexts/SettingsContext';
import { type Language, LANGUAGE_NAMES, LANGUAGES } from '@/lib/i18n';
import { type ChoiceProps, SelectField } from '../ui';

const LANGUAGE_OPTIONS = LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }));

export function LanguageField({ value, onChange }: Pick<ChoiceProps<Language>, 'value' | 'onChange'>): ReactElement {
  const { translate } = useLocale();
  return (
    <SelectField label={translate('settings.language')} options={LANGUAGE_OPTIONS} value={value} onChange={onChange} />
  );
}
