import { DomainError } from '@footing/domain/errors';
import type { SeededRandom } from '../../../dev/seed/SeededRandom';
import { NetworkProxy } from '../../../dev/standIns/NetworkProxy';
import { CURSOR_OVERLAP_MS } from '../../../src/sync/replica/CollectionReplica';
import { getTestAddresses } from '../../support/environment';
import type { Counter } from '../Counter';
import { drawPercentChance } from '../randomChoices';
import type { FaultName } from './faultNames';
import { interceptFetch, type FetchInterceptor } from './interceptFetch';
import { serveCallable } from './serveCallable';

const LOSS_PERCENTAGE = 2;
const SIMULATED_CURSOR_OVERLAP_MS = 3000;

/** A round is shorter than the real overlap, so every listener would fetch all of it and hide a wrong cursor. */
async function shortenCursorOverlap(serverTimeResponse: Response): Promise<Response> {
  const { result } = (await serverTimeResponse.json()) as { result: { now: number } };
  return Response.json({ result: { now: result.now + CURSOR_OVERLAP_MS - SIMULATED_CURSOR_OVERLAP_MS } });
}

/** One phone's network. Besides dropping its TCP connections, it loses single requests and responses. */
export class LossyNetwork extends NetworkProxy {
  /** Leads to the emulators through this network, after `openPorts`. */
  readonly addresses = getTestAddresses();
  isLossy = true;
  /** While true, callables receive no ID token. */
  isTokenExpired = false;
  private stopIntercepting: (() => void) | null = null;

  constructor(
    private readonly random: SeededRandom,
    private readonly faults: Counter<FaultName>,
  ) {
    super();
  }

  async openPorts(): Promise<void> {
    const { ports } = this.addresses;
    for (const serviceName of ['auth', 'firestore', 'functions'] as const) {
      ports[serviceName] = await this.forwardPort(ports[serviceName]);
    }
    this.stopIntercepting = interceptFetch(ports.functions, this.interceptCallable);
  }

  override closePorts(): void {
    this.stopIntercepting?.();
    super.closePorts();
  }

  /** Runs `sendRequest`, unless the request is lost. A lost response rejects after the server has acted. */
  async transmitRequest<Result>(sendRequest: () => Promise<Result>): Promise<Result> {
    this.throwIfLost('lostRequest');
    const result = await sendRequest();
    this.throwIfLost('lostResponse');
    return result;
  }

  private requireReachable(): void {
    if (!this.isReachable()) {
      throw new Error('The simulated network is unreachable');
    }
  }

  private throwIfLost(faultName: FaultName): void {
    if (this.isLossy && drawPercentChance(this.random, LOSS_PERCENTAGE)) {
      this.faults.countEvent(faultName);
      throw new DomainError('offline', `Injected faultName=${faultName}`);
    }
  }

  private readonly interceptCallable: FetchInterceptor = async (url, options) => {
    const headers = new Headers(options.headers);
    if (this.isTokenExpired) {
      headers.delete('Authorization');
    }
    this.requireReachable();
    const response = await this.transmitRequest(() => serveCallable(url, headers, String(options.body)));
    this.requireReachable();
    return response.ok && url.endsWith('/getServerTime') ? shortenCursorOverlap(response) : response;
  };
}
