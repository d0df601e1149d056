import type { Problem } from '../model';
import { isTypicalQuantity } from '../values';
import type { Token } from './tokenizeNote';

export type Pieces = { lengthText: string; quantityText: string | null; problems: Problem[] };

function isLength({ kind }: Token): boolean {
  return kind === 'length' || kind === 'measure';
}

function createPieces(length: Token | undefined, quantity: Token | undefined, problems: Problem[] = []): Pieces {
  return { lengthText: length?.value ?? '', quantityText: quantity?.value ?? null, problems };
}

/** "3 600" is 3600, or 3 pieces of 600. */
function couldBeDigitGroups(first: Token, second: Token): boolean {
  const areAdjacent = first.kind === 'number' && second.start === first.end + 1;
  const isUnlabelled = second.kind === 'number' || second.kind === 'measure';
  return areAdjacent && isUnlabelled && /^\d\d? \d{3}(?![\d"'])/.test(`${first.value} ${second.value}`);
}

function joinDigitGroups(numbers: Token[]): Token[] {
  const joined: Token[] = [];
  for (const token of numbers) {
    const previous = joined.at(-1);
    if (previous && (numbers.length === 3 || token.value.startsWith('0')) && couldBeDigitGroups(previous, token)) {
      joined[joined.length - 1] = { ...token, start: previous.start, value: `${previous.value} ${token.value}` };
    } else joined.push(token);
  }
  return joined;
}

function orderPair(first: Token, second: Token, nameOffset: number): Pieces {
  const ambiguity: Problem[] = [{ code: 'ambiguousNumbers', text: `${first.value}, ${second.value}` }];
  const isQuantityFirst = first.kind === 'quantity' || isLength(second);
  const isLengthFirst = second.kind === 'quantity' || isLength(first);
  if ((isQuantityFirst && isLengthFirst) || couldBeDigitGroups(first, second))
    return createPieces(second, first, ambiguity);
  // In "12' 6" the 6 can be inches.
  if (second.kind === 'number' && /(?:'|ft)$/.test(first.value) && second.start === first.end + 1)
    return createPieces(first, second, ambiguity);
  if (isQuantityFirst) return createPieces(second, first);
  if (isLengthFirst) return createPieces(first, second);

  const [isFirstSmall, isSecondSmall] = [isTypicalQuantity(first.value), isTypicalQuantity(second.value)];
  if (isSecondSmall && !isFirstSmall) return createPieces(first, second);
  const isClear = first.start < nameOffset || (isFirstSmall && !isSecondSmall);
  return createPieces(second, first, isClear ? [] : ambiguity);
}

/** Decides which numbers of a note are lengths and which are quantities. The name starts at `nameOffset`. */
export function pairNumbers(tokens: Token[], nameOffset: number): Pieces[] {
  const numbers = joinDigitGroups(tokens);
  const [first, second] = numbers;
  if (!first || !second) {
    const isQuantity = first?.kind === 'quantity' || (first?.kind === 'number' && first.start < nameOffset);
    return [isQuantity ? createPieces(undefined, first) : createPieces(first, undefined)];
  }
  const firstPair = orderPair(first, second, nameOffset);
  if (numbers.length === 2) return [firstPair];

  // "IPE 200: 2x 3000, 4x 1500"
  const pairs = numbers.flatMap((token, index) => {
    const next = numbers[index + 1];
    const isLabelledPair =
      index % 2 === 0 && next && [token, next].some(({ kind }) => kind === 'quantity' || kind === 'length');
    return isLabelledPair ? [orderPair(token, next, nameOffset)] : [];
  });
  if (pairs.length * 2 === numbers.length) return pairs;
  const unreadText = numbers
    .slice(2)
    .map(({ value }) => value)
    .join(' ');
  return [{ ...firstPair, problems: [...firstPair.problems, { code: 'unreadText', text: unreadText }] }];
}
