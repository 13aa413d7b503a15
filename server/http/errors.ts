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

/** Every error leaves as `{ message }`. */
export function answerError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): FastifyReply {
  if (error instanceof HttpError) {
    return reply.code(error.statusCode).headers(error.headers).send({ message: error.message });
  }
  const status = error instanceof RuleError ? 400 : (error.statusCode ?? 500);
  if (status < 500) {
    return reply.code(status).send({ message: error.message });
  }
  request.log.error({ err: error }, 'Request failed');
  return reply.code(500).send({ message: 'Something went wrong on the server. Try again.' });
}
