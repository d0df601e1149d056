// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';
import { createInstance } from 'i18next';
import type { Language, Messages } from './languages';
import { MESSAGES } from './messages';

type Catalogue = typeof MESSAGES;
type WithoutPluralSuffix<Key> = Key extends `${infer Stem}_${'one' | 'other'}` ? Stem : Key;

export type MessageKey = {
  [Group in keyof Catalogue]: `${Group}.${WithoutPluralSuffix<keyof Catalogue[Group]> & string}`;
}[keyof Catalogue];
/** `count` selects the plural form. */
export type MessageValues = Record<string, string | number>;
export type Translate = (key: MessageKey, values?: MessageValues) => string;

const translators = new Map<Language, Translate>();

function collectTexts(language: Language): Record<string, string> {
  const texts: Record<string, string> = {};
  for (const [group, messages] of Object.entries<Messages>(MESSAGES)) {
    for (const [key, translations] of Object.entries(messages)) {
      texts[`${group}.${key}`] = translations[language];
      // French and Spanish have a third plural form for millions, which falls back to the bare key.
      if (key.endsWith('_other')) texts[`${group}.${key.replace(/_other$/, '')}`] = translations[language];
    }
  }
  return texts;
}

function createTranslator(language: Language): Translate {
  const i18next = createInstance();
  void i18next.init({
    lng: language,
    resources: { [language]: { translation: collectTexts(language) } },
    initAsync: false,
    keySeparator: false,
    // The result is plain text; whoever writes HTML escapes it.
    interpolation: { escapeValue: false },
  });
  return (key, values) => i18next.t(key, { count: values?.count as number | undefined, replace: values });
}

/** There is no global language: a quote is written in the supplier's while the app shows the user's. */
export function getTranslator(language: Language): Translate {
  const translate = translators.get(language) ?? createTranslator(language);
  translators.set(language, translate);
  return translate;
}
