import { extractGradeText } from '../../profiles';
import { normalizeTypography } from '../../units';
import { LIST_LIMITS } from '../limits';
import { EMPTY_FIELDS, type LineFields, type Problem } from '../model';
import type { NameReader } from '../nameReader';
import { normalizePlateSize } from '../plateRows';
import { isTypicalQuantity } from '../values';
import { findName, type NameSpan } from './findName';
import { pairNumbers } from './pairNumbers';
import { isSizeToken, isWordToken, type Token, tokenizeNote } from './tokenizeNote';

/** The sender of a copied chat message, a bullet, or the number of a list item. */
const LINE_PREFIX = /^(?:\[[\d\s.,:/apm-]+\] [^:]+: )?(?:[-*•·>]+ |[•·]|\d{1,3}[.)] )?/i;
/** "Pos 3", "left post:" or "B12". */
const MARK_PREFIX =
  /^(?:(?:pos|mark|merk|rep|item|marca)\b[.:]? ?([\w.-]+):? |([^:]{1,40}): |([a-z]{1,3}-?\d{1,4}[a-z]?),? (?![x×*]))/i;
const FILLER_WORD = /^(?:a|at|of|and|each|cut|to|van|op|en|von|je|zu|und|de|et|y)$/i;
const NOTE_SEPARATOR = /[,;] | (?:\+|&|and|en|und|et|y) /i;
const SPACED_SIZE = /(?<=[a-z] )(?:[\d.,]+x ){1,2}/i;
const THREE_DIMENSIONS = /\d ?[x×*] ?[\d.,]+ ?[x×*] ?\d/i;

/** Marks the 2 of "2 x 3000" as a quantity, and keeps the sign of "-3000" so that it is refused. */
function labelNumber(note: string, tokens: Token[], index: number, token: Token): Token {
  const isNegative = note[token.start - 1] === '-' && note[token.start - 2] === ' ';
  if (isNegative) return { ...token, value: `-${token.value}` };
  const factor = tokens[index + 1]?.kind === 'times' ? tokens[index + 2] : undefined;
  const isQuantity =
    token.kind === 'number' && factor && isTypicalQuantity(token.value) && !isTypicalQuantity(factor.value);
  return isQuantity ? { ...token, kind: 'quantity' } : token;
}

type Remainder = { numbers: Token[]; words: string[]; hasWordBesideName: boolean };

function collectRemainder(note: string, tokens: Token[], name: NameSpan | undefined): Remainder {
  const remainder: Remainder = { numbers: [], words: [], hasWordBesideName: false };
  tokens.forEach((token, index) => {
    if (name && index >= name.startIndex && index < name.endIndex) return;
    if (isSizeToken(token) || token.kind === 'quantity' || token.kind === 'length') {
      remainder.numbers.push(labelNumber(note, tokens, index, token));
    } else if (isWordToken(token) && (!FILLER_WORD.test(token.value) || token.value === 'A')) {
      remainder.words.push(token.value);
      if (index + 1 === name?.startIndex || index === name?.endIndex) remainder.hasWordBesideName = true;
    }
  });
  return remainder;
}

/** Words elsewhere in the note, such as "hot-finished", may belong to the name. Otherwise they are a remark. */
function attachWords(
  name: NameSpan | undefined,
  words: string,
  names: NameReader,
): Pick<LineFields, 'designation' | 'nameReading'> & { remark: string } {
  if (!name) return { designation: '', nameReading: EMPTY_FIELDS.nameReading, remark: words };
  const designation = `${name.designation} ${words}`;
  const nameReading = words ? names.readName(designation) : undefined;
  return nameReading?.status === 'found'
    ? { designation, nameReading, remark: '' }
    : { designation: name.designation, nameReading: name.reading, remark: words };
}

/** The "x30" of "square 20x30" is not part of a known name, and must not be taken for a quantity. */
function findTruncatedSize(tokens: Token[], name: NameSpan | undefined): string {
  if (!name) return '';
  const [last, times, factor] = tokens.slice(name.endIndex - 1, name.endIndex + 2);
  const isJoined = times?.kind === 'times' && times.start === last?.end;
  return isJoined && factor && isTypicalQuantity(factor.value) ? times.value + factor.value : '';
}

function splitUnmarkedNote(text: string, mark: string, names: NameReader): LineFields[] {
  const { gradeText, remainder: note } = extractGradeText(text);
  const tokens = tokenizeNote(note, names);
  const hasName =
    tokens.some((token) => isWordToken(token) && !FILLER_WORD.test(token.value)) || THREE_DIMENSIONS.test(note);
  const name = hasName ? findName(note, tokens, names) : undefined;
  const { numbers, words, hasWordBesideName } = collectRemainder(note, tokens, name);
  const { designation, nameReading, remark } = attachWords(name, words.join(' '), names);

  const nameOffset = name ? (tokens[name.startIndex]?.start ?? 0) : 0;
  const hasClearQuantity =
    numbers.length <= 2 && numbers.some(({ kind, start }) => kind === 'quantity' || start < nameOffset);
  // A remark becomes the piece mark, unless it could change the profile ("half IPE 200") or own a number ("hall 2").
  const isRemarkUnclear = hasWordBesideName || !hasClearQuantity || mark !== '';
  const unreadText = remark && isRemarkUnclear ? remark : findTruncatedSize(tokens, name);
  const wordProblems: Problem[] = unreadText ? [{ code: 'unreadText', text: unreadText }] : [];
  const endCutsText = tokens
    .filter(({ kind }) => kind === 'angles')
    .map(({ value }) => value)
    .join(' / ');
  return pairNumbers(numbers, nameOffset).map(({ lengthText, quantityText, problems }) => ({
    designation,
    nameReading,
    lengthText,
    headerUnit: null,
    quantityText,
    gradeText,
    mark: mark || remark,
    endCutsText,
    splitProblems: problems.concat(wordProblems),
  }));
}

function splitMarkedNote(note: string, names: NameReader): LineFields[] {
  const markMatch = MARK_PREFIX.exec(note);
  if (markMatch) {
    const [prefix, labelled, beforeColon, code] = markMatch;
    const mark = labelled ?? beforeColon ?? code ?? '';
    const lines = splitUnmarkedNote(note.slice(prefix.length), mark, names);
    // "IPE200", "IPE 200:" and "S355" have the form of a mark too.
    if (lines[0]?.nameReading.status === 'found' && !extractGradeText(mark).gradeText) return lines;
  }
  return splitUnmarkedNote(note, '', names);
}

function isCleanLine({ nameReading, lengthText, splitProblems }: LineFields): boolean {
  return nameReading.status === 'found' && lengthText !== '' && splitProblems.length === 0;
}

/** Splits free text such as "3x IPE 200 6000 S235" into fields: one set for each length that it names. */
export function splitNote(text: string, names: NameReader): LineFields[] {
  if (text.length > LIST_LIMITS.maxNoteLength) return [{ ...EMPTY_FIELDS, designation: text }];
  const note = normalizePlateSize(normalizeTypography(text.replace(/º/g, '°')).replace(LINE_PREFIX, ''));
  const lines = splitMarkedNote(note, names);
  if (lines.every(isCleanLine)) return lines;
  // A chat message can name several profiles in one sentence, and "koker 100x 50x4" is a size, not 100 pieces.
  const parts = note.replace(SPACED_SIZE, (size) => size.replace(/ /g, '')).split(NOTE_SEPARATOR);
  const partLines = parts[0] === note ? lines : parts.flatMap((part) => splitMarkedNote(part, names));
  return partLines.every(isCleanLine) ? partLines : lines;
}
