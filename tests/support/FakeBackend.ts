import { DomainError } from '@footing/domain/errors';

/** A scripted server for unit tests of the sync code. Every method is a Jest mock that a test can override. */
export class FakeBackend {
  isReachable = true;
  /** What a backfill returns, by collection. */
  records = {};
  summaries = [];
  users = [];
  signedInUserId = null;
  authListeners = new Set();
  summaryObservers = new Set();
  changeSubscriptions = new Set();

  auth = {
    subscribeToUserId: listener => {
      listener(this.signedInUserId);
      return addSubscriber(this.authListeners, listener);
    },
    // The custom token is the user id.
    signIn: async userId => {
      this.setSignedInUser(userId);
      return userId;
    },
    signOut: async () => this.setSignedInUser(null),
  };

  account = {
    subscribeToUser: (userId, observer) => {
      this.respondIfReachable(() => observer.onNext(this.users.find(user => user.id === userId) ?? null));
      return () => {};
    },
    subscribeToSummaries: (userId, observer) => {
      this.respondIfReachable(() =>
        observer.onNext(this.summaries.filter(summary => summary.userId === userId)),
      );
      return addSubscriber(this.summaryObservers, observer);
    },
    subscribeToTemplates: () => () => {},
  };

  replica = {
    subscribeToChanges: jest.fn((scope, _cursor, observer) => {
      this.respondIfReachable(() => observer.onNext({ records: [], isFromServer: true }));
      return addSubscriber(this.changeSubscriptions, { scope, observer });
    }),
    fetchBackfillPage: jest.fn(async ({ collection, companyId }) => ({
      records: (this.records[collection] ?? []).filter(record => record.companyId === companyId),
      nextPosition: null,
    })),
    fetchOpenFlags: jest.fn(async () => []),
  };

  ownerWrites = { createRecord: jest.fn(async () => {}), updateRecord: jest.fn() };

  callFunction = jest.fn(async (name, request) => {
    if (!this.isReachable) {
      throw new DomainError('offline', 'isReachable=false');
    }
    return name === 'getAccountStatus'
      ? { isDeleted: !this.users.some(user => user.id === request.userId) }
      : { now: Date.now() };
  });

  callMutation = jest.fn(async () => ({ changes: [], warning: null }));

  setNetworkEnabled = jest.fn();
  terminateFirestore = jest.fn();
  resetFirestore = jest.fn();

  countStreamRestarts() {
    return this.setNetworkEnabled.mock.calls.filter(([isEnabled]) => !isEnabled).length;
  }

  setSignedInUser(userId) {
    this.signedInUserId = userId;
    this.authListeners.forEach(listener => listener(userId));
  }

  emitSummaries(summaries) {
    this.summaries = summaries;
    this.summaryObservers.forEach(observer => observer.onNext(summaries));
  }

  emitChanges(collection, records) {
    [...this.changeSubscriptions]
      .filter(({ scope }) => scope.collection === collection)
      .forEach(({ observer }) => observer.onNext({ records, isFromServer: true }));
  }

  respondIfReachable(sendResponse) {
    if (this.isReachable) {
      void Promise.resolve().then(sendResponse);
    }
  }
}

function addSubscriber(subscribers, subscriber) {
  subscribers.add(subscriber);
  return () => subscribers.delete(subscriber);
}
