export * from './checklist';
export * from './exports';
export * from './imports';
