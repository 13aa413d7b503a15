export * from './DiscountDialog';
export * from './icons';
export * from './ItemPicker';
export * from './LineDialog';
export * from './useNewLine';
