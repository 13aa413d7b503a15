import type { Area } from '../../types/routes';

export const reports: Area = { screens: {} };
