import { generateId } from '../../../dev/fixtures/builders';
import {
  callAs,
  queryRecords,
  readRecord,
  seedCompany,
  seedRecords,
  updateRecord,
} from '../../support/server';
import {
  HEADER,
  importBatch,
  importFile,
  previewFile,
  readTransactions,
  startImport,
  undoImport,
} from './ledgerCalls';

const CAFE = '2026-03-14,Cafe,-4.50';
const SHOP = '2026-03-20,Shop,-7.00';

function getOpenKinds(preview) {
  return preview.questions.filter(question => question.isOpen).map(question => question.kind);
}

describe('previewLedgerImport', () => {
  it('counts new, updated, unchanged and problem rows, with their totals and dates', async () => {
    const storedFields = { date: '2026-03-14', payee: 'Cafe', amountCents: -450 };
    const transactions = [
      { externalId: 'A', ...storedFields },
      { externalId: 'B', date: '2025-01-01' },
    ];
    const seeded = await seedCompany({ records: { transactions } });

    const preview = await previewFile(seeded, [
      `externalId,${HEADER}`,
      `A,${CAFE}`,
      `B,${SHOP}`,
      'C,2026-03-21,Acme,90.00',
      'D,2026-03-22,Bank,see memo',
    ]);

    expect(preview).toMatchObject({
      createdCount: 1,
      updatedCount: 1,
      unchangedCount: 1,
      rowErrors: [{ rowNumber: 5, cause: 'invalidAmount' }],
      totals: [{ currency: 'USD', inflowCents: 9000, outflowCents: -1150 }],
      minDate: '2026-03-14',
      maxDate: '2026-03-21',
    });
  });

  it('writes no transaction', async () => {
    const seeded = await seedCompany();

    await previewFile(seeded, [HEADER, CAFE]);

    expect(await readTransactions(seeded)).toEqual([]);
  });

  it('totals each currency separately', async () => {
    const { totals } = await previewFile(await seedCompany(), [
      `${HEADER},Currency`,
      `${CAFE},EUR`,
      `${SHOP},`,
    ]);

    expect(totals).toMatchObject([
      { currency: 'EUR', outflowCents: -450 },
      { currency: 'USD', outflowCents: -700 },
    ]);
  });

  it("lists only the missing rows within the file's accounts and dates", async () => {
    const transactions = [
      { payee: 'Missing', date: '2026-03-15' },
      { payee: 'Other account', date: '2026-03-15', account: 'Savings' },
      { payee: 'Later', date: '2026-03-21' },
    ];

    const preview = await previewFile(await seedCompany({ records: { transactions } }), [HEADER, CAFE, SHOP]);

    expect(preview.missingRows).toMatchObject([{ payee: 'Missing' }]);
  });

  it('offers the most similar new row first as a replacement', async () => {
    const transactions = [{ payee: 'Shop', date: '2026-03-14', amountCents: -700 }];

    const preview = await previewFile(await seedCompany({ records: { transactions } }), [HEADER, CAFE, SHOP]);

    expect(preview.missingRows[0].candidates.map(row => row.payee)).toEqual(['Shop', 'Cafe']);
  });
});

describe.each(['previewLedgerImport', 'startLedgerImport', 'importLedgerBatch', 'undoLedgerImport'])(
  'access to %s',
  name => {
    const request = {
      importId: generateId(),
      fileName: 'a.csv',
      fileBase64: '',
      options: {},
      replacements: [],
    };

    it('refuses a client', async () => {
      const { company, client } = await seedCompany();

      await expect(callAs(client, name, { ...request, companyId: company.id })).rejects.toMatchObject({
        code: 'role-not-allowed',
      });
    });

    it('refuses an inactive company', async () => {
      const { company, accountant } = await seedCompany({ company: { status: 'inactive' } });

      await expect(callAs(accountant, name, { ...request, companyId: company.id })).rejects.toMatchObject({
        code: 'company-inactive',
      });
    });
  },
);

