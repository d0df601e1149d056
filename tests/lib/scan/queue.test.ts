import { createDevState } from '@/dev/devState';
import { createFakeScanService, type ScanMode } from '@/dev/scan/fakeScanService';
import { loadEntitlement, MS_PER_DAY } from '@/lib/billing';
import { addLines, deleteProject, listLines } from '@/lib/projects';
import {
  completeScanJob,
  discardScanJob,
  drainScanQueue,
  enqueueScanJob,
  findScanJob,
  isPastRefundLimit,
  listRefundClaims,
  listScanJobs,
  mayHaveScansLeft,
  PACK_PRODUCT_IDS,
  retryScanJob,
  saveScanConsent,
  scanRequestSchema,
} from '@/lib/scan';
import { createTestStorage, createTestStore, expectAtomic, TEST_TIME_MS } from '../../support/database';
import { createLineInput, createProjectWithLines } from '../../support/projects';
import { createTestServices } from '../../support/services';

const IMAGE = new Uint8Array([0xff, 0xd8, 0xff, 0xe0]);

let storage, store, services, mode;

beforeEach(async () => {
  storage = createTestStorage();
  store = await createTestStore(storage);
  mode = createDevState<ScanMode>('succeed');
  const { scan } = createFakeScanService({ mode, ledger: createDevState([]), delayMs: 0, getRenewalTime: () => null });
  services = createTestServices({ scanService: { scan: jest.fn(scan) } });
  await saveScanConsent(store);
});

afterEach(() => jest.useRealTimers());

function enqueueJob(targetId = 'project-1') {
  return enqueueScanJob(store, services.files, { kind: 'drawing', targetId }, IMAGE);
}

function drainQueue(onJobChange = () => undefined) {
  return drainScanQueue(store, services, onJobChange);
}

async function runJob(scanMode: ScanMode = 'succeed') {
  mode.set(scanMode);
  const { id } = await enqueueJob();
  await drainQueue();
  return findScanJob(store, id);
}

async function retryJob(job, scanMode: ScanMode = 'succeed') {
  mode.set(scanMode);
  await retryScanJob(store, job);
  await drainQueue();
  return findScanJob(store, job.id);
}

async function discardLostJob() {
  await discardScanJob(store, services.files, await runJob('lose reply'));
}

async function getScansLeft() {
  return (await loadEntitlement(store)).scansLeft;
}

function listSentRequests() {
  return services.scanService.scan.mock.calls.map(([request]) => request);
}

describe('sending', () => {
  test('a success stores the lines and uses one scan', async () => {
    const job = await runJob();
    expect(job.status).toBe('done');
    expect(job.lines[0]).toMatchObject({ designation: 'IPE 200', lengthMm: 6000, quantity: 3 });
    expect(await getScansLeft()).toBe(9);
  });

  test('the request satisfies the wire schema', async () => {
    await runJob();
    expect(scanRequestSchema.parse(listSentRequests()[0])).toMatchObject({ kind: 'drawing', image: '/9j/4A==' });
  });

  test('a finished job is not sent again', async () => {
    await runJob();
    await drainQueue();
    expect(listSentRequests()).toHaveLength(1);
  });

  test('offline, a job stays queued and nothing is sent', async () => {
    services.network.isOnline.mockResolvedValue(false);
    expect(await runJob()).toMatchObject({ status: 'queued', mayBeCounted: false });
    expect(listSentRequests()).toEqual([]);
  });

  test('a job returns to the queue when the network drops during its request', async () => {
    services.network.isOnline.mockResolvedValueOnce(true).mockResolvedValue(false);
    expect(await runJob('lose reply')).toMatchObject({ status: 'queued', mayBeCounted: true });
  });

  test('nothing is sent after the trial has ended', async () => {
    await loadEntitlement(store);
    store = { ...store, getTimeMs: () => TEST_TIME_MS + 31 * MS_PER_DAY };
    expect((await runJob()).status).toBe('queued');
  });

  test('a job that a restart interrupted is resent with the same id and bytes', async () => {
    services.scanService.scan.mockImplementationOnce(async () => {
      storage.failAtStatement(0);
      throw new Error('connection closed');
    });
    const { id } = await enqueueJob();
    await expect(drainQueue()).rejects.toThrow('SQLITE_FULL');

    store = await createTestStore(storage);
    await drainQueue();
    const [firstRequest, secondRequest] = listSentRequests();
    expect(secondRequest).toEqual(firstRequest);
    expect((await findScanJob(store, id)).status).toBe('done');
  });

  test('a job fails after 60 s, and not before', async () => {
    jest.useFakeTimers();
    mode.set('time out');
    const { id } = await enqueueJob();
    const drained = drainQueue();
    await jest.advanceTimersByTimeAsync(59_999);
    expect((await findScanJob(store, id)).status).toBe('processing');
    await jest.advanceTimersByTimeAsync(1);
    await drained;
    expect(await findScanJob(store, id)).toMatchObject({ status: 'failed', failure: 'timeout' });
  });

  test('a job whose image file is gone fails without blocking the next one', async () => {
    await services.files.remove((await enqueueJob()).imagePath);
    await runJob();
    expect((await listScanJobs(store)).map(({ status }) => status)).toEqual(['failed', 'done']);
  });

  test("a pack's receipt pays once the free scans are spent", async () => {
    await services.billing.purchase(PACK_PRODUCT_IDS[20]);
    await runJob('no scans left');
    expect(await loadEntitlement(store)).toMatchObject({ freeScansLeft: 0, packScansLeft: 19 });
  });

  test('a refusal updates the balance', async () => {
    expect((await runJob('no scans left')).failure).toBe('no_scans_left');
    expect(await mayHaveScansLeft(store)).toBe(false);
  });
});

