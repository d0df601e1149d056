export * from './annotations';
export * from './labelLayout';
export * from './model';
export * from './paint';
export * from './paths';
export * from './smallDimensions';
export * from './viewport';
