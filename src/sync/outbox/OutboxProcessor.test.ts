import { DomainError } from '@footing/domain/errors';
import { buildComment, buildTodo } from '../../../dev/fixtures/builders';
import { advanceTime, buildCommentMutation, SyncHarness } from '../../../tests/support/SyncHarness';
import { REQUEST_TIMEOUT_MS, TimeoutError } from '../../services/withTimeout';
import { selectBlockingItem } from '../../store/selectors/outboxSelectors';

const MAX_RETRY_DELAY_MS = 30_000;

let harness;
let createRecord;
let todo;

function rejectWith(code) {
  return () => Promise.reject(new DomainError(code, `code=${code}`));
}

function hangForever() {
  return new Promise(() => {});
}

function listSentBodies() {
  return createRecord.mock.calls.map(([write]) => write.fields.body);
}

function buildSubmission() {
  return {
    type: 'transitionTodo',
    payload: { todoId: todo.id, toStatus: 'submitted', statusVersion: 0, nextStep: null },
  };
}

beforeEach(async () => {
  jest.useFakeTimers();
  harness = new SyncHarness();
  todo = buildTodo({ companyId: harness.companyId });
  harness.backend.records.todos = [todo];
  createRecord = harness.backend.ownerWrites.createRecord;
  await harness.signIn();
});

afterEach(() => harness.sessions.stopSync());

describe('accepting an item', () => {
  it('shows the record while offline', async () => {
    await harness.setConnected(false);

    await harness.enqueueMutations(buildCommentMutation(todo.id, 'Queued'));

    expect(harness.listRecords('comments')).toMatchObject([{ body: 'Queued' }]);
  });

  it('refuses the item when the storage is full', async () => {
    harness.storage.isFull = true;

    await expect(harness.enqueueMutations(buildCommentMutation(todo.id))).rejects.toMatchObject({
      code: 'storage-full',
    });
    expect(harness.listRecords('comments')).toEqual([]);
  });

  it('sends the items of an earlier process in order, although the clock was set back', async () => {
    await harness.setConnected(false);
    await harness.enqueueMutations(buildCommentMutation(todo.id, 'First'));
    harness.clock.offsetMs = -3_600_000;
    await harness.enqueueMutations(buildCommentMutation(todo.id, 'Second'));

    await harness.restartApp();
    await harness.setConnected(true);

    expect(listSentBodies()).toEqual(['First', 'Second']);
  });

  it('leaves an unreadable stored item in storage', async () => {
    const key = `users/${harness.user.id}/outbox/corrupt`;
    harness.storage.entries.set(key, '{"schemaVersion":1,"da');

    await harness.restartApp();

    expect(harness.storage.entries.has(key)).toBe(true);
  });
});

describe('confirming an item', () => {
  it('keeps the row between the confirmation and the snapshot', async () => {
    await harness.enqueueMutations(buildCommentMutation(todo.id));

    expect(harness.outboxItems).toEqual([]);
    expect(harness.listRecords('comments')).toHaveLength(1);
  });

  it('shows one row when the snapshot arrives before the confirmation', async () => {
    createRecord.mockImplementation(hangForever);
    const mutation = buildCommentMutation(todo.id);
    await harness.enqueueMutations(mutation);
    const storedComment = buildComment({ id: mutation.payload.commentId, companyId: harness.companyId });

    harness.backend.emitChanges('comments', [storedComment]);

    expect(harness.listRecords('comments')).toEqual([storedComment]);
  });

  it("raises the server's warning", async () => {
    const warning = { code: 'assignee-not-a-client', params: {} };
    harness.backend.callMutation.mockResolvedValue({ changes: [], warning });

    await harness.enqueueMutations(buildSubmission());

    expect(harness.state.warnings).toEqual([warning]);
  });
});

