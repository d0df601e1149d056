import { toBase64 } from '@exodus/bytes/base64.js';
import { getPackReceipt, loadEntitlement, saveScanBalance } from '../billing';
import { runTransaction, type Store } from '../db/store';
import type { Services } from '../services';
import { SCAN_LIMITS, type ScanRequest, type ScanResponse } from './contract';
import { isJobPending, SCAN_TIMEOUT_MS, type ScanJob } from './job';
import { listScanJobs, updateScanJob } from './jobRepository';
import { listRefundClaims, loadRefundsLeft, settleRefundClaims } from './refunds';
import type { ScanService } from './services';

type QueueServices = Pick<Services, 'scanService' | 'network' | 'getInstallId' | 'files' | 'billing'>;
type JobListener = (job: ScanJob) => void;
type SendResult = { ok: true; response: ScanResponse } | { ok: false; failure: 'no_reply' | 'timeout' };

/** Returns null if the job's image file is gone. */
async function createRequest(store: Store, services: QueueServices, job: ScanJob): Promise<ScanRequest | null> {
  const image = await services.files.read(job.imagePath);
  if (!image) return null;
  return {
    jobId: job.serverJobId,
    kind: job.kind,
    image: toBase64(image),
    installId: await services.getInstallId(),
    receipt: await getPackReceipt(store, services.billing),
    lostJobIds: (await listRefundClaims(store)).slice(0, SCAN_LIMITS.maxLostJobIdCount),
  };
}

async function sendWithTimeout(scanService: ScanService, request: ScanRequest): Promise<SendResult> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), SCAN_TIMEOUT_MS);
  try {
    return { ok: true, response: await scanService.scan(request, controller.signal) };
  } catch {
    return { ok: false, failure: controller.signal.aborted ? 'timeout' : 'no_reply' };
  } finally {
    clearTimeout(timer);
  }
}

/** A refusal leaves `mayBeCounted` as it was: an earlier, unanswered request may still have been counted. */
function applyResponse(job: ScanJob, { result, error = 'unavailable' }: ScanResponse): ScanJob {
  return result
    ? { ...job, status: 'done', lines: result, mayBeCounted: false }
    : { ...job, status: 'failed', failure: error };
}

function saveResponse(
  outerStore: Store,
  job: ScanJob,
  request: ScanRequest,
  response: ScanResponse,
): Promise<ScanJob | null> {
  return runTransaction(outerStore, async (store) => {
    if (response.balance) {
      await saveScanBalance(store, response.balance);
      await settleRefundClaims(store, request.lostJobIds ?? [], response.balance.refundsLeft);
    }
    return updateScanJob(store, applyResponse(job, response));
  });
}

/** Returns the job as it was stored, or null if the user has discarded it. */
async function runJob(
  store: Store,
  services: QueueServices,
  job: ScanJob,
  onSend: JobListener,
): Promise<ScanJob | null> {
  const request = await createRequest(store, services, job);
  if (!request) return updateScanJob(store, { ...job, status: 'failed', failure: 'bad_image' });

  // Stored before sending, since the app may be killed before the response arrives.
  const refundsLeftAtSend = job.mayBeCounted ? job.refundsLeftAtSend : await loadRefundsLeft(store);
  const sentJob = await updateScanJob(store, { ...job, status: 'processing', mayBeCounted: true, refundsLeftAtSend });
  if (!sentJob) return null;
  onSend(sentJob);

  const result = await sendWithTimeout(services.scanService, request);
  if (result.ok) return saveResponse(store, job, request, result.response);
  if (!(await services.network.isOnline())) return updateScanJob(store, { ...sentJob, status: 'queued' });
  return updateScanJob(store, { ...sentJob, status: 'failed', failure: result.failure });
}

async function findSendableJob(store: Store, { network }: QueueServices): Promise<ScanJob | undefined> {
  const canSend = (await network.isOnline()) && (await loadEntitlement(store)).status !== 'locked';
  return canSend ? (await listScanJobs(store)).find(isJobPending) : undefined;
}

/**
 * Sends the pending jobs one by one, for as long as the device is online. Calls must not overlap:
 * a job that is found `processing` is taken to be interrupted by a restart, and is sent again.
 */
export async function drainScanQueue(store: Store, services: QueueServices, onJobChange: JobListener): Promise<void> {
  for (let job = await findSendableJob(store, services); job; job = await findSendableJob(store, services)) {
    const storedJob = await runJob(store, services, job, onJobChange);
    if (storedJob) onJobChange(storedJob);
  }
}
