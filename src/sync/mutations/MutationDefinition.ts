import type { Mutation, MutationContext, MutationResponse } from '@footing/domain/mutations';
import type { CollectionName, RecordChange, RecordsByCollection } from '@footing/domain/records/collections';
import type { KeyValueStorage } from '../../platform/device';
import type { FileStore, LocalFiles } from '../../platform/files';
import type { Backend } from '../../services/Backend';
import type { OutboxItem } from '../outbox/OutboxItem';

/** The active company's records, with the earlier outbox items applied. */
export interface RecordView {
  findRecord<Name extends CollectionName>(
    collection: Name,
    id: string,
  ): RecordsByCollection[Name] | undefined;
  /** Throws `record-not-found`. */
  requireRecord<Name extends CollectionName>(collection: Name, id: string): RecordsByCollection[Name];
  /** Tells a deleted record from one that has not reached this phone. */
  isDeleted(collection: CollectionName, id: string): boolean;
}

/** Keys from `orderingKeys.ts`. They determine an item's `dependsOn` when it is enqueued. */
export interface MutationOrdering {
  /** What later items can wait for. A record key also marks that record's row as pending. */
  provides: string[];
  /** Waits for the earlier providers of these keys, and is blocked while one of them is failed. */
  requires?: string[];
  /** Waits for the earlier providers of these keys, unless they are failed or blocked. */
  follows?: string[];
  /** Like `requires`, but ignores the providers that are already failed, whose result the user did not see. */
  buildsOn?: string[];
}

export interface SendContext {
  item: OutboxItem;
  backend: Backend;
  fileStore: FileStore;
  localFiles: LocalFiles;
  storage: KeyValueStorage;
  onProgress: (sentBytes: number) => void;
}

/** How "Waiting to send" shows an item, in the user's words. */
export interface MutationDescription {
  title: string;
  /** What the user typed or picked, in full. */
  text: string;
}

/** Everything that the outbox knows about one mutation type. */
export interface MutationDefinition<Payload> {
  /** Uploads have their own concurrency limit, so that text is never queued behind file bytes. */
  lane?: 'record' | 'upload';
  /** A failed creation keeps its row, which shows the reason. Any other failed item is not applied. */
  isCreation?: boolean;
  /** Holds none of the user's work, like a read marker. It is not listed, and is dropped when refused. */
  isBackground?: boolean;
  getOrdering(payload: Payload, companyId: string): MutationOrdering;
  /**
   * Returns the changes to show until the server confirms. The listener can deliver the server's result
   * first, so applying it again must not double anything. A thrown DomainError means no change.
   */
  getOptimisticChanges(payload: Payload, view: RecordView, context: MutationContext): RecordChange[];
  /** Must be safe to repeat. Rejects with a DomainError. */
  sendToServer(payload: Payload, context: SendContext): Promise<MutationResponse>;
  /** Omitted only by a background item. */
  describeItem?(payload: Payload, view: RecordView): MutationDescription;
  /** Updates the version numbers of a failed item that the user retries after seeing the current record. */
  rebasePayload?(payload: Payload, view: RecordView): Payload;
  /** Returns the mutations that undo the sent part of an item that the user discards. */
  getDiscardMutations?(payload: Payload): Mutation[];
}

export type MutationDefinitions<Payloads> = { [Type in keyof Payloads]: MutationDefinition<Payloads[Type]> };
