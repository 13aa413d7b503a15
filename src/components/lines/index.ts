export * from './DiscountDialog';
export * from './itemTypes';
export * from './ItemPicker';
export * from './LineDialog';
export * from './useNewLine';
