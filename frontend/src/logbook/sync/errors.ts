import type { z } from 'zod';

import { ApiError, type ApiErrorCode } from '@/shared/api/apiError';

import { CommitRefusal } from '../store/changes';

/** Why a sync or a command failed, in the terms that the screens explain. */
export type SyncProblem =
  ApiErrorCode | 'noServer' | 'needsRejoin' | 'notAllowed' | 'storage';

/** A failure that is not an answer of the server's. */
export class SyncRefusal extends Error {
  readonly problem: SyncProblem;

  constructor(problem: SyncProblem) {
    super(problem);
    this.problem = problem;
  }
}

export function problemOf(error: unknown): SyncProblem {
  if (error instanceof SyncRefusal) return error.problem;
  if (error instanceof CommitRefusal)
    return error.reason === 'deleted' ? 'notFound' : 'notAllowed';
  if (isUnauthorized(error)) return 'needsRejoin';
  return error instanceof ApiError ? error.code : 'storage';
}

export const hasStatus = (error: unknown, ...statuses: number[]): boolean =>
  error instanceof ApiError && statuses.includes(error.status ?? 0);

export const isUnauthorized = (error: unknown): boolean =>
  hasStatus(error, 401);

/** The server's own refusal, as opposed to a proxy's answer or none. */
export const hasCode = (error: unknown, ...codes: ApiErrorCode[]): boolean =>
  error instanceof ApiError && codes.includes(error.code);

/** The address is a setting, so anything may have answered. */
export async function checked<T>(
  schema: z.ZodType<T>,
  reply: Promise<unknown>
): Promise<T> {
  const parsed = schema.safeParse(await reply);
  if (!parsed.success) throw new ApiError('unexpectedReply');
  return parsed.data;
}
