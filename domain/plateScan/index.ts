export * from './createPlateMatcher';
export * from './guide';
export type { OcrLine } from './runs';
export * from './watchPlates';
