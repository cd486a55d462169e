import { deleteApp } from 'firebase/app';
import { inMemoryPersistence } from 'firebase/auth';
import { setLogLevel } from 'firebase/firestore';
import { getMembershipId } from '@footing/domain/companies/membership';
import { isNewerVersion } from '@footing/domain/records/isNewerVersion';
import { createEmulatorFirebase } from '../../dev/firebase/createEmulatorFirebase';
import { createBackend } from '../../src/services/createBackend';
import { WriteTracker } from '../../src/services/WriteTracker';
import {
  callAdmin,
  getTestAddresses,
  seedCompany,
  seedRecords,
  updateRecord,
  waitUntil,
} from '../support/server';

let getFirebase;

/** Seeds one document, and signs the production Backend in as its uploader. */
async function connectAsUploader(documentFields = {}) {
  const seeded = await seedCompany({ records: { documents: [documentFields] } });
  const { company, client, documents } = seeded;
  getFirebase = createEmulatorFirebase({
    addresses: getTestAddresses(),
    appName: client.id,
    getPersistence: () => inMemoryPersistence,
  });
  const backend = createBackend({ getFirebase });
  await backend.auth.signIn(await callAdmin('createCustomToken', client.id));
  const scope = { companyId: company.id, collection: 'documents' };
  const writeNote = note =>
    backend.ownerWrites.updateRecord({ ...scope, id: documents[0].id, userId: client.id, fields: { note } });
  return { seeded, backend, scope, writeNote };
}

// The SDK logs every denial.
beforeAll(() => setLogLevel('silent'));
afterEach(() => deleteApp(getFirebase().auth.app));

describe('updateRecord', () => {
  it('stores a newer version than an earlier commit that has a later updatedAt', async () => {
    const { seeded, writeNote } = await connectAsUploader();
    const earlierVersion = { updatedAt: Date.now() + 30_000, revision: 1 };
    await updateRecord('documents', seeded.documents[0].id, earlierVersion);

    expect(isNewerVersion(await writeNote('Lunch'), earlierVersion)).toBe(true);
  });

  it('rejects with not-a-member when the membership ends just after the write', async () => {
    const { seeded, writeNote } = await connectAsUploader();
    const membershipId = getMembershipId(seeded.company.id, seeded.client.id);
    jest.spyOn(WriteTracker.prototype, 'trackWrite').mockImplementationOnce(async write => {
      await write;
      await updateRecord('memberships', membershipId, { removedAt: Date.now() });
    });

    await expect(writeNote('Lunch')).rejects.toMatchObject({ code: 'not-a-member' });
  });
});

describe('updateRecord of a processed document', () => {
  it('counts as sent when the edit is already stored', async () => {
    const { writeNote } = await connectAsUploader({ status: 'processed', note: 'Lunch' });

    await expect(writeNote('Lunch')).resolves.toMatchObject({ note: 'Lunch' });
  });

  it('is refused when the edit is new', async () => {
    const { writeNote } = await connectAsUploader({ status: 'processed', note: 'Lunch' });

    await expect(writeNote('Dinner')).rejects.toMatchObject({ code: 'permission-denied' });
  });
});

describe('the cause of a denied write', () => {
  it('is not-a-member for a removed member', async () => {
    const { seeded, writeNote } = await connectAsUploader();
    await updateRecord('memberships', getMembershipId(seeded.company.id, seeded.client.id), {
      removedAt: Date.now(),
    });

    await expect(writeNote('Lunch')).rejects.toMatchObject({ code: 'not-a-member' });
  });

  it('is company-inactive in an inactive company', async () => {
    const { seeded, writeNote } = await connectAsUploader();
    await updateRecord('companies', seeded.company.id, { status: 'inactive' });

    await expect(writeNote('Lunch')).rejects.toMatchObject({ code: 'company-inactive' });
  });
});

describe('terminateFirestore', () => {
  it('refuses a late write of the ended session', async () => {
    const { backend, writeNote } = await connectAsUploader();
    await writeNote('Lunch');

    backend.terminateFirestore();

    await expect(writeNote('Dinner')).rejects.toThrow('terminated');
  });
});

describe('fetchBackfillPage', () => {
  it('returns each record once when a page ends within one updatedAt', async () => {
    const { seeded, backend } = await connectAsUploader();
    await seedRecords(seeded, { transactions: Array(1000).fill({}) });
    await seedRecords(seeded, { transactions: [{}] });
    const scope = { companyId: seeded.company.id, collection: 'transactions' };
    const cursor = Date.now();

    const firstPage = await backend.replica.fetchBackfillPage(scope, cursor, null);
    const secondPage = await backend.replica.fetchBackfillPage(scope, cursor, firstPage.nextPosition);

    const ids = [...firstPage.records, ...secondPage.records].map(record => record.id);
    expect(ids).toHaveLength(1001);
    expect(new Set(ids).size).toBe(1001);
  });

  it('returns a record whose writes are denied during the read', async () => {
    const { seeded, backend, scope, writeNote } = await connectAsUploader({ status: 'processed' });

    const writes = Promise.allSettled(Array.from({ length: 20 }, () => writeNote('Dinner')));
    const page = await backend.replica.fetchBackfillPage(scope, Date.now(), null);
    await writes;

    expect(page.records.map(record => record.id)).toEqual([seeded.documents[0].id]);
  });
});

describe('subscribeToChanges', () => {
  it('delivers a record that has pending writes before it reports being up to date', async () => {
    const { backend, scope, writeNote } = await connectAsUploader({ status: 'processed' });
    const batches = [];

    // The SDK reopens its write stream after each denial, so the writes outlast the first server snapshot.
    const writes = Promise.allSettled(Array.from({ length: 20 }, () => writeNote('Dinner')));
    backend.replica.subscribeToChanges(scope, 0, { onNext: batch => batches.push(batch), onError: () => {} });
    await writes;
    const currentBatch = await waitUntil(() => batches.find(batch => batch.isFromServer));

    const deliveredRecords = batches
      .slice(0, batches.indexOf(currentBatch) + 1)
      .flatMap(batch => batch.records);
    expect(deliveredRecords).toHaveLength(1);
  });
});
