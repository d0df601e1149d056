export * from './company';
export * from './contact';
export * from './merchantGuide';
export * from './supplier';
