import { DomainError } from '@footing/domain/errors';
import { buildTodo, buildTransaction } from '../../../dev/fixtures/builders';
import { advanceTime, SyncHarness } from '../../../tests/support/SyncHarness';
import { selectLoadStatus } from '../../store/selectors/recordSelectors';

let harness;

function buildTransactions(count, overrides = {}) {
  return Array.from({ length: count }, () =>
    buildTransaction({ companyId: harness.companyId, ...overrides }),
  );
}

function listCalls(method, collection) {
  return harness.backend.replica[method].mock.calls.filter(([scope]) => scope.collection === collection);
}

function listReplicaKeys() {
  return [...harness.storage.entries.keys()].filter(key => key.includes('/replica/'));
}

beforeEach(() => {
  jest.useFakeTimers();
  harness = new SyncHarness();
});

afterEach(() => harness.sessions.stopSync());

describe('restoring', () => {
  it('restores 10,000 rows offline from a storage that rejects values over 2 MB', async () => {
    harness.backend.records.transactions = buildTransactions(10_000);
    await harness.signIn();

    await harness.setConnected(false);
    await harness.restartApp();

    expect(harness.listRecords('transactions')).toHaveLength(10_000);
  });

  it('has the open flags and no history at the first paint', async () => {
    const [flaggedTransaction] = buildTransactions(1, { flagState: 'flagged' });
    harness.backend.records.transactions = [...buildTransactions(5), flaggedTransaction];
    await harness.signIn();

    await harness.restartUntilFirstPaint();

    expect(harness.listRecords('transactions')).toEqual([flaggedTransaction]);
  });

  it('does not repeat a completed backfill', async () => {
    await harness.signIn();

    await harness.restartApp();

    expect(listCalls('fetchBackfillPage', 'todos')).toHaveLength(1);
  });

  it('fetches a corrupt collection again', async () => {
    harness.backend.records.transactions = buildTransactions(3);
    await harness.signIn();
    harness.storage.entries.set(
      listReplicaKeys().find(key => key.endsWith('transactions/history-0')),
      '{"schemaVer',
    );

    await harness.restartApp();

    expect(harness.listRecords('transactions')).toHaveLength(3);
  });

  it.each(['manifest', 'priority-0', 'history-0'])(
    'fetches a collection again when the read of its %s rejects',
    async valueName => {
      const openFlags = buildTransactions(1, { flagState: 'flagged' });
      harness.backend.records.transactions = [...openFlags, ...buildTransactions(2)];
      await harness.signIn();
      const getMany = harness.storage.getMany.bind(harness.storage);
      harness.storage.getMany = keys =>
        keys.some(key => key.endsWith(`transactions/${valueName}`))
          ? Promise.reject(new Error('SQLITE_IOERR'))
          : getMany(keys);

      await harness.restartApp();

      expect(harness.listRecords('transactions')).toHaveLength(3);
    },
  );
});

describe('saving', () => {
  it('keeps each value under 500 KB, also for three-byte characters', async () => {
    harness.backend.records.transactions = buildTransactions(2000, { description: '語'.repeat(500) });

    await harness.signIn();

    const sizesInBytes = [...harness.storage.entries.values()].map(value => Buffer.byteLength(value));
    expect(Math.max(...sizesInBytes)).toBeLessThan(500_000);
  });

  it('rewrites only the chunk of a changed record', async () => {
    const transactions = buildTransactions(2000);
    harness.backend.records.transactions = transactions;
    await harness.signIn();
    const setMany = jest.spyOn(harness.storage, 'setMany');

    harness.backend.emitChanges('transactions', [
      { ...transactions[0], payee: 'X', updatedAt: transactions[0].updatedAt + 1 },
    ]);
    await advanceTime();

    const writtenNames = setMany.mock.calls
      .flatMap(([entries]) => Object.keys(entries))
      .map(key => key.split('/').at(-1));
    expect(writtenNames).toEqual(['manifest', 'history-0']);
  });

  it.each([
    ['a higher revision that has an earlier updatedAt', { updatedAt: 981, revision: 2 }],
    ["the listener's copy of the stored version", { updatedAt: 1000, revision: 1 }],
  ])('saves %s', async (_description, version) => {
    const [transaction] = buildTransactions(1, { updatedAt: 1000, revision: 1 });
    const newVersion = { ...transaction, payee: 'X', ...version };
    harness.backend.records.transactions = [transaction];
    await harness.signIn();

    harness.backend.emitChanges('transactions', [newVersion]);
    await harness.setConnected(false);
    await harness.restartApp();

    expect(harness.listRecords('transactions')).toEqual([newVersion]);
  });

  it('does not advance the saved cursor while the storage is full', async () => {
    await harness.signIn();
    const [[, firstCursor]] = listCalls('subscribeToChanges', 'todos');
    harness.storage.isFull = true;
    await advanceTime(3_600_000);
    await harness.restartApp();

    await harness.restartApp();

    expect(listCalls('subscribeToChanges', 'todos').at(-1)[1]).toBe(firstCursor);
  });

  it('deletes the replica of a company whose membership ended', async () => {
    harness.backend.records.todos = [buildTodo({ companyId: harness.companyId })];
    await harness.signIn();

    harness.backend.emitSummaries([]);
    await advanceTime();

    expect(listReplicaKeys()).toEqual([]);
  });
});

