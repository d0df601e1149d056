import { extractLines } from '../../../../server/readers/ocr/extractLines';
import { createTextBoxes, ROW_PITCH_PX } from '../../support/textBoxes';

/** Returns "quantity, designation, length, grade" for each line, with "?" after an uncertain one. */
function readPage(page: string, { kind = 'drawing', ...boxOptions } = {}) {
  return extractLines(createTextBoxes(page, boxOptions), kind).map((line) =>
    [line.quantity, line.designation, line.lengthMm, line.grade, line.uncertain && '?'].filter(Boolean).join(', '),
  );
}

const TABLE = `
  Pos    Profile                        Length     Qty
  1      IPE 200                        6000       3
  2      HEA 160                        3450       14
  3      UNP 120                        780        2
  4      IPE 80                         1250       8`;
const EXPECTED_LINES = ['3, IPE 200, 6000', '14, HEA 160, 3450', '2, UNP 120, 780', '8, IPE 80, 1250'];
const EXPECTED_FIRST_LINES = EXPECTED_LINES.slice(0, 2);

describe('rows', () => {
  test.each([
    ['a flat page', () => 0],
    ['a page in perspective', (x, y) => x * (0.04 + y / 4000)],
    ['paper that curls up by one row', (x) => (x > 400 ? -ROW_PITCH_PX : 0)],
    ['paper that curls down by one row', (x) => (x > 400 ? ROW_PITCH_PX : 0)],
  ])('stay intact on %s', (_description, getYOffset) => {
    expect(readPage(TABLE, { getYOffset })).toEqual(EXPECTED_LINES);
  });

  test('are read without a header', () => {
    expect(readPage(TABLE.replace(/Pos.*/, ''))).toEqual(EXPECTED_LINES);
  });

  test('are read upwards from a header below them', () => {
    expect(readPage(TABLE.split('\n').reverse().join('\n'))).toEqual(EXPECTED_LINES);
  });

  test('leave out the balloons and dimensions of a drawing', () => {
    const page = `
                                    4x 018
      7          Qty    Profile     Length
      4800       3      IPE 200     6000            C
      2          14     HEA 160     3450`;
    expect(readPage(page)).toEqual(EXPECTED_FIRST_LINES);
  });

  test('are split where two labels stand side by side', () => {
    expect(readPage('3x IPE 200 L=6000          14x HEA 160 L=3450')).toEqual(EXPECTED_FIRST_LINES);
  });

  test('take the grade and length from the second line of a description', () => {
    const page = `
      Pos    Bezeichnung              Menge
      10     IPE 200                  3
             S355J2 Länge 6000 mm`;
    expect(readPage(page)).toEqual(['3, IPE 200, 6000, S355J2']);
  });

  test('give no lines on a page without a profile', () => {
    expect(readPage('Invoice 114\n2x coffee 350 700')).toEqual([]);
  });
});

describe('columns', () => {
  test('can have titles aligned left and numbers aligned right', () => {
    const page = `
      Profile     Qty             Length
      IPE 200                3               6000
      HEA 160               14               3450`;
    expect(readPage(page)).toEqual(EXPECTED_FIRST_LINES);
  });

  test('can have titles that are one space apart', () => {
    const page = `
      Profile     Quantity Length
      IPE 200     3        6000
      HEA 160     14       3450`;
    expect(readPage(page)).toEqual(EXPECTED_FIRST_LINES);
  });

  test('can have titles of two lines', () => {
    const page = `
                  Total
      Profile     length    Length    Qty
      IPE 200     18000     6000      3
      HEA 160     48300     3450      14`;
    expect(readPage(page)).toEqual(EXPECTED_FIRST_LINES);
  });
});

describe('a delivery note', () => {
  const page = `
    Profiel     Lengte    Besteld    Geleverd
    IPE 200     6,00 m    5          3
    HEA 160     3,45 m    2          0`;

  test('gives only what was delivered', () => {
    expect(readPage(page, { kind: 'delivery' })).toEqual(['3, IPE 200, 6000']);
  });

  test('is uncertain if the title of the delivered quantity is misread', () => {
    expect(readPage(page.replace('Geleverd', 'Gxlxverd'), { kind: 'delivery' })).toEqual([
      '5, IPE 200, 6000, ?',
      '2, HEA 160, 3450, ?',
    ]);
  });
});

describe('uncertainty', () => {
  test('marks only the line with a doubtful digit', () => {
    expect(readPage(TABLE, { doubtfulText: '3450' })).toEqual(EXPECTED_LINES.with(1, '14, HEA 160, 3450, ?'));
  });

  test('ignores a doubtful position number', () => {
    expect(readPage(TABLE, { doubtfulText: '1' })).toEqual(EXPECTED_LINES);
  });

  test('marks an empty quantity cell', () => {
    expect(readPage(TABLE.replace('14', ''))).toEqual(EXPECTED_LINES.with(1, 'HEA 160, 3450, ?'));
  });

  test.each([
    ['no quantity', 'IPE 200 L=6000'],
    ['a US length without a unit', '2x W8X21 L=120'],
    ['a size that is not in the catalogue', '2x SHS 41x41x3 L=900'],
    ['a length in mm that could be metres', '2x IPE 200 L=6 mm'],
    ['an end cut', '2x IPE 200 L=6000 45°'],
  ])('marks a note with %s', (_description, note) => {
    expect(readPage(note)).toEqual([expect.stringMatching(/\?$/)]);
  });
});
