import type { ScanErrorCode, ScanRequest, ScanResponse } from '../lib/scan/contract';
import { logFailure, ScanError } from './errors';
import { validateImage } from './image';
import type { Account } from './ledger/allowances';
import { type Lease, LEASE_RENEWAL_INTERVAL_MS, type Ledger } from './ledger/ledger';
import { type Photo, type ReadContext, readPhoto, type Readers } from './readers/readPhoto';
import type { Pack, ReceiptVerifiers } from './receipts/pack';

export type ScanDependencies = { ledger: Ledger; readers: Readers; verifiers: ReceiptVerifiers };

type ScanContext = ScanDependencies & ReadContext;
type Outcome = Omit<ScanResponse, 'jobId'>;
/** `exhaustedError` is the response when no allowance has a scan left. */
type ReceiptCheck = { pack?: Pack; exhaustedError: ScanErrorCode };

function createFailure(error: ScanErrorCode): Outcome {
  return { status: 'failed', result: null, error };
}

function classifyError(error: unknown, { signal, log }: ScanContext): ScanErrorCode {
  if (error instanceof ScanError) return error.code;
  if (signal.aborted) return 'timeout';
  logFailure(log, 'Scan', error);
  return 'unavailable';
}

/** Never throws: neither a refused receipt nor a store outage may block a free scan. */
async function checkReceipt({ receipt }: ScanRequest, { verifiers, log }: ScanContext): Promise<ReceiptCheck> {
  if (!receipt) return { exhaustedError: 'no_scans_left' };
  try {
    const pack = await verifiers[receipt.store](receipt.token);
    return { pack, exhaustedError: pack ? 'no_scans_left' : 'receipt_refused' };
  } catch (error) {
    logFailure(log, `Receipt verification (${receipt.store})`, error);
    return { exhaustedError: 'unavailable' };
  }
}

async function readAndCharge(photo: Photo, lease: Lease, context: ScanContext): Promise<Outcome> {
  const { ledger, signal, log } = context;
  const renewalTimer = setInterval(() => {
    ledger.renewLease(lease).catch((error: unknown) => logFailure(log, 'Lease renewal', error));
  }, LEASE_RENEWAL_INTERVAL_MS);
  try {
    const { lines, reader } = await readPhoto(photo, context);
    signal.throwIfAborted();
    await ledger.chargeJob(lease);
    return { status: 'done', result: lines, reader };
  } catch (error) {
    const code = classifyError(error, context);
    await ledger.releaseLease(lease, { isServerFault: code === 'busy' || code === 'unavailable' });
    return createFailure(code);
  } finally {
    clearInterval(renewalTimer);
  }
}

async function runJob(request: ScanRequest, context: ScanContext): Promise<Outcome> {
  const { ledger, log } = context;
  const photo: Photo = { kind: request.kind, image: Buffer.from(request.image, 'base64') };
  await validateImage(photo.image);

  const { pack, exhaustedError } = await checkReceipt(request, context);
  const account: Account = { installId: request.installId, pack };
  await ledger.refundLostJobs(account, request.lostJobIds ?? []);
  const reservation = await ledger.reserveJob(account, request.jobId, photo);

  let outcome: Outcome;
  if (reservation.status === 'reserved') outcome = await readAndCharge(photo, reservation.lease, context);
  else if (reservation.status === 'running') outcome = { status: 'processing', result: null };
  else outcome = createFailure(reservation.error === 'no_scans_left' ? exhaustedError : reservation.error);

  // During a store outage the pack is unknown, and a balance without it would read as "no pack".
  if (exhaustedError === 'unavailable') return outcome;
  try {
    return { ...outcome, balance: await ledger.getBalance(account) };
  } catch (error) {
    // The job may be charged already, so its result must still be sent.
    logFailure(log, 'Balance query', error);
    return outcome;
  }
}

export async function processScan(request: ScanRequest, context: ScanContext): Promise<ScanResponse> {
  const outcome = await runJob(request, context).catch((error: unknown) =>
    createFailure(classifyError(error, context)),
  );
  return { jobId: request.jobId, ...outcome };
}
