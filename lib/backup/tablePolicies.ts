import type { Schema } from '../db';

/**
 * What a restore does with each table. `replace` and `merge` tables are in a backup; `keep` tables belong to the device.
 * A parent table comes before the tables that refer to it.
 */
export const TABLE_POLICIES = {
  setting: 'replace',
  formMemory: 'replace',
  profileBookmark: 'replace',
  project: 'replace',
  line: 'replace',
  offcut: 'replace',
  cuttingPlan: 'replace',
  planBar: 'replace',
  plate: 'replace',
  savedCalculation: 'replace',
  company: 'replace',
  supplier: 'replace',
  request: 'replace',
  delivery: 'replace',
  deliveryLine: 'replace',
  referenceCounter: 'merge',
  entitlement: 'keep',
  scanJob: 'keep',
  scanRefundClaim: 'keep',
  scanState: 'keep',
  lastBackup: 'keep',
  restorePoint: 'keep',
} as const satisfies Record<keyof Schema, 'replace' | 'merge' | 'keep'>;

type Policies = typeof TABLE_POLICIES;
export type TableWithPolicy<Policy> = {
  [Table in keyof Policies]: Policies[Table] extends Policy ? Table : never;
}[keyof Policies];
export type BackupTable = TableWithPolicy<'replace' | 'merge'>;

export function listTables<Policy extends Policies[keyof Policies]>(...policies: Policy[]): TableWithPolicy<Policy>[] {
  const entries = Object.entries(TABLE_POLICIES).filter(([, policy]) => policies.includes(policy as Policy));
  return entries.map(([table]) => table as TableWithPolicy<Policy>);
}

export const BACKUP_TABLES: BackupTable[] = listTables('replace', 'merge');
