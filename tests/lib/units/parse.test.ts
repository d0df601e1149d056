import * as fc from 'fast-check';
import { applyImperialKey, formatFeetAndInches, parseLengthMm, parseNumber } from '@/lib/units';

test.each([
  ['1200,5', 1200.5],
  ['1200.5', 1200.5],
  ['6 m', 6000],
  ['6,00 M', 6000],
  ['1.1m', 1100],
  ['6.000 m', 6000],
  ['250 cm', 2500],
  ['6.000', 6000],
  ['6,000', 6000],
  ['6\u202f000', 6000],
  ['1.200,5', 1200.5],
  ['1,200.5 mm', 1200.5],
  ['0.125', 0.125],
  ['−15', -15],
  ['2"', 50.8],
])('metric "%s" is %d mm', (text, value) => {
  expect(parseLengthMm(text, 'mm')).toEqual({ ok: true, value });
});

test.each([
  [`6' 3 1/2"`, 1917.7],
  ['6’ 3 1/2”', 1917.7],
  ['6′3½″', 1917.7],
  [`6'-3-1/2''`, 1917.7],
  ['6 ft 3.5 in', 1917.7],
  ['75.5', 1917.7],
  ['75,5', 1917.7],
  [`20'`, 6096],
  ['1/16', 1.5875],
  ['1.250', 31.75],
  ['6 m', 6000],
])('imperial "%s" is %d mm', (text, value) => {
  expect(parseLengthMm(text, 'in')).toEqual({ ok: true, value });
});

test.each(['abc', '1e3', '1,2,3', '12 5', '1/0', '31/2', '5 km', '--5', 'mm', '1'.repeat(400)])(
  '"%s" is invalid',
  (text) => {
    expect(parseLengthMm(text, 'in')).toEqual({ ok: false, error: 'invalid' });
  },
);

test.each([
  ['1,250', 'in'],
  ['1.200 cm', 'mm'],
  [`6'000`, 'mm'],
])('"%s" is ambiguous', (text, unit) => {
  expect(parseLengthMm(text, unit)).toEqual({ ok: false, error: 'ambiguous' });
});

test('a small size with three decimals is ambiguous', () => {
  expect(parseLengthMm('3.175', 'mm', 'ambiguous')).toEqual({ ok: false, error: 'ambiguous' });
});

test('blank text is empty, not zero', () => {
  expect(parseNumber('  ')).toEqual({ ok: false, error: 'empty' });
});

test('every sixteenth of an inch survives formatting and parsing', () => {
  const property = fc.property(fc.integer({ min: 1, max: 15_000 }), (sixteenths) => {
    const lengthMm = sixteenths * 1.5875;
    expect(parseLengthMm(formatFeetAndInches(lengthMm), 'in').value).toBeCloseTo(lengthMm, 8);
  });
  fc.assert(property, { seed: 254, numRuns: 500 });
});

test.each([
  ['6', "'", "6' "],
  ["6' 3", '1/2', `6' 3 1/2"`],
  [`6' 3 1/2"`, '3/4', `6' 3 3/4"`],
  ['', '1/4', '1/4"'],
  [`6' 3"`, "'", `6' 3"`],
])('"%s" and the key %s give "%s"', (text, key, expected) => {
  expect(applyImperialKey(text, key)).toBe(expected);
});
