import { backupDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import type { DatabaseStorage } from '../db';

const DATABASE_NAME = 'stalo';

export const sqliteStorage: DatabaseStorage = {
  async connect() {
    const sourceDatabase = await openDatabaseAsync(`${DATABASE_NAME}.db`);
    // This is the only connection, so SQLite need not lock and re-read the file for each statement.
    await sourceDatabase.execAsync('pragma locking_mode = exclusive');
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
