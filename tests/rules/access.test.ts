import { readFileSync } from 'node:fs';
import {
  collection,
  deleteDoc,
  doc,
  getDocFromServer,
  getDocsFromServer,
  query,
  serverTimestamp,
  updateDoc,
  where,
} from 'firebase/firestore';
import { COLLECTION_NAMES } from '@footing/domain/records/collections';
import * as builders from '../../dev/fixtures/builders';
import {
  createRecord,
  INACTIVE_COMPANY_ID,
  isAllowed,
  listAllowedRoles,
  setUpRulesEnvironment,
  storeRecord,
  storeTombstone,
  USER_IDS,
} from './rulesEnvironment';

const companyId = builders.DEFAULT_COMPANY_ID;
const MEMBERS = ['client', 'accountant'];
const MEMBERS_AND_ADMIN = [...MEMBERS, 'admin'];
const SIGNED_IN = ['outsider', 'removedMember', ...MEMBERS_AND_ADMIN];
const STAFF = ['accountant', 'admin'];
const SERVER_RECORD = { id: USER_IDS.client, companyId, userId: USER_IDS.client };

// `readers` can get the record. `scanners` can list the collection without a filter.
const COLLECTIONS = [
  {
    name: 'users',
    record: builders.buildUser({ id: USER_IDS.client }),
    readers: ['client', 'admin'],
    scanners: ['admin'],
  },
  {
    name: 'companies',
    record: builders.buildCompany({ id: companyId }),
    readers: MEMBERS_AND_ADMIN,
    scanners: ['admin'],
  },
  {
    name: 'memberships',
    record: builders.buildMembership(),
    readers: MEMBERS_AND_ADMIN,
    scanners: ['admin'],
  },
  { name: 'categories', record: builders.buildCategory(), readers: MEMBERS_AND_ADMIN, scanners: ['admin'] },
  { name: 'dimensions', record: builders.buildDimension(), readers: MEMBERS_AND_ADMIN, scanners: ['admin'] },
  { name: 'todos', record: builders.buildTodo(), readers: MEMBERS, scanners: [] },
  { name: 'todoRecurrences', record: builders.buildTodoRecurrence(), readers: MEMBERS, scanners: [] },
  { name: 'comments', record: builders.buildComment(), readers: MEMBERS, scanners: [] },
  { name: 'transactions', record: builders.buildTransaction(), readers: MEMBERS, scanners: [] },
  { name: 'documents', record: builders.buildDocument(), readers: MEMBERS, scanners: [] },
  { name: 'messages', record: builders.buildMessage(), readers: MEMBERS, scanners: [] },
  { name: 'companySummaries', record: builders.buildCompanySummary(), readers: ['client'], scanners: [] },
  { name: 'todoTemplates', record: { id: 'template-1' }, readers: STAFF, scanners: STAFF },
  { name: 'signInCodes', record: SERVER_RECORD, readers: [], scanners: [] },
  { name: 'summaryRecounts', record: SERVER_RECORD, readers: [], scanners: [] },
  { name: 'digestStates', record: SERVER_RECORD, readers: [], scanners: [] },
  { name: 'reminderStates', record: SERVER_RECORD, readers: [], scanners: [] },
  { name: 'reminderLeases', record: SERVER_RECORD, readers: [], scanners: [] },
  { name: 'scheduleCursors', record: SERVER_RECORD, readers: [], scanners: [] },
  { name: 'mutationReceipts', record: SERVER_RECORD, readers: [], scanners: [] },
  { name: 'accountDeletions', record: SERVER_RECORD, readers: [], scanners: [] },
  { name: 'uploadSessions', record: SERVER_RECORD, readers: [], scanners: [] },
  { name: 'ledgerImports', record: SERVER_RECORD, readers: [], scanners: [] },
  { name: 'ledgerImportBatches', record: SERVER_RECORD, readers: [], scanners: [] },
  { name: 'ledgerMappings', record: SERVER_RECORD, readers: [], scanners: [] },
  { name: 'ledgerExports', record: SERVER_RECORD, readers: [], scanners: [] },
  { name: 'documentArchives', record: SERVER_RECORD, readers: [], scanners: [] },
  { name: 'unlistedCollection', record: SERVER_RECORD, readers: [], scanners: [] },
];

function listCompanyRecords(database, name, id = companyId) {
  return getDocsFromServer(query(collection(database, name), where('companyId', '==', id)));
}

function listOwnRecords(database, name, userId) {
  return getDocsFromServer(query(collection(database, name), where('userId', '==', userId)));
}

function listReaders(name, id) {
  return listAllowedRoles(database => getDocFromServer(doc(database, name, id)));
}

function excludeCollections(names) {
  return COLLECTIONS.filter(({ name }) => !names.includes(name));
}

