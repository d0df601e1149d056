export type * from './connection';
export * from './openDatabase';
export type * from './schema';
export * from './store';
