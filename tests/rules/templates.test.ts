import { collection, getDocsFromServer } from 'firebase/firestore';
import { buildUser } from '../../dev/fixtures/builders';
import { isAllowed, setUpRulesEnvironment, storeRecord, USER_IDS } from './rulesEnvironment';

setUpRulesEnvironment();

async function canListWithoutMembership(role) {
  await storeRecord('users', buildUser({ id: USER_IDS[role], role, hasMembership: false }));
  return isAllowed(role, database => getDocsFromServer(collection(database, 'todoTemplates')));
}

describe('listing templates without a membership', () => {
  it('denies a departed accountant', async () => {
    expect(await canListWithoutMembership('accountant')).toBe(false);
  });

  it('admits an admin', async () => {
    expect(await canListWithoutMembership('admin')).toBe(true);
  });
});
