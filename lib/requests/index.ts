export * from './references';
export * from './request';
export * from './requestRepository';
