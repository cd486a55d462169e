import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { DAY_MS } from '@footing/domain/dates';
import { getThumbnailKey } from '@footing/domain/documents/fileKeys';
import { MAX_FILE_SIZE_BYTES } from '@footing/domain/limits';
import { generatePdfBytes } from '../../../dev/fixtures/fileContents';
import { toTimestamp } from '../../../functions/src/core/encodeRecord';
import { getReference } from '../../../functions/src/core/records';
import { clearAbandonedUploads } from '../../../functions/src/documents/clearAbandonedUploads';
import { getObjectStore } from '../../../functions/src/objectStore/getObjectStore';
import { PART_SIZE_BYTES } from '../../../functions/src/objectStore/ObjectStore';
import {
  callAs,
  callMutation,
  generateJpeg,
  readRecord,
  readStoredFile,
  seedCompany,
  seedRecords,
  seedStoredDocument,
  updateRecord,
} from '../../support/server';

let seeded;

beforeAll(async () => {
  seeded = await seedCompany();
});

async function seedPendingUpload(content = generatePdfBytes(100), overrides = {}, seededCompany = seeded) {
  const sha256 = createHash('sha256').update(content).digest('hex');
  const { documents } = await seedRecords(seededCompany, {
    documents: [{ status: 'pending', sizeBytes: content.length, sha256, ...overrides }],
  });
  return { ...documents[0], content };
}

async function getTargets({ fileKey }, caller = seeded.client) {
  return (await callAs(caller, 'getUploadTargets', { fileKey })).targets;
}

function sendPart({ content }, { url, start, end }) {
  return fetch(url, { method: 'PUT', body: content.subarray(start, end) });
}

function completeUpload({ fileKey }) {
  return callAs(seeded.client, 'completeUpload', { fileKey });
}

async function sendFile(upload) {
  for (const target of await getTargets(upload)) {
    await sendPart(upload, target);
  }
  await completeUpload(upload);
  return readRecord('documents', upload.id);
}

/** Returns a two-part upload whose first part is stored. */
async function seedInterruptedUpload() {
  const upload = await seedPendingUpload(generatePdfBytes(PART_SIZE_BYTES + 100));
  await sendPart(upload, (await getTargets(upload))[0]);
  return upload;
}

describe('getUploadTargets', () => {
  it('returns only the missing parts of an interrupted upload', async () => {
    const upload = await seedInterruptedUpload();

    expect(await getTargets(upload)).toMatchObject([{ start: PART_SIZE_BYTES, end: PART_SIZE_BYTES + 100 }]);
  });

  it('returns no target for an uploaded document, so its bytes cannot be replaced', async () => {
    expect(await getTargets(await seedStoredDocument(seeded, generatePdfBytes(100)))).toEqual([]);
  });

  it('refuses a file over 25 MB', async () => {
    const upload = await seedPendingUpload(undefined, { sizeBytes: MAX_FILE_SIZE_BYTES + 1 });

    await expect(getTargets(upload)).rejects.toMatchObject({ code: 'file-too-large', params: { limit: 25 } });
  });

  it('refuses a member who is not the uploader', async () => {
    await expect(getTargets(await seedPendingUpload(), seeded.accountant)).rejects.toMatchObject({
      code: 'not-the-uploader',
    });
  });

  it('refuses an inactive company', async () => {
    const inactive = await seedCompany({ company: { status: 'inactive' } });
    const upload = await seedPendingUpload(undefined, {}, inactive);

    await expect(getTargets(upload, inactive.client)).rejects.toMatchObject({ code: 'company-inactive' });
  });

  it('starts again when the object store has dropped the upload by itself', async () => {
    const upload = await seedInterruptedUpload();
    await getObjectStore().abortMultipartUpload(await readRecord('uploadSessions', upload.id));

    expect((await sendFile(upload)).status).toBe('uploaded');
  });
});

describe('completeUpload', () => {
  it('stores the bytes of a resumed upload and marks the document uploaded', async () => {
    const upload = await seedInterruptedUpload();

    const document = await sendFile(upload);

    expect(document).toMatchObject({
      status: 'uploaded',
      uploadedAt: expect.any(Number),
      hasThumbnail: false,
    });
    expect((await readStoredFile(upload.fileKey)).equals(upload.content)).toBe(true);
  });

  it('refuses an upload with a missing part', async () => {
    await expect(completeUpload(await seedInterruptedUpload())).rejects.toMatchObject({
      code: 'upload-incomplete',
    });
  });

  it('leaves a processed document as it is on a replay', async () => {
    const upload = await seedPendingUpload();
    await sendFile(upload);
    await updateRecord('documents', upload.id, { status: 'processed' });

    expect((await sendFile(upload)).status).toBe('processed');
  });

  it('finishes after an earlier call joined the parts and stopped', async () => {
    const document = await seedStoredDocument(seeded, generatePdfBytes(100), { status: 'uploading' });

    expect((await sendFile(document)).status).toBe('uploaded');
  });

  it.each([
    ['bytes of another type', Buffer.from('MZ program'), {}, 'file-type-not-allowed'],
    ['bytes with another digest', generatePdfBytes(100), { sha256: 'a'.repeat(64) }, 'file-corrupted'],
  ])('refuses and removes %s', async (_description, content, overrides, code) => {
    const upload = await seedPendingUpload(content, overrides);

    await expect(sendFile(upload)).rejects.toMatchObject({ code });

    expect(await getObjectStore().hasObject(upload.fileKey)).toBe(false);
  });

  it('makes a JPEG thumbnail of a HEIC photo', async () => {
    const content = readFileSync('dev/fixtures/sidewaysPhoto.heic');

    const document = await sendFile(await seedPendingUpload(content, { mimeType: 'image/heic' }));

    expect(document.hasThumbnail).toBe(true);
    expect((await readStoredFile(getThumbnailKey(document))).toString('hex', 0, 3)).toBe('ffd8ff');
  });

  it('accepts an image that cannot be decoded, without a thumbnail', async () => {
    const upload = await seedPendingUpload(Buffer.from('ffd8ff00', 'hex'), { mimeType: 'image/jpeg' });

    expect(await sendFile(upload)).toMatchObject({ status: 'uploaded', hasThumbnail: false });
  });
});

