import { arrayUnion, doc, serverTimestamp, updateDoc } from 'firebase/firestore';
import { MAX_COMMENT_LENGTH, MAX_FILES_PER_UPLOAD, MAX_MESSAGE_LENGTH } from '@footing/domain/limits';
import {
  buildComment,
  buildMessage,
  buildTodo,
  DEFAULT_COMPANY_ID,
  generateId,
} from '../../dev/fixtures/builders';
import * as rules from './rulesEnvironment';

rules.setUpRulesEnvironment();

async function buildTodoComment({ companyId = DEFAULT_COMPANY_ID, ...overrides } = {}) {
  const todo = await rules.storeRecord('todos', buildTodo({ companyId }));
  return buildComment({ companyId, todoId: todo.id, ...overrides });
}

function generateIds(length) {
  return Array.from({ length }, generateId);
}

describe.each([
  ['comments', buildTodoComment, MAX_COMMENT_LENGTH],
  ['messages', buildMessage, MAX_MESSAGE_LENGTH],
])('%s', (collectionName, buildRecord, maxBodyLength) => {
  function listAuthors(companyId) {
    return rules.listAllowedRoles(async (database, authorUserId) =>
      rules.createRecord(database, collectionName, await buildRecord({ companyId, authorUserId })),
    );
  }

  it('are created only by members', async () => {
    expect(await listAuthors(DEFAULT_COMPANY_ID)).toEqual(['client', 'accountant']);
  });

  it('are created by nobody in an inactive company', async () => {
    expect(await listAuthors(rules.INACTIVE_COMPANY_ID)).toEqual([]);
  });

  it.each([
    ['the longest body', { body: 'x'.repeat(maxBodyLength) }],
    ['an attachment without a body', { body: '', attachmentIds: generateIds(1) }],
    ['the most attachments', { attachmentIds: generateIds(MAX_FILES_PER_UPLOAD) }],
  ])('accept %s', async (_description, overrides) => {
    expect(await rules.canCreate('client', collectionName, await buildRecord(), overrides)).toBe(true);
  });

  it.each([
    ...rules.INVALID_RECORD_CASES,
    ['another author', { authorUserId: rules.USER_IDS.accountant, readBy: [rules.USER_IDS.accountant] }],
    ['a body that is too long', { body: 'x'.repeat(maxBodyLength + 1) }],
    ['neither a body nor an attachment', { body: '' }],
    ['an empty readBy', { readBy: [] }],
    ['another user in readBy', { readBy: [rules.USER_IDS.client, rules.USER_IDS.accountant] }],
    ['too many attachments', { attachmentIds: generateIds(MAX_FILES_PER_UPLOAD + 1) }],
    ['an attachment id that is not a UUID', { attachmentIds: [generateId(), '../other'] }],
    ['an attachment id that holds two UUIDs', { attachmentIds: [generateIds(2).join(',')] }],
    ['an attachment id that is not a string', { attachmentIds: [{ id: generateId() }] }],
    ['attachmentIds that is not a list', { attachmentIds: '' }],
  ])('deny %s', async (_description, overrides) => {
    expect(await rules.canCreate('client', collectionName, await buildRecord(), overrides)).toBe(false);
  });

  it.each([
    ['body', 'Edited'],
    ['readBy', arrayUnion(rules.USER_IDS.accountant)],
  ])('let nobody update %s', async (field, value) => {
    const { id } = await rules.storeRecord(collectionName, await buildRecord());

    const roles = await rules.listAllowedRoles(database =>
      updateDoc(doc(database, collectionName, id), { [field]: value, updatedAt: serverTimestamp() }),
    );

    expect(roles).toEqual([]);
  });
});

describe('creating a comment', () => {
  it.each([
    ['kind system', { kind: 'system' }],
    ['an event', { event: { type: 'statusChanged', status: 'completed' } }],
    ['a transactionId', { transactionId: 'transaction-1' }],
    ['no todoId', { todoId: null }],
    ['a missing to-do', { todoId: generateId() }],
  ])('denies %s', async (_description, overrides) => {
    expect(await rules.canCreate('client', 'comments', await buildTodoComment(), overrides)).toBe(false);
  });

  it("denies another company's to-do", async () => {
    const todo = await rules.storeRecord('todos', buildTodo({ companyId: rules.OTHER_COMPANY_ID }));

    expect(await rules.canCreate('client', 'comments', buildComment({ todoId: todo.id }))).toBe(false);
  });

  it('denies a deleted to-do', async () => {
    const tombstone = await rules.storeTombstone('todos');

    expect(await rules.canCreate('client', 'comments', buildComment({ todoId: tombstone.id }))).toBe(false);
  });
});
