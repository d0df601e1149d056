import sharp from 'sharp';
import { createModelReader } from '../../../server/readers/model';
import { readPhoto } from '../../../server/readers/readPhoto';
import { createModelResponse, SAMPLE_MODEL_LINE, startModelMock } from '../support/modelMock';
import { createRequest, SAMPLE_LINE, waitUntil } from '../support/requests';
import { addTeardown } from '../support/teardown';

const PHOTO = { kind: 'drawing', image: Buffer.from(createRequest().image, 'base64') } as const;

async function startReaders(response: unknown = createModelResponse()) {
  const { url, requests } = await startModelMock(() => response);
  const controller = new AbortController();
  const context = {
    readers: {
      model: createModelReader({ apiKey: 'own-key', baseUrl: url, model: 'own-model' }),
      ocr: async () => [SAMPLE_LINE],
    },
    signal: controller.signal,
    log: { error: jest.fn() },
  };
  return { context, controller, requests };
}

async function readResponse(response: unknown) {
  return readPhoto(PHOTO, (await startReaders(response)).context);
}

test('the model’s lines are converted to the contract', async () => {
  expect(await readResponse(createModelResponse())).toEqual({ reader: 'model', lines: [SAMPLE_LINE] });
});

test('ANTHROPIC_* variables change neither the address nor the credentials', async () => {
  const otherMock = await startModelMock();
  const replacedEnvironment = jest.replaceProperty(process, 'env', {
    ANTHROPIC_BASE_URL: otherMock.url,
    ANTHROPIC_API_KEY: 'foreign-key',
    ANTHROPIC_AUTH_TOKEN: 'foreign-token',
    ANTHROPIC_CUSTOM_HEADERS: 'authorization: Bearer foreign-header',
  });
  addTeardown(() => replacedEnvironment.restore());
  const { context, requests } = await startReaders();
  await readPhoto(PHOTO, context);
  expect(otherMock.requests).toEqual([]);
  expect(requests[0].headers.authorization).toBe('Bearer own-key');
  expect(JSON.stringify(requests[0].headers)).not.toContain('foreign');
});

test('the model receives the photo upright and without metadata', async () => {
  const image = await sharp(PHOTO.image).resize(80, 40).withMetadata({ orientation: 6 }).jpeg().toBuffer();
  const { context, requests } = await startReaders();
  await readPhoto({ kind: 'drawing', image }, context);
  const [imageBlock] = JSON.parse(requests[0].body).messages[0].content;
  const { width, height, exif } = await sharp(Buffer.from(imageBlock.source.data, 'base64')).metadata();
  expect({ width, height, exif }).toEqual({ width: 40, height: 80, exif: undefined });
});

test.each([
  [{ length: `20'-6"` }, { lengthMm: 6248.4 }],
  [{ length: '240' }, { lengthMm: 240, uncertain: true }],
  [{ length: '600 m' }, { lengthMm: null, uncertain: true }],
  [{ length: null }, { lengthMm: null, uncertain: true }],
  [{ quantity: -2 }, { quantity: null, uncertain: true }],
  [{ quantity: 2.5 }, { quantity: null, uncertain: true }],
  [{ designation: 'IPE\n\u202e200' }, { designation: 'IPE 200' }],
  [{ designation: 'x'.repeat(121) }, { designation: '?', uncertain: true }],
  [{ grade: 'x'.repeat(41) }, { grade: null, uncertain: true }],
  [{ grade: '' }, { grade: null }],
  [{ unknownField: 'text' }, {}],
])('a line with %j is validated to %j', async (modelFields, expectedFields) => {
  const { lines } = await readResponse(
    createModelResponse([SAMPLE_MODEL_LINE, { ...SAMPLE_MODEL_LINE, ...modelFields }]),
  );
  expect(lines).toEqual([SAMPLE_LINE, { ...SAMPLE_LINE, ...expectedFields }]);
});

test.each(['max_tokens', 'refusal'])('stop_reason %s is unreadable', async (stopReason) => {
  const response = createModelResponse([SAMPLE_MODEL_LINE], { stop_reason: stopReason });
  await expect(readResponse(response)).rejects.toMatchObject({ code: 'unreadable' });
});

test.each([
  [0, 'unreadable'],
  [201, 'too_large'],
])('%i lines are refused as %s', async (lineCount, code) => {
  await expect(readResponse(createModelResponse(Array(lineCount).fill(SAMPLE_MODEL_LINE)))).rejects.toMatchObject({
    code,
  });
});

test.each([401, 529])('the OCR takes over after HTTP %i', async (status) => {
  expect(await readResponse({ status })).toMatchObject({ reader: 'ocr' });
});

test('invalid output is logged without its text', async () => {
  const { context } = await startReaders(createModelResponse([], { content: [{ type: 'text', text: 'HEB 340' }] }));
  await readPhoto(PHOTO, context);
  expect(context.log.error).toHaveBeenCalledTimes(1);
  expect(JSON.stringify(context.log.error.mock.calls)).not.toContain('HEB');
});

test('a 17th concurrent job is refused as busy', async () => {
  const { context, controller, requests } = await startReaders(new Promise(() => {}));
  const pendingReads = Promise.allSettled(Array.from({ length: 16 }, () => readPhoto(PHOTO, context)));
  await waitUntil(() => requests.length === 16);
  await expect(readPhoto(PHOTO, context)).rejects.toMatchObject({ code: 'busy' });
  controller.abort();
  await pendingReads;
});
