import { renderDocumentHtml } from '@/lib/documents';
import { savePlate } from '@/lib/plates';
import { loadProjectContents } from '@/lib/projects';
import { DEFAULT_TERMS } from '@/lib/requests';
import { createProjectListPdf, createRequestDocument, createRequestMessage } from '@/lib/requests/documents';
import { createTestStore } from '../../support/database';
import { createLineInput, createProjectWithLines } from '../../support/projects';
import { createRequestContent, TEST_PLATE_INPUT, TEST_SUPPLIER } from '../../support/requests';
import { createTestDeviceServices } from '../../support/services/device';

function createDocument(terms, overrides = {}) {
  return createRequestDocument(createRequestContent({ terms: { ...DEFAULT_TERMS, ...terms }, ...overrides }));
}

function listBlocks({ blocks }, kind) {
  return blocks.filter((block) => block.kind === kind);
}

// 100 × 5.9995 m of IPE 200 at 22.4 kg/m (EN 10365) is 13438.9 kg.
test.each([
  ['nl', ['Offerteaanvraag', '15 mrt 2027', '5999,5 mm', '13.438,9 kg', 'Gemaakt met Stalo']],
  ['en', ['Request for quotation', '15 Mar 2027', '5999.5 mm', '13,438.9 kg', 'Made with Stalo']],
  ['de', ['Angebotsanfrage', '15. März 2027', '5999,5 mm', '13.438,9 kg', 'Erstellt mit Stalo']],
  ['fr', ['Demande de devis', '15 mars 2027', '5999,5 mm', '13\u202f438,9 kg', 'Créé avec Stalo']],
  ['es', ['Solicitud de presupuesto', '15 mar 2027', '5999,5 mm', '13.438,9 kg', 'Hecho con Stalo']],
])('the title, date, numbers and footer are in %s', (language, expectedTexts) => {
  const lines = [createLineInput({ lengthMm: 5999.5, quantity: 100 })];
  const html = renderDocumentHtml(createDocument({ language }, { lines }));
  for (const text of expectedTexts) expect(html).toContain(text);
});

test.each([
  ['US', 'Letter'],
  ['DE', 'A4'],
])('a supplier in %s gets %s', (countryCode, pageSize) => {
  expect(createDocument({}, { supplier: { ...TEST_SUPPLIER, countryCode } }).pageSize).toBe(pageSize);
});

test('a row has mark, profile, grade, length, sketched end cuts, quantity and mass', () => {
  const endCuts = [
    { angleDeg: 45, side: 'h' },
    { angleDeg: 0, side: 'h' },
  ];
  const [table] = listBlocks(createDocument({}, { lines: [createLineInput({ mark: 'B1', endCuts })] }), 'table');
  const endCutsCell = { text: expect.stringMatching(/^45°\sh\s\/\s0°$/), sketch: expect.anything() };
  expect(table.rows).toEqual([['1', 'B1', 'IPE 200', 'S235JR', '6000 mm', endCutsCell, '3', '403.2 kg']]);
});

test('a hollow section states its process and standard', () => {
  const [table] = listBlocks(
    createDocument({}, { lines: [createLineInput({ profileId: 'en-shs-40x40x3-cf' })] }),
    'table',
  );
  expect(table.rows[0]).toContainEqual({ text: 'SHS 40x40x3', note: 'cold-formed, EN 10219-2' });
});

test.each([
  [1828.8, `6' 0"`],
  [6000, { text: `19' 8 1/4"`, note: '6000 mm' }],
])('in imperial, %d mm shows its millimetres only if it was rounded', (lengthMm, expectedCell) => {
  const [table] = listBlocks(
    createDocument({ units: 'imperial' }, { lines: [createLineInput({ lengthMm })] }),
    'table',
  );
  expect(table.rows[0]).toContainEqual(expectedCell);
});

test('the optional terms are printed', () => {
  const terms = {
    deliveryMethod: 'delivery',
    deliveryAddress: 'Quay 1',
    requestedDate: '2027-04-01',
    needsCertificate: true,
    remark: 'Call first',
  };
  expect(listBlocks(createDocument(terms), 'facts')[0].facts.slice(3)).toEqual([
    { label: 'Delivery address', value: 'Quay 1' },
    { label: 'Wanted by', value: '1 Apr 2027' },
    { label: 'Certificate', value: '3.1 inspection certificate (EN 10204)' },
    { label: 'Remark', value: 'Call first' },
  ]);
});

