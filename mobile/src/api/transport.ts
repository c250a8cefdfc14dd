import { createNetworkError, createTimeoutError, readResponseError } from './errors';

export type Fetch = (request: Request, init?: RequestInit) => Promise<Response>;

const DEFAULT_TIMEOUT_MS = 15_000;
const SLOW_OPERATION_TIMEOUT_MS = 120_000;
/** Operations that transfer a file or delete a whole course. */
const SLOW_OPERATION_PATH_PATTERN = /\/(reports|imports)\b|\/(export|payslip|delete)$/;

/** Sends `request` with a timeout. Resolves with a 2xx response and rejects with an ApiError. */
export async function sendRequest(fetch: Fetch, request: Request): Promise<Response> {
  const timeoutMs = getTimeoutMs(request);
  const controller = new AbortController();
  const abortRequest = (): void => controller.abort();
  const timer = setTimeout(abortRequest, timeoutMs);
  request.signal.addEventListener('abort', abortRequest);

  let response: Response;
  try {
    response = await fetch(request, { signal: controller.signal });
  } catch (error) {
    if (request.signal.aborted) throw error;
    throw controller.signal.aborted ? createTimeoutError(timeoutMs) : createNetworkError(error);
  } finally {
    clearTimeout(timer);
    request.signal.removeEventListener('abort', abortRequest);
  }
  if (!response.ok) throw await readResponseError(response);
  return response;
}

function getTimeoutMs(request: Request): number {
  const { pathname } = new URL(request.url);
  return SLOW_OPERATION_PATH_PATTERN.test(pathname)
    ? SLOW_OPERATION_TIMEOUT_MS
    : DEFAULT_TIMEOUT_MS;
}
