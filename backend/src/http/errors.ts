import { errorStatuses, type ErrorCode } from '@camper/domain/sync';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import type { Settings } from '../settings.ts';
import { logFailure } from './log.ts';

export class ApiError extends Error {
  readonly code: ErrorCode;

  constructor(code: ErrorCode, message: string) {
    super(message);
    this.code = code;
  }
}

export function codeNotValid(): ApiError {
  return new ApiError('codeNotValid', 'Code not valid');
}

export function storageFull({ storageLimitBytes }: Settings): ApiError {
  const megabytes = storageLimitBytes / 1_000_000;
  return new ApiError('storageFull', `A logbook may hold ${megabytes} MB.`);
}

function asApiError(
  error: FastifyError | ApiError,
  request: FastifyRequest
): ApiError | undefined {
  if (error instanceof ApiError) return error;
  const { statusCode = 500, message } = error;
  if (statusCode === 413) {
    const { bodyLimit } = request.routeOptions;
    return new ApiError('tooLarge', `The body may have ${bodyLimit} bytes.`);
  }
  return statusCode < 500 ? new ApiError('badRequest', message) : undefined;
}

export function replyWithError(
  error: FastifyError | ApiError,
  request: FastifyRequest,
  reply: FastifyReply
) {
  const known = asApiError(error, request);
  if (!known)
    logFailure(`${request.method} ${request.routeOptions.url}`, error);
  const { code, message } =
    known ?? new ApiError('serverError', 'The server failed. Try again later.');
  return reply
    .code(errorStatuses[code])
    .type('application/json')
    .send({ error: { code, message } });
}
