export * from './consent';
export * from './contract';
export * from './job';
export * from './jobRepository';
export * from './photo';
export * from './queue';
export * from './refunds';
export type * from './services';
