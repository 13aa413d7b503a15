import type { Backend } from '../../dev/stack/startBackend';
import { request } from '../support/testBackend';

/** Every route, as the running server describes it. */
export async function listRoutes({ serverUrl }: Backend) {
  const { paths } = (await request(`${serverUrl}/openapi.json`)).body;
  return Object.keys(paths).flatMap(path =>
    Object.keys(paths[path]).map(method => ({ ...paths[path][method], path, method: method.toUpperCase() })),
  );
}
