import {
  MAX_NEXT_STEP_LENGTH,
  MAX_TODO_DESCRIPTION_LENGTH,
  MAX_TODO_TITLE_LENGTH,
} from '@footing/domain/limits';
import { buildMembership, buildTodo } from '../../dev/fixtures/builders';
import {
  canCreate,
  createRecord,
  INACTIVE_COMPANY_ID,
  INVALID_RECORD_CASES,
  listAllowedRoles,
  OTHER_COMPANY_ID,
  setUpRulesEnvironment,
  storeRecord,
  storeTombstone,
  USER_IDS,
} from './rulesEnvironment';

setUpRulesEnvironment();

function canCreateTodo(overrides) {
  return canCreate('accountant', 'todos', buildTodo(), overrides);
}

describe('creating a to-do', () => {
  it("admits only the company's accountant", async () => {
    const roles = await listAllowedRoles((database, userId) =>
      createRecord(database, 'todos', buildTodo({ createdBy: userId })),
    );

    expect(roles).toEqual(['accountant']);
  });

  it.each([
    ['the longest description', { description: 'x'.repeat(MAX_TODO_DESCRIPTION_LENGTH) }],
    ['the longest next step', { nextStep: 'x'.repeat(MAX_NEXT_STEP_LENGTH) }],
    ['a due date that passed while it was queued', { dueDate: '2020-01-31' }],
    ['a due date on a leap day', { dueDate: '2028-02-29' }],
    ['a due date whose month and day have leading zeros', { dueDate: '2027-08-09' }],
    ['a client as the assignee', { assigneeUserId: USER_IDS.client }],
  ])('accepts %s', async (_description, overrides) => {
    expect(await canCreateTodo(overrides)).toBe(true);
  });

  it.each(['x', 'é', 'e\u0301', '税', '😀', '👩‍💻', '\r\n'])(
    "accepts the longest title of %j, by JavaScript's string length",
    async text => {
      expect(await canCreateTodo({ title: text.repeat(MAX_TODO_TITLE_LENGTH / text.length) })).toBe(true);
    },
  );

  it.each([
    ...INVALID_RECORD_CASES,
    ['an inactive company', { companyId: INACTIVE_COMPANY_ID }],
    ['another user as createdBy', { createdBy: USER_IDS.admin }],
    ['an empty title', { title: '' }],
    ['a title that is too long', { title: 'x'.repeat(MAX_TODO_TITLE_LENGTH + 1) }],
    ['a description that is too long', { description: 'x'.repeat(MAX_TODO_DESCRIPTION_LENGTH + 1) }],
    ['a next step that is too long', { nextStep: 'x'.repeat(MAX_NEXT_STEP_LENGTH + 1) }],
    ['a malformed due date', { dueDate: '2027-13-01' }],
    ['a due date past the end of its month', { dueDate: '2027-09-31' }],
    ['a due date on February 29 of a common year', { dueDate: '2027-02-29' }],
    ['an omitted optional field', { dueDate: undefined }],
    ['an assignee of another company', { assigneeUserId: USER_IDS.outsider }],
    ['a removed assignee', { assigneeUserId: USER_IDS.removedMember }],
    ['an accountant as the assignee', { assigneeUserId: USER_IDS.accountant }],
    ['a status other than requested', { status: 'completed' }],
    ['a statusVersion other than 0', { statusVersion: 1 }],
    ['a recurrenceId', { recurrenceId: 'recurrence-1' }],
    ['a completedAt', { completedAt: new Date() }],
  ])('denies %s', async (_description, overrides) => {
    expect(await canCreateTodo(overrides)).toBe(false);
  });

  it('denies a removed accountant', async () => {
    const companyId = OTHER_COMPANY_ID;
    await storeRecord(
      'memberships',
      buildMembership({ companyId, userId: USER_IDS.accountant, role: 'accountant', removedAt: 1 }),
    );

    expect(await canCreateTodo({ companyId })).toBe(false);
  });

  it('denies overwriting a stored to-do, even by its creator', async () => {
    const { id } = await storeRecord('todos', buildTodo());

    expect(await canCreateTodo({ id })).toBe(false);
  });

  it('denies overwriting a tombstone', async () => {
    const { id } = await storeTombstone('todos');

    expect(await canCreateTodo({ id })).toBe(false);
  });
});
