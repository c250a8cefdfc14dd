import type { Problem } from '@/api/schema';
import type { Fetch } from '@/api/transport';

import type { Handler, Method, PathOf, ReceivedRequest, RequestBody, ResponseBody } from './types';

type ProblemFields = Pick<Problem, 'status' | 'code'> & Partial<Problem>;

interface Route {
  method: Method;
  path: string;
  handler: (request: ReceivedRequest<never>) => unknown;
  requests: ReceivedRequest<never>[];
}

/** A `fetch` for screen tests, typed by the API contract. It returns the records it is given. */
export class InMemoryServer {
  /** While false, every request fails as it does without a network. */
  isReachable = true;
  private routes: Route[] = [];

  /** Answers the operation with `handler`, in place of any earlier answer. */
  handle<M extends Method, P extends PathOf<M>>(method: M, path: P, handler: Handler<M, P>): void {
    const previousRoute = this.findRoute(method, path);
    const route = { method, path, handler, requests: previousRoute?.requests ?? [] };
    this.routes = [...this.routes.filter((other) => other !== previousRoute), route].sort(
      (first, second) => countPathParams(first.path) - countPathParams(second.path),
    );
  }

  respond<M extends Method, P extends PathOf<M>>(
    method: M,
    path: P,
    body: ResponseBody<M, P>,
  ): void {
    this.handle(method, path, () => body);
  }

  fail<M extends Method>(method: M, path: PathOf<M>, problem: ProblemFields): void {
    this.handle(method, path, () => createProblemResponse(problem));
  }

  getRequests<M extends Method, P extends PathOf<M>>(
    method: M,
    path: P,
  ): ReceivedRequest<RequestBody<M, P>>[] {
    return this.findRoute(method, path)?.requests ?? [];
  }

  fetch: Fetch = async (request) => {
    if (!this.isReachable) throw new TypeError('Network request failed');
    const url = new URL(request.url);
    for (const route of this.routes) {
      const pathParams = matchPath(route.path, url.pathname);
      if (route.method !== request.method.toLowerCase() || !pathParams) continue;

      const body = (await readJsonBody(request)) as never;
      const received = { pathParams, query: url.searchParams, headers: request.headers, body };
      route.requests.push(received);
      return toResponse(await route.handler(received));
    }
    return createProblemResponse({
      status: 404,
      code: 'no_handler',
      title: `InMemoryServer has no handler for ${request.method} ${url.pathname}`,
    });
  };

  private findRoute(method: Method, path: string): Route | undefined {
    return this.routes.find((route) => route.method === method && route.path === path);
  }
}

export function createProblemResponse(fields: ProblemFields): Response {
  const problem: Problem = { title: fields.code, detail: fields.code, errors: [], ...fields };
  return new Response(JSON.stringify(problem), { status: problem.status });
}

function toResponse(result: unknown): Response {
  if (result instanceof Response) return result;
  if (result === undefined) return new Response(null, { status: 204 });
  return new Response(JSON.stringify(result));
}

async function readJsonBody(request: Request): Promise<unknown> {
  return request.headers.get('Content-Type') === 'application/json' ? request.json() : undefined;
}

function countPathParams(path: string): number {
  return path.split('{').length - 1;
}

function matchPath(template: string, pathname: string): Record<string, string> | undefined {
  const pattern = template.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)');
  const match = new RegExp(`^${pattern}$`).exec(pathname);
  return match ? { ...match.groups } : undefined;
}
