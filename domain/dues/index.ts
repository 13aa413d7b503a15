export * from './adjust';
export * from './collect';
export * from './correct';
export * from './duesList';
export * from './effect';
export * from './forms';
export * from './settlement';
