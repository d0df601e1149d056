import { CREATE_PROJECTS } from './001-projects';
import { CREATE_CUTTING } from './002-cutting';
import { CREATE_REQUESTS } from './003-requests';
import { CREATE_CALCULATIONS } from './004-calculations';
import { CREATE_PLATES } from './005-plates';
import { CREATE_BILLING } from './006-billing';
import { CREATE_SCANS } from './007-scans';
import { CREATE_BACKUP } from './008-backup';

/** SQL statements that run in one transaction. */
export type Migration = string[];

/** The schema version is the count of applied migrations. Append only: a released migration never changes. */
export const MIGRATIONS: Migration[] = [
  CREATE_PROJECTS,
  CREATE_CUTTING,
  CREATE_REQUESTS,
  CREATE_CALCULATIONS,
  CREATE_PLATES,
  CREATE_BILLING,
  CREATE_SCANS,
  CREATE_BACKUP,
];
