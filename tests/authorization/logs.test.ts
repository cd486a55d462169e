import { createHash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { inspect } from 'node:util';
import * as logger from 'firebase-functions/logger';
import { getLogPath } from '../support/environment';
import { runCallable } from '../support/runCallable';
import { callAs, getIdToken, readSignInCode, seedCompany, waitUntil } from '../support/server';

jest.mock('firebase-functions/logger');

/** It has a JPEG signature and no image, so its upload completes and then logs a thumbnail failure. */
const BROKEN_JPEG = Buffer.from([0xff, 0xd8, 0xff, 0xe0, 0, 0, 0, 0]);

async function seedPendingDocument() {
  const sha256 = createHash('sha256').update(BROKEN_JPEG).digest('hex');
  const file = { fileName: 'scan.jpg', mimeType: 'image/jpeg', sizeBytes: BROKEN_JPEG.length, sha256 };
  const { client, documents } = await seedCompany({
    records: { documents: [{ ...file, status: 'pending' }] },
  });
  return { client, document: documents[0] };
}

function expectRefusal(call, code) {
  return expect(call).rejects.toMatchObject({ code });
}

async function uploadContent(user, fileKey, content) {
  const { targets } = await callAs(user, 'getUploadTargets', { fileKey });
  await fetch(targets[0].url, { method: 'PUT', body: content });
  await callAs(user, 'completeUpload', { fileKey });
}

describe("the functions' log after a failed and a successful sign-in, upload and download", () => {
  let log;
  let signInCodes;
  let tokens;

  beforeAll(async () => {
    const { client, document } = await seedPendingDocument();
    const { email } = client;
    const { fileKey } = document;

    await callAs(null, 'requestCode', { email });
    const code = await readSignInCode(email);
    const wrongCode = code === '731594' ? '731595' : '731594';
    await expectRefusal(callAs(null, 'verifyCode', { email, code: wrongCode }), 'sign-in-code-wrong');
    const { customToken } = await callAs(null, 'verifyCode', { email, code });
    signInCodes = [code, wrongCode];
    tokens = [customToken, await getIdToken(client)];

    await expectRefusal(callAs(client, 'getDownloadUrl', { fileKey }), 'file-not-uploaded');
    await expectRefusal(uploadContent(client, fileKey, Buffer.alloc(BROKEN_JPEG.length)), 'file-corrupted');
    await uploadContent(client, fileKey, BROKEN_JPEG);
    await callAs(client, 'getDownloadUrl', { fileKey });

    // The entry of a later upload shows that the file receives the functions' output, and holds all of the above.
    const marker = await seedPendingDocument();
    await uploadContent(marker.client, marker.document.fileKey, BROKEN_JPEG);
    await waitUntil(async () => (log = await readFile(getLogPath(), 'utf8')).includes(marker.document.id));
  });

  it('holds no sign-in code', () => {
    // Six digits inside a duration, an id or a hash are a coincidence.
    expect(signInCodes.filter(code => new RegExp(`(?<![\\w.])${code}(?!\\w)`).test(log))).toEqual([]);
  });

  it('holds no token', () => {
    expect(tokens.filter(token => log.includes(token))).toEqual([]);
  });

  it('holds no signed URL', () => {
    expect(log.match(/.*X-Amz-(Signature|Credential).*/gi)).toBeNull();
  });
});

it('logs no signed URL when the object store refuses a request', async () => {
  const { client, document } = await seedPendingDocument();
  const environment = jest.replaceProperty(process, 'env', {
    ...process.env,
    OBJECT_STORE_SECRET_ACCESS_KEY: 'wrong-secret',
  });

  const call = runCallable('getUploadTargets', client.id, { fileKey: document.fileKey });

  await expect(call.finally(() => environment.restore())).rejects.toMatchObject({ code: 'internal' });
  expect(logger.error).toHaveBeenCalled();
  expect(inspect(logger.error.mock.calls, { depth: null })).not.toMatch(/X-Amz-|wrong-secret/i);
});
