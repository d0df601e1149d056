import sharp from 'sharp';
import { createRequest, postScan } from './support/requests';
import { startTestApp } from './support/testApp';

function createImage(width: number, height: number) {
  return sharp({ create: { width, height, channels: 3, background: 'white' } });
}

test.each([
  ['an empty body', ''],
  ['truncated JSON', '{"jobId":'],
  ['a JSON array', '[]'],
  ['an invalid jobId', createRequest({ jobId: '1' })],
  ['an invalid installId', createRequest({ installId: 'abc' })],
  ['an unknown kind', { ...createRequest(), kind: 'invoice' }],
  ['no image', createRequest({ image: undefined })],
  ['an oversized receipt', createRequest({ receipt: { store: 'apple', token: 'x'.repeat(16_385) } })],
])('%s is a bad request', async (_description, request) => {
  const { url } = await startTestApp();
  expect(await postScan(url, request)).toMatchObject({ httpStatus: 400, error: 'bad_request' });
});

test.each([
  ['text', 'bad_image', () => Buffer.from('IPE 200')],
  ['an SVG', 'bad_image', () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="99" height="99"/>')],
  ['a WebP', 'bad_image', () => createImage(99, 99).webp().toBuffer()],
  ['a PNG of one pixel', 'bad_image', () => createImage(1, 1).png().toBuffer()],
  ['a PNG of 32 × 60,000 pixels', 'bad_image', () => createImage(32, 60_000).png().toBuffer()],
  ['a JPEG over 25 megapixels', 'too_large', () => createImage(5001, 5000).jpeg().toBuffer()],
  ['a file over 4 MB', 'too_large', () => Buffer.alloc(4_000_001)],
  ['a file of 30 MB', 'too_large', () => Buffer.alloc(30_000_000)],
])('%s is refused as %s without a read', async (_description, error, createFile) => {
  const { sendScan, reader } = await startTestApp();
  expect(await sendScan({ image: (await createFile()).toString('base64') })).toMatchObject({ error });
  expect(reader).not.toHaveBeenCalled();
});

test('an address over its rate limit is told when to retry', async () => {
  const { sendScan, sendScans } = await startTestApp({ requestsPerMinute: 2 });
  await sendScans(2);
  expect(await sendScan()).toMatchObject({
    httpStatus: 429,
    error: 'busy',
    retryAfter: expect.stringMatching(/^\d+$/),
  });
});

test.each([
  [undefined, 429],
  ['127.0.0.1', 400],
])('with trustedProxies %s, a second forwarded address gets HTTP %i', async (trustedProxies, expectedStatus) => {
  const { url } = await startTestApp({ requestsPerMinute: 1, trustedProxies });
  const postEmptyBody = (address) => fetch(`${url}/scan`, { method: 'POST', headers: { 'x-forwarded-for': address } });
  await postEmptyBody('192.0.2.1');
  expect((await postEmptyBody('192.0.2.2')).status).toBe(expectedStatus);
});

test('a database outage is reported as unavailable', async () => {
  const { sendScan, database } = await startTestApp();
  await database.drop();
  expect(await sendScan()).toMatchObject({ httpStatus: 503, error: 'unavailable' });
});
