import { generateId } from '../../../dev/fixtures/builders';
import { callAs, queryRecords, readRecord, seedAdmin, seedCompany } from '../../support/server';

let admin;
beforeAll(async () => {
  admin = await seedAdmin();
});

describe('User.hasMembership', () => {
  it('is set by an invitation', async () => {
    const { company } = await seedCompany();
    const email = `invited-${generateId()}@footing.test`;

    await callAs(admin, 'inviteMember', { companyId: company.id, email, role: 'accountant' });

    expect(await queryRecords('users', { email })).toMatchObject([{ hasMembership: true }]);
  });

  it('stays set while another membership remains', async () => {
    const { company, accountant } = await seedCompany();
    await seedCompany({ accountant });

    await callAs(admin, 'removeMember', { companyId: company.id, userId: accountant.id });

    expect(await readRecord('users', accountant.id)).toMatchObject({ hasMembership: true });
  });

  it('moves to the successor in an offboarding', async () => {
    const { accountant } = await seedCompany();
    await seedCompany({ accountant });
    const successor = await seedAdmin({ hasMembership: false });

    await callAs(admin, 'offboardAccountant', { userId: accountant.id, successorUserId: successor.id });

    expect(await readRecord('users', accountant.id)).toMatchObject({ hasMembership: false });
    expect(await readRecord('users', successor.id)).toMatchObject({ hasMembership: true });
  });
});
