import { buildImportRow, generateId } from '../../dev/fixtures/builders';
import { callAs, queryRecords, readRecord, seedAdmin } from '../support/server';

// tests/rules checks the fields of the records that phones create.
describe('a record that the server creates', () => {
  const companyId = generateId();
  const email = `model-${generateId()}@footing.test`;
  const anyText = expect.any(String);
  const anyTime = expect.any(Number);
  let admin;

  beforeAll(async () => {
    admin = await seedAdmin();
    const fields = { name: companyId, currency: 'USD', timeZone: 'UTC', sourceCompanyId: null };
    await callAs(admin, 'createCompany', { companyId, ...fields });
    await callAs(admin, 'inviteMember', { companyId, email, role: 'client' });
    await callAs(admin, 'inviteMember', { companyId, email: admin.email, role: 'accountant' });
  });

  it('has the fields of a company', async () => {
    expect(await readRecord('companies', companyId)).toMatchObject({
      name: anyText,
      status: 'active',
      createdAt: anyTime,
    });
  });

  it.each([
    ['users', { email }, { displayName: '', role: 'client', createdAt: anyTime }],
    [
      'memberships',
      { email },
      { userId: anyText, companyId, role: 'client', invitedAt: anyTime, acceptedAt: null },
    ],
    ['categories', { companyId }, { name: anyText, code: anyText, archived: false }],
    ['dimensions', { companyId }, { type: 'department', name: anyText, archived: false }],
  ])('has the fields of %s', async (collection, filter, expectedFields) => {
    const [record] = await queryRecords(collection, filter);

    expect(record).toMatchObject(expectedFields);
  });

  it('has the fields of a transaction, with null for each optional one', async () => {
    const row = buildImportRow();

    await callAs(admin, 'importTransactions', { companyId, transactions: [row] });

    expect(await queryRecords('transactions', { companyId })).toMatchObject([
      {
        ...row,
        description: '',
        categoryId: null,
        dimensionId: null,
        flagState: 'none',
        flagQuestion: null,
        flagAnswer: null,
        receiptIds: [],
        updatedAt: anyTime,
        updatedBy: admin.id,
      },
    ]);
  });
});
