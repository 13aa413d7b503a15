import { recordFields as f, shopDeviceSchema } from '@baytill/domain';
import { z } from 'zod';
import { endSessions, signedIn } from '../auth/sessions';
import { HttpError } from '../http/errors';
import type { Feature } from '../http/feature';
import { emptyReply } from '../http/openApi';
import { listDevices } from './devices';

const list = { summary: "List the shop's devices (owner)", response: { 200: z.array(shopDeviceSchema) } };
const signOut = {
  summary: 'Sign everyone out of a device (owner)',
  params: z.object({ id: f.id }),
  response: { 200: emptyReply },
};

export const deviceRoutes: Feature = async (app, { db }) => {
  app.addHook('onRequest', signedIn(db, 'manage'));

  app.get('/devices', { schema: list }, ({ session }) => listDevices(db, session));

  app.post('/devices/:id/sign-out', { schema: signOut }, async ({ session, params }) => {
    const { id } = await db
      .selectFrom('devices')
      .select('id')
      .where('id', '=', params.id)
      .where('shop_id', '=', session.shopId)
      .executeTakeFirstOrThrow(() => new HttpError(404, 'This shop has no such device.'));
    await endSessions(db, { device_id: id });
    return {};
  });
};
