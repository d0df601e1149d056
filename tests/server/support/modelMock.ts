import { startHttpMock } from './httpMock';

/** The model's form of SAMPLE_LINE. */
export const SAMPLE_MODEL_LINE = {
  designation: 'IPE 200',
  length: '6,00 m',
  quantity: 3,
  grade: 'S235JR',
  uncertain: false,
};

export function createModelResponse(lines: object[] = [SAMPLE_MODEL_LINE], overrides = {}) {
  const content = [
    { type: 'thinking', thinking: '', signature: '' },
    { type: 'text', text: JSON.stringify({ lines }) },
  ];
  return { body: { type: 'message', role: 'assistant', stop_reason: 'end_turn', content, ...overrides } };
}

/** `settings` point a server process at the mock. */
export async function startModelMock(handleRequest: () => unknown = () => createModelResponse()) {
  const mock = await startHttpMock(handleRequest);
  return { ...mock, settings: { SCAN_MODEL_API_KEY: 'mock-model-key', SCAN_MODEL_URL: mock.url } };
}