describe('importing', () => {
  it('keeps two identical purchases, and still two after an overlapping import', async () => {
    const seeded = await seedCompany();
    await importFile(seeded, [HEADER, CAFE, CAFE]);

    await importFile(seeded, [HEADER, CAFE, CAFE, SHOP]);

    expect((await readTransactions(seeded)).map(row => row.payee)).toEqual(['Cafe', 'Cafe', 'Shop']);
  });

  it('fills a new row with its description, its category by name or code, and its dimension', async () => {
    const seeded = await seedCompany({
      records: { categories: [{ name: 'Meals', code: '6200' }], dimensions: [{ name: 'Sales' }] },
    });

    await importFile(seeded, [
      `${HEADER},Memo,Category,Class`,
      `${CAFE},Lunch,MEALS,sales`,
      `${SHOP},,6200,`,
    ]);

    const categoryId = seeded.categories[0].id;
    expect(await readTransactions(seeded)).toMatchObject([
      { description: 'Lunch', categoryId, dimensionId: seeded.dimensions[0].id },
      { description: '', categoryId, dimensionId: null },
    ]);
  });

  it('reports a category that is unknown or archived', async () => {
    const seeded = await seedCompany({ records: { categories: [{ name: 'Meals', archived: true }] } });

    const preview = await previewFile(seeded, [`${HEADER},Category`, `${CAFE},Meals`, `${SHOP},Gifts`]);

    expect(preview.unmatchedNames).toEqual(['Meals', 'Gifts']);
  });

  it('refuses to start while a question is open', async () => {
    await expect(startImport(await seedCompany(), [HEADER, '03/04/2026,Cafe,-1'])).rejects.toMatchObject({
      code: 'ledger-questions-open',
    });
  });

  it('reports progress after each batch', async () => {
    const seeded = await seedCompany();
    const { id } = await startImport(seeded, [HEADER, ...Array(2001).fill(CAFE)]);

    const records = [await importBatch(seeded, id), await importBatch(seeded, id)];

    expect(records).toMatchObject([
      { status: 'importing', completedBatchCount: 1, batchCount: 2 },
      { status: 'completed', completedBatchCount: 2, createdCount: 2001 },
    ]);
  });

  it('gives the same result when every request is repeated after a lost response', async () => {
    const seeded = await seedCompany();
    const { id } = await importFile(seeded, [HEADER, CAFE]);

    await startImport(seeded, [HEADER, CAFE], { importId: id });

    expect(await importBatch(seeded, id)).toMatchObject({
      status: 'completed',
      createdCount: 1,
      completedBatchCount: 1,
    });
  });

  it("does not reveal another company's import", async () => {
    const { id } = await startImport(await seedCompany(), [HEADER, CAFE]);

    await expect(startImport(await seedCompany(), [HEADER, SHOP], { importId: id })).rejects.toMatchObject({
      code: 'record-not-found',
    });
  });
});

describe('the remembered mapping', () => {
  it('asks for the account of a file that names none', async () => {
    expect(getOpenKinds(await previewFile(await seedCompany(), [HEADER, CAFE], {}))).toEqual(['accountName']);
  });

  it("answers the questions of the company's next file with that layout", async () => {
    const seeded = await seedCompany();
    await importFile(seeded, [HEADER, '14/03/2026,Cafe,4.50'], {
      options: { accountName: 'Card', signConvention: 'reversed' },
    });

    const preview = await previewFile(seeded, [HEADER, '03/04/2026,Shop,7.00'], {});

    expect(getOpenKinds(preview)).toEqual([]);
    expect(preview.rows).toMatchObject([{ date: '2026-04-03', amountCents: -700, account: 'Card' }]);
  });

  it("does not decide whether the next file's Total row is a transaction", async () => {
    const seeded = await seedCompany();
    await importFile(seeded, [HEADER, '2026-03-14,TOTAL,-60.00'], {
      options: { accountName: 'Card', possibleTotals: 'transaction' },
    });

    const preview = await previewFile(seeded, [HEADER, '2026-04-30,Total,-900.00'], {});

    expect(getOpenKinds(preview)).toEqual(['possibleTotal']);
  });

  it('does not hide a credit column that was empty in the previous file', async () => {
    const seeded = await seedCompany();
    const header = 'Date,Payee,Withdrawals,Lodgements';
    await importFile(seeded, [header, '2026-03-14,Cafe,4.50,'], {
      options: { accountName: 'Checking', columns: { date: 0, payee: 1, debit: 2, credit: null } },
    });

    const preview = await previewFile(seeded, [header, '2026-04-15,Acme,,9.00'], {});

    expect(getOpenKinds(preview)).toEqual(['columnMapping']);
  });

  it('does not apply to another company', async () => {
    await importFile(await seedCompany(), [HEADER, CAFE]);

    expect((await previewFile(await seedCompany(), [HEADER, CAFE], {})).options).toEqual({});
  });

  it("does not apply one account's signs to another account", async () => {
    const seeded = await seedCompany();
    await importFile(seeded, [HEADER, CAFE], {
      options: { accountName: 'Card', signConvention: 'reversed' },
    });

    const preview = await previewFile(seeded, [HEADER, SHOP], { accountName: 'Savings' });

    expect(preview.rows).toMatchObject([{ amountCents: -700 }]);
  });

  it('asks for the account once two accounts have used the layout', async () => {
    const seeded = await seedCompany();
    await importFile(seeded, [HEADER, CAFE]);
    await importFile(seeded, [HEADER, CAFE], { options: { accountName: 'Savings' } });

    expect(getOpenKinds(await previewFile(seeded, [HEADER, SHOP], {}))).toEqual(['accountName']);
  });

  it('asks for the account again when the file has none of its rows of the same dates', async () => {
    const seeded = await seedCompany();
    await importFile(seeded, [HEADER, CAFE]);

    const preview = await previewFile(seeded, [HEADER, '2026-03-01,Transfer,-50.00', SHOP], {});

    expect(getOpenKinds(preview)).toEqual(['accountName']);
  });

  it('asks again which accounts to import when a ledger has a new one', async () => {
    const seeded = await seedCompany();
    const journal = [`${HEADER},Account`, `${CAFE},Checking`, '2026-03-14,Cafe,4.50,Meals'];
    await importFile(seeded, journal, { options: { accounts: ['Checking'] } });

    const preview = await previewFile(
      seeded,
      [...journal, `${SHOP},Savings`, '2026-03-20,Shop,7.00,Meals'],
      {},
    );

    expect(getOpenKinds(preview)).toEqual(['accountSelection']);
  });
});

