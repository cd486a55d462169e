import { getTransactionId } from '@footing/domain/transactions/transactionId';
import { buildImportRow, generateId } from '../../../dev/fixtures/builders';
import { getDatabase } from '../../../functions/src/core/firebase';
import { upsertTransactions } from '../../../functions/src/transactions/upsertTransactions';
import { callAs, callMutation, queryRecords, readRecord, seedCompany } from '../../support/server';

const ROW = {
  externalId: 'TX-88213',
  date: '2024-03-04',
  payee: 'Cloud hosting',
  amountCents: -12900,
  currency: 'USD',
  account: 'Operating checking',
};

function importRows({ accountant, company }, transactions) {
  return callAs(accountant, 'importTransactions', { companyId: company.id, transactions });
}

function listTransactions({ company }) {
  return queryRecords('transactions', { companyId: company.id });
}

/** Runs the upsert in this process, with `runConcurrentWrite` between its read and its commit. */
function upsertWithRace({ accountant, company }, rows, runConcurrentWrite) {
  const database = getDatabase();
  const getAllSpy = jest.spyOn(database, 'getAll').mockImplementation(async (...parameters) => {
    getAllSpy.mockRestore();
    const snapshots = await database.getAll(...parameters);
    await runConcurrentWrite();
    return snapshots;
  });
  return upsertTransactions(rows, { companyId: company.id, userId: accountant.id });
}

describe('importTransactions', () => {
  it('creates an unflagged record', async () => {
    const seeded = await seedCompany();

    await importRows(seeded, [ROW]);

    expect(await listTransactions(seeded)).toMatchObject([
      { ...ROW, source: 'import', description: '', categoryId: null, flagState: 'none', receiptIds: [] },
    ]);
  });

  it('counts created, updated and unchanged rows across batches', async () => {
    const rows = Array.from({ length: 503 }, () => buildImportRow());
    const seeded = await seedCompany({
      records: { transactions: [rows[0], rows[501], { ...rows[502], amountCents: 1 }] },
    });

    expect(await importRows(seeded, rows)).toEqual({ createdCount: 500, updatedCount: 1, unchangedCount: 2 });
  });

  it('changes nothing on a repeated call', async () => {
    const seeded = await seedCompany();
    await importRows(seeded, [ROW]);
    const expectedRecords = await listTransactions(seeded);

    const counts = await importRows(seeded, [ROW]);

    expect(counts).toEqual({ createdCount: 0, updatedCount: 0, unchangedCount: 1 });
    expect(await listTransactions(seeded)).toEqual(expectedRecords);
  });

  it('updates only the ledger fields of a stored record', async () => {
    const memberFields = {
      description: 'Staging',
      categoryId: 'software',
      flagState: 'flagged',
      receiptIds: ['receipt-1'],
    };
    const seeded = await seedCompany({ records: { transactions: [{ ...ROW, ...memberFields }] } });
    const ledgerFields = {
      date: '2024-03-05',
      payee: 'Cloud',
      amountCents: -1,
      currency: 'EUR',
      account: 'Card',
    };

    await importRows(seeded, [{ ...ROW, ...ledgerFields, description: 'From the ledger', categoryId: null }]);

    expect(await listTransactions(seeded)).toMatchObject([{ ...ledgerFields, ...memberFields }]);
  });

  it('stores one record for the same externalId twice in one call', async () => {
    const seeded = await seedCompany();

    await importRows(seeded, [ROW, { ...ROW, amountCents: -13000 }]);

    expect(await listTransactions(seeded)).toMatchObject([{ amountCents: -13000 }]);
  });

  it('stores two records for different ids with the same payee and amount', async () => {
    const seeded = await seedCompany();

    await importRows(seeded, [ROW, { ...ROW, externalId: 'TX/88214' }]);

    expect(await listTransactions(seeded)).toHaveLength(2);
  });

  it('keeps the same externalId of two companies apart', async () => {
    const [first, second] = await Promise.all([
      seedCompany({ records: { transactions: [ROW] } }),
      seedCompany(),
    ]);

    await importRows(second, [{ ...ROW, payee: 'Other' }]);

    expect(await listTransactions(first)).toMatchObject([{ payee: 'Cloud hosting' }]);
  });

  it('treats a tombstone as absent', async () => {
    const seeded = await seedCompany({ records: { transactions: [{ ...ROW, source: 'manual' }] } });
    await callMutation(seeded.accountant, 'deleteTransaction', seeded.company.id, {
      transactionId: seeded.transactions[0].id,
    });

    const counts = await importRows(seeded, [ROW]);

    expect(counts.createdCount).toBe(1);
    expect(await listTransactions(seeded)).toMatchObject([{ ...ROW, fieldVersions: {} }]);
  });

  it('keeps an edit that a client commits between the read and the write', async () => {
    const seeded = await seedCompany({ records: { transactions: [ROW] } });
    const transactionId = getTransactionId(seeded.company.id, ROW.externalId);
    const edit = { transactionId, fields: { description: 'Staging' }, editedAt: Date.now() };

    await upsertWithRace(seeded, [{ ...ROW, amountCents: -13000 }], () =>
      callMutation(seeded.client, 'editTransaction', seeded.company.id, edit),
    );

    expect(await readRecord('transactions', transactionId)).toMatchObject({
      amountCents: -13000,
      description: 'Staging',
    });
  });

  it('does not overwrite a record that a concurrent import has created', async () => {
    const seeded = await seedCompany();

    const counts = await upsertWithRace(seeded, [ROW], () =>
      importRows(seeded, [{ ...ROW, description: 'First' }]),
    );

    expect(counts).toEqual({ createdCount: 0, updatedCount: 0, unchangedCount: 1 });
    expect(await listTransactions(seeded)).toMatchObject([{ description: 'First' }]);
  });
});

describe('importTransactions refusals', () => {
  let seeded;

  beforeAll(async () => {
    seeded = await seedCompany();
  });

  it.each([
    ['externalId', ' '],
    ['date', '2024-02-30'],
    ['payee', undefined],
    ['amountCents', -129.5],
    ['amountCents', '-129.00'],
    ['currency', 'dollars'],
    ['account', 'x'.repeat(201)],
    ['categoryId', generateId()],
  ])('names the row index and the invalid field=%s, and writes nothing', async (field, value) => {
    const call = importRows(seeded, [ROW, buildImportRow({ [field]: value })]);

    await expect(call).rejects.toMatchObject({
      code: 'invalid-request',
      params: { field: `transactions[1].${field}` },
    });
    expect(await listTransactions(seeded)).toEqual([]);
  });

  it('names the limit for more than 10,000 rows', async () => {
    await expect(importRows(seeded, Array(10_001).fill({}))).rejects.toThrow('MAX_IMPORT_ROW_COUNT=10000');
  });

  it('refuses a client', async () => {
    await expect(importRows({ ...seeded, accountant: seeded.client }, [ROW])).rejects.toMatchObject({
      code: 'role-not-allowed',
    });
  });
});