describe('getDownloadUrl', () => {
  it('gives another member the same bytes for 15 minutes', async () => {
    const { fileKey } = await seedStoredDocument(seeded, Buffer.from('%PDF-1.4 lease'));

    const { url } = await callAs(seeded.accountant, 'getDownloadUrl', { fileKey });

    expect(await (await fetch(url)).text()).toBe('%PDF-1.4 lease');
    expect(new URL(url).searchParams.get('X-Amz-Expires')).toBe('900');
  });

  it('refuses bytes that are not verified yet', async () => {
    const { fileKey } = await seedStoredDocument(seeded, generatePdfBytes(100), { status: 'uploading' });

    await expect(callAs(seeded.client, 'getDownloadUrl', { fileKey })).rejects.toMatchObject({
      code: 'file-not-uploaded',
    });
  });

  it('refuses a removed member whose token is still valid', async () => {
    const { company, client, documents } = await seedCompany({ records: { documents: [{}] } });
    const request = { fileKey: documents[0].fileKey };
    await callAs(client, 'getDownloadUrl', request);
    await updateRecord('memberships', `${company.id}_${client.id}`, { removedAt: Date.now() });

    await expect(callAs(client, 'getDownloadUrl', request)).rejects.toMatchObject({ code: 'not-a-member' });
  });

  it.each([
    ['its own key', 'companies/OTHER/documents/ID', 'not-a-member'],
    ["the caller's company id", 'companies/OWN/documents/ID', 'record-not-found'],
    ['a relative path', 'companies/OWN/documents/../../OTHER/documents/ID', 'invalid-request'],
  ])("refuses another company's file under %s", async (_description, keyPattern, code) => {
    const other = await seedCompany({ records: { documents: [{}] } });
    const fileKey = keyPattern
      .replace('OWN', seeded.company.id)
      .replace('OTHER', other.company.id)
      .replace('ID', other.documents[0].id);

    await expect(callAs(seeded.client, 'getDownloadUrl', { fileKey })).rejects.toMatchObject({ code });
  });
});

describe('abortUpload', () => {
  it('removes the parts that were sent', async () => {
    const upload = await seedInterruptedUpload();

    await callAs(seeded.client, 'abortUpload', { fileKey: upload.fileKey });

    expect(await getTargets(upload)).toHaveLength(2);
  });

  it("leaves an uploaded document's bytes", async () => {
    const { fileKey } = await seedStoredDocument(seeded, generatePdfBytes(100));

    await callAs(seeded.client, 'abortUpload', { fileKey });

    expect(await getObjectStore().hasObject(fileKey)).toBe(true);
  });
});

describe('deleteDocument', () => {
  function deleteDocument({ id }) {
    return callMutation(seeded.client, 'deleteDocument', seeded.company.id, { documentId: id });
  }

  it('removes the file and its thumbnail', async () => {
    const document = await sendFile(
      await seedPendingUpload(await generateJpeg(), { mimeType: 'image/jpeg' }),
    );

    await deleteDocument(document);

    expect(await getObjectStore().hasObject(document.fileKey)).toBe(false);
    expect(await getObjectStore().hasObject(getThumbnailKey(document))).toBe(false);
  });

  it('ends a running upload', async () => {
    const upload = await seedPendingUpload();
    const [target] = await getTargets(upload);

    await deleteDocument(upload);

    expect((await sendPart(upload, target)).status).toBe(404);
  });

  it("leaves another company's running upload alone", async () => {
    const other = await seedCompany();
    const upload = await seedPendingUpload(undefined, {}, other);
    const [target] = await getTargets(upload, other.client);

    await deleteDocument(upload);

    expect((await sendPart(upload, target)).status).toBe(200);
  });
});

describe('clearAbandonedUploads', () => {
  async function runAfterInactivity({ id }, dayCount) {
    await getReference('uploadSessions', id).update({
      updatedAt: toTimestamp(Date.now() - dayCount * DAY_MS),
    });
    await clearAbandonedUploads.run({});
  }

  it('keeps the parts of an upload that was active six days ago', async () => {
    const upload = await seedInterruptedUpload();

    await runAfterInactivity(upload, 6);

    expect(await getTargets(upload)).toHaveLength(1);
  });

  it('clears the parts after a week, and the upload then starts again', async () => {
    const upload = await seedInterruptedUpload();

    await runAfterInactivity(upload, 8);

    expect(await getTargets(upload)).toHaveLength(2);
    expect((await sendFile(upload)).status).toBe('uploaded');
  });
});
