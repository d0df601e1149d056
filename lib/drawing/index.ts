export * from './annotations';
export * from './model';
export * from './paint';
export * from './paths';
export * from './viewport';
