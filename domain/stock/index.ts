export * from './entries';
export * from './level';
export * from './standing';
