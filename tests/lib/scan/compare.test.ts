import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { getProfile } from '@/lib/profiles';
import { compareDelivery, createOutstandingLine, listOrderItems, readDeliveryNote } from '@/lib/scan/deliveries';
import { isGradeCompatible } from '@/lib/scan/deliveries/matchGrade';
import { createLineInput } from '../../support/projects';
import { createScanLine } from '../../support/services/scan';

// Both factories default to 3 × IPE 200 at 6000 mm in S235JR.
function createItems(orderLines) {
  return listOrderItems({ lines: orderLines.map((line) => createLineInput(line)), plates: [] });
}

function readNote(items, noteLines) {
  return readDeliveryNote(
    noteLines.map((line) => createScanLine(line)),
    items,
    randomUUID,
  );
}

function compareNote(orderLines, noteLines) {
  const items = createItems(orderLines);
  return compareDelivery(items, readNote(items, noteLines));
}

const HOT_TUBE = { profileId: 'en-shs-100x100x5-hf', gradeCode: 'S355J2H' };
const COLD_TUBE = { profileId: 'en-shs-100x100x5-cf', gradeCode: 'S355J2H' };
const TUBE_ON_NOTE = { designation: 'Koker 100x100x5', grade: null };

test.each([
  ['an exact delivery has no difference', [{}], [{}], ['']],
  ['fewer pieces are short', [{}], [{ quantity: 2 }], ['short 1']],
  ['more pieces are over', [{}], [{ quantity: 5 }], ['over 2']],
  ['an absent line is missing', [{}], [], ['missing 3']],
  ['a nearby size is extra, not a match', [{}], [{ designation: 'IPE 220' }], ['missing 3', 'extra 3']],
  ['another length is a wrong length', [{}], [{ lengthMm: 5998 }], ['wrongLength 3']],
  ['another grade is a wrong grade', [{}], [{ grade: 'S355J2' }], ['wrongGrade 3']],
  ['length and grade can both be wrong', [{}], [{ lengthMm: 5000, grade: 'S355' }], ['wrongLength 3, wrongGrade 3']],
  ['split rows add up', [{}], [{ quantity: 1 }, { designation: 'ipe200', quantity: 2 }], ['']],
  ['order lines with different marks add up', [{ mark: 'A' }, { mark: 'B' }], [{ quantity: 6 }], ['']],
  [
    'a row can be partly wrong and short',
    [{}],
    [{ quantity: 1 }, { quantity: 1, lengthMm: 5000 }],
    ['short 1, wrongLength 1'],
  ],
  ['another length beside a complete row is extra', [{}], [{}, { lengthMm: 2000 }], ['', 'extra 3']],
  [
    'a wrong length pairs with the nearest open one',
    [{}, { lengthMm: 2000 }],
    [{ lengthMm: 2100 }],
    ['missing 3', 'wrongLength 3'],
  ],
  ['a length rounded to whole mm is equal', [{ lengthMm: 1917.7 }], [{ lengthMm: 1918 }], ['']],
  // 19' 8 1/4" is 6000.75 mm.
  ['a length rounded to 1/16 in is equal', [{}], [{ lengthMm: 6000.75 }], ['']],
  ['an incomplete line is not counted', [{}], [{ lengthMm: null }], ['missing 3']],
  ['a line without a grade fills two grades', [{}, { gradeCode: 'S355J2' }], [{ grade: null, quantity: 6 }], ['', '']],
  ['a stated grade takes precedence over none', [{}, { gradeCode: 'S355J2' }], [{ grade: null }, {}], ['', '']],
  ['a name without a process matches hot-finished', [HOT_TUBE], [TUBE_ON_NOTE], ['']],
  ['names without a process fill both processes', [HOT_TUBE, COLD_TUBE], [TUBE_ON_NOTE, TUBE_ON_NOTE], ['', '']],
  ['a size without a family matches the order', [HOT_TUBE], [{ designation: '100x100x5', grade: null }], ['']],
  [
    'the other process, if stated, is another article',
    [HOT_TUBE],
    [{ designation: 'SHS 100x100x5 cold-formed', grade: null }],
    ['missing 3', 'extra 3'],
  ],
])('%s', (_, orderLines, noteLines, expected) => {
  const differences = compareNote(orderLines, noteLines).rows.map((row) =>
    row.differences.map(({ kind, pieceCount }) => `${kind} ${pieceCount}`).join(', '),
  );
  expect(differences).toEqual(expected);
});

