import { companyRequestSchema } from '@footing/domain/ledger/schemas';
import { requireMembership } from '../core/authorization';
import { defineCallable } from '../core/defineCallable';
import { readLastExport } from './export/lastExport';
import { readRecentImports } from './import/importRecords';

export const getLedgerHistory = defineCallable<'getLedgerHistory'>(
  { schema: companyRequestSchema },
  async ({ companyId }, userId) => {
    await requireMembership({ companyId, userId, role: 'accountant', access: 'read' });
    const [imports, lastExport] = await Promise.all([
      readRecentImports(companyId),
      readLastExport(companyId),
    ]);
    return { imports, lastExport };
  },
);