describe('an item that hangs', () => {
  beforeEach(async () => {
    createRecord.mockImplementationOnce(hangForever);
    await harness.enqueueMutations(buildCommentMutation(todo.id, 'Hanging'));
  });

  it('does not delay an independent item', async () => {
    await harness.enqueueMutations(buildCommentMutation('other-todo', 'Independent'));

    expect(listSentBodies()).toEqual(['Hanging', 'Independent']);
  });

  it('delays the next item of its thread', async () => {
    await harness.enqueueMutations(buildCommentMutation(todo.id, 'Next'));

    expect(listSentBodies()).toEqual(['Hanging']);
  });

  it('is not written a second time after its timeout and a reconnect', async () => {
    await advanceTime(120_000);
    await harness.session.refreshData();

    expect(createRecord).toHaveBeenCalledTimes(1);
  });

  it('restarts the streams after its timeout', async () => {
    await advanceTime(REQUEST_TIMEOUT_MS);

    expect(harness.backend.countStreamRestarts()).toBe(1);
  });

  it('restarts the streams only 4 times in 20 timeouts', async () => {
    await advanceTime(20 * REQUEST_TIMEOUT_MS);

    expect(harness.backend.countStreamRestarts()).toBe(4);
  });

  it('cannot be discarded', async () => {
    expect(await harness.session.discardItem(harness.outboxItems[0].id)).toBe(false);
  });
});

describe('a transient error', () => {
  it('leaves the item queued after 50 failures', async () => {
    createRecord.mockImplementation(rejectWith('server-unavailable'));

    await harness.enqueueMutations(buildCommentMutation(todo.id));
    await advanceTime(50 * MAX_RETRY_DELAY_MS);

    expect(createRecord.mock.calls.length).toBeGreaterThanOrEqual(50);
    expect(harness.outboxItems).toMatchObject([{ status: 'pending' }]);
  });

  it.each([
    ['restarts the streams if it is a timeout', new TimeoutError(REQUEST_TIMEOUT_MS), 1],
    ['keeps the streams if it is a server fault', new DomainError('server-unavailable', 'status=503'), 0],
  ])('%s', async (_title, error, expectedCount) => {
    createRecord.mockRejectedValueOnce(error);

    await harness.enqueueMutations(buildCommentMutation(todo.id));

    expect(harness.backend.countStreamRestarts()).toBe(expectedCount);
  });

  it('is retried at once on return to the foreground', async () => {
    createRecord.mockImplementationOnce(rejectWith('server-unavailable'));
    await harness.enqueueMutations(buildCommentMutation(todo.id));

    harness.lifecycle.setState('background');
    harness.lifecycle.setState('active');
    await advanceTime();

    expect(harness.outboxItems).toEqual([]);
  });

  it('is retried with the same mutationId', async () => {
    harness.backend.callMutation.mockImplementationOnce(rejectWith('offline'));

    await harness.enqueueMutations(buildSubmission());
    await advanceTime(MAX_RETRY_DELAY_MS);

    const [firstCall, secondCall] = harness.backend.callMutation.mock.calls;
    expect(secondCall).toEqual(firstCall);
  });

  it('sets the offline status behind a captive portal', async () => {
    harness.backend.isReachable = false;
    createRecord.mockImplementation(rejectWith('offline'));

    await harness.enqueueMutations(buildCommentMutation(todo.id));

    expect(harness.state.connection.status).toBe('offline');
  });
});

describe('a refusal by a business rule', () => {
  beforeEach(() => createRecord.mockImplementationOnce(rejectWith('company-inactive')));

  it('fails the item with its reason and keeps its row', async () => {
    await harness.enqueueMutations(buildCommentMutation(todo.id, 'Refused'));

    expect(harness.outboxItems).toMatchObject([{ status: 'failed', error: { code: 'company-inactive' } }]);
    expect(harness.listRecords('comments')).toMatchObject([{ body: 'Refused' }]);
  });

  it('does not delay the rest of the thread', async () => {
    await harness.enqueueMutations(
      buildCommentMutation(todo.id, 'Refused'),
      buildCommentMutation(todo.id, 'Next'),
    );

    expect(listSentBodies()).toEqual(['Refused', 'Next']);
  });

  it('blocks an item that requires the failed one', async () => {
    const creation = {
      type: 'createTodo',
      payload: { todoId: 'new-todo', fields: { title: 'Lease', assigneeUserId: null } },
    };

    await harness.enqueueMutations(creation, buildCommentMutation('new-todo'));

    const [failedItem, blockedItem] = harness.outboxItems;
    expect(selectBlockingItem(harness.state, blockedItem.id)).toEqual(failedItem);
  });

  it('sends the item again on Retry', async () => {
    await harness.enqueueMutations(buildCommentMutation(todo.id));

    await harness.session.retryItem(harness.outboxItems[0].id);
    await advanceTime();

    expect(harness.outboxItems).toEqual([]);
  });

  it('removes the item from storage on Discard', async () => {
    await harness.enqueueMutations(buildCommentMutation(todo.id));

    await harness.session.discardItem(harness.outboxItems[0].id);
    await harness.restartApp();

    expect(harness.outboxItems).toEqual([]);
  });
});

