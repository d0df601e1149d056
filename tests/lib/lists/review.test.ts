import { readCutList } from '@/lib/lists';
import { readRow } from '@/lib/lists/readRow';
import {
  applyCorrection,
  createCorrection,
  deriveCorrections,
  mergeCorrections,
  summarizeReview,
} from '@/lib/lists/review';
import { createScannedRows } from '@/lib/lists/scannedRows';
import { addLines } from '@/lib/projects';
import { createTestStorage, createTestStore, expectAtomic } from '../../support/database';
import { createLineInput, createProjectWithLines } from '../../support/projects';

function correctFirstRow(text, line) {
  const { rows } = readCutList(text);
  const corrections = mergeCorrections(deriveCorrections(rows, 0, line), [[0, { line }]]);
  return summarizeReview(rows.map((row, index) => applyCorrection(row, corrections.get(index), 'mm')));
}

test('the summary weighs the valid lines and indexes the other rows', () => {
  const { rows } = readCutList('Gate\n3x IPE 200 6000\n2x IPE 205 1000');
  // 3 × 6 m × 22.4 kg/m (EN 10365).
  expect(summarizeReview(rows)).toMatchObject({
    massKg: expect.closeTo(403.2),
    pieceCount: 3,
    skippedIndexes: [0],
    problemIndexes: [2],
  });
});

test('a chosen profile carries over to rows with the same name only', () => {
  expect(correctFirstRow('3x IPE 205 6000\n2x IPE 205 1000 S355\n1x IPE 215 500', createLineInput())).toMatchObject({
    lines: [createLineInput(), { profileId: 'en-ipe-200', quantity: 2, lengthMm: 1000, gradeCode: 'S355J2' }],
    problemIndexes: [2],
  });
});

test('a chosen grade carries over to rows with the same unknown grade only', () => {
  const line = createLineInput({ gradeCode: '1.4301' });
  expect(correctFirstRow('3x IPE 200 6000 RVS\n2x plat 40x5 1000 RVS\n2x plat 40x5 1000 alu', line)).toMatchObject({
    lines: [line, { profileId: 'en-flat-40x5', gradeCode: '1.4301' }],
    problemIndexes: [2],
  });
});

test.each([
  ['an untouched length follows', 185, 1850],
  ['a typed length ignores', 900, 900],
])('in a corrected row, %s a later change of unit', (_, savedMm, expectedMm) => {
  const [row] = readCutList('3x IPE 205 185').rows;
  const correction = createCorrection(row, createLineInput({ lengthMm: savedMm }), 'mm');
  expect(applyCorrection(row, correction, 'cm')).toMatchObject({ lengthMm: expectedMm, problems: [] });
});

test('saving a row unchanged confirms it', () => {
  const line = createLineInput({ lengthMm: 20 });
  expect(correctFirstRow('3x IPE 200 20', line).lines).toEqual([line]);
});

test('an excluded row is skipped and has no problem', () => {
  const [row] = readCutList('3x IPE 205 6000').rows;
  expect(applyCorrection(row, { isExcluded: true }, 'mm')).toMatchObject({ skipReason: 'excluded', problems: [] });
});

test('a skipped row can be made a line', () => {
  expect(correctFirstRow('three long beams', createLineInput()).lines).toEqual([createLineInput()]);
});

describe('a scanned line', () => {
  const line = { designation: 'IPE 200', lengthMm: 333.375, quantity: 3, grade: 'S355' };

  test('keeps its millimetres when the bare unit is inches', () => {
    expect(readRow(createScannedRows([line])[0], 'in')).toMatchObject({ lengthMm: 333.375, problems: [] });
  });

  test.each([
    [{ quantity: null }, 'missingQuantity'],
    [{ lengthMm: null }, 'missingLength'],
    [{ uncertain: true }, 'uncertain'],
  ])('with %j has the problem %s', (changes, code) => {
    expect(readRow(createScannedRows([{ ...line, ...changes }])[0], 'mm').problems).toMatchObject([{ code }]);
  });
});

test.each(['a new', 'an existing'])('an import of several batches into %s project is all or nothing', async (kind) => {
  const storage = createTestStorage();
  const store = await createTestStore(storage);
  const project = await createProjectWithLines(store);
  const { lines } = summarizeReview(readCutList('2x HEA 180 4300\n'.repeat(1100)).rows);
  const target = { projectId: kind === 'a new' ? null : project.id, newName: 'Hall' };
  await expectAtomic(storage, () => addLines(store, target, lines));
});
