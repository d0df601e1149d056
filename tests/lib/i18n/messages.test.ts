import { getTranslator, LANGUAGES } from '@/lib/i18n';
import { MESSAGES } from '@/lib/i18n/messages';

const ENTRIES = Object.entries(MESSAGES).flatMap(([group, messages]) =>
  Object.entries(messages).map(([name, texts]) => ({ key: `${group}.${name}`, texts })),
);

function listPlaceholders(text) {
  return [...new Set(text.match(/\{\{\w+\}\}/g))].sort().join();
}

test.each(LANGUAGES)('every %s message has the placeholders of the English one', (language) => {
  const mismatches = ENTRIES.filter(
    ({ texts }) => !texts[language] || listPlaceholders(texts[language]) !== listPlaceholders(texts.en),
  );
  expect(mismatches.map(({ key }) => key)).toEqual([]);
});

test.each([
  ['en', 0, '0 pieces'],
  ['en', 1, '1 piece'],
  ['fr', 0, '0 pièce'],
  ['fr', 1_000_000, '1000000 pièces'],
])('%s pluralises %d', (language, count, expected) => {
  expect(getTranslator(language)('common.pieces', { count })).toBe(expected);
});

test("a user's text is inserted as typed", () => {
  const name = '<b>Müller & Söhne</b> {{name}} $t(common.add) $&';
  expect(getTranslator('en')('common.deleteNamed', { name })).toBe(`Delete ${name}`);
});
