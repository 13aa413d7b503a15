import type { Area } from '../../types/routes';

export const desk: Area = { screens: {} };
