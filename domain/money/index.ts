export * from './arithmetic';
export * from './currency';
export * from './format';
export * from './parseAmount';
export * from './priceSale';
