import { ledgerFileRequestSchema } from '@footing/domain/ledger/schemas';
import { requireMembership } from '../../core/authorization';
import { defineCallable } from '../../core/defineCallable';
import { buildPreview } from './buildPreview';
import { FILE_CALLABLE_OPTIONS } from './fileCallableOptions';
import { planImport } from './planImport';

export const previewLedgerImport = defineCallable<'previewLedgerImport'>(
  { schema: ledgerFileRequestSchema, options: FILE_CALLABLE_OPTIONS },
  async (request, userId) => {
    const { companyId } = request;
    const { company } = await requireMembership({ companyId, userId, role: 'accountant', access: 'write' });
    return buildPreview(await planImport(request, company));
  },
);
