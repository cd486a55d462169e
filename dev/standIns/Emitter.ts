import type { Unsubscribe } from '../../src/platform/device';

/** Provides `subscribe` to the stand-ins that report events. */
export class Emitter<Value> {
  private readonly listeners = new Set<(value: Value) => void>();

  subscribe = (listener: (value: Value) => void): Unsubscribe => {
    this.listeners.add(listener);
    return () => {
      this.listeners.delete(listener);
    };
  };

  protected emitValue(value: Value): void {
    for (const listener of Array.from(this.listeners)) {
      listener(value);
    }
  }
}
