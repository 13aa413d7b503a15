import type { Area } from '../../types/routes';

export const orders: Area = { screens: {} };
