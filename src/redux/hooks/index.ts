export * from './useHistory';
export * from './useNow';
export * from './useRecords';
export * from './useShop';
export * from './useStore';
export * from './useStored';
