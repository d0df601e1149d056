import { deleteLogo, loadCompany, loadLogoDataUri, LOGO_DIRECTORY, saveCompany, saveLogo } from '@/lib/suppliers';
import { createTestStorage, createTestStore } from '../../support/database';
import { TEST_COMPANY, createTestRequest } from '../../support/requests';
import { createTestFiles } from '../../support/services/device';

const LOGO_BYTES = new Uint8Array([1, 2, 3]);
const LOGO_DATA_URI = 'data:image/png;base64,AQID';

let storage;
let store;
let files;

beforeEach(async () => {
  storage = createTestStorage();
  store = await createTestStore(storage);
  files = createTestFiles();
  await saveLogo(store, files, LOGO_BYTES);
});

test('saving the details keeps the logo', async () => {
  await saveCompany(store, TEST_COMPANY);
  expect(await loadLogoDataUri(store, files)).toBe(LOGO_DATA_URI);
});

test('deleting the logo keeps the details', async () => {
  await saveCompany(store, TEST_COMPANY);
  await deleteLogo(store, files);
  expect(await loadLogoDataUri(store, files)).toBeUndefined();
  expect(await loadCompany(store)).toEqual(TEST_COMPANY);
});

test("a new logo removes the old one's file", async () => {
  await saveLogo(store, files, new Uint8Array([4]));
  expect(await files.list(LOGO_DIRECTORY)).toHaveLength(1);
});

test('a request keeps the logo that it was issued with', async () => {
  const request = await createTestRequest(store, {});
  await saveLogo(store, files, new Uint8Array([4]));
  expect(await loadLogoDataUri(store, files, request.logoPath)).toBe(LOGO_DATA_URI);
});

test('a failed write keeps the old logo', async () => {
  storage.sqlite.exec('pragma query_only = on');
  await expect(saveLogo(store, files, new Uint8Array([4]))).rejects.toThrow('readonly');
  expect(await loadLogoDataUri(store, files)).toBe(LOGO_DATA_URI);
});

test('a missing file means no logo', async () => {
  expect(await loadLogoDataUri(store, createTestFiles())).toBeUndefined();
});
