import { classifyNameWord, type NameWordKind, type ProfileReading, readProfileName, type Sizing } from '../profiles';

/** A list repeats a few names many times, so results are cached for the duration of one read. */
export type NameReader = {
  readName: (text: string) => ProfileReading;
  classifyWord: (word: string) => NameWordKind;
};

function memoize<Result>(compute: (text: string) => Result): (text: string) => Result {
  const results = new Map<string, Result>();
  return (text) => {
    const cached = results.get(text);
    if (cached !== undefined) return cached;
    const result = compute(text);
    results.set(text, result);
    return result;
  };
}

export function createNameReader(sizing?: Sizing): NameReader {
  return { readName: memoize((text) => readProfileName(text, sizing)), classifyWord: memoize(classifyNameWord) };
}
