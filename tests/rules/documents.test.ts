import { deleteField, doc, increment, serverTimestamp, updateDoc } from 'firebase/firestore';
import {
  MAX_DOCUMENT_NOTE_LENGTH,
  MAX_FILE_NAME_LENGTH,
  MAX_FILE_SIZE_BYTES,
  MAX_VENDOR_LENGTH,
} from '@footing/domain/limits';
import { buildDocument, generateId } from '../../dev/fixtures/builders';
import * as rules from './rulesEnvironment';

const VALID_DETAILS = {
  kind: 'bill',
  vendor: 'x'.repeat(MAX_VENDOR_LENGTH),
  amountCents: -1_234_567_890,
  billDate: '2027-01-05',
  dueDate: '2027-02-28',
  taxYear: 2026,
  note: 'x'.repeat(MAX_DOCUMENT_NOTE_LENGTH),
};

const INVALID_DETAIL_CASES = [
  ['an unknown kind', { kind: 'contract' }],
  ['a vendor that is too long', { vendor: 'x'.repeat(MAX_VENDOR_LENGTH + 1) }],
  ['a note that is too long', { note: 'x'.repeat(MAX_DOCUMENT_NOTE_LENGTH + 1) }],
  ['a fractional amountCents', { amountCents: 12.5 }],
  ['a malformed billDate', { billDate: '01/05/2027' }],
  ['a malformed dueDate', { dueDate: new Date() }],
  ['a two-digit taxYear', { taxYear: 26 }],
];

const SERVER_FIELD_CASES = [
  ['status uploaded', { status: 'uploaded' }],
  ['status processed', { status: 'processed' }],
  ['an uploadedAt', { uploadedAt: serverTimestamp() }],
  ['hasThumbnail', { hasThumbnail: true }],
  ['a link to a to-do', { todoId: generateId() }],
  ['a link to a transaction', { transactionId: 'transaction-1' }],
  ['another uploader', { uploaderId: rules.USER_IDS.accountant }],
  [
    "a fileKey in another company's files",
    { fileKey: buildDocument({ companyId: rules.OTHER_COMPANY_ID }).fileKey },
  ],
];

rules.setUpRulesEnvironment();

describe('creating a document', () => {
  function canCreateDocument(fields, overrides = {}) {
    return rules.canCreate('client', 'documents', buildDocument({ status: 'pending', ...fields }), overrides);
  }

  it('admits only members', async () => {
    const roles = await rules.listAllowedRoles((database, uploaderId) =>
      rules.createRecord(database, 'documents', buildDocument({ status: 'pending', uploaderId })),
    );

    expect(roles).toEqual(['client', 'accountant']);
  });

  it.each([
    ['every optional field', VALID_DETAILS],
    ['the largest file', { sizeBytes: MAX_FILE_SIZE_BYTES }],
    ['the longest file name', { fileName: 'x'.repeat(MAX_FILE_NAME_LENGTH) }],
  ])('accepts %s', async (_description, fields) => {
    expect(await canCreateDocument(fields)).toBe(true);
  });

  it.each([
    ...rules.INVALID_RECORD_CASES,
    ...INVALID_DETAIL_CASES,
    ...SERVER_FIELD_CASES,
    ["another document's fileKey", { fileKey: buildDocument().fileKey }],
    ['an empty file', { sizeBytes: 0 }],
    ['a file that is too large', { sizeBytes: MAX_FILE_SIZE_BYTES + 1 }],
    ['a file name that is too long', { fileName: 'x'.repeat(MAX_FILE_NAME_LENGTH + 1) }],
    ['an unsupported mimeType', { mimeType: 'text/html' }],
    ['a malformed sha256', { sha256: 'abc' }],
  ])('denies %s', async (_description, overrides) => {
    expect(await canCreateDocument({}, overrides)).toBe(false);
  });

  it('denies a path as the id, with its derived fileKey', async () => {
    expect(await canCreateDocument({ id: '..\\other' })).toBe(false);
  });

  it('denies an inactive company', async () => {
    expect(await canCreateDocument({ companyId: rules.INACTIVE_COMPANY_ID })).toBe(false);
  });
});

describe('updating a document', () => {
  async function storeAndUpdate(database, storedFields, changedFields) {
    const { id } = await rules.storeRecord('documents', buildDocument(storedFields));
    await updateDoc(doc(database, 'documents', id), { updatedAt: serverTimestamp(), ...changedFields });
  }

  function canUpdate(storedFields, changedFields) {
    return rules.isAllowed('client', database => storeAndUpdate(database, storedFields, changedFields));
  }

  it('admits only the uploader', async () => {
    expect(await rules.listAllowedRoles(database => storeAndUpdate(database, {}, VALID_DETAILS))).toEqual([
      'client',
    ]);
  });

  it('denies an uploader who was removed', async () => {
    const roles = await rules.listAllowedRoles(database =>
      storeAndUpdate(database, { uploaderId: rules.USER_IDS.removedMember }, VALID_DETAILS),
    );

    expect(roles).toEqual([]);
  });

  it.each([
    ['pending', 'uploading', true],
    ['uploading', 'failed', true],
    ['uploading', 'uploading', true],
    ['failed', 'pending', true],
    ['uploaded', 'failed', false],
    ['uploaded', 'processed', false],
    ['processed', 'uploaded', false],
  ])('from %s to %s is allowed: %s', async (storedStatus, status, expected) => {
    expect(await canUpdate({ status: storedStatus }, { status })).toBe(expected);
  });

  it.each([
    ...INVALID_DETAIL_CASES,
    ...SERVER_FIELD_CASES,
    ['a deleted field', { note: deleteField() }],
    ['another sizeBytes', { sizeBytes: 1 }],
    ['another companyId', { companyId: rules.OTHER_COMPANY_ID }],
    ['a deletedAt', { deletedAt: serverTimestamp() }],
    ["the phone's time as updatedAt", { updatedAt: new Date() }],
  ])('denies %s', async (_description, fields) => {
    expect(await canUpdate({ status: 'pending' }, fields)).toBe(false);
  });

  it.each([
    [1, true],
    [2, false],
    [-1, false],
  ])('with a revision increment of %d is allowed: %s', async (revisionIncrement, expected) => {
    expect(await canUpdate({ revision: 5 }, { revision: increment(revisionIncrement) })).toBe(expected);
  });

  it('denies optional fields once it is processed', async () => {
    expect(await canUpdate({ status: 'processed' }, VALID_DETAILS)).toBe(false);
  });

  it('denies an inactive company', async () => {
    expect(await canUpdate({ companyId: rules.INACTIVE_COMPANY_ID }, VALID_DETAILS)).toBe(false);
  });
});