test('a US supplier is asked for a mill test report', () => {
  const supplier = { ...TEST_SUPPLIER, countryCode: 'US' };
  const [{ facts }] = listBlocks(createDocument({ needsCertificate: true }, { supplier }), 'facts');
  expect(facts).toContainEqual({ label: 'Certificate', value: 'Mill test report (MTR)' });
});

test('a request for a single plate names no project', async () => {
  const plates = [await savePlate(await createTestStore(), TEST_PLATE_INPUT)];
  const [{ facts }] = listBlocks(createDocument({}, { lines: [], plates, listChecksum: null }), 'facts');
  expect(facts.map(({ label }) => label)).toEqual(['Our reference', 'Date']);
});

test('the mail indents a multi-line address under its label', () => {
  const terms = { ...DEFAULT_TERMS, deliveryMethod: 'delivery', deliveryAddress: 'Quay 1\nHull' };
  expect(createRequestMessage(createRequestContent({ terms })).body).toContain(
    'Delivery address: \n  Quay 1\n  Hull\n',
  );
});

test('a pick-up omits the delivery address', () => {
  const [{ facts }] = listBlocks(createDocument({ deliveryMethod: 'pickUp', deliveryAddress: 'Quay 1' }), 'facts');
  expect(facts.slice(3)).toEqual([{ label: 'Delivery', value: 'We will collect' }]);
});

describe('a request with whole bars, cut pieces and a plate', () => {
  let document;

  beforeAll(async () => {
    const plates = [await savePlate(await createTestStore(), TEST_PLATE_INPUT)];
    const lines = [{ ...createLineInput(), isWholeBar: true }, createLineInput({ lengthMm: 7000, quantity: 1 })];
    document = createDocument({}, { lines, plates });
  });

  test('numbers the items across its three tables', () => {
    expect(listBlocks(document, 'table').flatMap(({ rows }) => rows)).toEqual([
      ['1', 'IPE 200', 'S235JR', '6000 mm', '3', '403.2 kg'],
      ['2', '', 'IPE 200', 'S235JR', '7000 mm', 'Square', '1', '156.8 kg'],
      ['3', 'Base plate', '300 × 200 × 10 mm', 'S235JR', '4', '18.8 kg'],
    ]);
  });

  test('totals all three', () => {
    expect(listBlocks(document, 'facts')[1].facts.map(({ value }) => value)).toEqual(['8', '578.8 kg']);
  });

  test('draws the plate', () => {
    const captions = listBlocks(document, 'drawing').map(({ caption }) => caption);
    expect(captions).toEqual(['No. 3 · Base plate · 300 × 200 × 10 mm · S235JR · 4 pieces']);
  });
});

test("the mail is in the request's language", () => {
  const terms = { ...DEFAULT_TERMS, language: 'fr' };
  expect(createRequestMessage(createRequestContent({ kind: 'order', reference: 'O-2027-0003', terms }))).toEqual({
    recipient: 'verkauf@stahl.example',
    subject: 'Bon de commande O-2027-0003 – Gate',
    body: expect.stringMatching(/^Madame, Monsieur,.*commande O-2027-0003.*403,2 kg.*Cordialement,\nSmederij De Vonk/s),
  });
});

test("the project's list holds its lines, its plates and the footer", async () => {
  const store = await createTestStore();
  const { id } = await createProjectWithLines(store);
  await savePlate(store, TEST_PLATE_INPUT, { target: { projectId: id, newName: '' } });
  const contents = await loadProjectContents(store, id);
  const pdf = await createProjectListPdf(store, createTestDeviceServices(), contents, {
    language: 'nl',
    units: 'metric',
  });
  expect(pdf.name).toBe('Zaaglijst_Gate.pdf');
  expect(Buffer.from(pdf.bytes).toString()).toMatch(/IPE 200.*Base plate.*422,0 kg.*Gemaakt met Stalo/s);
});
