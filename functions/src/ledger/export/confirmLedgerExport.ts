import { confirmLedgerExportSchema } from '@footing/domain/ledger/schemas';
import { requireMembership } from '../../core/authorization';
import { defineCallable } from '../../core/defineCallable';
import { advanceLastExport } from './lastExport';

/** A separate call, so that a lost response or a cancelled share leaves the changes in the next export. */
export const confirmLedgerExport = defineCallable<'confirmLedgerExport'>(
  { schema: confirmLedgerExportSchema },
  async ({ companyId, startedAt }, userId) => {
    await requireMembership({ companyId, userId, role: 'accountant', access: 'read' });
    // A time in the future would hide later changes.
    return advanceLastExport(companyId, { startedAt: Math.min(startedAt, Date.now()), exportedBy: userId });
  },
);
