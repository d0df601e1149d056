import type { Kysely } from 'kysely';
import type { BackupTables } from './tables/backup';
import type { BillingTables } from './tables/billing';
import type { CalculationTables } from './tables/calculations';
import type { CuttingTables } from './tables/cutting';
import type { PlateTables } from './tables/plates';
import type { ProjectTables } from './tables/projects';
import type { RequestTables } from './tables/requests';
import type { ScanTables } from './tables/scans';

export type Schema = ProjectTables &
  CuttingTables &
  RequestTables &
  CalculationTables &
  PlateTables &
  BillingTables &
  ScanTables &
  BackupTables;
export type Database = Kysely<Schema>;
