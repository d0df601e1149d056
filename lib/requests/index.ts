// ./documents is imported separately, since it loads the plate geometry library.
export * from './comparison';
export * from './composer';
export * from './items';
export * from './listChecksum';
export * from './references';
export * from './request';
export * from './requestRepository';
export * from './terms';
