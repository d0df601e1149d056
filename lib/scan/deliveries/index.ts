// ./differenceReport is imported separately, since it loads the document code.
export * from './compare';
export * from './delivery';
export * from './deliveryRepository';
export * from './draftLines';
export * from './formatComparison';
export * from './orderItems';
