import {
  CompiledQuery,
  type DatabaseConnection,
  type Dialect,
  type Driver,
  type QueryResult,
  SqliteAdapter,
  SqliteIntrospector,
  SqliteQueryCompiler,
} from 'kysely';
import type { SqlConnection, SqlValue } from './connection';

async function doNothing(): Promise<void> {}

function createDriver(connection: SqlConnection): Driver {
  const kyselyConnection: DatabaseConnection = {
    async executeQuery<Row>({ sql, parameters }: CompiledQuery): Promise<QueryResult<Row>> {
      return { rows: (await connection.execute(sql, parameters as SqlValue[])) as Row[] };
    },
    streamQuery() {
      throw new Error('SqlConnection does not support streaming');
    },
  };
  const createCommand = (sql: string) => async (): Promise<void> => {
    await kyselyConnection.executeQuery(CompiledQuery.raw(sql));
  };
  return {
    init: doNothing,
    destroy: doNothing,
    acquireConnection: async () => kyselyConnection,
    releaseConnection: doNothing,
    beginTransaction: createCommand('begin immediate'),
    commitTransaction: createCommand('commit'),
    rollbackTransaction: createCommand('rollback'),
  };
}

/** Kysely's SQLite adapter declares a single connection, so Kysely queues every statement and transaction. */
export function createDialect(connection: SqlConnection): Dialect {
  return {
    createDriver: () => createDriver(connection),
    createAdapter: () => new SqliteAdapter(),
    createQueryCompiler: () => new SqliteQueryCompiler(),
    createIntrospector: (db) => new SqliteIntrospector(db),
  };
}