describe('replacing a corrected row', () => {
  let seeded, storedRecord, receipt, importRecord, newRecord;

  beforeAll(async () => {
    const answeredFields = { flagState: 'answered', flagVersion: 2, flagAnswer: 'Team lunch' };
    seeded = await seedCompany({
      records: {
        transactions: [{ date: '2026-03-14', payee: 'Cafe', amountCents: -540, ...answeredFields }],
      },
    });
    [storedRecord] = seeded.transactions;
    const transactionId = storedRecord.id;
    const event = { type: 'flagChanged', flagState: 'answered', text: 'Team lunch' };
    const records = await seedRecords(seeded, {
      documents: [{ transactionId }],
      comments: [{ kind: 'system', todoId: null, transactionId, event }],
    });
    [receipt] = records.documents;
    await updateRecord('transactions', transactionId, { receiptIds: [receipt.id] });
    const [{ externalId }] = (await previewFile(seeded, [HEADER, CAFE])).rows;

    importRecord = await importFile(seeded, [HEADER, CAFE], {
      replacements: [{ transactionId, externalId }],
    });
    [newRecord] = await queryRecords('transactions', { companyId: seeded.company.id, externalId });
  });

  it('leaves one record, with the new amount and the old answer and receipt', async () => {
    expect(await readTransactions(seeded)).toMatchObject([
      { amountCents: -450, flagAnswer: 'Team lunch', receiptIds: [receipt.id] },
    ]);
  });

  it('links the receipt to the new record', async () => {
    expect(await readRecord('documents', receipt.id)).toMatchObject({ transactionId: newRecord.id });
  });

  it('moves the history and adds the correction to it', async () => {
    const comments = await queryRecords('comments', { transactionId: newRecord.id });

    expect(comments.map(comment => comment.event.type).sort()).toEqual(['fieldEdited', 'flagChanged']);
  });

  it('counts the row as replaced, not as new', () => {
    expect(importRecord).toMatchObject({ createdCount: 0, replacedCount: 1 });
  });

  it('refuses a replacement whose stored row is no longer missing', async () => {
    const replacements = [{ transactionId: storedRecord.id, externalId: newRecord.externalId }];

    await expect(startImport(seeded, [HEADER, CAFE], { replacements })).rejects.toMatchObject({
      code: 'ledger-replacement-stale',
    });
  });
});

