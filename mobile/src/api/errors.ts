import { z } from 'zod';

import type { FieldError, Problem } from './schema';

const FALLBACK_MESSAGE = 'Something went wrong. Please try again.';

const problemSchema = z.object({
  status: z.number(),
  code: z.string(),
  title: z.string(),
  detail: z.string(),
  errors: z.array(z.object({ field: z.string(), message: z.string() })),
  retryAfterSeconds: z.number().optional(),
});

/** A failed request. `status` is 0 when no response arrived. */
export class ApiError extends Error implements Problem {
  readonly status: number;
  readonly code: string;
  readonly title: string;
  readonly detail: string;
  readonly errors: FieldError[];
  readonly retryAfterSeconds?: number;

  constructor(problem: Problem) {
    super(`${problem.code}: ${problem.detail}`);
    this.name = 'ApiError';
    this.status = problem.status;
    this.code = problem.code;
    this.title = problem.title;
    this.detail = problem.detail;
    this.errors = problem.errors;
    this.retryAfterSeconds = problem.retryAfterSeconds;
  }
}

export function createNetworkError(cause: unknown): ApiError {
  return new ApiError({
    status: 0,
    code: 'network_error',
    title: "Can't reach Classtally. Check your connection and try again.",
    detail: String(cause),
    errors: [],
  });
}

export function createTimeoutError(timeoutMs: number): ApiError {
  return new ApiError({
    status: 0,
    code: 'timeout',
    title: 'Classtally is taking too long to answer. Please try again.',
    detail: `no response within timeoutMs ${timeoutMs}`,
    errors: [],
  });
}

/** Reads the problem document of a failed response. A proxy's error page has none. */
export async function readResponseError(response: Response): Promise<ApiError> {
  const body: unknown = await response.json().catch(() => undefined);
  const problem = problemSchema.safeParse(body);
  if (problem.success) return new ApiError(problem.data);
  return new ApiError({
    status: response.status,
    code: 'unexpected_response',
    title: FALLBACK_MESSAGE,
    detail: `response with status ${response.status} has no problem document`,
    errors: [],
  });
}

/** True for a network failure, a timeout or a 5xx: the same request may succeed later. */
export function isUnreachable(error: unknown): boolean {
  return error instanceof ApiError && (error.status === 0 || error.status >= 500);
}

export function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof ApiError && error.code === code;
}

/** Returns a message that is safe to show to the user. */
export function getErrorMessage(error: unknown): string {
  return error instanceof ApiError ? error.title : FALLBACK_MESSAGE;
}
