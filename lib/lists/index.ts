export * from './limits';
export * from './model';
export * from './parseText';
export * from './readCutList';
export * from './readRows';
export * from './splitRows';
