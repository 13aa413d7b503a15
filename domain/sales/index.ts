export * from './bill';
export * from './cart';
export * from './cashEntry';
export * from './discountForm';
export * from './finishSale';
export * from './lineForm';
export * from './lineText';
export * from './tenders';
