import type { Area } from '../../types/routes';

export const counter: Area = { screens: {} };