describe('a stale transition', () => {
  beforeEach(async () => {
    harness.backend.callMutation.mockImplementationOnce(rejectWith('todo-status-stale'));
    await harness.enqueueMutations(buildSubmission());
  });

  it('is no longer applied to the to-do', () => {
    expect(harness.listRecords('todos')).toMatchObject([{ status: 'requested' }]);
  });

  it('does not block a transition that the user makes after seeing it fail', async () => {
    await harness.enqueueMutations(buildSubmission());

    expect(harness.outboxItems).toMatchObject([{ status: 'failed' }]);
  });

  it('is retried with the statusVersion that the user now sees', async () => {
    harness.backend.emitChanges('todos', [
      { ...todo, status: 'in_progress', statusVersion: 1, updatedAt: todo.updatedAt + 1 },
    ]);

    await harness.session.retryItem(harness.outboxItems[0].id);

    expect(harness.backend.callMutation).toHaveBeenLastCalledWith(
      'transitionTodo',
      expect.objectContaining({ statusVersion: 1 }),
    );
  });
});

describe('a transition that was queued on top of a stale one', () => {
  it.each([
    ['transitionTodo', statusVersion => ({ todoId: 'todo-1', statusVersion })],
    ['transitionFlags', flagVersion => ({ targets: [{ transactionId: 'transaction-1', flagVersion }] })],
  ])('is not sent to %s', async (type, buildPayload) => {
    harness.backend.callMutation.mockImplementationOnce(rejectWith('todo-status-stale'));

    await harness.enqueueMutations({ type, payload: buildPayload(0) }, { type, payload: buildPayload(1) });

    expect(harness.backend.callMutation).toHaveBeenCalledTimes(1);
  });

  it('does not raise the statusVersion that the stale one is retried with', async () => {
    const { callMutation } = harness.backend;
    const staleTransition = buildSubmission();
    const laterTransition = { ...staleTransition, payload: { ...staleTransition.payload, statusVersion: 1 } };
    callMutation.mockImplementationOnce(rejectWith('todo-status-stale'));
    await harness.enqueueMutations(staleTransition, laterTransition);
    harness.backend.emitChanges('todos', [
      { ...todo, status: 'in_progress', statusVersion: 1, updatedAt: todo.updatedAt + 1 },
    ]);

    await harness.session.retryItem(harness.outboxItems[0].id);

    expect(callMutation.mock.calls[1][1]).toMatchObject({ statusVersion: 1 });
  });
});

describe('a denial without a known cause', () => {
  beforeEach(async () => {
    createRecord.mockImplementation(rejectWith('permission-denied'));
    await harness.enqueueMutations(buildCommentMutation(todo.id), buildCommentMutation(todo.id));
  });

  it('returns to Sign-in', () => {
    expect(harness.state.session).toMatchObject({ status: 'signedOut', endReason: 'expired' });
  });

  it('sends the items after a fresh sign-in', async () => {
    createRecord.mockImplementation(async () => {});

    await harness.signIn();

    expect(harness.outboxItems).toEqual([]);
    expect(harness.listRecords('comments')).toHaveLength(2);
  });

  it('fails the items when they are denied again after a fresh sign-in', async () => {
    await harness.signIn();

    expect(harness.outboxItems).toMatchObject([{ status: 'failed' }, { status: 'failed' }]);
  });
});

describe('a denial without a known cause while the storage is full', () => {
  it('fails the item when it is denied again after a fresh sign-in', async () => {
    createRecord.mockImplementation(rejectWith('permission-denied'));
    await harness.setConnected(false);
    await harness.enqueueMutations(buildCommentMutation(todo.id));
    harness.storage.isFull = true;
    await harness.setConnected(true);
    await harness.restartApp();

    await harness.signIn();

    expect(harness.outboxItems).toMatchObject([{ status: 'failed' }]);
  });
});
