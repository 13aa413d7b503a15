export * from './form';
export * from './preview';
export * from './refundSale';
