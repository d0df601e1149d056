export type SqlValue = string | number | null | Uint8Array;

export type SqlConnection = {
  /** Runs one statement and returns its rows. */
  execute: (sql: string, parameters?: SqlValue[]) => Promise<unknown[]>;
  /** Copies the whole database to a file beside it, replacing a snapshot of the same name. */
  saveSnapshot: (snapshotName: string) => Promise<void>;
};

export type DatabaseStorage = { connect: () => Promise<SqlConnection> };
