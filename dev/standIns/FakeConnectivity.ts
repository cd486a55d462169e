import type { Connectivity } from '../../src/platform/device';
import { Emitter } from './Emitter';

export class FakeConnectivity extends Emitter<boolean> implements Connectivity {
  private hasConnection = true;

  isConnected = (): boolean => this.hasConnection;

  /** Notifies the listeners without a change of state, as a move from one network to another does. */
  reportNetworkChange(): void {
    this.emitValue(this.hasConnection);
  }

  setConnected(isConnected: boolean): void {
    if (isConnected !== this.hasConnection) {
      this.hasConnection = isConnected;
      this.emitValue(isConnected);
    }
  }
}
