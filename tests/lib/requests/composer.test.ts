import { loadPurchaseList } from '@/lib/cutting';
import { addLines, loadProjectContents } from '@/lib/projects';
import {
  createComposedInput,
  createComposerDefaults,
  createFollowUpSource,
  createProjectSource,
  DEFAULT_TERMS,
  getDefaultSupplyMode,
  getPreviewReference,
  getSupplierLocale,
  listPurchaseLines,
  listRequests,
  loadComposerContext,
  requestTermsSchema,
  saveComposedRequest,
} from '@/lib/requests';
import { saveSupplier } from '@/lib/suppliers';
import { planAndSave } from '../../support/cutting';
import { createTestStore } from '../../support/database';
import { createLineInput, createProjectWithLines } from '../../support/projects';
import { createTestRequest, TEST_SUPPLIER } from '../../support/requests';

const OTHER_SUPPLIER = { ...TEST_SUPPLIER, id: 'supplier-2', name: 'Aciers Exemple', language: 'fr' };
const SOURCE = { kind: 'quote', projectId: null, title: 'Gate', lines: [createLineInput()], plates: [] };
const USER_SETTINGS = { language: 'nl', units: 'metric' };
const PRICE = { amount: 480, currencyCode: 'EUR' };

let store;

beforeEach(async () => {
  store = await createTestStore();
});

function composeRequest(source, supplier, terms = DEFAULT_TERMS) {
  return saveComposedRequest(store, source, createComposedInput(source, supplier, terms));
}

async function loadDefaults(source) {
  return createComposerDefaults(source, await loadComposerContext(store, source), USER_SETTINGS);
}

test("the only supplier is selected, with its language instead of the user's", async () => {
  await saveSupplier(store, TEST_SUPPLIER, TEST_SUPPLIER.id);
  expect(await loadDefaults(SOURCE)).toMatchObject({ supplierId: TEST_SUPPLIER.id, terms: { language: 'de' } });
});

test('the next request starts with the last supplier and certificate, but not the last remark', async () => {
  for (const supplier of [TEST_SUPPLIER, OTHER_SUPPLIER]) await saveSupplier(store, supplier, supplier.id);
  await composeRequest(SOURCE, TEST_SUPPLIER, { ...DEFAULT_TERMS, needsCertificate: true, remark: 'Urgent' });
  expect(await loadDefaults(SOURCE)).toMatchObject({
    supplierId: TEST_SUPPLIER.id,
    terms: { needsCertificate: true, remark: '' },
  });
});

test.each([
  ['US', 'metric', 'imperial'],
  ['DE', 'imperial', 'metric'],
  ['CA', 'imperial', 'imperial'],
  ['GB', 'metric', 'metric'],
])('a supplier in %s, for a %s user, gets %s units', (countryCode, userUnits, expected) => {
  expect(getSupplierLocale({ ...TEST_SUPPLIER, countryCode }, userUnits).units).toBe(expected);
});

test.each([
  ['delivery', false],
  ['pickUp', true],
])('with a blank address, the method %s is valid: %s', (deliveryMethod, expected) => {
  expect(requestTermsSchema.safeParse({ ...DEFAULT_TERMS, deliveryMethod, deliveryAddress: ' ' }).success).toBe(
    expected,
  );
});

test.each([
  { action: 'edit', supplier: TEST_SUPPLIER, reference: 'Q-2027-0001', requestCount: 1 },
  { action: 'edit', supplier: OTHER_SUPPLIER, reference: 'Q-2027-0002', requestCount: 1 },
  { action: 'copy', supplier: OTHER_SUPPLIER, reference: 'Q-2027-0002', requestCount: 2 },
  { action: 'order', supplier: TEST_SUPPLIER, reference: 'O-2027-0001', requestCount: 2 },
])('$action for $supplier.id previews and stores $reference', async ({ action, supplier, reference, requestCount }) => {
  const source = createFollowUpSource(await createTestRequest(store), action);
  expect(getPreviewReference(source, await loadComposerContext(store, source), supplier)).toBe(reference);
  expect((await composeRequest(source, supplier)).reference).toBe(reference);
  expect(await listRequests(store)).toHaveLength(requestCount);
});

test.each([
  { supplier: TEST_SUPPLIER, expected: { quoteReference: 'Q-2027-0001', price: PRICE } },
  { supplier: OTHER_SUPPLIER, expected: { quoteReference: null, price: null } },
])('an order to $supplier.id carries the quote only if that supplier quoted', async ({ supplier, expected }) => {
  const source = createFollowUpSource(await createTestRequest(store, { price: PRICE }), 'order');
  expect(await composeRequest(source, supplier)).toMatchObject(expected);
});

describe('the default supply mode', () => {
  let source;

  async function loadDefaultSupplyMode(composerSource) {
    return getDefaultSupplyMode(composerSource, await loadComposerContext(store, composerSource));
  }

  beforeEach(async () => {
    const { id } = await createProjectWithLines(store, [{ lengthMm: 2500, quantity: 4 }]);
    source = createProjectSource(await loadProjectContents(store, id), 'order');
  });

  test('is cutPieces without a saved plan', async () => {
    expect(await loadDefaultSupplyMode(source)).toBe('cutPieces');
  });

  test('is wholeBars with a saved plan', async () => {
    await planAndSave(store, source.projectId);
    expect(await loadDefaultSupplyMode(source)).toBe('wholeBars');
  });

  test('stays cutPieces in the follow-up of a quote for cut pieces', async () => {
    await planAndSave(store, source.projectId);
    const origin = { action: 'order', request: await createTestRequest(store) };
    expect(await loadDefaultSupplyMode({ ...source, origin })).toBe('cutPieces');
  });
});

test('whole bars of a stale plan cover the added line, and a part longer than a bar is listed', async () => {
  const { id } = await createProjectWithLines(store, [{ lengthMm: 2500, quantity: 4 }]);
  await planAndSave(store, id);
  const addedLines = [
    createLineInput({ lengthMm: 5000, quantity: 1 }),
    createLineInput({ lengthMm: 7000, quantity: 2 }),
  ];
  await addLines(store, { projectId: id, newName: '' }, addedLines);

  const lines = listPurchaseLines(await loadPurchaseList(store, id));
  expect(lines.map(({ quantity, lengthMm, isWholeBar }) => ({ quantity, lengthMm, isWholeBar }))).toEqual([
    { quantity: 3, lengthMm: 6000, isWholeBar: true },
    { quantity: 2, lengthMm: 7000 },
  ]);
});
