import { DomainError } from '@footing/domain/errors';
import { advanceTime, SyncHarness } from '../../../tests/support/SyncHarness';
import { selectAccountLoadStatus } from '../../store/selectors/accountSelectors';

describe.each(['subscribeToUser', 'subscribeToSummaries'])('when %s fails on the first load', methodName => {
  let harness;
  let subscribeSpy;

  beforeEach(async () => {
    jest.useFakeTimers();
    harness = new SyncHarness();
    subscribeSpy = jest.spyOn(harness.backend.account, methodName).mockImplementation((_userId, observer) => {
      harness.backend.respondIfReachable(() =>
        observer.onError(new DomainError('server-unavailable', 'The listener failed')),
      );
      return () => {};
    });
    await harness.signIn();
  });

  afterEach(() => harness.sessions.stopSync());

  it('reports an error', () => {
    expect(selectAccountLoadStatus(harness.state)).toBe('error');
  });

  it('loads the account on Retry, without waiting for the backoff', async () => {
    subscribeSpy.mockRestore();

    await harness.session.refreshData();
    await advanceTime();

    expect(selectAccountLoadStatus(harness.state)).toBe('complete');
  });

  it('does not save the error on the phone', () => {
    expect([...harness.storage.entries.keys()]).not.toContainEqual(expect.stringContaining('hasLoadError'));
  });
});
