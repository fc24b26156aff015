import { errorStatuses, type ErrorCode } from '@camper/domain/sync';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import { logFailure } from './log.ts';

export class ApiError extends Error {
  readonly code: ErrorCode;

  constructor(code: ErrorCode, message: string) {
    super(message);
    this.code = code;
  }
}

function asApiError(error: FastifyError | ApiError): ApiError | undefined {
  if (error instanceof ApiError) return error;
  const { statusCode = 500, message } = error;
  if (statusCode === 413) {
    return new ApiError('tooLarge', 'The request body is over the limit.');
  }
  return statusCode < 500 ? new ApiError('badRequest', message) : undefined;
}

export function replyWithError(
  error: FastifyError | ApiError,
  request: FastifyRequest,
  reply: FastifyReply
) {
  const known = asApiError(error);
  if (!known)
    logFailure(`${request.method} ${request.routeOptions.url}`, error);
  const { code, message } =
    known ?? new ApiError('serverError', 'The server failed. Try again later.');
  return reply
    .code(errorStatuses[code])
    .type('application/json')
    .send({ error: { code, message } });
}
