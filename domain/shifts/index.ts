export * from './drawer';
export * from './forms';
export * from './openShift';
export * from './summary';
