import { startTestApp } from '../support/testApp';
import { createInstallId, SAMPLE_LINE, waitUntil } from '../support/requests';

test('a successful scan returns its lines and costs one free scan', async () => {
  const { sendScan } = await startTestApp();
  expect(await sendScan()).toMatchObject({
    httpStatus: 200,
    status: 'done',
    result: [SAMPLE_LINE],
    balance: { freeScansLeft: 9, packScansLeft: 0, packTier: null, packRenewsAt: null, refundsLeft: 2 },
  });
});

test('the 11th scan is refused without a read', async () => {
  const { sendScan, sendScans, reader } = await startTestApp();
  await sendScans(10);
  expect(await sendScan()).toMatchObject({ httpStatus: 402, error: 'no_scans_left', balance: { freeScansLeft: 0 } });
  expect(reader).toHaveBeenCalledTimes(10);
});

test('a scan is busy, not exhausted, while running jobs hold the last scans', async () => {
  const { sendScan, pauseReader, reader } = await startTestApp();
  const resumeReader = pauseReader();
  const runningScans = Array.from({ length: 10 }, () => sendScan());
  await waitUntil(() => reader.mock.calls.length === 10);
  expect(await sendScan()).toMatchObject({ httpStatus: 429, error: 'busy' });
  resumeReader();
  await Promise.all(runningScans);
});

test('an unreadable photo costs nothing', async () => {
  const { sendScan, reader } = await startTestApp();
  reader.mockResolvedValue([]);
  expect(await sendScan()).toMatchObject({ httpStatus: 422, error: 'unreadable', balance: { freeScansLeft: 10 } });
});

test('a reader error costs nothing', async () => {
  const { sendScan, reader } = await startTestApp();
  reader.mockRejectedValue(new Error('Out of memory'));
  expect(await sendScan()).toMatchObject({ httpStatus: 503, error: 'unavailable', balance: { freeScansLeft: 10 } });
});

test('an install is refused after 20 unreadable photos in a day', async () => {
  const { sendScans, reader } = await startTestApp();
  reader.mockResolvedValue([]);
  const responses = await sendScans(21);
  expect(responses.slice(19)).toMatchObject([{ error: 'unreadable' }, { error: 'busy' }]);
});

test('server faults do not count towards the limit on failed reads', async () => {
  const { sendScan, sendScans, reader } = await startTestApp();
  reader.mockRejectedValue(new Error('Out of memory'));
  await sendScans(20);
  reader.mockResolvedValue([SAMPLE_LINE]);
  expect(await sendScan()).toMatchObject({ status: 'done' });
});

test('the daily budget bounds parallel free reads over all installs', async () => {
  const { sendScan } = await startTestApp({ freeReadsPerDay: 3 });
  const responses = await Promise.all(Array.from({ length: 8 }, () => sendScan({ installId: createInstallId() })));
  expect(responses.map(({ httpStatus }) => httpStatus).sort()).toEqual([200, 200, 200, 429, 429, 429, 429, 429]);
});

test('a read leaves the daily budget after 24 hours', async () => {
  const { sendScan, runSql } = await startTestApp({ freeReadsPerDay: 1 });
  await sendScan();
  await runSql(`update scan_job set attempted_at = attempted_at - interval '24 hours'`);
  expect(await sendScan()).toMatchObject({ status: 'done' });
});
