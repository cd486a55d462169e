import { FieldPath, type Query } from 'firebase-admin/firestore';
import type { ExportCursor, TransactionExportScope } from '@footing/domain/ledger/types';
import { decodeRecord } from '@footing/domain/records/decodeRecord';
import { MAX_COMMIT_DELAY_MS, type EpochMs } from '@footing/domain/records/types';
import type { Transaction } from '@footing/domain/transactions/types';
import { toTimestamp } from '../../core/encodeRecord';
import { decodeSnapshot, queryCompanyRecords } from '../../core/records';
import { readLastExport } from './lastExport';

/** With every text at its length limit, a page stays below the response limit of 32 MB. */
const PAGE_ROW_COUNT = 2000;

export interface ExportPage {
  transactions: Transaction[];
  startedAt: EpochMs;
  nextCursor: ExportCursor | null;
}

/** Newest first: a record that changes during the export moves behind the cursor and is not listed twice. */
function queryByChange(companyId: string, changedSince: EpochMs, cursor: ExportCursor | null): Query {
  // `updatedAt` can precede the commit, so the query starts earlier and the commit time decides.
  const query = queryCompanyRecords('transactions', companyId)
    .where('updatedAt', '>', toTimestamp(Math.max(changedSince - MAX_COMMIT_DELAY_MS, 0)))
    .orderBy('updatedAt', 'desc')
    .orderBy(FieldPath.documentId(), 'desc');
  return cursor ? query.startAfter(toTimestamp(cursor.updatedAt), cursor.id) : query;
}

function queryByDate(companyId: string, scope: TransactionExportScope, cursor: ExportCursor | null): Query {
  let query = queryCompanyRecords('transactions', companyId);
  if (scope.type === 'month') {
    query = query.where('date', '>=', `${scope.month}-01`).where('date', '<=', `${scope.month}-31`);
  }
  query = query.orderBy('date').orderBy(FieldPath.documentId());
  return cursor ? query.startAfter(cursor.date, cursor.id) : query;
}

export async function readExportPage(
  companyId: string,
  scope: TransactionExportScope,
  cursor: ExportCursor | null,
): Promise<ExportPage> {
  const isByChange = scope.type === 'changed';
  const changedSince = isByChange ? ((await readLastExport(companyId))?.startedAt ?? 0) : 0;
  const query = isByChange
    ? queryByChange(companyId, changedSince, cursor)
    : queryByDate(companyId, scope, cursor);
  const { docs: snapshots, readTime } = await query.limit(PAGE_ROW_COUNT).get();
  const startedAt = cursor?.startedAt ?? readTime.toMillis();
  const transactions = snapshots
    .filter(snapshot => snapshot.updateTime.toMillis() >= changedSince)
    .flatMap(snapshot => decodeSnapshot<Transaction>(snapshot) ?? []);

  const lastSnapshot = snapshots[PAGE_ROW_COUNT - 1];
  if (!lastSnapshot) {
    return { transactions, startedAt, nextCursor: null };
  }
  // A tombstone has no date.
  const { id, date = null, updatedAt } = decodeRecord<ExportCursor>(lastSnapshot.id, lastSnapshot.data());
  return { transactions, startedAt, nextCursor: { id, date, updatedAt, startedAt } };
}
