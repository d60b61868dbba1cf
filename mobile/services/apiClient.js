// The HTTP client. A request resolves with the response body, or rejects with an ApiError or a NetworkError.
import { ApiError } from '@cellhaul/domain';
import { create as createAxios, isAxiosError, isCancel } from 'axios';
import { DownloadError } from '../adapters/errors.js';
import { NetworkError } from './errors.js';

const DEFAULT_IDLE_TIMEOUT_MS = 15_000;
const UPLOAD_IDLE_TIMEOUT_MS = 60_000;
const GATEWAY_STATUSES = [500, 502, 503, 504];

/** A captive portal answers with any status, but never in the API's format. */
function isApiResponse({ status, headers, data }) {
  if (status === 204) return true;
  const isJson = headers['content-type']?.includes('application/json') && typeof data === 'object';
  return isJson && (status < 300 || typeof data?.code === 'string');
}

/** Returns the error for a response that the API did not write. A reverse proxy sends 413 and the gateway statuses. */
function createForeignResponseError(status) {
  if (status === 413) return new ApiError('FILE_TOO_LARGE', { message: 'The file is too large for the server' });
  return GATEWAY_STATUSES.includes(status) ? new ApiError('INTERNAL_ERROR', { status }) : new NetworkError();
}

/** Returns a signal that aborts when `timeoutMs` pass without a call to `restartTimer`. */
function createIdleTimeout(timeoutMs) {
  const controller = new AbortController();
  let timer;
  let isCleared = false;
  function restartTimer() {
    clearTimeout(timer);
    // axios can report the last progress event after the response.
    if (!isCleared) timer = setTimeout(() => controller.abort(), timeoutMs);
  }
  function clearTimer() {
    isCleared = true;
    clearTimeout(timer);
  }
  restartTimer();
  return { signal: controller.signal, restartTimer, clearTimer };
}

/** `trackRequest` is that of the connection service. */
export function createApiClient({ apiUrl, adapters, token, onUnauthorized, trackRequest }) {
  const authorizationHeaders = token ? { Authorization: `Bearer ${token}` } : {};
  const http = createAxios({ baseURL: apiUrl, validateStatus: null });

  http.interceptors.request.use((config) => {
    config.headers.set(authorizationHeaders);
    if (token && config.method !== 'get') config.headers.set('Idempotency-Key', adapters.crypto.createUuid(), false);
    return config;
  });

  // One immediate retry covers a kept-alive connection that died when the phone changed networks.
  http.interceptors.response.use(null, (error) => {
    const { config } = error;
    const isRepeatable = config?.method === 'get' || config?.headers.has('Idempotency-Key');
    if (!isRepeatable || config.isRetry || isCancel(error)) throw error;
    return http.request({ ...config, isRetry: true });
  });

  async function getResponse({ idleTimeoutMs = DEFAULT_IDLE_TIMEOUT_MS, onProgress, ...config }) {
    const timeout = createIdleTimeout(idleTimeoutMs);
    const reportOutcome = trackRequest?.();
    function handleUploadProgress({ progress = 0 }) {
      timeout.restartTimer();
      onProgress(progress);
    }

    try {
      const listeners = {
        onUploadProgress: onProgress && handleUploadProgress,
        onDownloadProgress: timeout.restartTimer,
      };
      const response = await http.request({ ...config, ...listeners, signal: timeout.signal });
      if (!isApiResponse(response)) throw createForeignResponseError(response.status);
      reportOutcome?.(true);
      return response;
    } catch (cause) {
      const error = isAxiosError(cause) ? new NetworkError({ cause }) : cause;
      if (error instanceof NetworkError) reportOutcome?.(false);
      throw error;
    } finally {
      timeout.clearTimer();
    }
  }

  /** `config` is an axios request config, with `idleTimeoutMs` and `onProgress(fraction)` as additions. */
  async function sendRequest(config) {
    const { status, data } = await getResponse(config);
    if (status < 300) return data;

    if (status === 401) onUnauthorized?.();
    throw new ApiError(data.code, { message: data.message, details: data.details, status });
  }

  /** Posts `file` with the fields of `data` as a multipart request. */
  async function uploadFile({ data, file, onProgress = () => {}, ...config }) {
    const form = new FormData();
    for (const [name, value] of Object.entries(data)) if (value != null) form.append(name, String(value));
    await adapters.files.appendToForm(form, 'file', file);

    const headers = { ...config.headers, 'Content-Type': 'multipart/form-data' };
    const defaults = { method: 'post', idleTimeoutMs: UPLOAD_IDLE_TIMEOUT_MS };
    return sendRequest({ ...defaults, ...config, headers, data: form, onProgress });
  }

  /** Downloads to the cache directory, and returns the file. */
  async function downloadFile({ url, params, name, mimeType }) {
    try {
      const source = { url: http.getUri({ url, params }), headers: authorizationHeaders };
      return { uri: await adapters.files.downloadToCache({ ...source, fileName: name }), name, mimeType };
    } catch (cause) {
      if (!(cause instanceof DownloadError)) throw cause;
      if (cause.status === null) throw new NetworkError({ cause });
      throw new ApiError('DOWNLOAD_FAILED', {
        status: cause.status,
        message: "The file couldn't be downloaded",
        cause,
      });
    }
  }

  return {
    sendRequest,
    uploadFile,
    downloadFile,
    get: (url, params) => sendRequest({ method: 'get', url, params }),
    getImageSource: (url) => ({ uri: apiUrl + url, headers: authorizationHeaders }),
  };
}
