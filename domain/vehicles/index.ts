export * from './plates';
