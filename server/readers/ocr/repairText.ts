import { readHeaderCell } from '../../../lib/lists/tables/header';
import { classifyNameWord } from '../../../lib/profiles';

/** Misreads that leave no doubt, applied in order. */
const REPAIRS: [RegExp, string][] = [
  // Table rules.
  [/[|_]+/g, ' '],
  // Grades: "5355]2", "S275JOH", "HEB160S235JR".
  [/[S5$] ?(235|275|355) ?[J\]] ?1?([R02O])/g, ' S$1J$2'],
  [/S(235|275|355)[13]?([R02O]H?)\b/g, ' S$1J$2'],
  [/(?<=\d)S(235|275|355)\b/g, ' S$1'],
  [/(?<=S\d{3}J)O/g, '0'],
  [/(?<=S\d{3}J[R02]) H\b/g, 'H'],
  [/(?<=\d)(A(?:36|53|500|572|992))(?!\d)/g, ' $1'],
  // Spaces inside a number or a size: "70x 70 x3 ,6".
  [/(?<=\p{L} ?[\d.,]+x) (?=\d{1,3}(?!\d))|(?<=\d) (?=x\d)/giu, ''],
  [/(?<=\d) (?=[.,]\d)/g, ''],
  // The diameter sign: "Rond 012".
  [/(?<=[A-Za-z]{2} ?)[0OQ](?=[1-9])/g, ' Ø'],
  // Feet and inches: 1'-11 7/8°, 28-10" and 28'-111/8".
  [/(?<='-\d\d?|\d\/(?:[248]|16))°/g, '"'],
  [/(?<![\dx/-])(\d\d?)-(?=\d\d?(?: \d\d?\/\d\d?)?")/gi, "$1'-"],
  [/(?<=' ?-? ?(?:\d|1[01]))(?=[1357]\/[248](?!\d))/g, ' '],
  // "4 off".
  [/(?<=\d) ?[0o]ff?$/gi, ' off'],
  // The spaces around dashes in "IPE 200 - 6000 - 3 pcs".
  [/(?<=[a-z].*\d) ?- ?(\d{3,}(?: ?mm)?|\d\d?'[-\d/ ]+") ?- ?(?=\d)/gi, ' - $1 - '],
  // The spaces in "2x W14X30 L=2000" and "8 st L50x5".
  [/^\d+(?:x(?=[A-Za-z])| ?(?:st|Stk|pcs|uds|off)(?=[A-Z]))/g, '$& '],
  [/(?<=\S)(?=L=)/g, ' '],
];

/** What the model returns, and what may have been printed. It knows few accents: ü arrives as i, and ó as 6. */
const LETTER_CONFUSIONS: [string, string][] = [
  ['0', 'o'],
  ['0', 'q'],
  ['o', 'q'],
  ['6', 'o'],
  ['1', 'i'],
  ['1', 'l'],
  ['5', 's'],
  ['l', 'i'],
  ['i', 'l'],
  ['i', 'u'],
  ['ii', 'u'],
  ['rn', 'm'],
  ['r', 't'],
  ['v', 'y'],
  ['j', 'ij'],
  ['ji', 'ij'],
];

/** Returns the first known word that differs from `word` by at most one confusion, or else `word`. */
function correctWord(word: string, isKnown: (word: string) => boolean): string {
  const candidates = LETTER_CONFUSIONS.flatMap(([misread, printed]) =>
    Array.from(word.matchAll(new RegExp(misread, 'gi')), ({ index }) => {
      const replacement = /[a-z]{2}/.test(word) ? printed : printed.toUpperCase();
      return word.slice(0, index) + replacement + word.slice(index + misread.length);
    }),
  );
  return [word, ...candidates].find((candidate) => !/\d/.test(candidate) && isKnown(candidate)) ?? word;
}

export function repairHeaderText(text: string): string {
  return text.replace(/[\p{L}\d]{3,}/gu, (word) =>
    correctWord(word, (candidate) => readHeaderCell(candidate).role !== null),
  );
}

export function repairValueText(text: string): string {
  return REPAIRS.reduce((repaired, [pattern, replacement]) => repaired.replace(pattern, replacement), text)
    .replace(/\bR0\b|\b[15][A-Z]{2}(?!\p{L})|\p{L}+[01]\p{L}{2,}|\p{L}{3,}/gu, (word) =>
      correctWord(word, (candidate) => classifyNameWord(candidate) !== 'unknown'),
    )
    .replace(/\s+/g, ' ')
    .trim();
}
