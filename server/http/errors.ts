import { RuleError } from '@baytill/domain';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

export class HttpError extends Error {
  readonly statusCode: number;
  readonly headers: Record<string, string | number>;

  constructor(statusCode: number, message: string, headers: HttpError['headers'] = {}) {
    super(message);
    this.statusCode = statusCode;
    this.headers = headers;
  }
}

function reasonFor(error: FastifyError): string {
  const [invalid] = error.validation ?? [];
  return invalid ? `${invalid.instancePath.slice(1) || error.validationContext}: ${invalid.message}` : error.message;
}

/** Every error leaves as `{ message }`. */
export function answerError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): FastifyReply {
  if (error instanceof HttpError) {
    return reply.code(error.statusCode).headers(error.headers).send({ message: error.message });
  }
  if (error.code === 'FST_ERR_CTP_BODY_TOO_LARGE') {
    // Fastify would hang up, and a client that is still sending would never read the reason.
    reply.removeHeader('connection');
    return reply.code(413).send({ message: `This request is limited to ${request.routeOptions.bodyLimit / 1000} KB.` });
  }
  const status = error instanceof RuleError ? 400 : (error.statusCode ?? 500);
  if (status < 500) {
    return reply.code(status).send({ message: reasonFor(error) });
  }
  request.log.error({ err: error }, 'Request failed');
  return reply.code(500).send({ message: 'Something went wrong on the server. Try again.' });
}
