import { type Ability, dayRangeForm, DOCUMENT_ROUTES, type DocumentRequest, recordFields as f } from '@baytill/domain';
import type { FastifyReply } from 'fastify';
import { z } from 'zod';
import { signedIn } from '../auth/sessions';
import type { Feature } from '../http/feature';
import { readShop } from '../sync/recordStore';
import { drawPdf } from './pdf/drawPdf';
import { readDocument } from './readDocument';

const params = z.object({ id: f.id });
const noQuery = z.object({});
const forOwner = z.object({ ownerId: f.id.optional().describe("Whom it is for. By default, the vehicle's owner.") });

export const documentRoutes: Feature = async (app, { db, rateLimit }) => {
  const downloads = rateLimit({ name: 'documents', tries: 30, minutes: 1 });
  const route = <Query extends z.ZodType>(ability: Ability, summary: string, querystring: Query) => ({
    onRequest: signedIn(db, ability),
    schema: { summary, params, querystring },
  });

  async function answer(reply: FastifyReply, request: DocumentRequest) {
    const { shopId, userId } = reply.request.session;
    await downloads.spend(userId);
    const shop = await readShop(db, shopId);
    const pdf = await drawPdf(await readDocument(db, shop, request), shop);
    return reply.type('application/pdf').send(pdf);
  }

  app.get(
    DOCUMENT_ROUTES.estimate,
    route('desk', "A work order's estimate, as a PDF (advisor)", noQuery),
    (request, reply) => answer(reply, { document: 'estimate', subjectId: request.params.id }),
  );
  app.get(DOCUMENT_ROUTES.invoice, route('till', "A sale's invoice, as a PDF", noQuery), (request, reply) =>
    answer(reply, { document: 'invoice', subjectId: request.params.id }),
  );
  app.get(
    DOCUMENT_ROUTES.history,
    route('desk', "A vehicle's history, as a PDF (advisor)", forOwner),
    (request, reply) =>
      answer(reply, { document: 'history', subjectId: request.params.id, ownerId: request.query.ownerId }),
  );
  app.get(
    DOCUMENT_ROUTES.statement,
    route('desk', "A customer's statement, as a PDF (advisor)", dayRangeForm),
    (request, reply) => answer(reply, { document: 'statement', subjectId: request.params.id, period: request.query }),
  );
};
