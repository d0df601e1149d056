import type { Kysely } from 'kysely';
import type { ProjectTables } from './tables/projects';

export type Schema = ProjectTables;
export type Database = Kysely<Schema>;
