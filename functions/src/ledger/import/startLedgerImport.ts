import { randomUUID } from 'node:crypto';
import { DomainError } from '@footing/domain/errors';
import { startLedgerImportSchema } from '@footing/domain/ledger/schemas';
import type { Replacement } from '@footing/domain/ledger/types';
import { requireMembership } from '../../core/authorization';
import { defineCallable } from '../../core/defineCallable';
import { getDatabase } from '../../core/firebase';
import { FILE_CALLABLE_OPTIONS } from './fileCallableOptions';
import { findMissingRows } from './findMissingRows';
import { readImport, writeImport, type StoredImport } from './importRecords';
import { planImport, type ImportPlan } from './planImport';
import { saveMapping } from './rememberedMappings';
import { stageBatches, type StagedRow } from './stagedBatches';

function requireAnswers({ reading }: ImportPlan): void {
  const openKinds = reading.questions.filter(question => question.isOpen).map(question => question.kind);
  if (openKinds.length > 0) {
    throw new DomainError('ledger-questions-open', `options do not answer kinds=${openKinds.join(',')}`);
  }
}

/** Each replacement must pair a missing stored row with a new row, and neither can be used twice. */
function requireValidReplacements({ rows, storedRows }: ImportPlan, replacements: Replacement[]): void {
  const missingIds = new Set(findMissingRows(rows, storedRows.values()).map(row => row.id));
  const newExternalIds = new Set(rows.filter(row => row.outcome === 'created').map(row => row.externalId));
  for (const { transactionId, externalId } of replacements) {
    if (!missingIds.delete(transactionId) || !newExternalIds.delete(externalId)) {
      throw new DomainError(
        'ledger-replacement-stale',
        `transactionId=${transactionId} is not a missing row, or externalId=${externalId} is not a new row`,
      );
    }
  }
}

function buildStagedRows({ rows }: ImportPlan, replacements: Replacement[]): StagedRow[] {
  const replacedIds = new Map(
    replacements.map(({ externalId, transactionId }) => [externalId, transactionId]),
  );
  return rows
    .filter(row => row.outcome !== 'unchanged')
    .map(row => {
      const replacedTransactionId = replacedIds.get(row.externalId);
      return replacedTransactionId ? { ...row, replacedTransactionId } : row;
    });
}

export const startLedgerImport = defineCallable<'startLedgerImport'>(
  { schema: startLedgerImportSchema, options: FILE_CALLABLE_OPTIONS },
  async (request, userId) => {
    const { companyId, importId, fileName, replacements } = request;
    const { company } = await requireMembership({ companyId, userId, role: 'accountant', access: 'write' });
    const startedImport = await readImport(request);
    if (startedImport) {
      return startedImport;
    }

    const plan = await planImport(request, company);
    requireAnswers(plan);
    if (replacements.length > 0) {
      requireValidReplacements(plan, replacements);
    }
    const stagingId = randomUUID();
    const batchCount = await stageBatches(stagingId, buildStagedRows(plan, replacements));
    await saveMapping(plan.rememberedMapping, plan.options, plan.reading);

    const now = Date.now();
    const newImport: StoredImport = {
      id: importId,
      companyId,
      fileName,
      status: batchCount > 0 ? 'importing' : 'completed',
      stagingId,
      batchCount,
      completedBatchCount: 0,
      ...plan.counts,
      createdCount: plan.counts.createdCount - replacements.length,
      replacedCount: replacements.length,
      rowErrorCount: plan.reading.rowErrors.length,
      removedCount: 0,
      remainingCount: 0,
      createdBy: userId,
      createdAt: now,
      updatedAt: now,
    };
    return getDatabase().runTransaction(
      async transaction => (await readImport(request, transaction)) ?? writeImport(newImport, transaction),
    );
  },
);
