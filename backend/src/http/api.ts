import { errorReplySchema } from '@camper/domain/sync';
import type {
  FastifyBaseLogger,
  FastifyInstance,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
  RawServerDefault,
} from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import { z } from 'zod';

export type Api = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;

/** A route's replies: its own, and the one error shape. */
export function replies<Reply extends z.ZodType>(reply: Reply) {
  return { 200: reply, default: errorReplySchema };
}

export const noContent = { 204: z.undefined(), default: errorReplySchema };

/** For each client address; 0 lifts the limit. */
export function perHour(max: number) {
  return max > 0 && { max, timeWindow: 60 * 60_000 };
}

export function asInstant(milliseconds: number): string {
  return new Date(milliseconds).toISOString();
}