it('records the correction of each row that one import replaces', async () => {
  const seeded = await seedCompany({
    records: {
      transactions: [
        { date: '2026-03-14', payee: 'Cafe', amountCents: -540 },
        { date: '2026-03-20', payee: 'Shop', amountCents: -70 },
      ],
    },
  });
  const { rows } = await previewFile(seeded, [HEADER, CAFE, SHOP]);
  const replacements = rows.map(({ externalId }, index) => ({
    externalId,
    transactionId: seeded.transactions[index].id,
  }));

  await importFile(seeded, [HEADER, CAFE, SHOP], { replacements });

  const comments = await queryRecords('comments', { companyId: seeded.company.id });
  expect(comments.map(comment => comment.event.oldValue).sort()).toEqual(['-0.70', '-5.40']);
});

describe('undoLedgerImport', () => {
  it("splits its removals into commits that stay within Firestore's size limit", async () => {
    const seeded = await seedCompany();
    const { id } = await importFile(seeded, [HEADER, ...Array(401).fill(CAFE)]);

    expect([await undoImport(seeded, id), await undoImport(seeded, id)]).toMatchObject([
      { status: 'undoing', removedCount: 400 },
      { status: 'undone', removedCount: 401 },
    ]);
  });

  it('removes only the transactions that the import created', async () => {
    const seeded = await seedCompany();
    await importFile(seeded, [HEADER, CAFE]);
    const { id } = await importFile(seeded, [HEADER, CAFE, SHOP]);

    await undoImport(seeded, id);

    expect(await readTransactions(seeded)).toMatchObject([{ payee: 'Cafe' }]);
  });

  it.each([
    ['edited', { fieldVersions: { description: { editedAt: 1, userId: 'client' } } }],
    ['flagged', { flagState: 'flagged', flagVersion: 1 }],
    ['linked', { receiptIds: ['receipt'] }],
  ])('keeps and counts a transaction that someone has %s', async (_name, fields) => {
    const seeded = await seedCompany();
    const { id } = await importFile(seeded, [HEADER, CAFE, SHOP]);
    const [cafe] = await readTransactions(seeded);
    await updateRecord('transactions', cafe.id, fields);

    expect(await undoImport(seeded, id)).toMatchObject({
      status: 'undone',
      removedCount: 1,
      remainingCount: 1,
    });
    expect(await readTransactions(seeded)).toMatchObject([{ id: cafe.id }]);
  });

  it('keeps a transaction whose receipt is still uploading', async () => {
    const seeded = await seedCompany();
    const { id } = await importFile(seeded, [HEADER, CAFE]);
    const [cafe] = await readTransactions(seeded);
    await seedRecords(seeded, { documents: [{ transactionId: cafe.id, status: 'uploading' }] });

    expect(await undoImport(seeded, id)).toMatchObject({ removedCount: 0, remainingCount: 1 });
  });

  it('keeps a row that replaced an earlier transaction', async () => {
    const seeded = await seedCompany({ records: { transactions: [{ date: '2026-03-14' }] } });
    const [{ externalId }] = (await previewFile(seeded, [HEADER, CAFE])).rows;
    const { id } = await importFile(seeded, [HEADER, CAFE], {
      replacements: [{ transactionId: seeded.transactions[0].id, externalId }],
    });

    await undoImport(seeded, id);

    expect(await readTransactions(seeded)).toMatchObject([{ externalId }]);
  });

  it('reports the same counts when it is repeated', async () => {
    const seeded = await seedCompany();
    const { id } = await importFile(seeded, [HEADER, CAFE]);
    await undoImport(seeded, id);

    expect(await undoImport(seeded, id)).toMatchObject({ status: 'undone', removedCount: 1 });
  });

  it('stops an unfinished import', async () => {
    const seeded = await seedCompany();
    const { id } = await startImport(seeded, [HEADER, CAFE]);

    await undoImport(seeded, id);

    await expect(importBatch(seeded, id)).rejects.toMatchObject({ code: 'ledger-import-undone' });
  });

  it('leaves no transaction of a batch that it overlaps, once it is continued', async () => {
    const seeded = await seedCompany();
    const { id } = await startImport(seeded, [HEADER, CAFE, SHOP]);
    await Promise.allSettled([importBatch(seeded, id), undoImport(seeded, id)]);

    await undoImport(seeded, id);

    expect(await readTransactions(seeded)).toEqual([]);
  });

  it('lets the file be imported again', async () => {
    const seeded = await seedCompany();
    await undoImport(seeded, (await importFile(seeded, [HEADER, CAFE])).id);

    await importFile(seeded, [HEADER, CAFE]);

    expect(await readTransactions(seeded)).toMatchObject([{ payee: 'Cafe' }]);
  });
});
