import { getMembershipId } from '@footing/domain/companies/membership';
import { copyProfileToMemberships } from '../../../functions/src/auth/copyProfileToMemberships';
import { getReference } from '../../../functions/src/core/records';
import { queryRecords, readRecord, seedCompany, updateRecord, waitUntil } from '../../support/server';

describe('copyProfileToMemberships', () => {
  it("copies a new name and address to each of the user's memberships", async () => {
    const { client } = await seedCompany();
    await seedCompany({ client });
    const profile = { displayName: 'Maya Lopez', email: `new-${client.email}` };

    await updateRecord('users', client.id, profile);

    const readCopies = () => queryRecords('memberships', { userId: client.id, ...profile });
    await waitUntil(async () => (await readCopies()).length > 0);
    expect(await readCopies()).toHaveLength(2);
  });

  it('leaves the name that a former company sees', async () => {
    const { company, client } = await seedCompany();
    await seedCompany({ client });
    const membershipId = getMembershipId(company.id, client.id);
    await updateRecord('memberships', membershipId, { removedAt: Date.now() });

    await updateRecord('users', client.id, { displayName: 'Maya Lopez' });

    await waitUntil(
      async () =>
        (await queryRecords('memberships', { userId: client.id, displayName: 'Maya Lopez' })).length > 0,
    );
    expect(await readRecord('memberships', membershipId)).toMatchObject({ displayName: 'Maya Chen' });
  });

  it('keeps the latest name when an older event arrives last', async () => {
    const { client } = await seedCompany();
    const reference = getReference('users', client.id);
    const before = await reference.get();
    await reference.update({ displayName: 'Older name' });
    const after = await reference.get();
    await reference.update({ displayName: 'Latest name' });

    await copyProfileToMemberships.run({ data: { before, after }, params: { userId: client.id } });

    expect(await queryRecords('memberships', { userId: client.id })).toMatchObject([
      { displayName: 'Latest name' },
    ]);
  });
});
