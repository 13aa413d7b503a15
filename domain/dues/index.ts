export * from './adjust';
export * from './collect';
export * from './correct';
export * from './effect';
export * from './settlement';
