export type CuttingTables = Record<never, never>;
