import { routeAxiosRequests } from '../../../dev/fakes/routeAxiosRequests';

type InterceptedRequest = {
  /** The method and path, such as `PUT /jobs/123`. */
  endpoint: string;
  headers: Headers;
  signal: AbortSignal;
};

/** Stands between a phone and the server. `forward` delivers the request. */
export type Interceptor = (
  request: InterceptedRequest,
  forward: () => Promise<Response>,
) => Promise<Response>;

export const getApiUrl = () => process.env.TEST_API_URL as string;

// axios has one global transport, so a path prefix tells which connection a request belongs to.
const connections = new Map<string, typeof fetch>();
let connectionCount = 0;

routeAxiosRequests((input, init) => {
  const request = new Request(input, init);
  const send = connections.get(new URL(request.url).pathname.split('/')[1]);
  return send ? send(request) : Promise.reject(new TypeError('The connection is closed'));
});

export function openConnection(serverUrl: string, intercept: Interceptor) {
  const name = `connection-${++connectionCount}`;
  const apiUrl = `${serverUrl}/${name}`;
  const deliveries = new Set<Promise<unknown>>();

  const send: typeof fetch = async (input, init) => {
    const request = new Request(input, init);
    const { method, headers, signal } = request;
    const url = new URL(request.url.replace(apiUrl, serverUrl));
    const body = request.body && (await request.arrayBuffer());
    if (!connections.has(name)) {
      throw new TypeError('The connection is closed');
    }
    return intercept({ endpoint: `${method} ${url.pathname}`, headers, signal }, () => {
      const delivery = fetch(url, { method, headers, body });
      deliveries.add(delivery);
      return delivery;
    });
  };
  connections.set(name, send);

  return {
    apiUrl,
    fetch: send,
    /** Resolves once the server has answered every request that reached it. */
    async close() {
      connections.delete(name);
      await Promise.allSettled(deliveries);
    },
  };
}
