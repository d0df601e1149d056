import { utils, write } from '@e965/xlsx';
import { zipSync } from 'fflate';
import { readCutList, splitRowsInBatches } from '@/lib/lists';
import { loadFileSheets } from '@/lib/lists/files/loadSheets';
import { createPickedFile, importFile, readListFixture } from '../../support/lists';

const MB = 1024 * 1024;
const GATE_CSV = readListFixture('gate.csv').toString();
const GATE_XLSX = readListFixture('gate.xlsx');
const EUROPEAN_CSV = GATE_CSV.replaceAll(',', ';').replaceAll('.', ',').replaceAll('\n', '\r\n');
const GATE_LINES = [
  { mark: 'A1', profileId: 'en-ipe-200', lengthMm: 6000, quantity: 3, gradeCode: 'S235JR' },
  { mark: 'A2', profileId: 'en-shs-40x40x3-cf', lengthMm: 1850, quantity: 6, gradeCode: 'S235JRH' },
  { mark: 'A3', profileId: 'en-chs-42.4x2.6-cf', lengthMm: 1200.5, quantity: 2, gradeCode: 'S235JRH' },
  { mark: 'A4', profileId: 'en-hea-180', lengthMm: 4300, quantity: 2, gradeCode: 'S355J2' },
  { mark: 'Stütze', profileId: 'en-l-50x50x5', lengthMm: 640, quantity: 16, gradeCode: 'S235JR' },
];

function createWorkbook(lengthCell) {
  const sheet = utils.aoa_to_sheet([
    ['Profile', 'Length', 'Qty'],
    ['IPE 200', lengthCell, 3],
  ]);
  return write(utils.book_new(sheet), { type: 'buffer' });
}

test.each(
  Object.entries({
    'UTF-8 CSV': Buffer.from(GATE_CSV),
    'Excel’s "CSV UTF-8"': Buffer.from(`\ufeff${EUROPEAN_CSV}`),
    'Windows-1252 CSV': Buffer.from(EUROPEAN_CSV, 'latin1'),
    'CSV with a sep= line': Buffer.from(`sep=;\r\n${EUROPEAN_CSV}`),
    'Excel’s "Unicode Text"': Buffer.from(`\ufeff${EUROPEAN_CSV.replaceAll(';', '\t')}`, 'utf16le'),
    'CSV with CR line ends': Buffer.from(GATE_CSV.replaceAll('\n', '\r')),
    'CSV with every cell quoted': Buffer.from(GATE_CSV.replace(/[^,\n]+/g, '"$&"')),
    'CSV with 100,000 empty rows': Buffer.from(EUROPEAN_CSV + ';;;;;\r\n'.repeat(100_000)),
    'XLSX with a cover sheet, formulas and merged cells': GATE_XLSX,
  }),
)('the list saved as %s gives the same lines', async (_, bytes) => {
  expect(await importFile(bytes)).toMatchObject({ lines: GATE_LINES, problemIndexes: [] });
});

test.each(['latin1', 'utf8'] as const)('the first accent, late in a long %s file, is decoded', async (encoding) => {
  const text = `Profil;Longueur;Nombre\n${'IPE 200;6000;3\n'.repeat(500)}Cornière 50x50x5;640;16\nRond Ø12;500;2`;
  expect((await importFile(Buffer.from(text, encoding))).lines).toHaveLength(502);
});

test('a workbook offers its visible sheets, and opens at the one with profiles', async () => {
  expect(await importFile(GATE_XLSX)).toMatchObject({
    sheets: [{ name: 'Deckblatt' }, { name: 'Stückliste' }],
    sheetIndex: 1,
  });
});

test('a number cell with three decimals is not taken for thousands', async () => {
  expect((await importFile(createWorkbook(333.375))).lines).toMatchObject([{ lengthMm: 333.375 }]);
});

test('the code of a #N/A cell is not taken for a length', async () => {
  const { rows } = await importFile(createWorkbook({ t: 'e', v: 0x2a }));
  expect(rows[1].problems).toMatchObject([{ code: 'invalidLength' }]);
});

test.each(
  Object.entries({
    'a PDF': Buffer.from('%PDF-1.7\n1 0 obj'),
    'an XLS or encrypted workbook': Buffer.from(`d0cf11e0a1b11ae1${'00'.repeat(504)}`, 'hex'),
    'a truncated workbook': GATE_XLSX.subarray(0, 3000),
    'another archive': zipSync({ 'note.txt': Buffer.from('3x IPE 200 6000') }),
  }),
)('%s is refused by name', async (_, bytes) => {
  await expect(importFile(bytes)).rejects.toMatchObject({
    messageKey: 'lists.unsupportedFile',
    values: { name: 'list' },
  });
});

test('an empty file is refused', async () => {
  await expect(importFile(Buffer.from('\r\n'))).rejects.toThrow('lists.emptyList');
});

test('a file over 10 MB is refused before it is read', async () => {
  const readBytes = jest.fn();
  await expect(loadFileSheets({ name: 'list', sizeBytes: 10 * MB + 1, readBytes })).rejects.toThrow('lists.tooLarge');
  expect(readBytes).not.toHaveBeenCalled();
});

test('a workbook that unpacks to over 10 MB is refused', async () => {
  const archive = zipSync({ 'first.xml': new Uint8Array(6 * MB), 'second.xml': new Uint8Array(6 * MB) });
  await expect(importFile(archive)).rejects.toThrow('lists.tooLarge');
});

test('a workbook that understates its unpacked size is refused', async () => {
  const unpackedSizeOffset = 22;
  const archive = Buffer.from(zipSync({ 'sheet.xml': new Uint8Array(11 * MB) }));
  archive.writeUInt32LE(100, unpackedSizeOffset);
  await expect(importFile(archive)).rejects.toThrow('lists.tooLarge');
});

test('10,000 lines with a header and a total are read', () => {
  expect(readCutList(`Profile;Length;Qty\n${'IPE 200;6000;3\n'.repeat(10_000)}Total;;30000`).lines).toHaveLength(
    10_000,
  );
});

test.each([10_001, 20_000, 200_000])('%d lines are refused', (lineCount) => {
  expect(() => readCutList('IPE 200;6000;3\n'.repeat(lineCount))).toThrow('lists.tooManyLines');
});

test('a workbook of 20,000 rows is refused before its rows are read', async () => {
  const sheet = utils.aoa_to_sheet(Array(20_000).fill([6000]));
  const bytes = write(utils.book_new(sheet), { type: 'buffer', compression: true });
  await expect(loadFileSheets(createPickedFile(bytes))).rejects.toThrow('lists.tooManyLines');
});

test('a long read reports rising progress', async () => {
  const fractions = [];
  await splitRowsInBatches(Array(2000).fill(['3x IPE 200 6000']), {}, (fraction) => fractions.push(fraction));
  expect(fractions).toEqual([0.25, 0.5, 0.75, 1]);
});
