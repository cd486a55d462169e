import { HOUR_MS } from '@footing/domain/dates';
import {
  buildCompanySummary,
  buildDocument,
  buildMessage,
  buildTodo,
  buildTransaction,
  DEFAULT_ACCOUNTANT_ID,
  DEFAULT_CLIENT_ID,
  DEFAULT_COMPANY_ID,
} from '../../../dev/fixtures/builders';
import { accountUpdated } from '../../store/accountSlice';
import { createAppStore } from '../../store/createAppStore';
import { collectionUpdated, companyActivated } from '../../store/replicaReducer';
import { sessionStarted } from '../../store/sessionSlice';
import { ActivityTracker } from './ActivityTracker';

const START_TIME = Date.UTC(2030, 0, 1);
const AFTER_START = { createdAt: START_TIME + 1, updatedAt: START_TIME + 1 };
const NEW_MESSAGE = { authorUserId: DEFAULT_ACCOUNTANT_ID, ...AFTER_START };

function startTracker({ role = 'client', phoneTime = START_TIME } = {}) {
  const store = createAppStore();
  const summaries = [DEFAULT_COMPANY_ID, 'other'].map(companyId => buildCompanySummary({ companyId, role }));
  store.dispatch(sessionStarted(DEFAULT_CLIENT_ID));
  store.dispatch(accountUpdated({ summaries }));
  store.dispatch(companyActivated({ companyId: DEFAULT_COMPANY_ID, updates: [] }));
  const tracker = new ActivityTracker(store.getState(), { getTime: () => phoneTime });

  function dispatchAction(action) {
    store.dispatch(action);
    return tracker.observeState(store.getState());
  }

  return {
    tracker,
    dispatchAction,
    receiveRecord: (collection, record) =>
      dispatchAction(collectionUpdated({ companyId: DEFAULT_COMPANY_ID, collection, records: [record] })),
    receiveSummary: (companyId, fields) =>
      dispatchAction(
        accountUpdated({
          summaries: summaries.map(summary =>
            summary.companyId === companyId ? { ...summary, updatedAt: START_TIME + 1, ...fields } : summary,
          ),
        }),
      ),
  };
}

describe('ActivityTracker', () => {
  it('reports a new message once', () => {
    const { tracker, receiveRecord } = startTracker();

    receiveRecord('messages', buildMessage(NEW_MESSAGE));

    expect(tracker.takeNotices()).toMatchObject([{ kind: 'message' }]);
    expect(tracker.takeNotices()).toEqual([]);
  });

  it('reports a new message on a phone whose clock is an hour ahead', () => {
    const { tracker, dispatchAction, receiveRecord } = startTracker({ phoneTime: START_TIME + HOUR_MS });
    dispatchAction(accountUpdated({ serverTimeOffsetMs: -HOUR_MS }));

    receiveRecord('messages', buildMessage(NEW_MESSAGE));

    expect(tracker.takeNotices()).toHaveLength(1);
  });

  it.each([
    [
      'a message from a first sync or backfill',
      'messages',
      buildMessage({ ...NEW_MESSAGE, createdAt: START_TIME - 1 }),
    ],
    ["the user's own message", 'messages', buildMessage(AFTER_START)],
    ["another client's to-do", 'todos', buildTodo({ ...AFTER_START, assigneeUserId: 'other-client' })],
  ])('leaves out %s', (_name, collection, record) => {
    const { tracker, receiveRecord } = startTracker();

    receiveRecord(collection, record);

    expect(tracker.takeNotices()).toEqual([]);
  });

  it('reports a message with an attachment as one activity', () => {
    const { tracker, receiveRecord } = startTracker();
    const document = buildDocument({
      ...AFTER_START,
      uploadedAt: START_TIME + 1,
      uploaderId: DEFAULT_ACCOUNTANT_ID,
    });

    receiveRecord('documents', document);
    receiveRecord('messages', buildMessage({ ...NEW_MESSAGE, attachmentIds: [document.id] }));

    expect(tracker.takeNotices()).toMatchObject([{ kind: 'message' }]);
  });

  it('has no work for a change of transactions', () => {
    expect(startTracker().receiveRecord('transactions', buildTransaction())).toBe(false);
  });

  it("reports the rise of another company's count", () => {
    const { tracker, receiveSummary } = startTracker();

    receiveSummary('other', { flaggedCount: 50 });

    expect(tracker.takeNotices()).toMatchObject([
      { kind: 'question', count: 50, target: { companyId: 'other', screen: 'transactions' } },
    ]);
  });

  it.each([
    ['a summary that changed before the start', 'other', { flaggedCount: 1, updatedAt: START_TIME - 1 }],
    ["the active company's summary", DEFAULT_COMPANY_ID, { flaggedCount: 1 }],
    ['a count that waits on the other role', 'other', { answeredCount: 1 }],
  ])('leaves out %s', (_name, companyId, fields) => {
    const { tracker, receiveSummary } = startTracker();

    receiveSummary(companyId, fields);

    expect(tracker.takeNotices()).toEqual([]);
  });

  it('reports a rise that closely follows the first summary of a company', () => {
    const { tracker, dispatchAction } = startTracker();
    const summary = buildCompanySummary({ companyId: 'new', flaggedCount: 4, updatedAt: START_TIME + 1 });

    dispatchAction(accountUpdated({ summaries: [summary] }));
    dispatchAction(accountUpdated({ summaries: [{ ...summary, flaggedCount: 5 }] }));

    expect(tracker.takeNotices()).toMatchObject([{ kind: 'question', count: 1 }]);
  });

  it('leaves out an upload in the company that the accountant has just left', () => {
    const { tracker, dispatchAction, receiveSummary } = startTracker({ role: 'accountant' });
    dispatchAction(companyActivated({ companyId: 'other', updates: [] }));

    receiveSummary(DEFAULT_COMPANY_ID, { unprocessedDocumentCount: 1 });

    expect(tracker.takeNotices()).toEqual([]);
  });
});
