import type { Area } from '../../types/routes';

export const scan: Area = { screens: {} };
