import {
  createSupplierDefaults,
  createTelUrl,
  deleteSupplier,
  listSuppliers,
  saveSupplier,
  supplierDetailsSchema,
} from '@/lib/suppliers';
import { createTestStore } from '../../support/database';
import { TEST_SUPPLIER } from '../../support/requests';

function parseDetails(overrides) {
  return supplierDetailsSchema.safeParse({ ...TEST_SUPPLIER, ...overrides });
}

test.each([
  [' sales@steel.example ', 'sales@steel.example'],
  ['mailto:sales@steel.example', 'sales@steel.example'],
  ['Jan de Vries <Jan.deVries@steel.example>; ', 'Jan.deVries@steel.example'],
  ['sales@steel.example;', 'sales@steel.example'],
  ["o'neal+quotes@steel.co.example", "o'neal+quotes@steel.co.example"],
  ['info@müller-stahl.example', 'info@müller-stahl.example'],
])('the address %j is read as %j', (email, expected) => {
  expect(parseDetails({ email }).data.email).toBe(expected);
});

test.each([
  '',
  'sales',
  'sales@steel',
  'sales@steel,example',
  'sales@steel..example',
  'sales @steel.example',
  'a@steel.example; b@steel.example',
  'a@steel.example, B <b@steel.example>',
])('the address %j is refused', (email) => {
  expect(parseDetails({ email }).error.issues[0].path).toEqual(['email']);
});

test.each([
  ['+31 (0)40 208 85 82', 'tel:+31402088582'],
  ['(040) 208 85 82', 'tel:0402088582'],
  ['0208/836-0', 'tel:02088360'],
  ['04.72.40.85.85', 'tel:0472408585'],
])('the phone number %j dials %s', (phone, expected) => {
  expect(createTelUrl(parseDetails({ phone }).data.phone)).toBe(expected);
});

test.each(['ask Jan', '123', '040 208 85 82 / 06 1234 5678'])('the phone number %j is refused', (phone) => {
  expect(parseDetails({ phone }).error.issues[0].path).toEqual(['phone']);
});

test.each([
  ['BE', 'fr', { countryCode: 'BE', language: 'fr' }],
  ['DE', 'en', { countryCode: 'DE', language: 'de' }],
  ['AR', 'es', { countryCode: 'other', language: 'es' }],
])('in region %s, a user of %s starts a supplier as %j', (regionCode, language, expected) => {
  expect(createSupplierDefaults(regionCode, language)).toMatchObject(expected);
});

test('suppliers are sorted regardless of case and accents', async () => {
  const store = await createTestStore();
  for (const name of ['Zeeland', 'metals4U', 'Ébène']) await saveSupplier(store, { ...TEST_SUPPLIER, name });
  expect((await listSuppliers(store)).map(({ name }) => name)).toEqual(['Ébène', 'metals4U', 'Zeeland']);
});

test('saving with an id replaces that supplier', async () => {
  const store = await createTestStore();
  const { id } = await saveSupplier(store, TEST_SUPPLIER);
  await saveSupplier(store, { ...TEST_SUPPLIER, name: 'Renamed' }, id);
  expect(await listSuppliers(store)).toEqual([{ ...TEST_SUPPLIER, id, name: 'Renamed' }]);
});

test('deleting removes only that supplier', async () => {
  const store = await createTestStore();
  const [first, second] = [await saveSupplier(store, TEST_SUPPLIER), await saveSupplier(store, TEST_SUPPLIER)];
  await deleteSupplier(store, first.id);
  expect(await listSuppliers(store)).toEqual([second]);
});
