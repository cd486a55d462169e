import { buildDocument, buildTransaction } from '../../../../dev/fixtures/builders';
import { listArchiveItems } from './listArchiveItems';

const MARCH = { type: 'month', month: '2026-03' };

function listPaths(documents, period, transactions = []) {
  const transactionsById = new Map(transactions.map(transaction => [transaction.id, transaction]));
  const bills = documents.map(overrides => buildDocument({ kind: 'bill', fileName: 'a.pdf', ...overrides }));
  return listArchiveItems(bills, transactionsById, { timeZone: 'America/Los_Angeles' }, period).map(
    item => item.path,
  );
}

describe('listArchiveItems', () => {
  it('dates a document without a bill date by its transaction', () => {
    const transaction = buildTransaction({ date: '2026-03-14' });

    expect(listPaths([{ transactionId: transaction.id }], MARCH, [transaction])).toEqual([
      'Bills/2026-03-14 a.pdf',
    ]);
  });

  it("dates any other document by its upload, in the company's time zone", () => {
    expect(listPaths([{ createdAt: Date.parse('2026-04-01T03:00Z') }], MARCH)).toEqual([
      'Bills/2026-03-31 a.pdf',
    ]);
  });

  it('prefers the tax year of a document to its date', () => {
    const documents = [
      { billDate: '2026-02-01', taxYear: 2025 },
      { billDate: '2025-02-01', taxYear: 2024 },
      { billDate: '2025-06-01' },
    ];

    expect(listPaths(documents, { type: 'taxYear', taxYear: 2025 })).toEqual([
      'Bills/2025-06-01 a.pdf',
      'Bills/2026-02-01 a.pdf',
    ]);
  });

  it('leaves out a document whose upload has not completed', () => {
    expect(listPaths([{ billDate: '2026-03-14', status: 'uploading' }], MARCH)).toEqual([]);
  });

  it('numbers names that differ only in letter case', () => {
    const documents = [
      { billDate: '2026-03-14', createdAt: 1 },
      { billDate: '2026-03-14', fileName: 'A.pdf', createdAt: 2 },
    ];

    expect(listPaths(documents, MARCH)).toEqual(['Bills/2026-03-14 a.pdf', 'Bills/2026-03-14 A (2).pdf']);
  });

  it('removes path separators from a name', () => {
    expect(listPaths([{ billDate: '2026-03-14', fileName: '/../..\\a.pdf' }], MARCH)).toEqual([
      'Bills/2026-03-14 -..-..-a.pdf',
    ]);
  });
});
