import { FAMILIES, type Family, type Sizing } from '../families';
import type { Process } from '../profile';
import { tokenizeName } from './tokenize';
import { completeWord, lookUpWord, type Meaning, type NameUnit, type Series } from './vocabulary';

export type NameQuery = {
  /** The families that every word allows, in ranking order. */
  families: Family[];
  hasFamilyWord: boolean;
  numbers: number[];
  unit?: NameUnit;
  /** The sizing that the words or units imply. */
  sizing?: Sizing;
  process?: Process;
  series?: Series;
  schedule?: number;
  /** "50x3" may stand for 50x50x3: no family that is named by two numbers is possible. */
  allowsShortForm: boolean;
  hasUnknownWord: boolean;
};

/** Longer text is not a profile name, and is not parsed. */
export const MAX_NAME_LENGTH = 120;

const TWO_NUMBER_FAMILIES: Family[] = ['CHS', 'FLAT', 'HSS_ROUND'];
const DOTTED_FAMILIES: Family[] = ['L', 'SHS', 'FLAT'];

function intersectFamilies(meanings: Meaning[]): Family[] {
  const allowed = FAMILIES.filter((family) =>
    meanings.every(
      ({ families, secondaryFamilies }) => families?.includes(family) || secondaryFamilies?.includes(family),
    ),
  );
  const primary = allowed.filter((family) => meanings.every(({ families }) => families?.includes(family)));
  return primary.length > 0 ? primary : allowed;
}

function getImpliedSizing(unit: NameUnit | undefined, meanings: Meaning[]): Sizing | undefined {
  if (unit === 'mm' || meanings.some((meaning) => meaning.isMetric)) return 'EN';
  return unit === 'in' ? 'US' : undefined;
}

/** Reads a name as words in any order, which narrow down the family, and numbers, which give the size. */
export function parseName(text: string): NameQuery {
  const tokens = tokenizeName(text.slice(0, MAX_NAME_LENGTH));
  const meanings: Meaning[] = [];
  let hasUnknownWord = text.length > MAX_NAME_LENGTH;
  for (const word of tokens.words) {
    const known = lookUpWord(word);
    if (known) {
      meanings.push(...known);
      continue;
    }
    hasUnknownWord = true;
    const families = completeWord(word);
    if (families.length > 0) meanings.push({ families, secondaryFamilies: FAMILIES });
  }

  const familyMeanings = meanings.filter((meaning) => meaning.families);
  const families = intersectFamilies(familyMeanings);
  const isDotted = !families.includes('CHS') && DOTTED_FAMILIES.some((family) => families.includes(family));
  const unit = tokens.hasInchNotation ? 'in' : meanings.find((meaning) => meaning.unit)?.unit;
  const hasMixedUnits = meanings.some((meaning) => meaning.unit && meaning.unit !== unit);
  return {
    families: hasMixedUnits ? [] : families,
    hasFamilyWord: familyMeanings.length > 0,
    numbers: isDotted ? (tokens.dottedNumbers ?? tokens.numbers) : tokens.numbers,
    unit,
    sizing: getImpliedSizing(unit, meanings),
    process: meanings.find((meaning) => meaning.process)?.process,
    series: meanings.find((meaning) => meaning.series)?.series,
    schedule: tokens.schedule,
    allowsShortForm: !TWO_NUMBER_FAMILIES.some((family) => families.includes(family)),
    hasUnknownWord,
  };
}

/** A `qualifier` can be part of a profile name but names no family. */
export type NameWordKind = 'family' | 'qualifier' | 'unknown';

export function classifyNameWord(word: string): NameWordKind {
  const { hasUnknownWord, hasFamilyWord } = parseName(word);
  if (hasUnknownWord) return 'unknown';
  return hasFamilyWord ? 'family' : 'qualifier';
}
