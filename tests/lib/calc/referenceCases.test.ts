import * as calculators from '@/lib/calc';
import casesByCalculator from '../../fixtures/calculatorCases.json';
import { matchRounded } from '../../support/calculation';

// Computed by separate numeric models. An expected value of null is a validation failure.
describe.each(Object.entries(casesByCalculator))('%s', (name, cases) => {
  test.each(cases)('$title', ({ input, expected }) => {
    expect(calculators[name](input)).toMatchObject(
      expected ? { ok: true, result: matchRounded(expected) } : { ok: false },
    );
  });

  test.each([Number.NaN, Infinity, -1e9, null])('rejects %p in any number and names the field', (badValue) => {
    for (const { input } of cases) {
      for (const field of Object.keys(input).filter((key) => typeof input[key] === 'number')) {
        expect(calculators[name]({ ...input, [field]: badValue })).toMatchObject({ ok: false, issues: [{ field }] });
      }
    }
  });
});
