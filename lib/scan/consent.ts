import type { Store } from '../db';
import { SCAN_LIMITS } from './contract';

export async function hasScanConsent({ db }: Store): Promise<boolean> {
  return (await db.selectFrom('scanState').select('id').executeTakeFirst()) !== undefined;
}

export async function saveScanConsent({ db, getTimeMs }: Store): Promise<void> {
  await db
    .insertInto('scanState')
    .values({ id: 1, consentedAtMs: getTimeMs(), refundsLeft: SCAN_LIMITS.maxRefundCount })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}
