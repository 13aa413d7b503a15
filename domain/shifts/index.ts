export * from './openShift';
