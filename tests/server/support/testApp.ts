import { createApp } from '../../../server/app';
import { openLedgerDatabase } from '../../../server/ledger/database';
import { Ledger } from '../../../server/ledger/ledger';
import { createTestDatabase, queryDatabase } from './database';
import { createInstallId, createRequest, postScan, SAMPLE_LINE } from './requests';
import { addTeardown } from './teardown';
import { TEST_SECRET } from './testServer';

export const SAMPLE_RECEIPT = { store: 'apple', token: 'sample-receipt-token' } as const;
export const SAMPLE_PACK = {
  tier: 20,
  periodId: 'period-1',
  expiresAt: new Date('2099-01-31T00:00:00Z'),
  isSandbox: false,
};

/** The real HTTP layer and ledger in this process, with a mock reader and a mock receipt verifier. */
export async function startTestApp({
  freeReadsPerDay = 1000,
  requestsPerMinute = 1000,
  trustedProxies = undefined,
} = {}) {
  const database = await createTestDatabase();
  addTeardown(database.drop);
  const db = await openLedgerDatabase(database.url);
  addTeardown(() => db.destroy());
  const ledger = new Ledger(db, { secret: TEST_SECRET, freeReadsPerDay });
  const reader = jest.fn().mockResolvedValue([SAMPLE_LINE]);
  const verifier = jest.fn().mockResolvedValue(SAMPLE_PACK);
  const app = await createApp(
    { ledger, readers: { ocr: reader }, verifiers: { apple: verifier, google: verifier } },
    { requestsPerMinute, trustedProxies, isLoggingEnabled: false },
  );
  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  addTeardown(() => {
    app.server.closeAllConnections();
    return app.close();
  });

  const installId = createInstallId();
  const sendScan = (overrides = {}, signal?: AbortSignal) =>
    postScan(url, createRequest({ installId, ...overrides }), signal);
  const sendScans = async (scanCount: number, overrides = {}) => {
    const responses = [];
    for (let index = 0; index < scanCount; index++) responses.push(await sendScan(overrides));
    return responses;
  };
  /** Reads stay pending until the returned function is called. */
  const pauseReader = () => {
    let resumeReader;
    reader.mockReturnValue(new Promise((resolve) => (resumeReader = () => resolve([SAMPLE_LINE]))));
    return resumeReader;
  };
  const runSql = (statement: string) => queryDatabase(database.url, statement);
  return { url, database, ledger, reader, verifier, installId, sendScan, sendScans, pauseReader, runSql };
}
