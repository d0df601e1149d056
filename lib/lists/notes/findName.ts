import type { ProfileReading } from '../../profiles';
import type { NameReader } from '../nameReader';
import { isSizeToken, isWordToken, type Token } from './tokenizeNote';

/** The tokens from `startIndex` up to, but not including, `endIndex`. */
export type NameSpan = { startIndex: number; endIndex: number; designation: string; reading: ProfileReading };

const MAX_NAME_TOKEN_COUNT = 14;
const MAX_DIMENSION_COUNT = 3;
const MAX_START_COUNT = 6;
/** Unknown alone, but known in a phrase: "formé à froid", "doble T", "I.P.N.". */
const PHRASE_WORD = /^(?:.|dou?ble|doppel|dubbele?)$/i;

/**
 * Where a name that starts at `startIndex` can end, most likely first: after a whole size such as "40 x 40 x 3",
 * then inside one, for "IPE 200 x 6000".
 */
function listEndIndexes(tokens: Token[], startIndex: number): number[] {
  const afterSize: number[] = [];
  const insideSize: number[] = [];
  let dimensionCount = 0;
  for (let index = startIndex; index < startIndex + MAX_NAME_TOKEN_COUNT; index++) {
    const token = tokens[index];
    if (token?.kind === 'times') continue;
    if (!token || (!isSizeToken(token) && !isWordToken(token))) break;
    // "HE 200 A" is one token.
    if (/\d/.test(token.value)) dimensionCount++;
    if (dimensionCount > MAX_DIMENSION_COUNT) break;
    if (dimensionCount === 0) continue;
    const next = tokens[index + 1];
    if (next?.kind === 'times' || next?.kind === 'family' || next?.kind === 'qualifier') insideSize.unshift(index + 1);
    else afterSize.push(index + 1);
  }
  return afterSize.concat(insideSize);
}

/** A lone number before a name is its quantity, unless nothing else gives a name, as in "203 UB 25". */
function listStartIndexes(tokens: Token[]): number[] {
  const likely: number[] = [];
  const loneNumbers: number[] = [];
  tokens.forEach((token, index) => {
    // "50x5" in "90x50x5" is not a size of its own.
    if (tokens[index - 1]?.kind === 'times' && tokens[index - 1]?.end === token.start) return;
    const startsSize = tokens[index + 1]?.kind === 'times' && isSizeToken(tokens[index + 2]);
    if (token.kind === 'number' && !startsSize && /^\d+$/.test(token.value)) loneNumbers.push(index);
    else if (isSizeToken(token) || isWordToken(token)) likely.push(index);
  });
  return likely.slice(0, MAX_START_COUNT).concat(loneNumbers.slice(0, 2));
}

/** Finds the tokens that name a profile or, if none do, those that were most likely meant to. */
export function findName(note: string, tokens: Token[], names: NameReader): NameSpan | undefined {
  const hasFamilyWord = tokens.some(({ kind }) => kind === 'family');
  let firstSpan: NameSpan | undefined;
  for (const startIndex of listStartIndexes(tokens)) {
    const familyIndex = tokens.findIndex(({ kind }, index) => index >= startIndex && kind === 'family');
    const unknownIndex = tokens.findIndex(
      ({ kind, value }, index) => index >= startIndex && kind === 'unknown' && !PHRASE_WORD.test(value),
    );
    for (const endIndex of listEndIndexes(tokens, startIndex)) {
      if (hasFamilyWord && (familyIndex < 0 || familyIndex >= endIndex)) continue;
      // A span with an unknown word names no profile, so only the fallback is worth reading.
      if (firstSpan && unknownIndex >= 0 && unknownIndex < endIndex) continue;
      const designation = note.slice(tokens[startIndex]?.start, tokens[endIndex - 1]?.end);
      const span = { startIndex, endIndex, designation, reading: names.readName(designation) };
      if (span.reading.status !== 'unknown' || !hasFamilyWord) return span;
      firstSpan ??= span;
    }
  }
  return firstSpan;
}
