import { createInstallId } from '../support/requests';
import { SAMPLE_PACK, SAMPLE_RECEIPT as receipt, startTestApp } from '../support/testApp';

async function startWithoutFreeScans(options = {}) {
  const testApp = await startTestApp(options);
  await testApp.sendScans(10);
  return testApp;
}

test('free scans are spent before pack scans', async () => {
  const { sendScans } = await startTestApp();
  const responses = await sendScans(11, { receipt });
  expect(responses.slice(9).map(({ balance }) => balance)).toMatchObject([
    { freeScansLeft: 0, packScansLeft: 20 },
    { freeScansLeft: 0, packScansLeft: 19, packTier: 20, packRenewsAt: '2099-01-31T00:00:00.000Z' },
  ]);
});

test('installs that share a receipt share its scans, also in parallel', async () => {
  const { sendScan, sendScans } = await startTestApp();
  const installIds = [createInstallId(), createInstallId(), createInstallId()];
  for (const installId of installIds) await sendScans(10, { installId });
  const responses = await Promise.all(
    Array.from({ length: 45 }, (_, index) => sendScan({ installId: installIds[index % 3], receipt })),
  );
  expect(responses.filter(({ status }) => status === 'done')).toHaveLength(20);
});

test.each([
  ['a renewal starts a full pack', { periodId: 'period-2' }, 19],
  ['an upgrade within a period keeps the spent scans', { tier: 60 }, 54],
])('%s', async (_description, packChange, expectedScansLeft) => {
  const { sendScan, sendScans, verifier } = await startWithoutFreeScans();
  await sendScans(5, { receipt });
  verifier.mockResolvedValue({ ...SAMPLE_PACK, ...packChange });
  expect((await sendScan({ receipt })).balance.packScansLeft).toBe(expectedScansLeft);
});

test('a refused receipt is reported only after the free scans', async () => {
  const { sendScans, verifier } = await startTestApp();
  verifier.mockResolvedValue(undefined);
  const responses = await sendScans(11, { receipt });
  expect(responses.slice(9)).toMatchObject([{ status: 'done' }, { httpStatus: 402, error: 'receipt_refused' }]);
});

test('a store outage is reported only after the free scans, and not as a refusal', async () => {
  const { sendScans, verifier } = await startTestApp();
  verifier.mockRejectedValue(new Error('Store outage'));
  const responses = await sendScans(11, { receipt });
  expect(responses.slice(9)).toMatchObject([{ status: 'done' }, { httpStatus: 503, error: 'unavailable' }]);
});

test('no balance is sent during a store outage', async () => {
  const { sendScan, verifier } = await startTestApp();
  verifier.mockRejectedValue(new Error('Store outage'));
  expect(await sendScan({ receipt })).not.toHaveProperty('balance');
});

test('a paid pack works when the daily budget is spent', async () => {
  const { sendScan } = await startTestApp({ freeReadsPerDay: 0 });
  expect(await sendScan({ receipt })).toMatchObject({
    status: 'done',
    balance: { freeScansLeft: 10, packScansLeft: 19 },
  });
});

test('a sandbox pack is bound by the daily budget', async () => {
  const { sendScans, verifier } = await startWithoutFreeScans({ freeReadsPerDay: 11 });
  verifier.mockResolvedValue({ ...SAMPLE_PACK, isSandbox: true });
  expect(await sendScans(2, { receipt })).toMatchObject([{ status: 'done' }, { error: 'busy' }]);
});

test('only the jobs of packs that expired over 60 days ago are purged', async () => {
  const { sendScan, verifier, ledger, runSql } = await startWithoutFreeScans();
  for (const ageDays of [59, 61]) {
    verifier.mockResolvedValue({ ...SAMPLE_PACK, expiresAt: new Date(Date.now() - ageDays * 86_400_000) });
    await sendScan({ receipt });
  }
  await ledger.purgeExpiredJobs();
  expect(await runSql('select from scan_job')).toHaveLength(11);
});
