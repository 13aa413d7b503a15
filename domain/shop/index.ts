export * from './newShop';
export * from './details';
export * from './staff';
