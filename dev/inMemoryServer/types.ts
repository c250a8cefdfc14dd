import type {
  OperationRequestBodyContent,
  PathsWithMethod,
  SuccessResponseJSON,
} from 'openapi-typescript-helpers';

import type { paths } from '@/api/schema';

export type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';
export type PathOf<M extends Method> = PathsWithMethod<paths, M>;

type Operation<M extends Method, P extends PathOf<M>> = paths[P][M] & Record<string, unknown>;

export type RequestBody<M extends Method, P extends PathOf<M>> = OperationRequestBodyContent<
  Operation<M, P>
>;

/** The operation's JSON body, or undefined for a 204. */
export type ResponseBody<M extends Method, P extends PathOf<M>> = [
  SuccessResponseJSON<Operation<M, P>>,
] extends [never]
  ? undefined
  : SuccessResponseJSON<Operation<M, P>>;

export interface ReceivedRequest<Body = unknown> {
  pathParams: Record<string, string>;
  query: URLSearchParams;
  headers: Headers;
  body: Body;
}

/** Returns the body, or a whole Response for a file or a problem. */
export type Handler<M extends Method, P extends PathOf<M>> = (
  request: ReceivedRequest<RequestBody<M, P>>,
) => ResponseBody<M, P> | Response | Promise<ResponseBody<M, P> | Response>;
