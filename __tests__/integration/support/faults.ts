import type { Interceptor } from './network';

export const deliver: Interceptor = (_request, forward) => forward();

export const dropRequest: Interceptor = () => Promise.reject(new TypeError('Network failure'));

/** The server commits, and the phone never learns it. */
export const dropResponse: Interceptor = async (_request, forward) => {
  await (await forward()).arrayBuffer();
  throw new TypeError('Network failure');
};

export const hang: Interceptor = ({ signal }) =>
  new Promise((_resolve, reject) => signal.addEventListener('abort', () => reject(signal.reason)));

export const showCaptivePortal: Interceptor = async () =>
  new Response('<html>Accept the terms to use this Wi-Fi</html>', {
    headers: { 'Content-Type': 'text/html', Date: new Date(0).toUTCString() },
  });

export const expireToken: Interceptor = ({ headers }, forward) => {
  headers.set('Authorization', 'Bearer expired');
  return forward();
};

export function respondWith(status: number, code = 'internal_error'): Interceptor {
  return async () => Response.json({ code, message: code }, { status });
}

/** A reverse proxy answers by itself, with a page instead of the API's error body. */
export function respondWithHtml(status: number): Interceptor {
  return async () => new Response(`<html>${status}</html>`, { status });
}

/** The server's `Date` header is `durationMs` ahead of the real time. */
export function shiftServerTime(durationMs: number): Interceptor {
  return async (_request, forward) => {
    const response = await forward();
    const headers = new Headers(response.headers);
    headers.set('Date', new Date(Date.now() + durationMs).toUTCString());
    return new Response(response.body, { status: response.status, headers });
  };
}

/** Applies `fault` to the first `count` requests whose endpoint starts with `prefix`. */
export function onEndpoint(prefix: string, fault: Interceptor, count = Infinity): Interceptor {
  let remainingCount = count;
  return (request, forward) =>
    request.endpoint.startsWith(prefix) && remainingCount-- > 0
      ? fault(request, forward)
      : forward();
}

/** Delays the server's response until `release` is called. */
export function holdResponse() {
  let release!: () => void;
  let markAnswered!: () => void;
  const released = new Promise<void>(resolve => (release = resolve));
  const answered = new Promise<void>(resolve => (markAnswered = resolve));
  const fault: Interceptor = async (_request, forward) => {
    const response = await forward();
    markAnswered();
    await released;
    return response;
  };
  return { fault, answered, release };
}
