export type FetchInterceptor = (url: string, options: RequestInit) => Promise<Response>;

const interceptorsByPort = new Map<number, FetchInterceptor>();
const systemFetch = globalThis.fetch;

function routeRequest(input: RequestInfo | URL, options: RequestInit = {}): Promise<Response> {
  const interceptor = typeof input === 'string' && interceptorsByPort.get(Number(new URL(input).port));
  return interceptor ? interceptor(input, options) : systemFetch(input, options);
}

/** Passes every request to `port` to `interceptor`, until the returned function is called. */
export function interceptFetch(port: number, interceptor: FetchInterceptor): () => void {
  // The Functions SDK has no transport option. It calls the global `fetch`.
  globalThis.fetch = routeRequest;
  interceptorsByPort.set(port, interceptor);
  return () => interceptorsByPort.delete(port);
}
