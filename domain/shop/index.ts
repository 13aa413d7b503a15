export * from './checklist';
export * from './details';
export * from './newShop';
export * from './staff';
