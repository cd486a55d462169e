import { generateId } from '../../../dev/fixtures/builders';
import { callMutation, readRecord, seedCompany, seedRecords } from '../../support/server';

let seeded;

beforeAll(async () => {
  seeded = await seedCompany();
});

async function seedRecord(collection, fields = {}) {
  return (await seedRecords(seeded, { [collection]: [fields] }))[collection][0];
}

async function seedLinkedReceipt(fields = {}) {
  const id = generateId();
  const transaction = await seedRecord('transactions', { receiptIds: [id] });
  return {
    transaction,
    receipt: await seedRecord('documents', { id, transactionId: transaction.id, ...fields }),
  };
}

async function readReceiptIds({ id }) {
  return (await readRecord('transactions', id)).receiptIds;
}

function linkDocument({ id }, links, caller = seeded.client) {
  return callMutation(caller, 'linkDocument', seeded.company.id, { documentId: id, links });
}

function deleteDocument({ id }, caller = seeded.client) {
  return callMutation(caller, 'deleteDocument', seeded.company.id, { documentId: id });
}

function setProcessed(documents, isProcessed, caller = seeded.accountant) {
  const documentIds = documents.map(({ id }) => id);
  return callMutation(caller, 'setDocumentsProcessed', seeded.company.id, { documentIds, isProcessed });
}

function readStatuses(documents) {
  return Promise.all(documents.map(async ({ id }) => (await readRecord('documents', id)).status));
}

describe('linkDocument', () => {
  it("moves the receipt between the transactions' receiptIds", async () => {
    const { transaction, receipt } = await seedLinkedReceipt();
    const newTransaction = await seedRecord('transactions');

    await linkDocument(receipt, { transactionId: newTransaction.id });

    expect((await readRecord('documents', receipt.id)).transactionId).toBe(newTransaction.id);
    expect(await readReceiptIds(newTransaction)).toEqual([receipt.id]);
    expect(await readReceiptIds(transaction)).toEqual([]);
  });

  it('lists a receipt once when it is linked again', async () => {
    const { transaction, receipt } = await seedLinkedReceipt();

    await linkDocument(receipt, { transactionId: transaction.id });

    expect(await readReceiptIds(transaction)).toEqual([receipt.id]);
  });

  it('removes one link and keeps the omitted one', async () => {
    const todo = await seedRecord('todos');
    const { receipt } = await seedLinkedReceipt({ todoId: todo.id });

    await linkDocument(receipt, { transactionId: null });

    expect(await readRecord('documents', receipt.id)).toMatchObject({ transactionId: null, todoId: todo.id });
  });

  it("treats another company's transaction as deleted", async () => {
    const { transactions } = await seedCompany({ records: { transactions: [{}] } });
    const document = await seedRecord('documents');

    const { warning } = await linkDocument(document, { transactionId: transactions[0].id });

    expect(warning.code).toBe('link-target-deleted');
    expect(await readReceiptIds(transactions[0])).toEqual([]);
    expect((await readRecord('documents', document.id)).transactionId).toBeNull();
  });

  it('refuses to unlink from a completed to-do', async () => {
    const todo = await seedRecord('todos', { status: 'completed' });
    const document = await seedRecord('documents', { todoId: todo.id });

    await expect(linkDocument(document, { todoId: null })).rejects.toMatchObject({
      code: 'document-on-completed-todo',
    });
  });

  it('refuses to let a client unlink a processed receipt', async () => {
    const { receipt } = await seedLinkedReceipt({ status: 'processed' });

    await expect(linkDocument(receipt, { transactionId: null })).rejects.toMatchObject({
      code: 'document-processed',
    });
  });

  it('lets staff unlink a processed receipt', async () => {
    const { transaction, receipt } = await seedLinkedReceipt({ status: 'processed' });

    await linkDocument(receipt, { transactionId: null }, seeded.accountant);

    expect(await readReceiptIds(transaction)).toEqual([]);
  });
});

describe('deleteDocument', () => {
  it('leaves a tombstone for a document that was never created', async () => {
    const { client, company } = seeded;
    const documentId = generateId();

    await callMutation(client, 'deleteDocument', company.id, { documentId });

    expect(await readRecord('documents', documentId)).toMatchObject({ deletedAt: expect.any(Number) });
  });

  it('leaves a tombstone and removes the receipt from its transaction', async () => {
    const { transaction, receipt } = await seedLinkedReceipt();

    await deleteDocument(receipt);

    expect(Object.keys(await readRecord('documents', receipt.id)).sort()).toEqual([
      'companyId',
      'deletedAt',
      'id',
      'revision',
      'updatedAt',
    ]);
    expect(await readReceiptIds(transaction)).toEqual([]);
  });

  it('refuses anyone but the uploader', async () => {
    await expect(deleteDocument(await seedRecord('documents'), seeded.accountant)).rejects.toMatchObject({
      code: 'not-the-uploader',
    });
  });

  it('refuses a processed document', async () => {
    await expect(
      deleteDocument(await seedRecord('documents', { status: 'processed' })),
    ).rejects.toMatchObject({ code: 'document-processed' });
  });

  it('refuses a document of a completed to-do', async () => {
    const todo = await seedRecord('todos', { status: 'completed' });

    await expect(deleteDocument(await seedRecord('documents', { todoId: todo.id }))).rejects.toMatchObject({
      code: 'document-on-completed-todo',
    });
  });

  it("refuses a document in a completed to-do's comment", async () => {
    const todo = await seedRecord('todos', { status: 'completed' });
    const document = await seedRecord('documents');
    await seedRecord('comments', { todoId: todo.id, attachmentIds: [document.id] });

    await expect(deleteDocument(document)).rejects.toMatchObject({ code: 'document-on-completed-todo' });
  });

  it("deletes a completed to-do's upload that never arrived", async () => {
    const todo = await seedRecord('todos', { status: 'completed' });
    const document = await seedRecord('documents', { todoId: todo.id, status: 'failed' });

    await deleteDocument(document);

    expect(await readRecord('documents', document.id)).toHaveProperty('deletedAt');
  });

  it('accepts a second deletion from another phone', async () => {
    const document = await seedRecord('documents');
    await deleteDocument(document);

    expect(await deleteDocument(document)).toEqual({ changes: [], warning: null });
  });
});

describe('setDocumentsProcessed', () => {
  it('marks the uploaded documents and skips one that has not arrived', async () => {
    const { documents } = await seedRecords(seeded, { documents: [{}, {}, { status: 'uploading' }] });

    await setProcessed(documents, true);

    expect(await readStatuses(documents)).toEqual(['processed', 'processed', 'uploading']);
  });

  it('undoes the mark', async () => {
    const document = await seedRecord('documents', { status: 'processed' });

    await setProcessed([document], false);

    expect(await readStatuses([document])).toEqual(['uploaded']);
  });

  it('refuses a client', async () => {
    await expect(setProcessed([await seedRecord('documents')], true, seeded.client)).rejects.toMatchObject({
      code: 'role-not-allowed',
    });
  });
});
