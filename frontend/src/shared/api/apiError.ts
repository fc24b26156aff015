import { errorReplySchema, type ErrorCode } from '@camper/domain/sync';

/** The server's own code, or why no answer of the server's came. */
export type ApiErrorCode =
  | ErrorCode
  | 'unreachable'
  | 'timeout'
  | 'aborted'
  /** Something else answered, such as a proxy or a Wi-Fi login page. */
  | 'unexpectedReply';

/** The one error that every call of the client throws. */
export class ApiError extends Error {
  readonly code: ApiErrorCode;
  readonly status?: number;

  constructor(code: ApiErrorCode, status?: number, message: string = code) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.status = status;
  }
}

function jsonOf(body: unknown): unknown {
  if (typeof body !== 'object' || !body || !('byteLength' in body)) return body;
  try {
    return JSON.parse(new TextDecoder().decode(body as ArrayBuffer));
  } catch {
    return undefined;
  }
}

export function errorOfReply(status: number, body: unknown): ApiError {
  const error = errorReplySchema.safeParse(jsonOf(body)).data?.error;
  return new ApiError(error?.code ?? 'unexpectedReply', status, error?.message);
}
