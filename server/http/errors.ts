import { RuleError } from '@baytill/domain';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

export class HttpError extends Error {
  readonly statusCode: number;

  constructor(statusCode: number, message: string) {
    super(message);
    this.statusCode = statusCode;
  }
}

/** Every error leaves as `{ message }`. */
export function answerError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): FastifyReply {
  const status = error instanceof RuleError ? 400 : (error.statusCode ?? 500);
  if (status < 500 || error instanceof HttpError) {
    return reply.code(status).send({ message: error.message });
  }
  request.log.error({ err: error }, 'Request failed');
  return reply.code(500).send({ message: 'Something went wrong on the server. Try again.' });
}
