export * from './exports';
export * from './imports';
