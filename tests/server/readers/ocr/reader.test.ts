import { createRequest, postScan, readFixture, waitUntil } from '../../support/requests';
import { queryDatabase } from '../../support/database';
import { startTestServer } from '../../support/testServer';

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server?.stop());

/** Ignores spaces and accents, as the app's name matching does. */
function normalizeLine({ designation, lengthMm, quantity, grade }) {
  return { designation: designation.normalize('NFD').replace(/[\s\p{M}]/gu, ''), lengthMm, quantity, grade };
}

test.each(['01-nl-cutlist-clean', '04-fr-delivery-shadow', '06-de-drawing-rot90', '09-nl-note-hand'])(
  'every line of %s is read',
  async (name) => {
    const { image, kind, lines } = readFixture(name);
    const { result, reader } = await postScan(server.url, createRequest({ image, kind }));
    expect(reader).toBe('ocr');
    expect(result.map(normalizeLine)).toEqual(lines.map(normalizeLine));
  },
);

test('a blank page is unreadable', async () => {
  expect(await postScan(server.url, createRequest())).toMatchObject({ error: 'unreadable' });
});

test('a truncated JPEG is a bad image and costs nothing', async () => {
  const image = readFixture('01-nl-cutlist-clean').image.slice(0, 20_000);
  expect(await postScan(server.url, createRequest({ image }))).toMatchObject({
    error: 'bad_image',
    balance: { freeScansLeft: 10 },
  });
});

test('a sixth concurrent job is refused as busy', async () => {
  const { image } = readFixture('01-nl-cutlist-clean');
  const controller = new AbortController();
  const responses = Array.from({ length: 6 }, () => postScan(server.url, createRequest({ image }), controller.signal));
  expect(await Promise.race(responses)).toMatchObject({ error: 'busy', balance: { freeScansLeft: 10 } });
  controller.abort();
  await waitUntil(
    async () =>
      (await queryDatabase(server.databaseUrl, 'select from scan_job where lease_until > now()')).length === 0,
  );
});

test('a new worker takes over after a read is aborted', async () => {
  const { image, lines } = readFixture('09-nl-note-hand');
  await expect(postScan(server.url, createRequest({ image }), AbortSignal.timeout(500))).rejects.toMatchObject({
    name: 'TimeoutError',
  });
  expect((await postScan(server.url, createRequest({ image }))).result).toHaveLength(lines.length);
});
