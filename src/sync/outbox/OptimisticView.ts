import { DomainError } from '@footing/domain/errors';
import type { MutationContext } from '@footing/domain/mutations';
import {
  isTombstone,
  type CollectionName,
  type RecordChange,
  type RecordsByCollection,
} from '@footing/domain/records/collections';
import { requireFound } from '@footing/domain/records/requireFound';
import type { CompanyRecord } from '@footing/domain/records/types';
import type { RecordView } from '../mutations/MutationDefinition';
import { getDefinition, getOrdering } from '../mutations/mutationDefinitions';
import { getCreationKey } from '../mutations/orderingKeys';
import type { RecordSet } from '../replica/mergeRecords';
import { findRecordById } from './findRecordById';
import type { OutboxItem } from './OutboxItem';

const previousChangesByItem = new WeakMap<OutboxItem, { json: string; changes: RecordChange[] }>();

/** Returns the item's previous changes if they equal `changes`, so that its rows do not render again. */
function reuseEqualChanges(item: OutboxItem, changes: RecordChange[]): RecordChange[] {
  const json = JSON.stringify(changes);
  const previous = previousChangesByItem.get(item);
  if (previous?.json === json) {
    return previous.changes;
  }
  previousChangesByItem.set(item, { json, changes });
  return changes;
}

/** The replica with outbox items applied in order. */
export class OptimisticView implements RecordView {
  private readonly changedRecords: Partial<Record<CollectionName, Map<string, CompanyRecord>>> = {};

  constructor(
    private readonly recordSets: Record<CollectionName, RecordSet>,
    items: OutboxItem[],
    actor: MutationContext['actor'],
  ) {
    for (const item of items) {
      const { isCreation } = getDefinition(item.mutation);
      if (item.status === 'failed' && !isCreation) {
        continue;
      }
      for (const { collection, record } of reuseEqualChanges(item, this.computeChanges(item, actor))) {
        // The server's version of a new record can arrive before the confirmation of its item.
        if (!isCreation || !this.isCreatedRecordStored(item, collection, record.id)) {
          (this.changedRecords[collection] ??= new Map()).set(record.id, record);
        }
      }
    }
  }

  findRecord<Name extends CollectionName>(
    collection: Name,
    id: string,
  ): RecordsByCollection[Name] | undefined {
    const record =
      this.changedRecords[collection]?.get(id) ?? findRecordById(this.recordSets[collection].records, id);
    return record && !isTombstone(record) ? (record as RecordsByCollection[Name]) : undefined;
  }

  requireRecord<Name extends CollectionName>(collection: Name, id: string): RecordsByCollection[Name] {
    return requireFound(this.findRecord(collection, id), collection, id);
  }

  isDeleted(collection: CollectionName, id: string): boolean {
    const changedRecord = this.changedRecords[collection]?.get(id);
    return changedRecord ? isTombstone(changedRecord) : id in this.recordSets[collection].tombstonesById;
  }

  /** Includes tombstones. */
  listChangedRecords(collection: CollectionName): CompanyRecord[] {
    return [...(this.changedRecords[collection]?.values() ?? [])];
  }

  private isCreatedRecordStored(item: OutboxItem, collection: CollectionName, id: string): boolean {
    const { records, tombstonesById } = this.recordSets[collection];
    const isCreatedByItem = getOrdering(item).provides.includes(getCreationKey(collection, id));
    return isCreatedByItem && (id in tombstonesById || findRecordById(records, id) !== undefined);
  }

  private computeChanges(item: OutboxItem, actor: MutationContext['actor']): RecordChange[] {
    const context: MutationContext = {
      mutationId: item.id,
      companyId: item.companyId,
      actor,
      now: item.createdAt,
    };
    try {
      return getDefinition(item.mutation).getOptimisticChanges(item.mutation.payload, this, context);
    } catch (error) {
      if (error instanceof DomainError) {
        return [];
      }
      throw error;
    }
  }
}
