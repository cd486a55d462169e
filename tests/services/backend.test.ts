import { deleteApp } from 'firebase/app';
import { inMemoryPersistence } from 'firebase/auth';
import { setLogLevel } from 'firebase/firestore';
import { createEmulatorFirebase } from '../../dev/firebase/createEmulatorFirebase';
import { createBackend } from '../../src/services/createBackend';
import { callAdmin, getTestAddresses, seedCompany, waitUntil } from '../support/server';

let getFirebase;

/** Seeds one document, and signs the production Backend in as its uploader. */
async function connectAsUploader(documentFields) {
  const { company, client, documents } = await seedCompany({ records: { documents: [documentFields] } });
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
  return { backend, scope, writeNote };
}

// The SDK logs every denial.
beforeAll(() => setLogLevel('silent'));
afterEach(() => deleteApp(getFirebase().auth.app));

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
