import { getDatabase } from '../../functions/src/core/firebase';
import { runCreateAdmin } from '../support/runCreateAdmin';
import {
  callAs,
  callMutation,
  clearEmulators,
  queryRecords,
  readRecord,
  seedAdmin,
  seedCompany,
  waitUntil,
} from '../support/server';

beforeEach(clearEmulators);

describe('admin:create', () => {
  it('creates one admin when it is repeated', async () => {
    await runCreateAdmin(' Priya@Firm.Example ');

    const { stdout } = await runCreateAdmin('priya@firm.example');

    expect(stdout).toContain('is already an admin');
    expect(await queryRecords('users', {})).toMatchObject([{ email: 'priya@firm.example', role: 'admin' }]);
  });

  it('promotes an accountant', async () => {
    const { accountant } = await seedCompany();

    await runCreateAdmin(accountant.email);

    expect(await readRecord('users', accountant.id)).toMatchObject({ role: 'admin' });
  });

  it('refuses a client', async () => {
    const { client } = await seedCompany();

    await expect(runCreateAdmin(client.email)).rejects.toThrow('belongs to a client');
  });

  it('refuses text that is no e-mail address', async () => {
    await expect(runCreateAdmin('priya')).rejects.toThrow('EMAIL=priya is not an e-mail address');
  });

  it('names the missing project setting', async () => {
    await expect(runCreateAdmin('priya@firm.example', { GCLOUD_PROJECT: '' })).rejects.toThrow(
      'name=GCLOUD_PROJECT',
    );
  });
});

describe('the last admin', () => {
  it('cannot be demoted', async () => {
    const admin = await seedAdmin();

    const call = callAs(admin, 'setAdminRole', { userId: admin.id, isAdmin: false });

    await expect(call).rejects.toMatchObject({ code: 'last-admin' });
  });

  it('cannot delete their account', async () => {
    await expect(callAs(await seedAdmin(), 'deleteAccount')).rejects.toMatchObject({ code: 'last-admin' });
  });
});

describe('deleteAccount', () => {
  async function listCollectionsContaining(text) {
    const collections = await getDatabase().listCollections();
    const snapshots = await Promise.all(collections.map(collection => collection.get()));
    return collections
      .filter((_, index) =>
        snapshots[index].docs.some(document => JSON.stringify([document.id, document.data()]).includes(text)),
      )
      .map(collection => collection.id);
  }

  it('leaves the address of a user without a name in no collection', async () => {
    const { company, client, todos } = await seedCompany({
      client: { displayName: '' },
      records: { todos: [{}], messages: [{ body: 'Hello' }] },
    });
    await callAs(null, 'requestCode', { email: client.email });
    await callMutation(client, 'transitionTodo', company.id, {
      todoId: todos[0].id,
      toStatus: 'submitted',
      statusVersion: 0,
      nextStep: null,
    });
    expect(await listCollectionsContaining(client.email)).toEqual(
      expect.arrayContaining(['comments', 'companySummaries']),
    );

    await callAs(client, 'deleteAccount');

    await waitUntil(
      async () => !(await listCollectionsContaining(client.email)).includes('companySummaries'),
    );
    expect(await listCollectionsContaining(client.email)).toEqual([]);
  });
});
