export * from './newShop';
export * from './details';
