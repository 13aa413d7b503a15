import { type FastifyError, type FastifyReply, type FastifyRequest, LogController } from 'fastify';

/** From Node, pg and nodemailer. Their messages and other fields quote rows and addresses. */
const SAFE_FIELDS = ['code', 'syscall', 'table', 'constraint', 'routine', 'command', 'responseCode'];

/** Logs are built from these allow-lists alone, so they hold no passcode, token or customer data. */
export const logSerializers = {
  req: (request: FastifyRequest) => ({ method: request.method, route: request.routeOptions.url, ip: request.ip }),
  err: (error: FastifyError) => ({
    ...Object.fromEntries(Object.entries(error).filter(([field]) => SAFE_FIELDS.includes(field))),
    type: error.constructor.name,
    message: '[withheld]',
    stack:
      error.stack
        ?.replace(error.message, '')
        .match(/^ +at .*/gm)
        ?.join('\n') ?? '',
  }),
};

/** One line a request, written once it is answered. Fastify's own first line would hold up every reply. */
export class RequestLog extends LogController {
  override incomingRequest(request: FastifyRequest, reply: FastifyReply): void {
    // A socket's request is never answered.
    if (request.headers.upgrade) {
      super.incomingRequest(request, reply);
    }
  }

  override requestCompleted(error: Error | null | undefined, req: FastifyRequest, res: FastifyReply): void {
    res.log[error ? 'error' : 'info'](
      { req, res, err: error ?? undefined, responseTime: res.elapsedTime },
      'request completed',
    );
  }
}
