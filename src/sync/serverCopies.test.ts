import { buildDocument } from '../../dev/fixtures/builders';
import { advanceTime, SyncHarness } from '../../tests/support/SyncHarness';
import { getExportsDirectory } from './storage/ledgerPaths';
import { getLocalFilePath, getLocalThumbnailPath } from './uploads/localPaths';

let harness;
let document;
let filePaths;

async function expireSession() {
  harness.backend.setSignedInUser(null);
  await advanceTime();
}

async function deleteAccountOnAnotherPhone() {
  harness.backend.users = [];
  await harness.restartApp();
}

async function endMembership() {
  harness.backend.emitSummaries([]);
  await advanceTime();
}

beforeEach(async () => {
  jest.useFakeTimers();
  harness = new SyncHarness();
  harness.localFiles = {
    ...harness.localFiles,
    listDirectory: async directory =>
      filePaths.filter(path => path.startsWith(directory)).map(path => path.slice(directory.length + 1)),
    removePath: async removedPath => {
      filePaths = filePaths.filter(path => !path.startsWith(removedPath));
    },
  };
  filePaths = [];
  document = buildDocument({ companyId: harness.companyId });
  harness.backend.records.documents = [document];
  await harness.signIn();
});

afterEach(() => harness.sessions.stopSync());

describe.each([
  ['the session expires', expireSession],
  ['the account is deleted on another phone', deleteAccountOnAnotherPhone],
  ['the membership ends', endMembership],
])('when %s', (_description, endAccess) => {
  it('stores nothing that names the company', async () => {
    await endAccess();

    expect(JSON.stringify([...harness.storage.entries])).not.toContain(harness.companyId);
  });

  it('deletes downloaded files, thumbnails and exports', async () => {
    filePaths = [
      getLocalFilePath(harness.user.id, document),
      getLocalThumbnailPath(harness.user.id, document),
      `${getExportsDirectory(harness.user.id)}/${harness.companyId}/March.csv`,
    ];

    await endAccess();

    expect(filePaths).toEqual([]);
  });
});

it.each([
  ['the session expires', expireSession],
  ['the membership ends', endMembership],
])('keeps the file of unsent work when %s', async (_description, endAccess) => {
  const unsentPath = getLocalFilePath(harness.user.id, document);
  filePaths = [unsentPath];
  harness.session.drafts.setDraft('upload', { files: [{ id: document.id }] });
  await advanceTime();

  await endAccess();

  expect(filePaths).toEqual([unsentPath]);
});

it('deletes a download that finishes while sign-out cancels it', async () => {
  const cancelDownloads = jest.spyOn(harness.localFiles, 'cancelDownloads').mockImplementation(async () => {
    filePaths.push(getLocalFilePath(harness.user.id, document));
  });

  await harness.sessions.signOut();

  expect(cancelDownloads).toHaveBeenCalled();
  expect(filePaths).toEqual([]);
});

it('keeps a file that is being picked while a membership ends', async () => {
  const pickedPath = getLocalFilePath(harness.user.id, buildDocument());
  filePaths = [pickedPath];

  await endMembership();

  expect(filePaths).toEqual([pickedPath]);
});
