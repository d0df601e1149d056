export type ScanTables = Record<never, never>;
