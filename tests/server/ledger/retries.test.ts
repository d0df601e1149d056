import { randomUUID } from 'node:crypto';
import { createInstallId, readFixture, waitUntil } from '../support/requests';
import { startTestApp } from '../support/testApp';

const jobId = randomUUID();

test('a failed job is charged once when its retry succeeds', async () => {
  const { sendScans, reader } = await startTestApp();
  reader.mockResolvedValueOnce([]);
  expect(await sendScans(2, { jobId })).toMatchObject([
    { status: 'failed', balance: { freeScansLeft: 10 } },
    { status: 'done', balance: { freeScansLeft: 9 } },
  ]);
});

test('a charged job is read again at zero balance', async () => {
  const { sendScan, sendScans } = await startTestApp();
  const [first] = await sendScans(10);
  expect(await sendScan({ jobId: first.jobId })).toMatchObject({ status: 'done', result: first.result });
});

test('a failed retry does not refund a charged job', async () => {
  const { sendScan, reader } = await startTestApp();
  await sendScan({ jobId });
  reader.mockResolvedValue([]);
  expect(await sendScan({ jobId })).toMatchObject({ status: 'failed', balance: { freeScansLeft: 9 } });
});

test('a job is read at most 5 times', async () => {
  const { sendScans } = await startTestApp();
  const responses = await sendScans(6, { jobId });
  expect(responses.map(({ httpStatus }) => httpStatus)).toEqual([200, 200, 200, 200, 200, 409]);
});

test('a running job that is sent again is reported as processing', async () => {
  const { sendScan, pauseReader, reader } = await startTestApp();
  const resumeReader = pauseReader();
  const firstResponse = sendScan({ jobId });
  await waitUntil(() => reader.mock.calls.length === 1);
  expect(await sendScan({ jobId })).toMatchObject({ httpStatus: 202, status: 'processing', retryAfter: '3' });
  resumeReader();
  expect(await firstResponse).toMatchObject({ status: 'done', balance: { freeScansLeft: 9 } });
});

test.each([
  ['image', readFixture('01-nl-cutlist-clean').image],
  ['kind', 'delivery'],
])('a job id cannot be reused with another %s', async (field, value) => {
  const { sendScan } = await startTestApp();
  await sendScan({ jobId });
  expect(await sendScan({ jobId, [field]: value })).toMatchObject({ httpStatus: 409, error: 'job_conflict' });
});

test('a job whose client disconnects is not charged', async () => {
  const { sendScan, pauseReader, reader, runSql } = await startTestApp();
  const resumeReader = pauseReader();
  const controller = new AbortController();
  const response = sendScan({}, controller.signal);
  await waitUntil(() => reader.mock.calls.length === 1);
  controller.abort();
  await expect(response).rejects.toMatchObject({ name: 'AbortError' });
  const [, readerSignal] = reader.mock.calls[0];
  await waitUntil(() => readerSignal.aborted);
  resumeReader();
  await waitUntil(async () => (await runSql('select from scan_job where lease_until > now()')).length === 0);
  expect(await sendScan()).toMatchObject({ balance: { freeScansLeft: 9 } });
});

test('a read that outlasts its lease returns no result and is not charged', async () => {
  const { sendScan, pauseReader, reader, runSql } = await startTestApp();
  const resumeReader = pauseReader();
  const response = sendScan();
  await waitUntil(() => reader.mock.calls.length === 1);
  await runSql('update scan_job set lease_until = now()');
  resumeReader();
  expect(await response).toMatchObject({ error: 'unavailable', result: null, balance: { freeScansLeft: 10 } });
});

test('a long read renews its lease', async () => {
  const { sendScan, pauseReader, runSql } = await startTestApp();
  const resumeReader = pauseReader();
  const response = sendScan();
  const selectRenewedJobs = `select from scan_job where lease_until > attempted_at + interval '16 seconds'`;
  await waitUntil(async () => (await runSql(selectRenewedJobs)).length === 1, 500);
  resumeReader();
  expect(await response).toMatchObject({ status: 'done' });
});

describe('lostJobIds', () => {
  test('refunds at most two jobs of an allowance', async () => {
    const { sendScans } = await startTestApp();
    const lostJobIds = (await sendScans(10)).map((response) => response.jobId);
    expect(await sendScans(3, { lostJobIds })).toMatchObject([
      { status: 'done', balance: { freeScansLeft: 1, refundsLeft: 0 } },
      { status: 'done' },
      { error: 'no_scans_left' },
    ]);
  });

  test('refunds a job once, however often it is listed', async () => {
    const { sendScan, sendScans } = await startTestApp();
    await sendScan({ jobId });
    const responses = await sendScans(2, { lostJobIds: [jobId, jobId] });
    expect(responses[1].balance).toMatchObject({ freeScansLeft: 8, refundsLeft: 1 });
  });

  test('spends no refund on a job that was not charged', async () => {
    const { sendScan, reader } = await startTestApp();
    reader.mockResolvedValueOnce([]);
    await sendScan({ jobId });
    const { balance } = await sendScan({ lostJobIds: [jobId, randomUUID()] });
    expect(balance).toMatchObject({ freeScansLeft: 9, refundsLeft: 2 });
  });

  test('has no effect on the job of another install', async () => {
    const { sendScan } = await startTestApp();
    await sendScan({ jobId });
    await sendScan({ installId: createInstallId(), lostJobIds: [jobId] });
    expect((await sendScan()).balance).toMatchObject({ freeScansLeft: 8, refundsLeft: 2 });
  });

  test('ends the free retries of a refunded job', async () => {
    const { sendScan } = await startTestApp();
    await sendScan({ jobId });
    expect(await sendScan({ jobId, lostJobIds: [jobId] })).toMatchObject({ error: 'job_conflict' });
  });
});
