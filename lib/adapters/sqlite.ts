import { backupDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import type { DatabaseStorage } from '../db';

const DATABASE_NAME = 'stalo';

export const sqliteStorage: DatabaseStorage = {
  async connect() {
    const sourceDatabase = await openDatabaseAsync(`${DATABASE_NAME}.db`);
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
