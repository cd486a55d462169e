import { DomainError } from '@footing/domain/errors';
import { buildCompanySummary, buildTodo, buildUser } from '../../dev/fixtures/builders';
import { advanceTime, buildCommentMutation, SyncHarness } from '../../tests/support/SyncHarness';

let harness;
let otherUser;

function listUserKeys() {
  return [...harness.storage.entries.keys()].filter(key => key.includes(harness.user.id));
}

async function expireSession() {
  harness.backend.setSignedInUser(null);
  await advanceTime();
}

beforeEach(async () => {
  jest.useFakeTimers();
  harness = new SyncHarness();
  otherUser = buildUser();
  harness.backend.users.push(otherUser);
  harness.backend.summaries.push(buildCompanySummary({ userId: otherUser.id, companyId: harness.companyId }));
  await harness.signIn();
});

afterEach(() => harness.sessions.stopSync());

it('restores the session offline', async () => {
  await harness.setConnected(false);

  await harness.restartApp();

  expect(harness.state.session).toMatchObject({ status: 'signedIn', userId: harness.user.id });
});

it('deletes the temporary copies of picked and shared files on sign-out', async () => {
  await harness.sessions.signOut();

  expect(harness.localFiles.removeTemporaryFiles).toHaveBeenCalled();
});

it('removes the credential before sign-out shows Sign-in', async () => {
  let statusAtRemoval;
  harness.backend.auth.signOut = async () => {
    statusAtRemoval ??= harness.state.session.status;
  };

  await harness.sessions.signOut();

  expect(statusAtRemoval).toBe('signedIn');
});

it('restores a draft after a restart', async () => {
  harness.session.drafts.setDraft('comment/1', 'Half a sente');

  await harness.restartApp();

  expect(harness.session.drafts.getDraft('comment/1')).toBe('Half a sente');
});

it('keeps a draft through session expiry although the storage refused it at first', async () => {
  harness.storage.isFull = true;
  harness.session.drafts.setDraft('comment/1', 'Half a sente');
  await advanceTime();
  harness.storage.isFull = false;

  await expireSession();
  await harness.signIn();

  expect(harness.session.drafts.getDraft('comment/1')).toBe('Half a sente');
});

it("discards a user's response that arrives after another user has signed in", async () => {
  let resolveCall;
  harness.backend.callMutation.mockReturnValue(new Promise(resolve => (resolveCall = resolve)));
  await harness.enqueueMutations({ type: 'updateTodo', payload: { todoId: 'todo', fields: {} } });
  await harness.sessions.signOut();
  await harness.signIn(otherUser);

  resolveCall({
    changes: [{ collection: 'todos', record: buildTodo({ companyId: harness.companyId }) }],
    warning: null,
  });
  await advanceTime();

  expect(harness.listRecords('todos')).toEqual([]);
  expect(listUserKeys()).toEqual([]);
});

describe('with unsent work', () => {
  beforeEach(async () => {
    await harness.setConnected(false);
    await harness.enqueueMutations(buildCommentMutation('todo'));
    harness.session.drafts.setDraft('comment/todo', 'More to say');
  });

  it("deletes all of the user's data on sign-out", async () => {
    await harness.sessions.signOut();

    expect(listUserKeys()).toEqual([]);
    expect(harness.localFiles.removePath).toHaveBeenCalledWith(`users/${harness.user.id}`);
  });

  it('leaves nothing to restore for a process that ends as soon as sign-out shows Sign-in', async () => {
    let keysAtSignIn;
    harness.store.subscribe(() => {
      if (harness.state.session.status === 'signedOut') {
        keysAtSignIn ??= [...harness.storage.entries.keys()];
      }
    });

    await harness.sessions.signOut();

    expect(keysAtSignIn).toEqual([]);
  });

  it('deletes it on sign-out although the keychain fails', async () => {
    harness.backend.auth.signOut = () => Promise.reject(new Error('Keychain failed'));

    await expect(harness.sessions.signOut()).rejects.toThrow('Keychain failed');

    expect(listUserKeys()).toEqual([]);
  });

  it('signs out although its files cannot be removed', async () => {
    harness.localFiles.removePath.mockRejectedValue(new Error('Unlink failed'));

    await expect(harness.sessions.signOut()).rejects.toThrow('Unlink failed');

    expect(harness.state.session.status).toBe('signedOut');
  });

  it('sends it after session expiry and a fresh sign-in', async () => {
    await expireSession();
    await harness.setConnected(true);

    await harness.signIn();

    expect(harness.backend.ownerWrites.createRecord).toHaveBeenCalledTimes(1);
  });

  it('keeps it as failed when the membership has ended', async () => {
    harness.backend.ownerWrites.createRecord.mockRejectedValue(
      new DomainError('not-a-member', 'removedAt is set'),
    );
    harness.backend.emitSummaries([]);

    await harness.setConnected(true);

    expect(harness.outboxItems).toMatchObject([{ status: 'failed', error: { code: 'not-a-member' } }]);
  });

  it('deletes it when the session ends because the account was deleted', async () => {
    harness.backend.users = [];
    harness.backend.isReachable = true;

    await expireSession();

    expect(listUserKeys()).toEqual([]);
  });

  it('keeps it when the session ends and the account status is unavailable', async () => {
    harness.backend.users = [];

    await expireSession();

    expect(listUserKeys()).toContainEqual(expect.stringContaining('/outbox/'));
  });

  describe('when another user signs in after session expiry', () => {
    beforeEach(async () => {
      await expireSession();
      await harness.setConnected(true);
      await harness.signIn(otherUser);
    });

    it('neither shows nor sends it', () => {
      expect(harness.outboxItems).toEqual([]);
      expect(harness.backend.ownerWrites.createRecord).not.toHaveBeenCalled();
    });

    it("keeps it, and nothing else of the first user's", () => {
      expect(
        listUserKeys()
          .map(key => key.split('/')[2])
          .sort(),
      ).toEqual(['drafts', 'outbox']);
    });
  });
});
