import { getAdminAuth } from '../../../functions/src/core/firebase';
import { getReference } from '../../../functions/src/core/records';
import { callAs, seedUser } from '../../support/server';

function getAccountStatus(user) {
  return callAs(null, 'getAccountStatus', { userId: user.id });
}

describe('getAccountStatus', () => {
  it('reports an account that its user deleted', async () => {
    const user = await seedUser();

    await callAs(user, 'deleteAccount');

    expect(await getAccountStatus(user)).toEqual({ isDeleted: true });
  });

  it('does not report an existing account', async () => {
    expect(await getAccountStatus(await seedUser())).toEqual({ isDeleted: false });
  });

  it('does not report an account whose records are missing for another reason', async () => {
    const user = await seedUser();

    await getAdminAuth().deleteUser(user.id);
    await getReference('users', user.id).delete();

    expect(await getAccountStatus(user)).toEqual({ isDeleted: false });
  });
});
