import { authRoutes } from './auth/routes';
import type { Feature } from './http/feature';
import { healthRoute } from './http/health';
import { syncRoutes } from './sync/routes';

export const FEATURES: Feature[] = [healthRoute, authRoutes, syncRoutes];
