export * from './collect';
export * from './effect';
