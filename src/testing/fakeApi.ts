import { AxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';

import { httpTransport } from '@/api/client';

export interface FakeRequest {
  /** For example `PATCH /gear/123`. */
  route: string;
  query: Record<string, unknown>;
  body: unknown;
  token: string | undefined;
}

/** A response with a status other than the default 200, or 204 for `undefined`. */
export class FakeResponse {
  constructor(
    readonly status: number,
    readonly body?: unknown,
    readonly headers: Record<string, string> = {},
  ) {}
}

type RouteHandler = (request: FakeRequest) => unknown;

/** A body, a FakeResponse, or a function that returns either. A thrown error drops the response. */
export type FakeRoutes = Record<string, RouteHandler | object | undefined>;

export interface FakeApi {
  requests: FakeRequest[];
  /** Keyed like `GET /gear/*`, where `*` matches one segment. Any other route is unreachable. */
  routes: FakeRoutes;
}

/** Without a route of its own, the connectivity probe succeeds and is not recorded. */
const HEALTH_ROUTE = 'GET /health';
/** Without a route of its own, a pull of the inventory answers with the items of `GET /gear`. */
const PULL_ROUTE = 'GET /gear/changes';
const RESET_CHANGES = { isReset: true, deletedIds: [], hasMore: false };

export function createErrorResponse(status: number, message: string): FakeResponse {
  return new FakeResponse(status, { code: 'test_error', message });
}

export function createPage<Item>(items: Item[]): { items: Item[]; nextCursor: null } {
  return { items, nextCursor: null };
}

/** Answers the app's HTTP requests from `routes`, and records them. */
export function installFakeApi(routes: FakeRoutes = {}): FakeApi {
  const fakeApi: FakeApi = { requests: [], routes };
  httpTransport.defaults.adapter = async (config): Promise<AxiosResponse> => {
    const request = readRequest(config);
    if (request.route === HEALTH_ROUTE && !(HEALTH_ROUTE in fakeApi.routes)) {
      return { status: 200, statusText: '', data: { status: 'ok' }, headers: {}, config };
    }
    fakeApi.requests.push(request);
    const isPull = request.route === PULL_ROUTE && !(PULL_ROUTE in fakeApi.routes);
    const route = isPull ? 'GET /gear' : request.route;
    const pattern = Object.keys(fakeApi.routes).find((key) =>
      new RegExp(`^${key.replaceAll('*', '[^/]+')}$`).test(route),
    );
    if (pattern === undefined) throw new AxiosError(`no fake route for ${request.route}`);
    const handler = fakeApi.routes[pattern];
    const result: unknown = typeof handler === 'function' ? await handler(request) : handler;
    const { status, body, headers } =
      result instanceof FakeResponse
        ? result
        : new FakeResponse(result === undefined ? 204 : 200, result);
    const data = isPull && status === 200 ? { ...RESET_CHANGES, ...(body as object) } : body;
    return { status, statusText: '', data, headers, config };
  };
  return fakeApi;
}

function readRequest(config: InternalAxiosRequestConfig): FakeRequest {
  return {
    route: `${(config.method ?? 'get').toUpperCase()} ${config.url ?? ''}`,
    query: config.params ?? {},
    body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
    token: config.headers.get('Authorization')?.toString().replace('Bearer ', ''),
  };
}
