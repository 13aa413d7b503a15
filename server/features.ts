import { authRoutes } from './auth/routes';
import { deviceRoutes } from './devices/routes';
import { displayRoutes } from './display/routes';
import { postman } from './documents/postman';
import { documentRoutes } from './documents/routes';
import { exportRoutes } from './export/routes';
import type { Feature } from './http/feature';
import { healthRoute } from './http/health';
import { importRoutes } from './import/routes';
import { ledgerKeeper } from './ledger/keeper';
import { passkeyRoutes } from './passkeys/routes';
import { wellKnownRoutes } from './passkeys/wellKnownRoutes';
import { photoRoutes } from './photos/routes';
import { staffRoutes } from './staff/routes';
import { syncRoutes } from './sync/routes';
import { vehicleCatalogueRoutes } from './vehicleCatalogue/routes';

export const FEATURES: Feature[] = [
  healthRoute,
  authRoutes,
  passkeyRoutes,
  wellKnownRoutes,
  syncRoutes,
  deviceRoutes,
  staffRoutes,
  vehicleCatalogueRoutes,
  displayRoutes,
  documentRoutes,
  postman,
  photoRoutes,
  importRoutes,
  exportRoutes,
  ledgerKeeper,
];
