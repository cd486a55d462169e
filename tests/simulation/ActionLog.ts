import type { OutboxItem } from '../../src/sync/outbox/OutboxItem';

/** A mutation that a phone accepted. */
export interface Action {
  /** The outbox item as it was first stored. */
  item: OutboxItem;
  /** The position in the order of acceptance. */
  index: number;
  /** What the user typed. No other operation has the same text. */
  text: string;
  /** The item was failed or blocked at some time, so later items could overtake it. */
  wasSuspended: boolean;
  /** Its callable returned a refusal at some time. */
  wasRefused: boolean;
  wasDiscarded: boolean;
}

/** The simulation's own record of what the users did. It is independent of the phones' storage. */
export class ActionLog {
  private readonly actionsByItemId = new Map<string, Action>();

  listActions(): Action[] {
    return [...this.actionsByItemId.values()];
  }

  addAction(item: OutboxItem, text: string): void {
    this.actionsByItemId.set(item.id, {
      item,
      index: this.actionsByItemId.size,
      text,
      wasSuspended: false,
      wasRefused: false,
      wasDiscarded: false,
    });
  }

  /** Ignores an item that the app added by itself. */
  setFlag(itemId: string, flag: 'wasSuspended' | 'wasRefused' | 'wasDiscarded'): void {
    const action = this.actionsByItemId.get(itemId);
    if (action) {
      action[flag] = true;
    }
  }
}
