import { getMembershipId } from '@footing/domain/companies/membership';
import { getTransactionId } from '@footing/domain/transactions/transactionId';
import { generateId } from '../../../dev/fixtures/builders';
import { callMutation, queryRecords, readRecord, seedCompany, seedRecords } from '../../support/server';

const FLAGGED_FIELDS = { flagState: 'flagged', flagVersion: 1, flagQuestion: 'What is this for?' };
const MANUAL_FIELDS = {
  date: '2024-03-04',
  payee: 'Farmers market',
  amountCents: -2000,
  currency: 'USD',
  account: 'Petty cash',
};

async function seedTransaction(overrides = {}) {
  const seeded = await seedCompany({
    records: { transactions: [overrides], categories: [{ name: 'Software' }] },
  });
  const transactionId = seeded.transactions[0].id;
  const callAsMember = (user, type, payload, mutationId) =>
    callMutation(user, type, seeded.company.id, { transactionId, ...payload }, mutationId);
  return {
    ...seeded,
    transactionId,
    callAsClient: (type, payload, mutationId?) => callAsMember(seeded.client, type, payload, mutationId),
    callAsStaff: (type, payload, mutationId?) => callAsMember(seeded.accountant, type, payload, mutationId),
    readTransaction: () => readRecord('transactions', transactionId),
    readHistory: () => queryRecords('comments', { transactionId }),
    readSummary: () => readRecord('companySummaries', getMembershipId(seeded.company.id, seeded.client.id)),
  };
}

function buildFlagPayload(transactionId, question = 'What is this for?') {
  return { targets: [{ transactionId, flagVersion: 0 }], toState: 'flagged', question };
}

describe('editTransaction', () => {
  it('stores the edit with a system comment that names its author', async () => {
    const { client, categories, callAsClient, readTransaction, readHistory } = await seedTransaction();

    await callAsClient('editTransaction', { fields: { categoryId: categories[0].id }, editedAt: Date.now() });

    expect(await readTransaction()).toMatchObject({ categoryId: categories[0].id, updatedBy: client.id });
    expect(await readHistory()).toMatchObject([
      { kind: 'system', authorUserId: client.id, event: { newValue: 'Software' } },
    ]);
  });

  it('keeps the later edit when the earlier one arrives last', async () => {
    const { callAsClient, callAsStaff, readTransaction } = await seedTransaction();
    await callAsStaff('editTransaction', { fields: { description: 'Later' }, editedAt: 2000 });

    await callAsClient('editTransaction', { fields: { description: 'Earlier' }, editedAt: 1000 });

    expect(await readTransaction()).toMatchObject({ description: 'Later' });
  });

  it.each([
    { amountCents: -1 },
    { date: '2024-01-01' },
    { payee: 'Other' },
    { account: 'Other' },
    { flagState: 'resolved' },
  ])('refuses the read-only field in %j', async fields => {
    const { callAsClient } = await seedTransaction();

    await expect(callAsClient('editTransaction', { fields, editedAt: 1 })).rejects.toMatchObject({
      code: 'invalid-request',
    });
  });

  it("refuses another company's category", async () => {
    const [{ callAsClient }, other] = await Promise.all([seedTransaction(), seedTransaction()]);

    const call = callAsClient('editTransaction', {
      fields: { categoryId: other.categories[0].id },
      editedAt: 1,
    });

    await expect(call).rejects.toMatchObject({ code: 'record-not-found' });
  });
});

describe('transitionFlags', () => {
  it('counts a new flag in the summary', async () => {
    const { transactionId, callAsStaff, readSummary } = await seedTransaction();

    await callAsStaff('transitionFlags', buildFlagPayload(transactionId));

    expect(await readSummary()).toMatchObject({ flaggedCount: 1 });
  });

  it('writes one system comment for a replayed call', async () => {
    const { transactionId, callAsStaff, readHistory } = await seedTransaction();
    const mutationId = generateId();
    await callAsStaff('transitionFlags', buildFlagPayload(transactionId), mutationId);

    await callAsStaff('transitionFlags', buildFlagPayload(transactionId), mutationId);

    expect(await readHistory()).toHaveLength(1);
  });

  it.each([' ', null])('refuses a flag with question=%j', async question => {
    const { transactionId, callAsStaff } = await seedTransaction();

    await expect(
      callAsStaff('transitionFlags', buildFlagPayload(transactionId, question)),
    ).rejects.toMatchObject({ params: { field: 'question' } });
  });

  it("refuses another company's transaction", async () => {
    const [{ callAsStaff }, other] = await Promise.all([seedTransaction(), seedTransaction()]);

    await expect(callAsStaff('transitionFlags', buildFlagPayload(other.transactionId))).rejects.toMatchObject(
      { code: 'flag-stale' },
    );
  });
});

