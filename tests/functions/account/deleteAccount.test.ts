import { getMembershipId } from '@footing/domain/companies/membership';
import { getAdminAuth } from '../../../functions/src/core/firebase';
import { getReference } from '../../../functions/src/core/records';
import {
  callAs,
  queryRecords,
  readRecord,
  seedAdmin,
  seedCompany,
  seedUser,
  waitUntil,
} from '../../support/server';

async function hasAuthUser(user) {
  return (await getAdminAuth().getUsers([{ uid: user.id }])).users.length > 0;
}

describe('deleteAccount', () => {
  it('deletes the user and the Auth user', async () => {
    const user = await seedUser();

    await callAs(user, 'deleteAccount');

    expect(await readRecord('users', user.id)).toBeNull();
    expect(await hasAuthUser(user)).toBe(false);
  });

  it.each(['signInCodes', 'digestStates', 'reminderStates'])(
    "deletes the user's document in %s",
    async collection => {
      const user = await seedUser();
      await getReference(collection, user.id).set({});

      await callAs(user, 'deleteAccount');

      expect((await getReference(collection, user.id).get()).exists).toBe(false);
    },
  );

  it('ends every membership and keeps the name', async () => {
    const { client } = await seedCompany();
    await seedCompany({ client });

    await callAs(client, 'deleteAccount');

    const endedMembership = { removedAt: expect.any(Number), email: null, displayName: 'Maya Chen' };
    expect(await queryRecords('memberships', { userId: client.id })).toMatchObject([
      endedMembership,
      endedMembership,
    ]);
    expect(await queryRecords('companySummaries', { userId: client.id })).toEqual([]);
  });

  it("keeps the company's records, and gives the user's to-dos to the whole company", async () => {
    const { client, todos, messages } = await seedCompany({
      records: members => ({ todos: [{ assigneeUserId: members.client.id }], messages: [{ body: 'Hello' }] }),
    });

    await callAs(client, 'deleteAccount');

    expect(await readRecord('todos', todos[0].id)).toMatchObject({ assigneeUserId: null });
    expect(await readRecord('messages', messages[0].id)).toMatchObject({ body: 'Hello' });
  });

  it('erases a name that is the e-mail address', async () => {
    const { company, client } = await seedCompany();
    await getReference('users', client.id).update({ displayName: client.email.toUpperCase() });

    await callAs(client, 'deleteAccount');

    expect(await readRecord('memberships', getMembershipId(company.id, client.id))).toMatchObject({
      displayName: '',
    });
  });

  it('succeeds when it is repeated', async () => {
    const user = await seedUser();
    await callAs(user, 'deleteAccount');

    await expect(callAs(user, 'deleteAccount')).resolves.toBeNull();
  });

  it('lets a later invitation create a new user', async () => {
    const { company, client } = await seedCompany();
    await callAs(client, 'deleteAccount');

    await callAs(await seedAdmin(), 'inviteMember', {
      companyId: company.id,
      email: client.email,
      role: 'client',
    });

    const [newUser] = await queryRecords('users', { email: client.email });
    expect(newUser.id).not.toBe(client.id);
  });

  it('is finished by the trigger if the call ends after its commit', async () => {
    const user = await seedUser();

    await getReference('users', user.id).delete();

    await expect(waitUntil(async () => !(await hasAuthUser(user)))).resolves.toBe(true);
  });
});
