import type { Area } from '../../types/routes';

export const receipts: Area = { screens: {} };