describe('answerFlag', () => {
  it('moves the flag to the answered count of the summary', async () => {
    const { callAsClient, readSummary } = await seedTransaction(FLAGGED_FIELDS);

    await callAsClient('answerFlag', { flagVersion: 1, answer: 'Servers' });

    expect(await readSummary()).toMatchObject({ flaggedCount: 0, answeredCount: 1 });
  });

  it('refuses a blank answer', async () => {
    const { callAsClient } = await seedTransaction(FLAGGED_FIELDS);

    await expect(callAsClient('answerFlag', { flagVersion: 1, answer: ' ' })).rejects.toMatchObject({
      code: 'flag-reply-required',
    });
  });

  it('accepts a receipt that is still uploading as the reply', async () => {
    const seeded = await seedTransaction(FLAGGED_FIELDS);
    await seedRecords(seeded, { documents: [{ status: 'pending', transactionId: seeded.transactionId }] });

    await seeded.callAsClient('answerFlag', { flagVersion: 1, answer: '' });

    expect(await seeded.readTransaction()).toMatchObject({ flagState: 'answered' });
  });

  it('refuses staff', async () => {
    const { callAsStaff } = await seedTransaction(FLAGGED_FIELDS);

    await expect(callAsStaff('answerFlag', { flagVersion: 1, answer: 'Servers' })).rejects.toMatchObject({
      code: 'role-not-allowed',
    });
  });
});

describe('manual transactions', () => {
  it('creates a record whose id derives from its externalId', async () => {
    const { company, callAsStaff } = await seedTransaction();
    const externalId = generateId();

    await callAsStaff('createTransaction', { externalId, fields: MANUAL_FIELDS });

    expect(await readRecord('transactions', getTransactionId(company.id, externalId))).toMatchObject({
      ...MANUAL_FIELDS,
      source: 'manual',
    });
  });

  it('refuses an externalId that is in use', async () => {
    const { transactions, callAsStaff } = await seedTransaction();

    const call = callAsStaff('createTransaction', {
      externalId: transactions[0].externalId,
      fields: MANUAL_FIELDS,
    });

    await expect(call).rejects.toMatchObject({ code: 'transaction-exists' });
  });

  it('corrects one field and records both values', async () => {
    const { callAsStaff, readTransaction, readHistory } = await seedTransaction({
      ...MANUAL_FIELDS,
      source: 'manual',
    });

    await callAsStaff('correctTransaction', { fields: { amountCents: -2500 } });

    expect(await readTransaction()).toMatchObject({ ...MANUAL_FIELDS, amountCents: -2500 });
    expect(await readHistory()).toMatchObject([
      { event: { field: 'amountCents', oldValue: '-20.00', newValue: '-25.00' } },
    ]);
  });

  it('leaves a tombstone and unlinks the receipts on deletion', async () => {
    const seeded = await seedTransaction({ source: 'manual' });
    const { documents } = await seedRecords(seeded, { documents: [{ transactionId: seeded.transactionId }] });

    await seeded.callAsStaff('deleteTransaction', {});

    expect(await seeded.readTransaction()).toHaveProperty('deletedAt');
    expect(await readRecord('documents', documents[0].id)).toMatchObject({ transactionId: null });
  });

  it.each(['correctTransaction', 'deleteTransaction'])('refuses %s for an imported record', async type => {
    const { callAsStaff } = await seedTransaction();

    await expect(callAsStaff(type, { fields: { payee: 'Other' } })).rejects.toMatchObject({
      code: 'transaction-not-manual',
    });
  });
});

it.each(['transitionFlags', 'createTransaction', 'correctTransaction', 'deleteTransaction'])(
  '%s refuses a client',
  async type => {
    const { transactionId, callAsClient } = await seedTransaction({ source: 'manual' });

    const call = callAsClient(type, {
      ...buildFlagPayload(transactionId),
      externalId: generateId(),
      fields: MANUAL_FIELDS,
    });

    await expect(call).rejects.toMatchObject({ code: 'role-not-allowed' });
  },
);
