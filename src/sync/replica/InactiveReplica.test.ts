import { buildDeletion } from '@footing/domain/records/collections';
import { buildCompanySummary, buildTransaction, generateId } from '../../../dev/fixtures/builders';
import { advanceTime, buildCommentMutation, SyncHarness } from '../../../tests/support/SyncHarness';

let harness;
let otherSummary;
let transaction;

async function selectCompany(companyId) {
  await harness.session.selectCompany(companyId);
  await advanceTime();
}

async function sendForFirstCompany(mutation) {
  await harness.session.enqueueMutations([mutation], harness.companyId);
  await advanceTime();
}

function confirmTransactionVersion(record) {
  const changes = [{ collection: 'transactions', record }];
  harness.backend.callMutation.mockResolvedValue({ changes, warning: null });
  return sendForFirstCompany({ type: 'editTransaction', payload: { transactionId: record.id } });
}

async function reopenCompanyOffline() {
  await harness.setConnected(false);
  await selectCompany(harness.companyId);
}

function buildVersion(description, delayMs) {
  return { ...transaction, description, updatedAt: transaction.updatedAt + delayMs };
}

beforeEach(async () => {
  jest.useFakeTimers();
  harness = new SyncHarness();
  otherSummary = buildCompanySummary({ userId: harness.user.id, companyId: generateId(), role: 'client' });
  transaction = buildTransaction({ companyId: harness.companyId });
  harness.backend.summaries.push(otherSummary);
  harness.backend.records.transactions = [transaction];
  await harness.signIn();
  await selectCompany(harness.companyId);
  await selectCompany(otherSummary.companyId);
});

afterEach(() => harness.sessions.stopSync());

describe('an item that is confirmed while another company is active', () => {
  it('keeps its new row offline', async () => {
    await sendForFirstCompany(buildCommentMutation('todo', 'Sent'));

    await reopenCompanyOffline();

    expect(harness.listRecords('comments')).toMatchObject([{ body: 'Sent' }]);
  });

  it('keeps its change to a history record offline', async () => {
    await confirmTransactionVersion(buildVersion('Hosting', 1));

    await reopenCompanyOffline();

    expect(harness.listRecords('transactions')).toMatchObject([{ description: 'Hosting' }]);
  });

  it('keeps its deletion of a history record offline', async () => {
    await confirmTransactionVersion(
      buildDeletion('transactions', transaction, transaction.updatedAt + 1).record,
    );

    await reopenCompanyOffline();

    expect(harness.listRecords('transactions')).toEqual([]);
  });

  it('leaves one saved version of its record after the next visit', async () => {
    await confirmTransactionVersion(buildVersion('Hosting', 1));

    await selectCompany(harness.companyId);

    const savedRecords = [...harness.storage.entries]
      .filter(([key]) => /transactions\/(priority|history)-/.test(key))
      .flatMap(([, value]) => JSON.parse(value).data);
    expect(savedRecords).toMatchObject([{ description: 'Hosting' }]);
  });

  it('does not read the saved records again after an earlier item', async () => {
    await sendForFirstCompany(buildCommentMutation('todo'));
    const getMany = jest.spyOn(harness.storage, 'getMany');

    await sendForFirstCompany(buildCommentMutation('todo'));

    expect(getMany).not.toHaveBeenCalled();
  });

  it('keeps the rows that were saved during a visit since an earlier item', async () => {
    await sendForFirstCompany(buildCommentMutation('todo', 'Before the visit'));
    await selectCompany(harness.companyId);
    await sendForFirstCompany(buildCommentMutation('todo', 'During the visit'));
    await selectCompany(otherSummary.companyId);

    await sendForFirstCompany(buildCommentMutation('todo', 'After the visit'));
    await reopenCompanyOffline();

    expect(harness.listRecords('comments')).toHaveLength(3);
  });

  it('saves nothing after the membership has ended', async () => {
    await sendForFirstCompany(buildCommentMutation('todo'));
    harness.backend.emitSummaries([otherSummary]);

    await sendForFirstCompany(buildCommentMutation('todo'));

    expect([...harness.storage.entries.keys()].join()).not.toContain(harness.companyId);
  });
});
