import { createFormatter } from '@/lib/units';

test.each([
  ['en', '1,403.2 kg'],
  ['nl', '1.403,2 kg'],
  ['de', '1.403,2 kg'],
  ['fr', '1\u202f403,2 kg'],
  ['es', '1.403,2 kg'],
])('%s writes a mass as %s', (language, expected) => {
  expect(createFormatter(language, 'metric').formatQuantity(1403.2, 'kg')).toBe(expected);
});

test.each([
  [6000, `19' 8 1/4"`],
  [304.7, `1' 0"`],
  [306.4, `1' 0 1/16"`],
  [12.7, '1/2"'],
  [-0.1, '0"'],
])('%d mm reads %s on a tape', (lengthMm, expected) => {
  expect(createFormatter('en', 'imperial').formatLength(lengthMm)).toBe(expected);
});

// W8X31 in the AISC tables.
test.each([
  [46.13308, 'kg/m', '31 lb/ft'],
  [4578.5457, 'cm4', '110 in⁴'],
  [450.64426, 'cm3', '27.5 in³'],
  [7.239, 'mm', '0.285 in'],
])('%d %s is %s', (value, unit, expected) => {
  expect(createFormatter('en', 'imperial').formatQuantity(value, unit)).toBe(expected);
});

test('millimetres have no thousands separator', () => {
  expect(createFormatter('de', 'metric').formatLength(12_000.5)).toBe('12000,5 mm');
});

test('a small mass keeps three significant digits', () => {
  expect(createFormatter('en', 'metric').formatQuantity(0.04321, 'kg')).toBe('0.0432 kg');
});

test('a tiny negative angle has no minus sign', () => {
  expect(createFormatter('en', 'metric').formatQuantity(-1e-9, 'deg')).toBe('0°');
});
