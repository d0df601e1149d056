import { parseConfig } from '../../server/config';

const REQUIRED_SETTINGS = { DATABASE_URL: 'postgres://127.0.0.1/stalo', SCAN_SECRET: 'x'.repeat(32), PORT: '8080' };

test('three settings are enough', () => {
  expect(parseConfig(REQUIRED_SETTINGS)).toMatchObject({ PORT: 8080, SCAN_FREE_READS_PER_DAY: 1000 });
});

test.each([
  [{ PORT: '' }, 'PORT is not set'],
  [{ PORT: 'http' }, 'PORT must be an integer from 0 to 65535'],
  [{ SCAN_SECRET: 'short' }, 'SCAN_SECRET must have at least 32 characters'],
  [{ DATABASE_URL: 'stalo' }, 'DATABASE_URL must be a postgres:// URL'],
  [{ SCAN_MODEL_URL: 'model' }, 'SCAN_MODEL_URL must be an http or https URL'],
])('%j is reported as "%s"', (overrides, expectedMessage) => {
  expect(() => parseConfig({ ...REQUIRED_SETTINGS, ...overrides })).toThrow(new Error(expectedMessage));
});
