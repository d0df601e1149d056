import fc from 'fast-check';
import { getTranslator, LANGUAGES } from '@/lib/i18n';
import { readCutList } from '@/lib/lists';
import { formatFullProfileName, searchProfiles } from '@/lib/profiles';
import { lineInputSchema } from '@/lib/projects';
import { readPieces, readProblemCodes, readSkipReasons } from '../../support/lists';

test.each([
  ['3x IPE 200 6000 S235', 3, 'IPE 200', 6000],
  ['koker 40x40x3 L=1850 6 st', 6, 'SHS 40x40x3', 1850],
  ['HEA 180 4300 mm 2 Stk', 2, 'HEA 180', 4300],
  [`4 W8x31 @ 12'-6"`, 4, 'W8X31', 3810],
  ['4 W8x31 @ 12’-6 1/2” A992', 4, 'W8X31', 3822.7],
  ['- 2 x buis 42,4x2,6 1,85 m', 2, 'CHS 42.4x2.6', 1850],
  ['koker 40x40x2,5 850 4x', 4, 'SHS 40x40x2.5', 850],
  ['koker 40x40x3x1850 2 stuks', 2, 'SHS 40x40x3', 1850],
  ['2x S355 Koker 100x 50x4 mm 1850', 2, 'RHS 100x50x4', 1850],
  ['IPE 200 6000 x 3', 3, 'IPE 200', 6000],
  ['IPE 200 3x6000', 3, 'IPE 200', 6000],
  ['3xIPE200 L6.000', 3, 'IPE 200', 6000],
  ['2x vierkant 20 x 20 1500', 2, 'Square 20', 1500],
  ['rond 20 4x 1500', 4, 'Round 20', 1500],
  ['2x UNP 100x50 1200', 2, 'UNP 100', 1200],
  ['2x HE 200 M 3000', 2, 'HEM 200', 3000],
  ['4 Stk. Flach 50x10 à 250 cm', 4, 'Flat 50x10', 2500],
  ['2 off 203x133x25 UB 4500 long S355', 2, 'UB 203x133x25', 4500],
  ['4 x 50x50x3 box @ 1200', 4, 'SHS 50x50x3', 1200],
  ['3x 48.3 o/d x 3.2 CHS 1850', 3, 'CHS 48.3x3.2', 1850],
  ['12mm round bar 980 x 10', 10, 'Round 12', 980],
  [`2 x 2 x 3/16 angle 20'`, 1, 'L2X2X3/16', 6096],
  [`(4) HSS4x4x1/4 x 10'-0"`, 4, 'HSS4X4X1/4', 3048],
  ['1-1/2" sch 40 pipe 21 ft qty 3', 3, 'Pipe1-1/2STD', 6400.8],
  ['2 barres de 6 m IPE 200', 2, 'IPE 200', 6000],
  ['3 tubes carrés 40x40x2 lg 2 500 mm', 3, 'SHS 40x40x2', 2500],
  ['2 UPN 80 de 2m50', 2, 'UNP 80', 2500],
  ['5 uds tubo 40x40x2 de 3 metros', 5, 'SHS 40x40x2', 3000],
  ['7) 3x IPE 200 6000 403,2 kg', 3, 'IPE 200', 6000],
  ['[12/03/2027, 10:15] Jan: 3x IPE 200 6000', 3, 'IPE 200', 6000],
])('the note %s is %d × %s at %d mm', (note, ...expected) => {
  expect(readPieces(note)).toEqual([expected]);
});

test.each([
  ['3x IPE 205 6000', 'unknownProfile'],
  ['3x koker 40x40 1200', 'unknownProfile'],
  ['3x 40x40x3 1200', 'ambiguousProfile'],
  ['3x 1200', 'missingProfile'],
  ['3x IPE 200', 'missingLength'],
  ['3x IPE 200 6', 'implausibleLength'],
  ['3x IPE 200 25 m', 'lengthOutOfRange'],
  ['3x IPE 200 -500', 'lengthOutOfRange'],
  ['3x IPE 200 1.250 cm', 'ambiguousLength'],
  ['0x IPE 200 500', 'invalidQuantity'],
  ['2,5x IPE 200 500', 'invalidQuantity'],
  ['IPE 200 150 120', 'ambiguousNumbers'],
  ['IPE 200 3 600', 'ambiguousNumbers'],
  [`W8x31 12' 6`, 'ambiguousNumbers'],
  ['3x IPE 200 6000 S460', 'unknownGrade'],
  ['3x alu koker 40x40x2 1000', 'unknownGrade'],
  ['2x HEA 200 AA 3000', 'unreadText'],
  ['vierkant 20x30 1500', 'unreadText'],
  ['IPE 200 6000 hal 2', 'unreadText'],
  ['1 IPE 200 6000 3', 'unreadText'],
  ['2x IPE 200 300 45°/45°', 'endCutsCross'],
])('the note %s has the problem %s', (note, expectedCode) => {
  expect(readCutList(note)).toMatchObject({
    lines: [],
    problems: [{ code: expectedCode, rowNumber: 1, sourceText: note }],
  });
});

