import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { createScanClient } from '@/lib/adapters/scanClient';
import { createScanLine, TEST_INSTALL_ID } from '../../support/services/scan';

const jobId = '3f1c9a52-7d0e-4b8a-9c55-0a1b2c3d4e5f';
const REQUEST = { jobId, kind: 'drawing', installId: TEST_INSTALL_ID, image: '/9j/4A==' } as const;
const DONE = { jobId, status: 'done', result: [createScanLine()] };

let server, receivedRequests;

/** Answers with `replies` in turn on a loopback port, and then stops answering. */
async function scanWithReplies(replies, signal = new AbortController().signal) {
  receivedRequests = [];
  server = createServer(async (request, response) => {
    receivedRequests.push({ method: request.method, url: request.url, body: await json(request) });
    const reply = replies.shift();
    if (reply) response.writeHead(reply.status, reply.headers).end(reply.text ?? JSON.stringify(reply.body));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return createScanClient(`http://127.0.0.1:${server.address().port}/`).scan(REQUEST, signal);
}

afterEach(() => {
  server.closeAllConnections();
  server.close();
});

test('posts the request as JSON to /scan', async () => {
  expect(await scanWithReplies([{ status: 200, body: DONE }])).toEqual(DONE);
  expect(receivedRequests).toEqual([{ method: 'POST', url: '/scan', body: REQUEST }]);
});

test('resolves to the response of a refusal', async () => {
  const body = { jobId, status: 'failed', result: null, error: 'no_scans_left' };
  expect(await scanWithReplies([{ status: 402, body }])).toEqual(body);
});

test('resends after Retry-After while the job is processing', async () => {
  const processing = {
    status: 202,
    headers: { 'retry-after': '1' },
    body: { jobId, status: 'processing', result: null },
  };
  expect(await scanWithReplies([processing, { status: 200, body: DONE }])).toEqual(DONE);
  expect(receivedRequests.map(({ body }) => body)).toEqual([REQUEST, REQUEST]);
});

test.each([
  ["a proxy's error page", { status: 502, text: '<h1>Bad Gateway</h1>' }],
  ['a line that breaks the schema', { status: 200, body: { ...DONE, result: [createScanLine({ quantity: -1 })] } }],
])('rejects %s', async (_, reply) => {
  await expect(scanWithReplies([reply])).rejects.toBeDefined();
});

test('rejects when the signal aborts', async () => {
  await expect(scanWithReplies([], AbortSignal.timeout(50))).rejects.toMatchObject({ name: 'TimeoutError' });
});
