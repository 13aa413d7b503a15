export * from './barcodes';
export * from './commands';
export * from './forms';
export * from './listing';
export * from './uses';