test('a surplus on one row does not offset a shortage on another', () => {
  const comparison = compareNote([{}, { lengthMm: 2000 }], [{ quantity: 5 }, { lengthMm: 2000, quantity: 1 }]);
  expect(comparison).toMatchObject({ orderedCount: 6, correctCount: 4, differingRowCount: 2 });
});

test.each([
  ['', 'S355J2', true],
  ['staal', 'S355J2', true],
  ['S235', 'S235JR', true],
  ['s 355', 'S355JR', true],
  ['S235JR', 'S235JRH', true],
  ['S275J0', 'S275J0H', true],
  ['S355J2+N', 'S355J2', true],
  ['S235JR EN 10025-2', 'S235JR', true],
  ['304/304L', '1.4301', true],
  ['A36/A572-50', 'A572-50', true],
  ['ASTM A500', 'A500-B', true],
  ['EN AW-6060', 'EN AW-6060 T66', true],
  ['S235', 'S355J2', false],
  ['S355JR', 'S355J2', false],
  ['S355', 'S355J2W', false],
  ['S355J2W', 'S355J2WP', false],
  ['1.4301', '1.4404', false],
  ['A500-B', 'A500-C', false],
  ['S460', 'S355J2', false],
  ['Alu', 'S235JR', false],
])('isGradeCompatible("%s", %s) is %s', (gradeText, orderedCode, expected) => {
  expect(isGradeCompatible(gradeText, orderedCode, getProfile('en-ipe-200'))).toBe(expected);
});

test.each([
  ['an unknown profile', { designation: 'IPE 205' }],
  ['an unknown grade', { grade: 'S2B5JR' }],
  ["the reader's doubt", { uncertain: true }],
])('%s marks a line as uncertain', (_, noteLine) => {
  expect(readNote(createItems([{}]), [noteLine])[0].isUncertain).toBe(true);
});

describe('for any order and note', () => {
  const lengthMm = fc.constantFrom(1000, 1000.5, 2000, 6000);
  const quantity = fc.integer({ min: 1, max: 9 });
  const profileId = fc.constantFrom('en-ipe-200', 'en-hea-160');
  const designation = fc.constantFrom('IPE 200', 'HEA 160', 'UNP 100');
  const orders = fc.array(fc.record({ profileId, lengthMm, quantity, gradeCode: fc.constantFrom('S235JR', 'S355J2') }));
  const notes = fc.array(
    fc.record({ designation, lengthMm, quantity, grade: fc.constantFrom(null, 'S235', 'S355J2') }),
  );
  const sumQuantities = (entries) => entries.reduce((sum, entry) => sum + entry.quantity, 0);

  test('every delivered piece is allocated exactly once', () => {
    const property = fc.property(orders, notes, (order, note) => {
      const allocations = compareNote(order, note).rows.flatMap((row) => row.allocations);
      expect(sumQuantities(allocations)).toBe(sumQuantities(note));
    });
    fc.assert(property, { seed: 10025, numRuns: 300 });
  });

  test('ticking off every open row leaves nothing outstanding', () => {
    const property = fc.property(orders, notes, (order, note) => {
      const items = createItems(order);
      const lines = readNote(items, note);
      const openRows = compareDelivery(items, lines).rows.filter((row) => row.outstandingCount > 0);
      const { rows } = compareDelivery(items, [
        ...lines,
        ...openRows.map((row) => createOutstandingLine(row, row.key)),
      ]);
      expect(rows.filter((row) => row.outstandingCount > 0)).toEqual([]);
    });
    fc.assert(property, { seed: 10025, numRuns: 300 });
  });
});
