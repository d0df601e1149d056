import { useLocale } from '@/contexts/SettingsContext';
import type { MessageKey } from '@/lib/i18n';

type TranslateOptions = <Value extends string>(
  values: readonly Value[],
  getLabelKey: (value: Value) => MessageKey,
) => { value: Value; label: string }[];

export function useTranslatedOptions(): TranslateOptions {
  const { translate } = useLocale();
  return (values, getLabelKey) => values.map((value) => ({ value, label: translate(getLabelKey(value)) }));
}
