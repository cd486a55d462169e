import { generateId } from '../../../dev/fixtures/builders';
import { callAs, queryRecords, type SeededCompany } from '../../support/server';

export const HEADER = 'Date,Description,Amount';

const DEFAULT_OPTIONS = { accountName: 'Business checking' };

function buildFileRequest({ company }: SeededCompany, lines: string[], options: object) {
  return { companyId: company.id, fileBase64: Buffer.from(lines.join('\n')).toString('base64'), options };
}

export function previewFile(seeded: SeededCompany, lines: string[], options: object = DEFAULT_OPTIONS) {
  return callAs(seeded.accountant, 'previewLedgerImport', buildFileRequest(seeded, lines, options));
}

export function startImport(seeded: SeededCompany, lines: string[], overrides: object = {}) {
  return callAs(seeded.accountant, 'startLedgerImport', {
    ...buildFileRequest(seeded, lines, DEFAULT_OPTIONS),
    importId: generateId(),
    fileName: 'march.csv',
    replacements: [],
    ...overrides,
  });
}

export function importBatch({ accountant, company }: SeededCompany, importId: string) {
  return callAs(accountant, 'importLedgerBatch', { companyId: company.id, importId });
}

export function undoImport({ accountant, company }: SeededCompany, importId: string) {
  return callAs(accountant, 'undoLedgerImport', { companyId: company.id, importId });
}

export async function importFile(seeded: SeededCompany, lines: string[], overrides: object = {}) {
  let record = await startImport(seeded, lines, overrides);
  while (record.status === 'importing') {
    record = await importBatch(seeded, record.id);
  }
  return record;
}

/** Sorted by payee. */
export async function readTransactions({ company }: SeededCompany) {
  const transactions = await queryRecords('transactions', { companyId: company.id });
  return transactions.sort((first, second) => first.payee.localeCompare(second.payee));
}
