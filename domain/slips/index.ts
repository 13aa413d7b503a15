export * from './lines';
export * from './orderSlips';
export * from './printer';
export * from './receiptSlip';
export * from './shiftSlip';
export { asCopy, blankReceipt, type RowLook, type Slip, type SlipBlock } from './slip';
