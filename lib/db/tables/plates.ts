export type PlateTables = Record<never, never>;
