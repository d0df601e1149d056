import { savePlate } from '@/lib/plates';
import { addLines, deleteProject, loadProjectContents, touchProject } from '@/lib/projects';
import {
  createProjectSource,
  findRequest,
  isListOutdated,
  listQuotesForSameItems,
  listRequests,
  markRequestSent,
  peekReference,
  rankQuotes,
  refreshRequest,
  setRequestPrice,
} from '@/lib/requests';
import { deleteSupplier, saveCompany, saveSupplier } from '@/lib/suppliers';
import { createTestStore } from '../../support/database';
import { createLineInput, createProjectWithLines } from '../../support/projects';
import { createTestRequest, TEST_COMPANY, TEST_PLATE_INPUT, TEST_SUPPLIER } from '../../support/requests';

let store;

beforeEach(async () => {
  store = await createTestStore();
  await saveSupplier(store, TEST_SUPPLIER, TEST_SUPPLIER.id);
});

async function createProjectQuote() {
  const contents = await loadProjectContents(store, (await createProjectWithLines(store)).id);
  return createTestRequest(store, createProjectSource(contents, 'quote'));
}

async function createSentRequest() {
  const draft = await createTestRequest(store);
  await markRequestSent(store, draft);
  return findRequest(store, draft.id);
}

test('a request outlives its project and supplier', async () => {
  const request = await createProjectQuote();
  await deleteProject(store, request.projectId);
  await deleteSupplier(store, TEST_SUPPLIER.id);
  expect(await findRequest(store, request.id)).toMatchObject({
    projectId: null,
    title: 'Gate',
    supplier: TEST_SUPPLIER,
    lines: [createLineInput()],
  });
});

test('an empty request is refused and takes no number', async () => {
  await expect(createTestRequest(store, { lines: [] })).rejects.toThrow('requests.emptyProject');
  expect(await peekReference(store, 'quote')).toBe('Q-2027-0001');
});

test('requests are listed newest first, for one project or for all', async () => {
  const { projectId } = await createProjectQuote();
  await createTestRequest(store);
  const listReferences = async (id) => (await listRequests(store, id)).map(({ reference }) => reference);
  expect(await listReferences(undefined)).toEqual(['Q-2027-0002', 'Q-2027-0001']);
  expect(await listReferences(projectId)).toEqual(['Q-2027-0001']);
});

test('a resend keeps its reference and uses the corrected e-mail address', async () => {
  const request = await createSentRequest();
  await saveSupplier(store, { ...TEST_SUPPLIER, email: 'neu@stahl.example' }, TEST_SUPPLIER.id);
  const refreshed = await refreshRequest(store, request);
  expect(refreshed).toEqual({ ...request, supplier: { ...TEST_SUPPLIER, email: 'neu@stahl.example' } });
});

test('new company details reach a draft but not a sent request', async () => {
  const [draft, sentRequest] = [await createTestRequest(store), await createSentRequest()];
  await saveCompany(store, TEST_COMPANY);
  expect((await refreshRequest(store, draft)).company.name).toBe('Smederij De Vonk');
  expect((await refreshRequest(store, sentRequest)).company.name).toBe('');
});

test('sending an order closes its quote', async () => {
  const quote = await createSentRequest();
  await markRequestSent(store, await createTestRequest(store, { kind: 'order', quoteReference: quote.reference }));
  expect((await findRequest(store, quote.id)).status).toBe('closed');
});

test('a noted price marks the quote as answered', async () => {
  const quote = await createSentRequest();
  const price = { amount: 512.4, currencyCode: 'EUR' };
  await setRequestPrice(store, quote, price);
  expect(await findRequest(store, quote.id)).toMatchObject({ status: 'answered', price });
});

test('only quotes for the same items are compared', async () => {
  const first = await createTestRequest(store);
  await createTestRequest(store, { lines: [createLineInput({ quantity: 4 })] });
  await createTestRequest(store, { kind: 'order' });
  await createTestRequest(store, { lines: first.lines });
  const quotes = await listQuotesForSameItems(store, first.id);
  expect(quotes.map(({ reference }) => reference)).toEqual(['Q-2027-0001', 'Q-2027-0003']);
});

test('quotes are ranked within their currency', () => {
  const quotes = [
    { id: 'unanswered', price: null },
    { id: 'pounds', price: { amount: 10, currencyCode: 'GBP' } },
    { id: 'highest', price: { amount: 520, currencyCode: 'EUR' } },
    { id: 'lowest', price: { amount: 480, currencyCode: 'EUR' } },
  ];
  expect(rankQuotes(quotes).map(({ quote, excessAmount }) => [quote.id, excessAmount])).toEqual([
    ['lowest', 0],
    ['highest', 40],
    ['unanswered', null],
    ['pounds', null],
  ]);
});

test('a list is outdated once its project gains a line', async () => {
  const request = await createProjectQuote();
  await addLines(store, { projectId: request.projectId, newName: '' }, [createLineInput()]);
  expect(await isListOutdated(store, request)).toBe(true);
});

test('a list is not outdated by a change that leaves the lines alone', async () => {
  const request = await createProjectQuote();
  await touchProject({ ...store, getTimeMs: () => request.createdAtMs + 1000 }, request.projectId);
  expect(await isListOutdated(store, request)).toBe(false);
});

test.each([
  [{ quantity: 5 }, true],
  [{ name: 'Renamed' }, false],
])('after the change %j, a request for that plate is outdated: %s', async (change, expected) => {
  const plate = await savePlate(store, TEST_PLATE_INPUT);
  const request = await createTestRequest(store, { lines: [], plates: [plate] });
  await savePlate(store, { ...TEST_PLATE_INPUT, ...change }, { plateId: plate.id });
  expect(await isListOutdated(store, request)).toBe(expected);
});
