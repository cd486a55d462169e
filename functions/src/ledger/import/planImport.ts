import type { Company } from '@footing/domain/companies/types';
import type { LedgerFileRequest } from '@footing/domain/ledger/contracts';
import type { PreviewRow } from '@footing/domain/ledger/types';
import { getImportOutcome } from '@footing/domain/transactions/importRows';
import type { EditableFields, ImportCounts } from '@footing/domain/transactions/types';
import { readCompanyRecords } from '../readCompanyRecords';
import { isMapped } from '../reader/cells';
import { findMissingRows } from './findMissingRows';
import { createClassificationMatcher } from './matchClassifications';
import { readCompanyFile, type CompanyFile } from './readCompanyFile';
import { readStoredRows, type StoredRow } from './readStoredRows';

export type PlannedRow = PreviewRow & EditableFields;

export interface ImportPlan extends Omit<CompanyFile, 'reading'> {
  /** Without its rows, so that a large file is held only once. */
  reading: Omit<CompanyFile['reading'], 'rows'>;
  rows: PlannedRow[];
  counts: ImportCounts;
  /** By `externalId`. */
  storedRows: Map<string, StoredRow>;
  unmatchedNames: Set<string>;
}

/** A bank uses one layout for all accounts. A file that shares only its dates with one is likely another's. */
function reopenAccountQuestion(plan: ImportPlan): ImportPlan {
  const { reading, rows, counts, storedRows } = plan;
  if (counts.createdCount < rows.length || findMissingRows(rows, storedRows.values()).length === 0) {
    return plan;
  }
  const questions = reading.questions.map(question =>
    question.kind === 'accountName' ? { ...question, isOpen: true } : question,
  );
  return { ...plan, reading: { ...reading, questions } };
}

/** Works out what importing the file would do, without writing anything. */
export async function planImport(request: LedgerFileRequest, company: Company): Promise<ImportPlan> {
  const file = await readCompanyFile(request);
  const { rows: fileRows, ...reading } = file.reading;
  const [categories, dimensions, storedRows] = await Promise.all([
    readCompanyRecords('categories', company.id),
    readCompanyRecords('dimensions', company.id),
    readStoredRows(company.id, fileRows, isMapped(reading.mapping.externalId)),
  ]);
  const matchClassifications = createClassificationMatcher(categories, dimensions);
  const counts: ImportCounts = { createdCount: 0, updatedCount: 0, unchangedCount: 0 };
  const unmatchedNames = new Set<string>();
  const rows: PlannedRow[] = [];

  for (const row of fileRows) {
    const { rowNumber, externalId, date, payee, amountCents, account, description } = row;
    const fields = { date, payee, amountCents, account, currency: row.currency ?? company.currency };
    const outcome = getImportOutcome(fields, storedRows.get(externalId));
    const { categoryId, dimensionId } = matchClassifications(row);
    rows.push({ rowNumber, externalId, outcome, description, categoryId, dimensionId, ...fields });
    counts[`${outcome}Count`] += 1;
    if (outcome === 'created') {
      unmatchedNames.add(categoryId ? '' : row.category || row.categoryCode);
      unmatchedNames.add(dimensionId ? '' : row.dimension);
    }
  }
  unmatchedNames.delete('');
  const plan = { ...file, reading, rows, counts, storedRows, unmatchedNames };
  const isAccountRemembered = file.options.accountName !== request.options.accountName;
  return isAccountRemembered ? reopenAccountQuestion(plan) : plan;
}