test.each([
  ['3x IPE 200 6000', 'S235JR', true],
  ['3x koker 40x40x3 6000 S355', 'S355J2H', true],
  ['S 355 J2 3x IPE 200 6000', 'S355J2', false],
  ['3x RVS 316L plat 40x5 1000', '1.4404', false],
  [`2 HSS4x4x1/4 10' A500 Gr. B`, 'A500-B', false],
])('the grade of %s is %s (assumed: %s)', (note, gradeCode, isGradeAssumed) => {
  expect(readCutList(note).rows).toMatchObject([{ gradeCode, isGradeAssumed, problems: [] }]);
});

test.each([
  ['Pos 3 HEA 200 3000 2x', '3'],
  ['B12 2x UNP 100 1200', 'B12'],
  ['Kolom 1: HEB 200 3500', 'Kolom 1'],
  ['2x koker 60x60x3 2100 staanders', 'staanders'],
])('the mark of %s is %s', (note, mark) => {
  expect(readCutList(note).lines).toMatchObject([{ mark }]);
});

test('angles become end cuts', () => {
  const [{ endCuts }] = readCutList('4x koker 40x40x3 1850 verstek 2x45°').lines;
  expect(endCuts.map(({ angleDeg }) => angleDeg)).toEqual([45, 45]);
});

test('a process after the length belongs to the profile', () => {
  expect(readCutList('2x koker 60x60x4 2100 warmgewalst').lines[0].profile.process).toBe('hotFinished');
});

test('a note without a quantity is one piece, marked as assumed', () => {
  expect(readCutList('IPE 200 6000').rows).toMatchObject([{ quantity: 1, isQuantityAssumed: true }]);
});

test('bareUnit applies only to lengths without a unit', () => {
  expect(readCutList('2 W8x31 100\n2 W8x31 100 mm', { bareUnit: 'in' }).lines).toMatchObject([
    { lengthMm: 2540 },
    { lengthMm: 100 },
  ]);
});

test('a remark that states the unit holds for the lines below it', () => {
  expect(readPieces('Alle lengtes in cm\n3x IPE 200 600')).toEqual([[3, 'IPE 200', 6000]]);
});

test.each(['IPE 200: 2x 3000, 4x1500', 'IPE 200\n2x 3000\n4 à 1500', '2x IPE 200 3000 en 4x IPE 200 1500'])(
  '%j is two lines',
  (text) => {
    expect(readPieces(text)).toEqual([
      [2, 'IPE 200', 3000],
      [4, 'IPE 200', 1500],
    ]);
  },
);

test('a heading does not reach past other text', () => {
  expect(readProblemCodes('IPE 200\n2x 3000\nSigma\n4x 1500')).toEqual(['missingProfile']);
});

test('the problem of a heading passes to its lines', () => {
  expect(readProblemCodes('halve IPE 200\n2x 3000')).toEqual(['unreadText']);
});

test('consecutive leading numbers are marks if each note has a quantity', () => {
  const { lines } = readCutList('1 IPE 200 6000 3\n2 HEA 100 1200 12\n3 UNP 80 1850 2');
  expect(lines.map(({ mark, quantity }) => [mark, quantity])).toEqual([
    ['1', 3],
    ['2', 12],
    ['3', 2],
  ]);
});

test('consecutive leading numbers are a problem if they could be quantities', () => {
  expect(readProblemCodes('1 IPE 200 6000\n2 HEA 100 1200\n3 UNP 80 1850')).toEqual(
    Array(3).fill('positionOrQuantity'),
  );
});

test('the greeting, phone number and total of a message stay as skipped rows', () => {
  const message = 'Hoi Piet, graag voor 12-03-2027:\n\n3x IPE 200 6000\nTotaal 403 kg\nBel 06 12345678';
  expect(readSkipReasons(message)).toEqual(['text', null, 'total', 'text']);
});

test('the name of any profile, in any language, reads back from a note', () => {
  const property = fc.property(
    fc.constantFrom(...searchProfiles('')),
    fc.constantFrom(...LANGUAGES),
    fc.integer({ min: 1, max: 9999 }),
    fc.integer({ min: 25, max: 24_000 }),
    (profile, language, quantity, lengthMm) => {
      const note = `${quantity}x ${formatFullProfileName(profile, getTranslator(language))} ${lengthMm}`;
      expect(readCutList(note).lines).toMatchObject([{ profileId: profile.id, quantity, lengthMm }]);
    },
  );
  fc.assert(property, { seed: 7, numRuns: 1000 });
});

test('any mix of words and numbers gives a row, and never an invalid line', () => {
  const parts = fc.constantFrom(
    'IPE',
    'koker',
    '200',
    '40x40x3',
    '3x',
    'x',
    '6000',
    '0',
    'L=',
    'st',
    'm',
    `'`,
    '"',
    '45°',
    ',',
    ':',
    '1/2',
    'S355',
  );
  const property = fc.property(fc.array(parts, { maxLength: 9 }), (words) => {
    const { rows, lines } = readCutList(`2 ${words.join(' ')}`);
    expect(rows).not.toEqual([]);
    expect(lines.filter((line) => !lineInputSchema.safeParse(line).success)).toEqual([]);
  });
  fc.assert(property, { seed: 7, numRuns: 1000 });
});
