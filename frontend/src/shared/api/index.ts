export { ApiError, type ApiErrorCode } from './apiError';
export { CALL_TIMEOUT_MS, type CallOptions } from './callApi';
export * as api from './generated/client';
