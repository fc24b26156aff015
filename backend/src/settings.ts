import { resolve } from 'node:path';

import { z } from 'zod';

/** A mistake that the operator can mend. It is printed without a stack. */
export class OperatorError extends Error {}

const count = z.coerce.number().int().min(0);

const proxyAddress = z.union(
  [
    z.enum(['loopback', 'uniquelocal']),
    z.ipv4(),
    z.ipv6(),
    z.cidrv4(),
    z.cidrv6(),
  ],
  'List addresses, CIDR ranges, loopback or uniquelocal.'
);

const environmentSchema = z.object({
  PORT: count.max(65_535).default(8080),
  HOST: z.string().default('127.0.0.1'),
  DATA_DIR: z.string().default('data'),
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }).optional(),
  ADS_FILE: z.string().optional(),
  TRUST_PROXY: z
    .string()
    .transform((list) => list.split(',').map((entry) => entry.trim()))
    .pipe(z.array(proxyAddress))
    .optional(),
  STORAGE_LIMIT_MB: z.coerce.number().positive().default(10_000),
  REGISTRATIONS_PER_HOUR: count.default(60),
  CODE_ATTEMPTS_PER_HOUR: count.default(60),
  LOG_REQUESTS: z.stringbool().default(false),
});

export function readSettings(environment: Record<string, string | undefined>) {
  const given = Object.entries(environment).filter(([, value]) => value);
  const parsed = environmentSchema.safeParse(Object.fromEntries(given));
  if (!parsed.success) {
    const [{ path, message }] = parsed.error.issues;
    throw new OperatorError(`${String(path[0])} is not valid. ${message}`);
  }
  const { data } = parsed;
  return {
    port: data.PORT,
    host: data.HOST,
    dataDir: resolve(data.DATA_DIR),
    databaseUrl: data.DATABASE_URL,
    adsFile: data.ADS_FILE,
    trustProxy: data.TRUST_PROXY,
    storageLimitBytes: data.STORAGE_LIMIT_MB * 1_000_000,
    registrationsPerHour: data.REGISTRATIONS_PER_HOUR,
    codeAttemptsPerHour: data.CODE_ATTEMPTS_PER_HOUR,
    logRequests: data.LOG_REQUESTS,
  };
}

export type Settings = ReturnType<typeof readSettings>;
