import { createApp } from './app';
import { type Config, parseConfig } from './config';
import { logFailure } from './errors';
import { openLedgerDatabase } from './ledger/database';
import { Ledger } from './ledger/ledger';
import { createModelReader } from './readers/model';
import { createOcrReader } from './readers/ocr/reader';
import type { Readers } from './readers/readPhoto';
import { APPLE_ROOT_SHA256, createAppleVerifier } from './receipts/apple';
import { createGoogleVerifier } from './receipts/google';
import { readServiceAccount } from './receipts/googleApi';
import type { ReceiptVerifiers } from './receipts/pack';

const PURGE_INTERVAL_MS = 3_600_000;

function createReaders({ SCAN_MODEL_API_KEY: apiKey, SCAN_MODEL_URL: baseUrl, SCAN_MODEL: model }: Config): Readers {
  return { model: apiKey ? createModelReader({ apiKey, baseUrl, model }) : undefined, ocr: createOcrReader() };
}

function createVerifiers({ SCAN_GOOGLE_KEY_FILE: keyPath, SCAN_GOOGLE_API_URL: apiUrl }: Config): ReceiptVerifiers {
  return {
    apple: createAppleVerifier(APPLE_ROOT_SHA256),
    google: keyPath
      ? createGoogleVerifier(readServiceAccount(keyPath), apiUrl)
      : () => Promise.reject(new Error('SCAN_GOOGLE_KEY_FILE is not set')),
  };
}

async function startServer(): Promise<void> {
  const config = parseConfig(process.env);
  const verifiers = createVerifiers(config);
  const db = await openLedgerDatabase(config.DATABASE_URL);
  const ledger = new Ledger(db, { secret: config.SCAN_SECRET, freeReadsPerDay: config.SCAN_FREE_READS_PER_DAY });
  await ledger.purgeExpiredJobs();
  const app = await createApp(
    { ledger, verifiers, readers: createReaders(config) },
    {
      requestsPerMinute: config.SCAN_REQUESTS_PER_MINUTE,
      isLoggingEnabled: true,
      trustedProxies: config.SCAN_TRUSTED_PROXIES,
      corsOrigin: config.CORS_ORIGIN,
    },
  );
  if (!config.SCAN_GOOGLE_KEY_FILE) app.log.warn('SCAN_GOOGLE_KEY_FILE is not set: Google Play packs are unavailable');

  setInterval(() => {
    ledger.purgeExpiredJobs().catch((error: unknown) => logFailure(app.log, 'Purge', error));
  }, PURGE_INTERVAL_MS);
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, async () => {
      app.log.info('Shutting down after the requests in progress');
      await app.close();
      await db.destroy();
      process.exit(0);
    });
  }
  await app.listen({ host: config.SCAN_HOST, port: config.PORT });
}

startServer().catch((error: Error) => {
  console.error(`The scan server cannot start: ${error.message}`);
  process.exit(1);
});
