export { dismissTrialNotice, type Entitlement, loadEntitlement, ownsProduct, saveScanBalance } from './entitlement';
export * from './products';
export * from './purchases';
export type * from './services';
export * from './storeLinks';
export { MS_PER_DAY, TRIAL_DAY_COUNT } from './trial';
