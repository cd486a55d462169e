import type { Connectivity } from '../../../src/platform/device';

const OFFLINE_MESSAGE = 'Network request failed: isOffline=true';

/** Makes `fetch`, which carries all of the app's traffic, fail like it does on a phone without a network. */
export function blockFetchWhileOffline(connectivity: Connectivity): void {
  const browserFetch = window.fetch;
  let abortController = new AbortController();
  connectivity.subscribe(() => {
    abortController.abort(new TypeError(OFFLINE_MESSAGE));
    abortController = new AbortController();
  });
  window.fetch = async (input, init) => {
    if (!connectivity.isConnected()) {
      throw new TypeError(OFFLINE_MESSAGE);
    }
    const request = new Request(input, init);
    return browserFetch(request, { signal: AbortSignal.any([request.signal, abortController.signal]) });
  };
}
