import axios, { type AxiosRequestConfig, type AxiosResponse } from 'axios';

import { ApiError, errorOfReply } from './apiError';

export const CALL_TIMEOUT_MS = 15_000;

/** The last argument of every generated function. The client keeps no state. */
export interface CallOptions {
  baseUrl: string;
  token?: string;
  signal?: AbortSignal;
  /** For the whole call; for a photo, the time without progress. */
  timeoutMs?: number;
}

function isServersAnswer({ status, headers, data }: AxiosResponse): boolean {
  const type = String(headers['content-type']);
  return (
    status === 204 ||
    (typeof data === 'object' && /^(application\/json|image\/)/.test(type))
  );
}

/** Sends the requests of the generated client. */
export async function callApi<Reply>(
  request: AxiosRequestConfig,
  options?: CallOptions
): Promise<Reply> {
  if (!options) throw new TypeError('A call needs the address of the server.');
  const { baseUrl, token, signal, timeoutMs = CALL_TIMEOUT_MS } = options;
  if (signal?.aborted) throw new ApiError('aborted');

  const call = new AbortController();
  const abort = () => call.abort();
  signal?.addEventListener('abort', abort);
  let timer = setTimeout(abort, timeoutMs);
  let isOver = false;
  const extendTime = () => {
    clearTimeout(timer);
    if (!isOver) timer = setTimeout(abort, timeoutMs);
  };
  const isDownload = request.responseType === 'blob';

  const response = await axios
    .request({
      ...request,
      baseURL: baseUrl,
      headers: {
        ...request.headers,
        ...(token && { Authorization: `Bearer ${token}` }),
      },
      signal: call.signal,
      validateStatus: null,
      ...(isDownload && {
        responseType: 'arraybuffer',
        onDownloadProgress: extendTime,
      }),
      // Given a view, axios would send the whole buffer behind it.
      ...(ArrayBuffer.isView(request.data) && {
        data: new Uint8Array(request.data as Uint8Array).buffer,
        onUploadProgress: extendTime,
      }),
    })
    .catch(() => {
      if (signal?.aborted) throw new ApiError('aborted');
      throw new ApiError(call.signal.aborted ? 'timeout' : 'unreachable');
    })
    .finally(() => {
      isOver = true;
      clearTimeout(timer);
      signal?.removeEventListener('abort', abort);
    });

  if (response.status >= 300 || !isServersAnswer(response)) {
    throw errorOfReply(response.status, response.data);
  }
  return isDownload ? (new Uint8Array(response.data) as Reply) : response.data;
}
