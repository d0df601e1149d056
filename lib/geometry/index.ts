export * from './angles';
export * from './contour';
export * from './measure';
export * from './shapes';