describe('synchronizing', () => {
  it("takes the cursor from the server's clock, less a minute", async () => {
    harness.clock.offsetMs = 3_600_000;

    await harness.signIn();

    expect(listCalls('subscribeToChanges', 'todos')[0][1]).toBe(Date.now() - 60_000);
  });

  it('applies a change that is reported only from the cache', async () => {
    await harness.signIn();
    const todo = buildTodo({ companyId: harness.companyId });
    const [, , observer] = listCalls('subscribeToChanges', 'todos').at(-1);

    observer.onNext({ records: [todo], isFromServer: false });

    expect(harness.listRecords('todos')).toEqual([todo]);
  });

  it('shows the open flags before the first backfill page arrives', async () => {
    const openFlags = buildTransactions(1, { flagState: 'flagged' });
    harness.backend.replica.fetchOpenFlags.mockResolvedValue(openFlags);
    harness.backend.replica.fetchBackfillPage.mockReturnValue(new Promise(() => {}));

    await harness.signIn();

    expect(harness.listRecords('transactions')).toEqual(openFlags);
  });

  it('resumes an interrupted backfill at its saved position', async () => {
    const position = { seconds: 1, nanoseconds: 2, id: 'last-of-page' };
    harness.backend.replica.fetchBackfillPage.mockImplementation((_scope, _cursor, startPosition) =>
      startPosition ? new Promise(() => {}) : Promise.resolve({ records: [], nextPosition: position }),
    );
    await harness.signIn();
    harness.backend.replica.fetchBackfillPage.mockClear();

    await harness.restartApp();

    expect(listCalls('fetchBackfillPage', 'todos').map(call => call[2])).toEqual([position]);
  });

  it('reopens a failed listener within a second, however often it has recovered before', async () => {
    await harness.signIn();

    for (let failureCount = 0; failureCount < 5; failureCount += 1) {
      const [, , observer] = listCalls('subscribeToChanges', 'todos').at(-1);
      observer.onError(new DomainError('server-unavailable', 'Listen stream failed'));
      await advanceTime(1000);
    }

    expect(listCalls('subscribeToChanges', 'todos')).toHaveLength(6);
  });

  it("backfills up to the listener's cursor when a retry from before a reconnect runs", async () => {
    const { replica } = harness.backend;
    const error = new DomainError('server-unavailable', 'Request failed');
    replica.subscribeToChanges.mockImplementationOnce((_scope, _cursor, observer) => observer.onError(error));
    replica.fetchBackfillPage.mockRejectedValue(error);
    await harness.signIn();
    jest.setSystemTime(Date.now() + 3_600_000);
    await harness.session.refreshData();

    await advanceTime(1000);

    const [, listenerCursor] = listCalls('subscribeToChanges', 'memberships').at(-1);
    const [, backfillCursor] = listCalls('fetchBackfillPage', 'memberships').at(-1);
    expect(backfillCursor).toBeGreaterThanOrEqual(listenerCursor);
  });

  describe('when the backfill fails', () => {
    beforeEach(async () => {
      harness.backend.replica.fetchBackfillPage.mockRejectedValue(new DomainError('offline', 'Page timeout'));
      await harness.signIn();
    });

    it('reports an error, not an empty list', () => {
      expect(selectLoadStatus(harness.state, 'todos')).toBe('error');
    });

    it('reports offline after an offline restart', async () => {
      await harness.setConnected(false);
      await harness.restartApp();

      expect(selectLoadStatus(harness.state, 'todos')).toBe('offline');
    });

    it('completes by itself once the server answers', async () => {
      harness.backend.replica.fetchBackfillPage.mockResolvedValue({ records: [], nextPosition: null });

      await advanceTime(1000);

      expect(selectLoadStatus(harness.state, 'todos')).toBe('complete');
    });
  });
});

describe('a listen stream that stalls while callables succeed', () => {
  function delayFirstSnapshots(getDelayMs) {
    harness.backend.replica.subscribeToChanges.mockImplementation((_scope, _cursor, observer) => {
      const timer = setTimeout(() => observer.onNext({ records: [], isFromServer: true }), getDelayMs());
      return () => clearTimeout(timer);
    });
  }

  it('is reopened, so that the company loads', async () => {
    delayFirstSnapshots(() => (harness.backend.countStreamRestarts() === 0 ? 3_600_000 : 0));
    await harness.signIn();

    await advanceTime(31_000);

    expect(selectLoadStatus(harness.state, 'todos')).toBe('complete');
  });

  it('still delivers a snapshot that takes longer than the first timeout', async () => {
    delayFirstSnapshots(() => 100_000);
    await harness.signIn();

    await advanceTime(300_000);

    expect(selectLoadStatus(harness.state, 'todos')).toBe('complete');
  });

  it('is not reported for an idle listener that is up to date', async () => {
    await harness.signIn();

    await advanceTime(3_600_000);

    expect(harness.backend.countStreamRestarts()).toBe(0);
  });
});
