export * from './days';
export * from './format';
export * from './periods';
