export * from './bill';
export * from './discountForm';
export * from './finishSale';
export * from './lineForm';
export * from './lineText';
export * from './tenders';
