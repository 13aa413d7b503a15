export * from './preview';
export * from './refundSale';
