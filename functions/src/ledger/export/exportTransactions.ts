import { exportTransactionsSchema } from '@footing/domain/ledger/schemas';
import type { EpochMs } from '@footing/domain/records/types';
import type { Transaction } from '@footing/domain/transactions/types';
import { requireMembership } from '../../core/authorization';
import { defineCallable } from '../../core/defineCallable';
import { CompanyRecordReader } from '../../core/records';
import { readCompanyRecords } from '../readCompanyRecords';
import { formatCsv, type CsvColumns } from './formatCsv';
import { indexById, readMemberNames } from './lookups';
import { readExportPage } from './readExportPage';

function formatTime(time: EpochMs | null): string | null {
  return time === null ? null : new Date(time).toISOString();
}

async function buildColumns(
  companyId: string,
  transactions: Transaction[],
): Promise<CsvColumns<Transaction>> {
  const receiptIds = transactions.flatMap(transaction => transaction.receiptIds);
  const [categories, dimensions, receipts, memberNames] = await Promise.all([
    readCompanyRecords('categories', companyId).then(indexById),
    readCompanyRecords('dimensions', companyId).then(indexById),
    new CompanyRecordReader(companyId).findRecords('documents', receiptIds).then(indexById),
    readMemberNames(companyId),
  ]);
  return {
    externalId: row => row.externalId,
    date: row => row.date,
    payee: row => row.payee,
    amount: row => ({ amountCents: row.amountCents }),
    currency: row => row.currency,
    account: row => row.account,
    description: row => row.description,
    category: row => categories.get(row.categoryId)?.name,
    categoryCode: row => categories.get(row.categoryId)?.code,
    dimension: row => dimensions.get(row.dimensionId)?.name,
    flagState: row => row.flagState,
    question: row => row.flagQuestion,
    answer: row => row.flagAnswer,
    answeredBy: row => memberNames.get(row.answeredBy),
    answeredAt: row => formatTime(row.answeredAt),
    updatedBy: row => memberNames.get(row.updatedBy),
    updatedAt: row => formatTime(row.updatedAt),
    receipts: row => row.receiptIds.flatMap(id => receipts.get(id)?.fileName ?? []).join('; '),
  };
}

export const exportTransactions = defineCallable<'exportTransactions'>(
  { schema: exportTransactionsSchema, options: { memory: '512MiB', concurrency: 4 } },
  async ({ companyId, scope, cursor }, userId) => {
    const role = scope.type === 'changed' ? 'accountant' : undefined;
    await requireMembership({ companyId, userId, role, access: 'read' });
    const { transactions, startedAt, nextCursor } = await readExportPage(companyId, scope, cursor);
    const columns = await buildColumns(companyId, transactions);
    const csvText = await formatCsv(transactions, columns, { hasHeader: cursor === null });
    return { csvText, rowCount: transactions.length, startedAt, nextCursor };
  },
);
