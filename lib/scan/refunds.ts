import { loadEntitlement } from '../billing';
import type { Store } from '../db';
import type { ScanJob } from './job';

/** The server job ids to report as lost with the next request. */
export async function listRefundClaims({ db }: Store): Promise<string[]> {
  const rows = await db.selectFrom('scanRefundClaim').select('serverJobId').execute();
  return rows.map((row) => row.serverJobId);
}

export async function addRefundClaim({ db }: Store, serverJobId: string): Promise<void> {
  await db.replaceInto('scanRefundClaim').values({ serverJobId }).execute();
}

/** Records that the server has handled `claimedJobIds`, and how many refunds remain. */
export async function settleRefundClaims({ db }: Store, claimedJobIds: string[], refundsLeft: number): Promise<void> {
  await db.deleteFrom('scanRefundClaim').where('serverJobId', 'in', claimedJobIds).execute();
  await db.updateTable('scanState').set({ refundsLeft }).execute();
}

/** As of the server's last response. */
export async function loadRefundsLeft({ db }: Store): Promise<number> {
  const state = await db.selectFrom('scanState').select('refundsLeft').executeTakeFirstOrThrow();
  return state.refundsLeft;
}

/** Whether deleting `job` may forfeit a scan that was counted but never delivered. */
export async function isPastRefundLimit(store: Store, job: ScanJob): Promise<boolean> {
  if (!job.mayBeCounted) return false;
  const refundsLeft = Math.min(job.refundsLeftAtSend, await loadRefundsLeft(store));
  return (await listRefundClaims(store)).length >= refundsLeft;
}

/** At a balance of zero, a pending refund can still pay for the scan that reports it. */
export async function mayHaveScansLeft(store: Store): Promise<boolean> {
  return (await loadEntitlement(store)).scansLeft > 0 || (await listRefundClaims(store)).length > 0;
}
