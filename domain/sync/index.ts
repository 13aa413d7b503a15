export * from './judgePush';
export * from './links';
export * from './protocol';
export * from './readOps';
export * from './settle';
export * from './stamp';
