import createClient, { type Client } from 'openapi-fetch';
import type { OpenapiQueryClient } from 'openapi-react-query';

import { hasErrorCode } from './errors';
import type { paths } from './schema';
import type { TokenManager } from './TokenManager';
import { type Fetch, sendRequest } from './transport';

/** A client whose calls reject with an ApiError, so their `error` field is never set. */
export type ApiClient = Client<paths>;
export type Api = OpenapiQueryClient<paths>;

interface Connection {
  apiBaseUrl: string;
  fetch: Fetch;
}

interface Authorization {
  tokenManager: TokenManager;
  courseId?: string;
  onCourseNotFound: () => void;
}

export function createAnonymousClient({ apiBaseUrl, fetch }: Connection): ApiClient {
  return createClient<paths>({
    baseUrl: apiBaseUrl,
    fetch: (request) => sendRequest(fetch, request),
  });
}

export function createAuthorizedClient(
  { apiBaseUrl, fetch }: Connection,
  { tokenManager, courseId, onCourseNotFound }: Authorization,
): ApiClient {
  async function sendAuthorizedRequest(request: Request): Promise<Response> {
    try {
      return await tokenManager.runAuthorized((sessionToken) => {
        const attempt = request.clone();
        attempt.headers.set('Authorization', `Bearer ${sessionToken}`);
        return sendRequest(fetch, attempt);
      });
    } catch (error) {
      if (hasErrorCode(error, 'course_not_found')) onCourseNotFound();
      throw error;
    }
  }

  return createClient<paths>({
    baseUrl: apiBaseUrl,
    headers: { 'X-Course-Id': courseId },
    fetch: sendAuthorizedRequest,
  });
}

/** Returns the body of a call that has one. */
export function requireData<Data>(result: { data?: Data; response: Response }): Data {
  if (result.data === undefined) {
    throw new Error(`response with status ${result.response.status} has no body`);
  }
  return result.data;
}
