import { File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';
import { systemPrinter } from '@/lib/adapters/printer';
import { createDocumentPdf } from '@/lib/documents';

jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('expo-print', () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }));

const PDF = { name: 'Order.pdf', mimeType: 'application/pdf', bytes: new Uint8Array([1, 2, 3]) };
const printedFile = new File(Paths.cache, 'printed.pdf');

function createPdf(overrides = {}) {
  return createDocumentPdf(
    systemPrinter,
    { language: 'en', pageSize: 'A4', title: 'Order', blocks: [], ...overrides },
    ['Order'],
  );
}

beforeEach(() => {
  printedFile.create({ overwrite: true });
  printedFile.write(PDF.bytes);
  printToFileAsync.mockResolvedValue({ uri: printedFile.uri, numberOfPages: 1 });
});

test('the printed file is read and then deleted', async () => {
  expect(await createPdf()).toEqual(PDF);
  expect(printedFile.exists).toBe(false);
});

test.each([
  ['A4', { width: 595, height: 842 }],
  ['Letter', { width: 612, height: 792 }],
])('%s is passed in points', async (pageSize, expected) => {
  await createPdf({ pageSize });
  expect(printToFileAsync).toHaveBeenLastCalledWith(expect.objectContaining(expected));
});

test('the text zoom is fixed at 100%', async () => {
  await createPdf();
  expect(printToFileAsync).toHaveBeenLastCalledWith(expect.objectContaining({ textZoom: 100 }));
});

test('a two-page table has two headers on iOS, and one that the engine repeats on Android', async () => {
  const rows = Array.from({ length: 40 }, (_, index) => [`P${index}`]);
  await createPdf({ blocks: [{ kind: 'table', columns: [{ heading: 'Mark' }], rows }] });
  expect(printToFileAsync.mock.lastCall[0].html.match(/<thead>/g)).toHaveLength(Platform.OS === 'ios' ? 2 : 1);
});

test('a failure to render is a user error', async () => {
  printToFileAsync.mockRejectedValue({ code: 'ERR_PDF_NOT_RENDERED' });
  await expect(createPdf()).rejects.toThrow('sharing.pdfFailed');
});

test('a PDF is printed from a file', async () => {
  printAsync.mockResolvedValue(undefined);
  expect(await systemPrinter.print(PDF)).toBe('printed');
  expect(await new File(printAsync.mock.lastCall[0].uri).bytes()).toEqual(PDF.bytes);
});

test.each([
  ['ERR_PRINT_INCOMPLETE', 'cancelled'],
  ['ERR_PRINTING_JOB_FAILED', 'unavailable'],
])('the rejection %s is %s', async (code, expected) => {
  printAsync.mockRejectedValue({ code });
  expect(await systemPrinter.print(PDF)).toBe(expected);
});
