export * from './bill';
export * from './finishSale';
export * from './tenders';
