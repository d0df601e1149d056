import { read, utils } from '@e965/xlsx';
import fc from 'fast-check';
import { strFromU8, unzipSync } from 'fflate';
import { getTranslator, type Language, LANGUAGES } from '@/lib/i18n';
import { createProjectWorkbook } from '@/lib/lists/files/exportWorkbook';
import { GRADES, searchProfiles } from '@/lib/profiles';
import { summarizeByProfile, sumTotals } from '@/lib/projects';
import { UNIT_SYSTEMS, type UnitSystem } from '@/lib/units';
import { importFile } from '../../support/lists';
import { createLineInput } from '../../support/projects';

const MARKS = [
  '=1+1',
  '+31',
  '@SUM(A1)',
  '007',
  'Total',
  'Length',
  'a;b,"c"',
  '<b>&amp;',
  'Stütze  🙂',
  '1/2',
  '_x0041_',
];
const LINES = [
  createLineInput({ profileId: 'en-shs-60x60x4-hf', gradeCode: 'S355J2H', lengthMm: 333.375 }),
  createLineInput({ profileId: 'en-shs-60x60x4-cf', gradeCode: '1.4301', lengthMm: 12 }),
  createLineInput({ profileId: 'custom-chs-61.5x2.9-hf', lengthMm: 1200.5, quantity: 9999 }),
  createLineInput({ profileId: 'custom-hss-4.25x3x0.2', gradeCode: 'A500-B', lengthMm: 3822.7 }),
  createLineInput({
    endCuts: [
      { angleDeg: 0, side: 'h' },
      { angleDeg: -22.125, side: 'b' },
    ],
  }),
  ...MARKS.map((mark) => createLineInput({ mark })),
  ...GRADES.map(({ code }) => createLineInput({ gradeCode: code })),
];
const PLATE = {
  name: 'Base plate HEA 200',
  gradeCode: 'S235JR',
  quantity: 4,
  geometry: { thicknessMm: 10 },
  measures: { widthMm: 300, heightMm: 200, netAreaMm2: 60_000 },
};

function exportProject(lines, { language = 'en' as Language, units = 'metric' as UnitSystem, plates = [] } = {}) {
  const contents = { project: { name: 'Gate/2' }, lines, plates, totals: sumTotals(summarizeByProfile(lines)) };
  return createProjectWorkbook(contents, { translate: getTranslator(language), units });
}

function readCellRows({ bytes }) {
  return utils.sheet_to_json(read(bytes).Sheets['Cut list'], { header: 1, blankrows: false });
}

describe.each(UNIT_SYSTEMS)('in %s units', (units) => {
  test.each(LANGUAGES)('an export in %s imports again unchanged', async (language) => {
    const { lines, problemIndexes } = await importFile(
      exportProject(LINES, { language, units, plates: [PLATE] }).bytes,
    );
    expect({ lines, problemIndexes }).toEqual({ lines: LINES, problemIndexes: [] });
  });

  test('lengths in 1/100 mm and in 1/64 in come back exactly', async () => {
    const hundredths = fc.sample(fc.integer({ min: 100, max: 2_400_000 }), { seed: 7, numRuns: 300 });
    const sixtyFourths = fc.sample(fc.integer({ min: 3, max: 60_000 }), { seed: 7, numRuns: 300 });
    const lengthsMm = [
      ...hundredths.map((count) => count / 100),
      ...sixtyFourths.map((count) => (count * 396_875) / 1e6),
    ];
    const { lines } = await importFile(
      exportProject(
        lengthsMm.map((lengthMm) => createLineInput({ lengthMm })),
        { units },
      ).bytes,
    );
    expect(lines.map(({ lengthMm }) => lengthMm)).toEqual(lengthsMm);
  });
});

test('every catalogue profile comes back as itself', async () => {
  const profileIds = searchProfiles('').map(({ id }) => id);
  const { lines } = await importFile(
    exportProject(profileIds.map((profileId) => createLineInput({ profileId }))).bytes,
  );
  expect(lines.map(({ profileId }) => profileId)).toEqual(profileIds);
});

test('the sheet holds numbers as numbers, and ends with "Made with Stalo"', () => {
  // 3 × 6 m × 22.4 kg/m (EN 10365).
  const massKg = expect.closeTo(403.2);
  expect(readCellRows(exportProject([createLineInput({ mark: 'A1' })]))).toEqual([
    ['Profile', 'Length (mm)', 'Quantity', 'Grade', 'Weight (kg)', 'Piece mark', 'Mitre 1', 'Mitre 2'],
    ['IPE 200', 6000, 3, 'S235JR', massKg, 'A1'],
    ['Total', undefined, 3, undefined, massKg],
    ['Made with Stalo'],
  ]);
});

test('the mark =1+1 is a string, and the sheet has no formula', () => {
  const parts = unzipSync(exportProject([createLineInput({ mark: '=1+1' })]).bytes);
  expect(strFromU8(parts['xl/sharedStrings.xml'])).toContain('<t>=1+1</t>');
  expect(strFromU8(parts['xl/worksheets/sheet1.xml'])).not.toContain('<f>');
});

test('plates are listed with their size and mass', () => {
  // 4 × 0.3 m × 0.2 m × 0.01 m × 7850 kg/m³.
  expect(readCellRows(exportProject([], { plates: [PLATE] }))).toContainEqual([
    PLATE.name,
    10,
    4,
    'S235JR',
    expect.closeTo(18.84),
    300,
    200,
  ]);
});

test('an exported plate is shown as skipped on import', async () => {
  const { rows } = await importFile(exportProject([], { plates: [PLATE] }).bytes);
  expect(rows.filter(({ skipReason }) => skipReason === 'plate')).toMatchObject([
    { sourceText: expect.stringContaining(PLATE.name) },
  ]);
});

test('the file is named after the project', () => {
  expect(exportProject(LINES).name).toBe('Gate-2.xlsx');
});