describe('retries and refunds', () => {
  test('a failed scan costs nothing', async () => {
    expect(await runJob('fail')).toMatchObject({ status: 'failed', failure: 'unavailable', mayBeCounted: false });
    expect(await getScansLeft()).toBe(10);
  });

  test('a lost reply and its retry count as one scan', async () => {
    const job = await retryJob(await runJob('lose reply'));
    expect(job).toMatchObject({ status: 'done', mayBeCounted: false });
    expect(await getScansLeft()).toBe(9);
  });

  test('a refusal after a lost reply keeps the job refundable', async () => {
    const job = await retryJob(await runJob('lose reply'), 'fail');
    expect(job.mayBeCounted).toBe(true);
  });

  test('a retry after job_conflict has a new id and claims the old one', async () => {
    const lostJob = await runJob('lose reply');
    await retryJob({ ...lostJob, failure: 'job_conflict' });
    const [, request] = listSentRequests();
    expect(request.jobId).not.toBe(lostJob.serverJobId);
    expect(request.lostJobIds).toEqual([lostJob.serverJobId]);
  });

  test('a discarded lost job is refunded with the next scan', async () => {
    await discardLostJob();
    await runJob();
    expect(await getScansLeft()).toBe(9);
    expect(await listRefundClaims(store)).toEqual([]);
  });

  test('a discarded result is not claimed', async () => {
    await discardScanJob(store, services.files, await runJob());
    expect(await listRefundClaims(store)).toEqual([]);
  });

  test.each([
    [1, false],
    [2, true],
  ])('after %d pending claims, isPastRefundLimit is %s', async (claimCount, expected) => {
    for (let index = 0; index < claimCount; index++) await discardLostJob();
    expect(await isPastRefundLimit(store, await runJob('lose reply'))).toBe(expected);
  });

  test('refunds that the server has granted count towards the limit', async () => {
    await discardLostJob();
    await discardLostJob();
    await runJob();
    expect(await isPastRefundLimit(store, await runJob('lose reply'))).toBe(true);
  });

  test('at zero, a pending refund allows one more scan', async () => {
    const lostJob = await runJob('lose reply');
    await runJob('no scans left');
    await discardScanJob(store, services.files, lostJob);
    expect(await mayHaveScansLeft(store)).toBe(true);
  });
});

describe('storage', () => {
  test('nothing is queued without consent', async () => {
    store = await createTestStore();
    await expect(enqueueJob()).rejects.toThrow('consent');
  });

  test('the 51st open job is refused', async () => {
    for (let index = 0; index < 50; index++) await enqueueJob();
    await expect(enqueueJob()).rejects.toThrow('scan.queueFull');
  });

  test('a failed insert leaves no image file', async () => {
    await expectAtomic(storage, enqueueJob);
    expect(await services.files.list('scans')).toHaveLength(1);
  });

  test('discarding removes the image file', async () => {
    await discardScanJob(store, services.files, await enqueueJob());
    expect(await services.files.list('scans')).toEqual([]);
  });

  test('a job outlives its project', async () => {
    const project = await createProjectWithLines(store);
    await enqueueJob(project.id);
    await deleteProject(store, project.id);
    expect(await listScanJobs(store)).toHaveLength(1);
  });

  test('saving a result and deleting its job is atomic', async () => {
    const job = await runJob();
    await expectAtomic(storage, () => completeScanJob(store, services.files, job, createProjectWithLines));
    expect(await listScanJobs(store)).toEqual([]);
  });

  test('a result cannot be saved twice', async () => {
    const job = await runJob();
    const { id: projectId } = await createProjectWithLines(store, []);
    const saveResult = (transaction) => addLines(transaction, { projectId, newName: '' }, [createLineInput()]);
    await completeScanJob(store, services.files, job, saveResult);
    await expect(completeScanJob(store, services.files, job, saveResult)).rejects.toThrow();
    expect(await listLines(store, projectId)).toHaveLength(1);
  });
});
