import { getTranslator, type Language, type Translate } from '../../i18n';
import { createFormatter, type Formatter, type UnitSystem } from '../../units';

export type DocumentLocale = { translate: Translate; formatter: Formatter };

export function createDocumentLocale({ language, units }: { language: Language; units: UnitSystem }): DocumentLocale {
  return { translate: getTranslator(language), formatter: createFormatter(language, units) };
}
