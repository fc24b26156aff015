/** Pages and pushes stay near this, so that each fits in 15 s on a weak connection. */
export const BATCH_BYTES = 256_000;
export const MAX_BATCH_CHANGES = 1000;
/** The most that the server reads of one JSON request. */
export const MAX_BODY_BYTES = 2_000_000;
/** One record, as UTF-8 JSON. */
export const MAX_RECORD_BYTES = 200_000;
export const MAX_PHOTO_BYTES = 10 * 1024 * 1024;

export const MAX_DEVICES = 50;
export const MAX_SHARES = 1000;
export const MAX_MEMBERS = 50;
export const LINK_CODE_MINUTES = 15;

export const NEARBY_RADIUS_KM = 50;
export const MAX_NEARBY_RESULTS = 20;