setUpRulesEnvironment();
beforeAll(() => Promise.all(COLLECTIONS.map(({ name, record }) => storeRecord(name, record))));

it('has an entry with readers for every collection that the rules name', () => {
  const matches = readFileSync('firestore.rules', 'utf8').matchAll(/match \/(\w+)\/\{\w+\} \{/g);
  const readableNames = COLLECTIONS.filter(({ readers }) => readers.length > 0).map(({ name }) => name);

  expect(readableNames.sort()).toEqual([...matches].map(([, name]) => name).sort());
});

describe('get', () => {
  it.each(COLLECTIONS)('$name admits only $readers', async ({ name, record, readers }) => {
    expect(await listReaders(name, record.id)).toEqual(readers);
  });

  it.each([
    'users',
    'companies',
    'memberships',
    'todos',
    'comments',
    'transactions',
    'categories',
    'dimensions',
    'documents',
    'messages',
    'companySummaries',
  ])('of a missing record in %s admits every signed-in user', async name => {
    expect(await listReaders(name, builders.generateId())).toEqual(SIGNED_IN);
  });

  it('does not reveal that a sign-in code is missing', async () => {
    expect(await listReaders('signInCodes', USER_IDS.admin)).toEqual([]);
  });

  it('of a tombstone admits only members', async () => {
    const tombstone = await storeTombstone('todos');

    expect(await listReaders('todos', tombstone.id)).toEqual(MEMBERS);
  });

  it('of a removed membership still admits its user', async () => {
    const readers = await listReaders('memberships', `${companyId}_${USER_IDS.removedMember}`);

    expect(readers).toEqual(['removedMember', ...MEMBERS_AND_ADMIN]);
  });
});

describe('list', () => {
  it.each(COLLECTIONS.filter(({ name }) => COLLECTION_NAMES.includes(name)))(
    '$name by companyId admits only $readers',
    async ({ name, readers }) => {
      expect(await listAllowedRoles(database => listCompanyRecords(database, name))).toEqual(readers);
    },
  );

  it.each(COLLECTIONS)('$name without a filter admits only $scanners', async ({ name, scanners }) => {
    expect(await listAllowedRoles(database => getDocsFromServer(collection(database, name)))).toEqual(
      scanners,
    );
  });

  it.each(['companySummaries', 'memberships'])(
    "%s by the caller's userId admits every signed-in user",
    async name => {
      expect(await listAllowedRoles((database, userId) => listOwnRecords(database, name, userId))).toEqual(
        SIGNED_IN,
      );
    },
  );

  it('companySummaries by companyId admits nobody', async () => {
    expect(await listAllowedRoles(database => listCompanyRecords(database, 'companySummaries'))).toEqual([]);
  });

  it('admits the members of an inactive company', async () => {
    const roles = await listAllowedRoles(database =>
      listCompanyRecords(database, 'todos', INACTIVE_COMPANY_ID),
    );

    expect(roles).toEqual(MEMBERS);
  });

  it('denies the first request after a removal, with the same token', async () => {
    const membership = await storeRecord('memberships', builders.buildMembership({ companyId: 'company-2' }));
    const listTodos = database => listCompanyRecords(database, 'todos', 'company-2');
    expect(await isAllowed('client', listTodos)).toBe(true);

    await storeRecord('memberships', { ...membership, removedAt: Date.now() });

    expect(await isAllowed('client', listTodos)).toBe(false);
  });
});

// The writes that owners may make have their own test files.
describe('write', () => {
  it.each(excludeCollections(['todos', 'comments', 'messages', 'documents']))(
    'nobody creates a record in $name',
    async ({ name, record }) => {
      const roles = await listAllowedRoles(database =>
        createRecord(database, name, record, { id: builders.generateId() }),
      );

      expect(roles).toEqual([]);
    },
  );

  it.each(excludeCollections(['documents']))(
    'nobody touches updatedAt in $name',
    async ({ name, record }) => {
      const fields = { updatedAt: serverTimestamp() };

      expect(await listAllowedRoles(database => updateDoc(doc(database, name, record.id), fields))).toEqual(
        [],
      );
    },
  );

  it.each(COLLECTIONS)('nobody deletes a record in $name', async ({ name, record }) => {
    expect(await listAllowedRoles(database => deleteDoc(doc(database, name, record.id)))).toEqual([]);
  });

  it('nobody grants themselves a membership', async () => {
    const roles = await listAllowedRoles((database, userId) =>
      createRecord(database, 'memberships', builders.buildMembership({ userId, role: 'accountant' })),
    );

    expect(roles).toEqual([]);
  });

  it('nobody activates a company, which is the paid entitlement', async () => {
    const roles = await listAllowedRoles(database =>
      updateDoc(doc(database, 'companies', INACTIVE_COMPANY_ID), { status: 'active' }),
    );

    expect(roles).toEqual([]);
  });
});
