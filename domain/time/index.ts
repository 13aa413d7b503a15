export * from './days';
export * from './format';
