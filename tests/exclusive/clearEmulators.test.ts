import { clearEmulators, queryRecords, seedCompany, seedUser } from '../support/server';

describe('clearEmulators', () => {
  it('deletes the seeded documents', async () => {
    await seedCompany({ records: { todos: [{ title: 'Send the lease' }] } });

    await clearEmulators();

    expect(await queryRecords('todos', {})).toEqual([]);
  });

  it('frees the e-mail address of an Auth user', async () => {
    const { email } = await seedUser();

    await clearEmulators();

    await expect(seedUser({ email })).resolves.toMatchObject({ email });
  });
});
