export * from './passkeys';
export * from './pins';
