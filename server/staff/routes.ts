import { recordFields as f, staffForm, staffMemberSchema } from '@baytill/domain';
import { z } from 'zod';
import { signedIn } from '../auth/sessions';
import type { Feature } from '../http/feature';
import { emptyReply } from '../http/openApi';
import { addUser } from '../shops/addUser';
import { withShopLock } from '../sync/recordStore';
import { editMember, listStaff, removeMember } from './staff';

const params = z.object({ id: f.id });

const list = { summary: "List the shop's staff (owner)", response: { 200: z.array(staffMemberSchema) } };
const add = { summary: 'Give someone an account (owner)', body: staffForm, response: { 200: staffMemberSchema } };
const edit = {
  summary: "Change someone's name or role (owner)",
  params,
  body: staffForm.omit({ email: true }).partial(),
  response: { 200: staffMemberSchema },
};
const remove = { summary: 'Remove someone and end their sessions (owner)', params, response: { 200: emptyReply } };

export const staffRoutes: Feature = async (app, { db }) => {
  app.addHook('onRequest', signedIn(db, 'manage'));

  app.get('/staff', { schema: list }, ({ session }) => listStaff(db, session.shopId));

  app.post('/staff', { schema: add }, async ({ session: { shopId }, body }) => ({
    ...body,
    id: await withShopLock(db, shopId, trx => addUser(trx, shopId, body)),
  }));

  app.patch('/staff/:id', { schema: edit }, request =>
    editMember(db, request.session.shopId, request.params.id, request.body),
  );

  app.delete('/staff/:id', { schema: remove }, async request => {
    await removeMember(db, request.session.shopId, request.params.id);
    return {};
  });
};
