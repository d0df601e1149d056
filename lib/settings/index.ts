export * from './formMemory';
export * from './settings';
