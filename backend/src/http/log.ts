import type { FastifyReply, FastifyRequest } from 'fastify';

// All logging passes through here. Addresses, paths, queries, bodies and error
// messages can hold tokens, codes, coordinates or content, so none is written.

function write(entry: object) {
  const line = JSON.stringify({ time: new Date().toISOString(), ...entry });
  process.stderr.write(`${line}\n`);
}

export function logRequest(request: FastifyRequest, reply: FastifyReply) {
  write({
    method: request.method,
    route: request.routeOptions.url,
    status: reply.statusCode,
    ms: Math.round(reply.elapsedTime),
  });
}

export function logFailure(during: string, failure: unknown) {
  const {
    name,
    code,
    errstr: sqliteCause,
    message = '',
    stack = '',
  } = failure as Record<string, string | undefined>;
  const frames = stack
    .replace(message, '')
    .split('\n')
    .filter((line) => line.startsWith('    at '))
    .map((line) => line.trim());
  write({ during, error: name, code, sqliteCause, frames });
}
