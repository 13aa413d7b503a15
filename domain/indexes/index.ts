export * from './accountEntries';
export * from './indexEntries';
export * from './linkEntries';
export * from './stockEntries';
export * from './tables';
export * from './workingSet';
