import type { Connectivity } from '../../src/platform/device';
import { Emitter } from './Emitter';

export class FakeConnectivity extends Emitter<boolean> implements Connectivity {
  private hasConnection = true;

  isConnected = (): boolean => this.hasConnection;

  setConnected(isConnected: boolean): void {
    if (isConnected !== this.hasConnection) {
      this.hasConnection = isConnected;
      this.emitValue(isConnected);
    }
  }
}
