export * from './angles';
export * from './contour';
export * from './measure';
export * from './proximity';
export * from './shapes';
export * from './vectors';
