export type CalculationTables = Record<never, never>;
