import { randomBytes, randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { MINUTE_MS } from '@footing/domain/dates';
import { PART_SIZE_BYTES } from '../../functions/src/objectStore/ObjectStore';
import { S3ObjectStore } from '../../functions/src/objectStore/S3ObjectStore';
import { findFreePort } from '../services/ports';
import { startObjectStore } from './startObjectStore';
import { isSeaweedFsInstalled, startSeaweedFs } from './startSeaweedFs';

const CONFIG = {
  bucket: 'contract',
  region: 'us-east-1',
  accessKeyId: 'test-key',
  secretAccessKey: 'test-secret',
};
const CONTENT = Buffer.from('%PDF-1.4 contract');

const servers = [{ name: 'the development store', startServer: startObjectStore }];
if (process.env.CI === 'true' || isSeaweedFsInstalled()) {
  servers.push({ name: 'SeaweedFS', startServer: startSeaweedFs });
}

async function sendPart(url, body) {
  return (await fetch(url, { method: 'PUT', body })).status;
}

describe.each(servers)('S3ObjectStore on $name', ({ startServer }) => {
  let directory, server, endpoint, store, key;

  beforeAll(async () => {
    directory = await mkdtemp(join(tmpdir(), 'footing-store-'));
    server = await startServer({ ...CONFIG, directory, port: await findFreePort() });
    endpoint = server.url;
    store = new S3ObjectStore({ ...CONFIG, endpoint });
  });

  afterAll(async () => {
    await server?.stop();
    await rm(directory, { recursive: true, force: true });
  });

  beforeEach(() => {
    key = `companies/${randomUUID()}/documents/${randomUUID()}`;
  });

  it('joins signed parts in order, whatever order they arrived in', async () => {
    const firstPart = randomBytes(PART_SIZE_BYTES);
    const upload = await store.createMultipartUpload(key, 'application/pdf');
    await sendPart(await store.signPartUrl(upload, 2, CONTENT.length), CONTENT);
    await sendPart(await store.signPartUrl(upload, 1, PART_SIZE_BYTES), firstPart);

    await store.completeMultipartUpload(upload, await store.listParts(upload));

    const content = await buffer(await store.readObject(key));
    expect(content.equals(Buffer.concat([firstPart, CONTENT]))).toBe(true);
  });

  it('lists no parts for a new upload', async () => {
    const upload = await store.createMultipartUpload(key, 'application/pdf');

    expect(await store.listParts(upload)).toEqual([]);
  });

  it('lists the number and size of each stored part', async () => {
    const upload = await store.createMultipartUpload(key, 'application/pdf');
    await store.putPart(upload, 3, CONTENT);

    expect(await store.listParts(upload)).toMatchObject([{ partNumber: 3, sizeBytes: CONTENT.length }]);
  });

  it('replaces a part that is sent again', async () => {
    const upload = await store.createMultipartUpload(key, 'application/pdf');
    const url = await store.signPartUrl(upload, 1, CONTENT.length);
    await sendPart(url, CONTENT);
    await sendPart(url, CONTENT);

    await store.completeMultipartUpload(upload, await store.listParts(upload));

    expect((await buffer(await store.readObject(key))).equals(CONTENT)).toBe(true);
  });

  it('has no object until the upload is completed', async () => {
    const upload = await store.createMultipartUpload(key, 'application/pdf');
    const part = await store.putPart(upload, 1, CONTENT);
    expect(await store.hasObject(key)).toBe(false);

    await store.completeMultipartUpload(upload, [part]);

    expect(await store.hasObject(key)).toBe(true);
  });

  it('refuses a part whose length differs from the signed one', async () => {
    const upload = await store.createMultipartUpload(key, 'application/pdf');

    expect(await sendPart(await store.signPartUrl(upload, 1, CONTENT.length - 1), CONTENT)).toBe(403);
  });

  it('refuses a part once the upload is completed', async () => {
    const upload = await store.createMultipartUpload(key, 'application/pdf');
    const url = await store.signPartUrl(upload, 1, CONTENT.length);
    await store.completeMultipartUpload(upload, [await store.putPart(upload, 1, CONTENT)]);

    expect(await sendPart(url, CONTENT)).toBe(404);
  });

  it('lists no parts for an aborted upload', async () => {
    const upload = await store.createMultipartUpload(key, 'application/pdf');
    await store.putPart(upload, 1, CONTENT);

    await store.abortMultipartUpload(upload);

    expect(await store.listParts(upload)).toEqual([]);
  });

  it('accepts a repeated abort', async () => {
    const upload = await store.createMultipartUpload(key, 'application/pdf');
    await store.abortMultipartUpload(upload);

    await expect(store.abortMultipartUpload(upload)).resolves.toBeUndefined();
  });

  it('deletes an object, also repeatedly', async () => {
    await store.putObject(key, CONTENT, 'application/pdf');

    await store.deleteObject(key);
    await store.deleteObject(key);

    expect(await store.hasObject(key)).toBe(false);
  });

  it('serves an object at its download URL', async () => {
    await store.putObject(key, CONTENT, 'application/pdf');

    const response = await fetch(await store.signDownloadUrl(key));

    expect(await response.text()).toBe(CONTENT.toString());
  });

  it('refuses a download without a signature', async () => {
    await store.putObject(key, CONTENT, 'application/pdf');

    expect((await fetch(`${endpoint}/${CONFIG.bucket}/${key}`)).status).toBe(403);
  });

  it("refuses a download with another key's signature", async () => {
    await store.putObject(key, CONTENT, 'application/pdf');
    const url = await store.signDownloadUrl('other-key');

    expect((await fetch(url.replace('other-key', key))).status).toBe(403);
  });

  it('refuses a download URL that was signed 16 minutes ago', async () => {
    await store.putObject(key, CONTENT, 'application/pdf');
    jest.useFakeTimers({ now: Date.now() - 16 * MINUTE_MS });
    const signing = store.signDownloadUrl(key);
    jest.useRealTimers();

    expect((await fetch(await signing)).status).toBe(403);
  });

  it('rejects with an error that holds no signature when the secret is wrong', async () => {
    const misconfiguredStore = new S3ObjectStore({ ...CONFIG, endpoint, secretAccessKey: 'wrong' });

    await expect(misconfiguredStore.readObject(key)).rejects.toThrow(
      new Error(`Object store GET of key=${key} returned status=403, code=SignatureDoesNotMatch`),
    );
  });
});
