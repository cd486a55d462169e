import type { Transaction } from 'firebase-admin/firestore';
import type { CallableOptions } from 'firebase-functions/v2/https';
import { object, type Schema } from 'yup';
import { getMemberName } from '@footing/domain/companies/membership';
import type { Company, MembershipRole } from '@footing/domain/companies/types';
import type { ErrorDetails } from '@footing/domain/errors';
import type { MutationContext, MutationResponse } from '@footing/domain/mutations';
import type { CollectionName, RecordChange } from '@footing/domain/records/collections';
import { decodeRecord } from '@footing/domain/records/decodeRecord';
import { UNCONFIRMED_UPDATED_AT } from '@footing/domain/records/types';
import { parseInput, recordIdSchema, uuidSchema } from '@footing/domain/validation';
import { requireMembership } from './authorization';
import { createCallable, requireCallerUserId, type Callable } from './defineCallable';
import { encodeRecord } from './encodeRecord';
import { getDatabase } from './firebase';
import { CompanyRecordReader, getReference, readDocument } from './records';
import { replaceRecord } from './replaceRecord';

const RECEIPTS_COLLECTION = 'mutationReceipts';

const envelopeSchema = object({ mutationId: uuidSchema, companyId: recordIdSchema });

export interface ServerMutationContext extends MutationContext {
  company: Company;
  records: CompanyRecordReader;
  /** For collections that phones do not replicate. */
  transaction: Transaction;
}

export interface MutationEffect {
  changes: RecordChange[];
  warning?: ErrorDetails | null;
}

interface MutationDefinition<Payload> {
  schema: Schema<Payload>;
  /** Omit to admit both roles. */
  role?: MembershipRole;
  /** Defaults to `write`. A read marker uses `read`, which an inactive company admits. */
  access?: 'read' | 'write';
  options?: CallableOptions;
  /** Runs after the commit and after each replay, so it must be idempotent. */
  onCommitted?: (payload: Payload, companyId: string) => Promise<void>;
}

/** Proof that a mutation was applied. It never expires, because a phone can replay after any delay. */
interface MutationReceipt {
  id: string;
  companyId: string;
  recordKeys: { collection: CollectionName; id: string }[];
  warning: ErrorDetails | null;
}

function writeChange(transaction: Transaction, { collection, record }: RecordChange): void {
  if (record.updatedAt === UNCONFIRMED_UPDATED_AT) {
    // A new system comment's id derives from `mutationId`, which the caller can have used in another company.
    transaction.create(getReference(collection, record.id), encodeRecord(record));
  } else {
    replaceRecord(transaction, collection, record);
  }
}

async function readCurrentVersions({ recordKeys }: MutationReceipt): Promise<RecordChange[]> {
  if (recordKeys.length === 0) {
    return [];
  }
  const snapshots = await getDatabase().getAll(
    ...recordKeys.map(key => getReference(key.collection, key.id)),
  );
  return snapshots.map(
    snapshot =>
      ({
        collection: snapshot.ref.parent.id,
        record: decodeRecord(snapshot.id, snapshot.data() ?? {}),
      }) as RecordChange,
  );
}

/**
 * Defines the callable of an outbox mutation. `computeEffect` reads and returns the changed records. They
 * are committed together with a receipt for `mutationId`, so a replay changes nothing.
 */
export function defineMutation<Payload>(
  { schema, role, access = 'write', options = {}, onCommitted }: MutationDefinition<Payload>,
  computeEffect: (payload: Payload, context: ServerMutationContext) => Promise<MutationEffect>,
): Callable<MutationResponse> {
  return createCallable(options, async request => {
    const userId = requireCallerUserId(request);
    const { mutationId, companyId } = parseInput(envelopeSchema, request.data);
    const payload = parseInput(schema, request.data);
    const receiptId = `${companyId}_${userId}_${mutationId}`;

    const receipt = await getDatabase().runTransaction(async transaction => {
      const storedReceipt = await readDocument<MutationReceipt>(RECEIPTS_COLLECTION, receiptId, transaction);
      // A replay only reads, so it still succeeds after the company became inactive.
      const requiredAccess = storedReceipt ? 'read' : access;
      const { company, membership } = await requireMembership(
        { companyId, userId, role, access: requiredAccess },
        transaction,
      );
      if (storedReceipt) {
        return storedReceipt;
      }

      const { changes, warning = null } = await computeEffect(payload, {
        mutationId,
        companyId,
        actor: { userId, displayName: getMemberName(membership), role: membership.role },
        now: Date.now(),
        company,
        records: new CompanyRecordReader(companyId, transaction),
        transaction,
      });
      for (const change of changes) {
        writeChange(transaction, change);
      }
      const recordKeys = changes.map(({ collection, record }) => ({ collection, id: record.id }));
      const newReceipt: MutationReceipt = { id: receiptId, companyId, recordKeys, warning };
      transaction.create(getReference(RECEIPTS_COLLECTION, receiptId), encodeRecord(newReceipt));
      return newReceipt;
    });

    const [changes] = await Promise.all([readCurrentVersions(receipt), onCommitted?.(payload, companyId)]);
    return { changes, warning: receipt.warning };
  });
}
