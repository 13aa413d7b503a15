export * from './passcodes';
export * from './passkeys';
export * from './pins';
export * from './session';
