import { backupDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import type { DatabaseStorage } from '../db';

const DATABASE_NAME = 'stalo';
const CACHE_SIZE_KIB = 32_768;

export const sqliteStorage: DatabaseStorage = {
  async connect() {
    const sourceDatabase = await openDatabaseAsync(`${DATABASE_NAME}.db`);
    // This is the only connection, so SQLite need not lock and re-read the file for each statement.
    await sourceDatabase.execAsync('pragma locking_mode = exclusive');
    // With the default 2 MB, a large import or restore writes the same pages many times.
    await sourceDatabase.execAsync(`pragma cache_size = -${CACHE_SIZE_KIB}; pragma temp_store = memory`);
    return {
      execute: (sql, parameters = []) => sourceDatabase.getAllAsync(sql, parameters),
      async saveSnapshot(snapshotName) {
        const destDatabase = await openDatabaseAsync(`${DATABASE_NAME}-${snapshotName}.db`);
        try {
          await backupDatabaseAsync({ sourceDatabase, destDatabase });
        } finally {
          await destDatabase.closeAsync();
        }
      },
    };
  },
};
