import type { Area } from '../../types/routes';

export const catalogue: Area = { screens: {} };
