import { getMembershipId } from '@footing/domain/companies/membership';
import { getTransactionId } from '@footing/domain/transactions/transactionId';
import { buildImportRow } from '../../dev/fixtures/builders';
import {
  callAs,
  callMutation,
  readRecord,
  seedAdmin,
  seedCompany,
  seedRecords,
  updateRecord,
} from '../support/server';

/** Seeds the transaction of one import row at revision 5. */
async function seedImportedRow(overrides = {}) {
  const seeded = await seedCompany();
  const { company, accountant } = seeded;
  const row = buildImportRow();
  const transactionId = getTransactionId(company.id, row.externalId);
  await seedRecords(seeded, { transactions: [{ ...row, id: transactionId, revision: 5, ...overrides }] });
  return { companyId: company.id, accountant, row, transactionId };
}

describe("a record's revision", () => {
  it('is incremented by a mutation', async () => {
    const { companyId, accountant, transactionId } = await seedImportedRow();

    await callMutation(accountant, 'editTransaction', companyId, {
      transactionId,
      fields: { description: 'Servers' },
      editedAt: Date.now(),
    });

    expect(await readRecord('transactions', transactionId)).toMatchObject({
      description: 'Servers',
      revision: 6,
    });
  });

  it('is incremented by a re-import', async () => {
    const { companyId, accountant, row, transactionId } = await seedImportedRow();

    await callAs(accountant, 'importTransactions', {
      companyId,
      transactions: [{ ...row, payee: 'Corrected' }],
    });

    expect(await readRecord('transactions', transactionId)).toMatchObject({
      payee: 'Corrected',
      revision: 6,
    });
  });

  it('continues in its tombstone', async () => {
    const { companyId, accountant, transactionId } = await seedImportedRow({ source: 'manual' });

    await callMutation(accountant, 'deleteTransaction', companyId, { transactionId });

    expect(await readRecord('transactions', transactionId)).toMatchObject({
      deletedAt: expect.any(Number),
      revision: 6,
    });
  });

  it('continues when an import replaces its tombstone', async () => {
    const { companyId, accountant, row, transactionId } = await seedImportedRow({ deletedAt: Date.now() });

    await callAs(accountant, 'importTransactions', { companyId, transactions: [row] });

    expect(await readRecord('transactions', transactionId)).toMatchObject({ revision: 6 });
  });

  it('continues when an invitation replaces a removed membership', async () => {
    const [admin, { company, client }] = await Promise.all([seedAdmin(), seedCompany()]);
    const membershipId = getMembershipId(company.id, client.id);
    await updateRecord('memberships', membershipId, { removedAt: Date.now(), revision: 5 });

    await callAs(admin, 'inviteMember', { companyId: company.id, email: client.email, role: 'client' });

    expect((await readRecord('memberships', membershipId)).revision).toBeGreaterThan(5);
  });
});
