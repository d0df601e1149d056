import type { NameWordKind } from '../../profiles';
import { METRIC_UNIT_WORDS } from '../../units';
import type { NameReader } from '../nameReader';
import { PIECE_WORDS } from '../values';

/** `quantity` and `length` are labelled as such. A `measure` has a unit, and can be a size or a length. */
export type TokenKind = 'quantity' | 'length' | 'measure' | 'number' | 'times' | 'angles' | 'ignored' | NameWordKind;
/** `value` is the text without its label. `start` and `end` are offsets in the note. */
export type Token = { kind: TokenKind; value: string; start: number; end: number };

const LETTER = 'a-zß-öø-ÿ';
const WORD_END = `(?![${LETTER}])`;
const DECIMAL = String.raw`(?:\d+(?:[.,]\d+)*|\.\d+)`;
const FRACTION = String.raw`(?:\d{1,3}[ -])?(?:1/2|[13]/4|[1357]/8|1?[13579]/16|[1-3]?[13579]/32)(?![\d/])`;
const NUMBER = `(?:${FRACTION}|${DECIMAL})`;
const INCH_UNIT = `(?:"|in(?:ch(?:es)?)?${WORD_END})`;
const FOOT_UNIT = `(?:'|(?:ft|feet|foot)${WORD_END})`;
const METRIC_UNIT = String.raw`(?:mm(?=x)|m\d{2,3}|(?:${METRIC_UNIT_WORDS.source})${WORD_END})`;
const INCHES_AFTER_FEET = `(?:[ -]*${NUMBER} ?${INCH_UNIT}|-?${NUMBER}| ${FRACTION})`;
const UNIT = ` ?(?:${METRIC_UNIT}|${INCH_UNIT}|${FOOT_UNIT}${INCHES_AFTER_FEET}?)`;
const LENGTH_WORDS = 'lg|len|lengte|length|l[aä]nge|laenge|longueur|longitud|largo|long|lang';
const QUANTITY_WORDS = 'qty|quantity|aantal|anzahl|anz|menge|qt[eé]|quantit[eé]|cantidad|cant';
const MITRE_WORDS = 'verstek|gehrung|mit(?:re|er)d?|onglet|inglete';
const QUANTITY_AHEAD = String.raw`\.? \d+ ?(?:x|${PIECE_WORDS.source})${WORD_END}`;
const ANGLE = String.raw`-?${DECIMAL} ?(?:°|(?:deg(?:r[eé]e?s)?|grad(?:en|os)?)${WORD_END})(?: ?[hb]${WORD_END})?`;

/** In order of precedence. Each pattern has one capture group: the token's value. */
const TOKEN_RULES: [TokenKind | 'word', string][] = [
  ['family', String.raw`(he[ -]?\d*[ -]?[abm])${WORD_END}`],
  ['family', '([46][ -]?k(?:an)?t)'],
  ['angles', `(?:(?:${MITRE_WORDS}):? )?((?:[12] ?x ?|-?${DECIMAL} ?/ ?)?${ANGLE})(?: (?:${MITRE_WORDS}))?`],
  ['ignored', `(?<![x×*] ?)(${DECIMAL} ?(?:kg|lbs?|€|eur)(?:/m|/ft)?|[€$] ?${DECIMAL})${WORD_END}`],
  ['quantity', String.raw`(?:${QUANTITY_WORDS})\.? ?[=:]? ?(${DECIMAL})`],
  ['quantity', String.raw`(${DECIMAL}) ?(?:${PIECE_WORDS.source}|u$)${WORD_END}`],
  ['quantity', String.raw`(?<![x×*])(${DECIMAL})(?:[x×*](?![\d.]|x?[sh]\b)| [x×]$)`],
  ['quantity', String.raw`\((\d+)\)`],
  ['length', String.raw`(?:l ?[=:]|(?:${LENGTH_WORDS})\.? ?[=:]?|@|à) ?((?:\d\d? (?=\d{3}\b))?${NUMBER}(?:${UNIT})?)`],
  ['length', String.raw`(${NUMBER}(?:${UNIT})?) ?(?:lg|lang|long)${WORD_END}(?=${QUANTITY_AHEAD}|(?![.=: ]*\d))`],
  ['length', String.raw`l ?((?:\d\.)?\d{3,}(?: ?mm)?)(?![\d.,/]| ?[x×*]| ?mm)`],
  ['ignored', `(${LENGTH_WORDS})${WORD_END}`],
  ['measure', `(${NUMBER}${UNIT})`],
  ['number', `(${NUMBER})`],
  ['times', `([×*]|x${WORD_END}|/(?=\\d))`],
  ['word', `(o/d|kg/m|lbs?/ft|[${LETTER}]+|[#⌀∅□])\\.?`],
];
const TOKEN_PATTERN = new RegExp(`(?=\\S)(?:${TOKEN_RULES.map(([, pattern]) => pattern).join('|')})`, 'gi');

/** Punctuation between tokens is left out. */
export function tokenizeNote(note: string, names: NameReader): Token[] {
  const tokens: Token[] = [];
  TOKEN_PATTERN.lastIndex = 0;
  for (let match = TOKEN_PATTERN.exec(note); match; match = TOKEN_PATTERN.exec(note)) {
    let ruleIndex = 0;
    while (match[ruleIndex + 1] === undefined) ruleIndex++;
    const value = match[ruleIndex + 1] ?? '';
    const kind = TOKEN_RULES[ruleIndex]?.[0] ?? 'word';
    tokens.push({
      kind: kind === 'word' ? names.classifyWord(value) : kind,
      value,
      start: match.index,
      end: TOKEN_PATTERN.lastIndex,
    });
  }
  return tokens;
}

export function isSizeToken(token: Token | undefined): boolean {
  return token?.kind === 'number' || token?.kind === 'measure';
}

export function isWordToken(token: Token | undefined): boolean {
  return token?.kind === 'family' || token?.kind === 'qualifier' || token?.kind === 'unknown';
}
