import { array, object } from 'yup';
import { parseImportRows } from '@footing/domain/transactions/schemas';
import { recordIdSchema } from '@footing/domain/validation';
import { requireMembership } from '../core/authorization';
import { defineCallable } from '../core/defineCallable';
import { requireRowReferences } from './requireRowReferences';
import { upsertTransactions } from './upsertTransactions';

// The rows are validated in the handler, after the membership and the row count.
const requestSchema = object({ companyId: recordIdSchema, transactions: array().required() });

export const importTransactions = defineCallable<'importTransactions'>(
  { schema: requestSchema, options: { memory: '512MiB', timeoutSeconds: 300 } },
  async ({ companyId, transactions }, userId) => {
    await requireMembership({ companyId, userId, role: 'accountant', access: 'write' });
    const rows = parseImportRows(transactions);
    await requireRowReferences(rows, companyId);
    return upsertTransactions(rows, { companyId, userId });
  },
);
