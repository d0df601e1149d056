export * from './bending';
export * from './compound';
export * from './mitre';
export * from './shared';
export * from './spacing';
export * from './tube';
