import { deleteField, doc, updateDoc } from 'firebase/firestore';
import { MAX_DISPLAY_NAME_LENGTH } from '@footing/domain/limits';
import { isAllowed, listAllowedRoles, setUpRulesEnvironment, USER_IDS } from './rulesEnvironment';

setUpRulesEnvironment();

function updateClient(database, fields) {
  return updateDoc(doc(database, 'users', USER_IDS.client), fields);
}

describe('updating a user', () => {
  it('admits only that user', async () => {
    expect(await listAllowedRoles(database => updateClient(database, { displayName: 'Maya' }))).toEqual([
      'client',
    ]);
  });

  it.each([
    ['the longest name', { displayName: 'x'.repeat(MAX_DISPLAY_NAME_LENGTH) }],
    ['a toggle while the name is empty', { displayName: '', 'notificationSettings.todos': false }],
  ])('accepts %s', async (_description, fields) => {
    expect(await isAllowed('client', database => updateClient(database, fields))).toBe(true);
  });

  it.each([
    ['role', { role: 'admin' }],
    ['role beside a valid name', { displayName: 'Maya', role: 'accountant' }],
    ['email', { email: 'other@footing.test' }],
    ['hasMembership', { hasMembership: false }],
    ['firstSignedInAt', { firstSignedInAt: null }],
    ['a name that is too long', { displayName: 'x'.repeat(MAX_DISPLAY_NAME_LENGTH + 1) }],
    ['a name that is not a string', { displayName: ['Maya'] }],
    ['a toggle that is not a boolean', { 'notificationSettings.todos': 'yes' }],
    ['an unknown toggle', { 'notificationSettings.marketing': true }],
    ['a missing toggle', { 'notificationSettings.todos': deleteField() }],
  ])('denies %s', async (_description, fields) => {
    expect(await isAllowed('client', database => updateClient(database, fields))).toBe(false);
  });
});
