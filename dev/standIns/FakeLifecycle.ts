import type { AppLifecycle, LifecycleState } from '../../src/platform/device';
import { Emitter } from './Emitter';

export class FakeLifecycle extends Emitter<LifecycleState> implements AppLifecycle {
  private state: LifecycleState = 'active';

  getState = (): LifecycleState => this.state;

  setState(state: LifecycleState): void {
    this.state = state;
    this.emitValue(state);
  }
}
