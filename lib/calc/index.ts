export * from './calculation';
export * from './formatWorking';
