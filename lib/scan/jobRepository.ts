import { runTransaction, type Store } from '../db/store';
import type { ScanJobRow } from '../db/tables/scans';
import { UserError } from '../i18n/userError';
import type { Bytes, FileStorage } from '../services';
import { hasScanConsent } from './consent';
import type { ScanLine } from './contract';
import { MAX_SCAN_JOB_COUNT, type ScanFailure, type ScanJob, type ScanTarget } from './job';
import { addRefundClaim } from './refunds';

const IMAGE_DIRECTORY = 'scans';

function toJob({ failure, linesJson, mayBeCounted, ...columns }: ScanJobRow): ScanJob {
  return {
    ...columns,
    failure: failure as ScanFailure | null,
    lines: JSON.parse(linesJson) as ScanLine[],
    mayBeCounted: mayBeCounted === 1,
  };
}

function toRow({ lines, mayBeCounted, ...fields }: ScanJob): ScanJobRow {
  return { ...fields, linesJson: JSON.stringify(lines), mayBeCounted: mayBeCounted ? 1 : 0 };
}

/** Oldest first. */
export async function listScanJobs({ db }: Store): Promise<ScanJob[]> {
  return (await db.selectFrom('scanJob').selectAll().orderBy('createdAtMs').execute()).map(toJob);
}

export async function findScanJob({ db }: Store, jobId: string): Promise<ScanJob | null> {
  const row = await db.selectFrom('scanJob').selectAll().where('id', '=', jobId).executeTakeFirst();
  return row ? toJob(row) : null;
}

/** Returns `job`, or null if it has been deleted. */
export async function updateScanJob({ db }: Store, job: ScanJob): Promise<ScanJob | null> {
  const row = await db
    .updateTable('scanJob')
    .set(toRow(job))
    .where('id', '=', job.id)
    .returning('id')
    .executeTakeFirst();
  return row ? job : null;
}

/** Stores `image` unchanged, since a free retry must send the same bytes. */
export async function enqueueScanJob(
  store: Store,
  files: FileStorage,
  { kind, targetId }: ScanTarget,
  image: Bytes,
): Promise<ScanJob> {
  if (!(await hasScanConsent(store))) throw new Error('enqueueScanJob requires stored consent');
  if ((await listScanJobs(store)).length >= MAX_SCAN_JOB_COUNT) {
    throw new UserError('scan.queueFull', { max: MAX_SCAN_JOB_COUNT });
  }
  const id = store.createId();
  const job: ScanJob = {
    id,
    kind,
    targetId,
    serverJobId: store.createId(),
    imagePath: `${IMAGE_DIRECTORY}/${id}.jpg`,
    status: 'queued',
    failure: null,
    lines: [],
    mayBeCounted: false,
    refundsLeftAtSend: 0,
    createdAtMs: store.getTimeMs(),
  };
  try {
    await files.write(job.imagePath, image);
    await store.db.insertInto('scanJob').values(toRow(job)).execute();
  } catch (error) {
    await files.remove(job.imagePath);
    throw error;
  }
  return job;
}

/** After `job_conflict` the server no longer accepts the job's id, so the retry is a new job to it. */
export function retryScanJob(outerStore: Store, job: ScanJob): Promise<ScanJob | null> {
  return runTransaction(outerStore, async (store) => {
    const queuedJob: ScanJob = { ...job, status: 'queued', failure: null };
    if (job.failure !== 'job_conflict') return updateScanJob(store, queuedJob);
    if (job.mayBeCounted) await addRefundClaim(store, job.serverJobId);
    return updateScanJob(store, { ...queuedJob, serverJobId: store.createId(), mayBeCounted: false });
  });
}

/** Deletes the job and its photo, and claims a refund if it may have been counted. */
export async function discardScanJob(outerStore: Store, files: FileStorage, job: ScanJob): Promise<void> {
  await runTransaction(outerStore, async (store) => {
    // The stored row decides: the queue may have sent the job since `job` was read.
    const row = await store.db.deleteFrom('scanJob').where('id', '=', job.id).returningAll().executeTakeFirst();
    if (row?.mayBeCounted) await addRefundClaim(store, row.serverJobId);
  });
  await files.remove(job.imagePath);
}

/** Runs `saveResult` and deletes the job in one transaction, so that a result is saved exactly once. */
export async function completeScanJob<Result>(
  outerStore: Store,
  files: FileStorage,
  job: ScanJob,
  saveResult: (store: Store) => Promise<Result>,
): Promise<Result> {
  const result = await runTransaction(outerStore, async (store) => {
    await store.db.deleteFrom('scanJob').where('id', '=', job.id).returning('id').executeTakeFirstOrThrow();
    return saveResult(store);
  });
  await files.remove(job.imagePath);
  return result;
}
