export * from './formatter';
export * from './imperial';
export * from './parse';
export * from './units';
