export const FAKE_API_URL = 'https://api.example.com';

export type FakeRequest<Body = unknown> = {
  /** The method and path, such as `PUT /yards/123`. */
  endpoint: string;
  query: URLSearchParams;
  headers: Headers;
  /** Undefined unless the request carries JSON. */
  body: Body;
};

/** Returns a `Response`, or an object to send as JSON with status 200. */
type Handler<Body> = (request: FakeRequest<Body>) => object | Promise<object>;

export type FakeApi = {
  fetch: typeof fetch;
  requests: FakeRequest[];
  /** `*` in `endpointPattern` matches one path segment. The latest matching handler answers. */
  on<Body>(endpointPattern: string, handler: Handler<Body>): void;
};

export function createErrorResponse(status: number, code: string): Response {
  return Response.json({ code, message: code }, { status });
}

/** Creates a server for screen tests. A request without a handler fails as if offline. */
export function createFakeApi(): FakeApi {
  const routes: { pattern: RegExp; handler: Handler<never> }[] = [];
  const requests: FakeRequest[] = [];

  return {
    requests,
    on(endpointPattern, handler) {
      routes.unshift({ pattern: RegExp(`^${endpointPattern.replaceAll('*', '[^/]+')}$`), handler });
    },
    async fetch(input, init) {
      const httpRequest = new Request(input, init);
      const { method, headers } = httpRequest;
      const { pathname, searchParams: query } = new URL(httpRequest.url);
      const hasJson = headers.get('Content-Type')?.includes('json') && httpRequest.body;
      const body = hasJson ? await httpRequest.json() : undefined;
      const request = { endpoint: `${method} ${pathname}`, query, headers, body };
      requests.push(request);

      const route = routes.find(({ pattern }) => pattern.test(request.endpoint));
      if (!route) {
        throw new TypeError(`Failed to fetch: no handler for ${request.endpoint}`);
      }
      const result = await route.handler(request as FakeRequest<never>);
      return result instanceof Response ? result : Response.json(result);
    },
  };
}
