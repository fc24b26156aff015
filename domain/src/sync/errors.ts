/** Every `error.code` that the server sends, with its HTTP status. */
export const errorStatuses = {
  badRequest: 400,
  /** No token, or one that is unknown, unlinked or revoked. */
  unauthorized: 401,
  forbidden: 403,
  codeNotValid: 403,
  notFound: 404,
  /** The code opens a trip of the caller's own logbook. */
  ownTrip: 409,
  /** Too many devices, shares or members. */
  limitReached: 409,
  tooLarge: 413,
  notAnImage: 415,
  rateLimited: 429,
  serverError: 500,
  /** The logbook was linked or removed during the request. */
  tryAgain: 503,
  storageFull: 507,
} as const;
export type ErrorCode = keyof typeof errorStatuses;
export const errorCodes = Object.keys(errorStatuses) as ErrorCode[];

/** Why one record of a push was refused. The others are not affected. */
export const refusalCauses = [
  'unknownEntity',
  'invalid',
  'tooLarge',
  /** Outside what the token may change. */
  'forbidden',
  /** The id belongs to a record of another entity or trip. */
  'idTaken',
  'storageFull',
] as const;
export type RefusalCause = (typeof refusalCauses)[number];
