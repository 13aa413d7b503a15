export * from './pairing';
export * from './view';
