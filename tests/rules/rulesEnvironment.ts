import { readFileSync } from 'node:fs';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { doc, serverTimestamp, setDoc, setLogLevel } from 'firebase/firestore';
import {
  buildCompany,
  buildMembership,
  buildUser,
  DEFAULT_ACCOUNTANT_ID,
  DEFAULT_CLIENT_ID,
  DEFAULT_COMPANY_ID,
  generateId,
} from '../../dev/fixtures/builders';
import { encodeRecord } from '../../functions/src/core/encodeRecord';

export const OTHER_COMPANY_ID = generateId();
export const INACTIVE_COMPANY_ID = generateId();

/** One user for each role, relative to the company with DEFAULT_COMPANY_ID. The admin has no membership. */
export const USER_IDS = {
  signedOut: null,
  outsider: generateId(),
  removedMember: generateId(),
  client: DEFAULT_CLIENT_ID,
  accountant: DEFAULT_ACCOUNTANT_ID,
  admin: generateId(),
};

let environment;
let adminApp;
const databasesByRole = {};

/** Writes without rules and returns `record`. */
export async function storeRecord(collectionName, record) {
  await getFirestore(adminApp).collection(collectionName).doc(record.id).set(encodeRecord(record));
  return record;
}

export function storeTombstone(collectionName) {
  return storeRecord(collectionName, { id: generateId(), companyId: DEFAULT_COMPANY_ID, deletedAt: 1 });
}

function seedRoles() {
  const { outsider, removedMember, client, accountant, admin } = USER_IDS;
  const users = [
    { id: outsider },
    { id: removedMember },
    { id: client },
    { id: accountant, role: 'accountant' },
    { id: admin, role: 'admin' },
  ];
  const companies = [
    { id: DEFAULT_COMPANY_ID },
    { id: OTHER_COMPANY_ID },
    { id: INACTIVE_COMPANY_ID, status: 'inactive' },
  ];
  const memberships = [
    { userId: outsider, companyId: OTHER_COMPANY_ID },
    { userId: removedMember, removedAt: 1 },
    { userId: client },
    { userId: client, companyId: INACTIVE_COMPANY_ID },
    { userId: accountant, role: 'accountant' },
    { userId: accountant, role: 'accountant', companyId: INACTIVE_COMPANY_ID },
  ];
  return Promise.all([
    ...users.map(fields => storeRecord('users', buildUser(fields))),
    ...companies.map(fields => storeRecord('companies', buildCompany(fields))),
    ...memberships.map(fields => storeRecord('memberships', buildMembership(fields))),
  ]);
}

/** Gives the test file a project of its own, whose writes run no triggers. */
export function setUpRulesEnvironment() {
  beforeAll(async () => {
    // The SDK logs every denial.
    setLogLevel('silent');
    const projectId = `demo-rules-${generateId().slice(0, 8)}`;
    const rules = readFileSync('firestore.rules', 'utf8');
    environment = await initializeTestEnvironment({ projectId, firestore: { rules } });
    adminApp = initializeApp({ projectId }, projectId);
    for (const [role, userId] of Object.entries(USER_IDS)) {
      const context = userId
        ? environment.authenticatedContext(userId)
        : environment.unauthenticatedContext();
      databasesByRole[role] = context.firestore();
    }
    await seedRoles();
  });
  afterAll(() => Promise.all([environment.cleanup(), deleteApp(adminApp)]));
}

/** Runs `sendRequest(database, userId)` as `role`. Any error other than a denial fails the test. */
export async function isAllowed(role, sendRequest) {
  try {
    await sendRequest(databasesByRole[role], USER_IDS[role]);
    return true;
  } catch (error) {
    if (error.code !== 'permission-denied') {
      throw error;
    }
    return false;
  }
}

/** Sends the request as every role, so one assertion covers both the allowed and the denied roles. */
export async function listAllowedRoles(sendRequest) {
  const allowedRoles = [];
  for (const role of Object.keys(USER_IDS)) {
    if (await isAllowed(role, sendRequest)) {
      allowedRoles.push(role);
    }
  }
  return allowedRoles;
}

/** Creates `record` as the phone does. An override of `undefined` omits the field. */
export function createRecord(database, collectionName, record, overrides = {}) {
  const { id, ...fields } = {
    ...record,
    createdAt: serverTimestamp(),
    updatedAt: serverTimestamp(),
    ...overrides,
  };
  const definedFields = Object.entries(fields).filter(([, value]) => value !== undefined);
  return setDoc(doc(database, collectionName, id), Object.fromEntries(definedFields));
}

export function canCreate(role, collectionName, record, overrides = {}) {
  return isAllowed(role, database => createRecord(database, collectionName, record, overrides));
}

/** Overrides that make any new company record invalid. */
export const INVALID_RECORD_CASES = [
  ['an id that is not a UUID', { id: 'record-1' }],
  ['an id that only contains a UUID', { id: `..\\${generateId()}` }],
  ["the phone's time as createdAt", { createdAt: new Date() }],
  ["the phone's time as updatedAt", { updatedAt: new Date() }],
  ['no updatedAt', { updatedAt: undefined }],
  ['no companyId', { companyId: undefined }],
  ['an unknown field', { isPaid: true }],
  ['a deletedAt field', { deletedAt: null }],
];
