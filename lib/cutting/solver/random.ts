/** Gives a number from 0 up to, but not including, 1. */
export type Random = () => number;

/** Park and Miller's minimal standard generator. It is seeded, so the same job gives the same plan. */
export function createRandom(): Random {
  const [multiplier, modulus] = [48_271, 2 ** 31 - 1];
  let state = 123_456_789;
  return () => {
    state = (state * multiplier) % modulus;
    return state / modulus;
  };
}

export function drawValue<Value>(values: readonly Value[], random: Random): Value | undefined {
  return values[Math.floor(random() * values.length)];
}

/** Up to `count` of `values`, in random order. */
export function drawSample<Value>(values: readonly Value[], count: number, random: Random): Value[] {
  const remaining = [...values];
  const sample: Value[] = [];
  while (sample.length < count && remaining.length > 0) {
    const index = Math.floor(random() * remaining.length);
    sample.push(remaining[index] as Value);
    remaining[index] = remaining[remaining.length - 1] as Value;
    remaining.pop();
  }
  return sample;
}
