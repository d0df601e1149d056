import { CREATE_PROJECTS } from './001-projects';

/** SQL statements that run in one transaction. */
export type Migration = string[];

/** The schema version is the count of applied migrations. Append only: a released migration never changes. */
export const MIGRATIONS: Migration[] = [CREATE_PROJECTS];
