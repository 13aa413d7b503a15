import { pairedDisplaySchema, pairingCodeSchema, pairingForm, recordFields as f } from '@baytill/domain';
import { z } from 'zod';
import { signedIn } from '../auth/sessions';
import type { Feature } from '../http/feature';
import { emptyReply } from '../http/openApi';
import { addressOf } from '../http/rateLimit';
import { findDisplay, offerCode, redeemCode, unpair } from './pairings';
import { serveDisplay, serveTill } from './relay';

const params = z.object({ pairId: f.id });

const status = { summary: 'Whether this till has a display', response: { 200: z.object({ paired: z.boolean() }) } };
const offer = {
  summary: "Make a pairing code, and end this till's last pairing",
  response: { 200: pairingCodeSchema },
};
const end = { summary: "Unpair this till's display", response: { 200: emptyReply } };
const pair = {
  summary: "Trade a pairing code for a display's credential",
  security: [],
  body: pairingForm,
  response: { 200: pairedDisplaySchema },
};
const watch = {
  summary: "WebSocket: send a display's { token }, then hear its till's sale, or send `unpair`",
  security: [],
  params,
};
const feed = { summary: "WebSocket: send a session's { token }, then each view of this till's sale", params };

export const displayRoutes: Feature = async (app, services) => {
  const { db } = services;
  const onRequest = signedIn(db);
  const guesses = services.rateLimit({ name: 'display-code', tries: 10, minutes: 15 });

  app.get('/display', { onRequest, schema: status }, async ({ session }) => ({
    paired: Boolean((await findDisplay(db, { device_id: session.deviceId }))?.token_hash),
  }));

  app.post('/display/code', { onRequest, schema: offer }, ({ session }) => offerCode(services, session));

  app.delete('/display', { onRequest, schema: end }, async ({ session }) => {
    await unpair(services, { device_id: session.deviceId });
    return {};
  });

  app.post('/display/pair', { schema: pair }, async request => {
    await guesses.spend(addressOf(request));
    const display = await redeemCode(db, request.body.code);
    await guesses.refund(addressOf(request));
    return display;
  });

  app.get('/display/:pairId', { websocket: true, schema: watch }, (socket, request) =>
    serveDisplay(socket, services, request.params.pairId),
  );

  app.get('/display/:pairId/till', { websocket: true, schema: feed }, (socket, request) =>
    serveTill(socket, services, request.params.pairId),
  );
};
