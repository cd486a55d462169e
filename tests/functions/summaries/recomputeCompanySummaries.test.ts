import { Timestamp, WriteBatch } from 'firebase-admin/firestore';
import { HOUR_MS } from '@footing/domain/dates';
import { generateId } from '../../../dev/fixtures/builders';
import { getDatabase } from '../../../functions/src/core/firebase';
import { getReference } from '../../../functions/src/core/records';
import { recomputeCompanySummaries } from '../../../functions/src/summaries/recomputeCompanySummaries';
import { recountCompany } from '../../../functions/src/summaries/recountCompany';
import { storeRecount } from '../../../functions/src/summaries/storeRecount';
import { readRecord, seedCompany, seedRecords, updateRecord } from '../../support/server';

function readSummary(company, user) {
  return readRecord('companySummaries', `${company.id}_${user.id}`);
}

async function summarizeForAccountant(records) {
  const { company, accountant } = await seedCompany({ records });
  return readSummary(company, accountant);
}

describe('a summary', () => {
  it('counts open to-dos by the side that they wait on', async () => {
    const statuses = ['requested', 'requested', 'in_progress', 'submitted', 'in_review', 'completed'];

    const summary = await summarizeForAccountant({ todos: statuses.map(status => ({ status })) });

    expect(summary).toMatchObject({ openTodoCount: 5, clientTodoCount: 3, submittedTodoCount: 2 });
  });

  it("lists the due dates of the client's to-dos in ascending order", async () => {
    const summary = await summarizeForAccountant({
      todos: [
        { dueDate: '2027-03-01' },
        { dueDate: null },
        { dueDate: '2027-01-15' },
        { dueDate: '2027-02-01', status: 'submitted' },
      ],
    });

    expect(summary.openDueDates).toEqual(['2027-01-15', '2027-03-01']);
  });

  it('counts flagged and answered transactions', async () => {
    const flagStates = ['none', 'flagged', 'flagged', 'answered', 'resolved'];

    const summary = await summarizeForAccountant({
      transactions: flagStates.map(flagState => ({ flagState })),
    });

    expect(summary).toMatchObject({ flaggedCount: 2, answeredCount: 1 });
  });

  it('counts only uploaded documents as unprocessed', async () => {
    const statuses = ['pending', 'failed', 'uploaded', 'processed'];

    const summary = await summarizeForAccountant({ documents: statuses.map(status => ({ status })) });

    expect(summary.unprocessedDocumentCount).toBe(1);
  });

  it('counts a message as unread for everyone but its author', async () => {
    const { company, client, accountant } = await seedCompany({ records: { messages: [{}] } });

    expect(await readSummary(company, accountant)).toMatchObject({ unreadMessageCount: 1 });
    expect(await readSummary(company, client)).toMatchObject({ unreadMessageCount: 0 });
  });

  it('does not count what was written before the invitation', async () => {
    const records = [{ createdAt: Date.UTC(2019, 0, 1) }, {}];

    const summary = await summarizeForAccountant({ messages: records, comments: records });

    expect(summary).toMatchObject({ unreadMessageCount: 1, unreadCommentCount: 1 });
  });

  it('does not count system comments as unread', async () => {
    const summary = await summarizeForAccountant({ comments: [{ kind: 'system' }, { kind: 'user' }] });

    expect(summary.unreadCommentCount).toBe(1);
  });

  it('previews the latest message without splitting a surrogate pair', async () => {
    const summary = await summarizeForAccountant({
      messages: [
        { body: `a${'😀'.repeat(200)}`, createdAt: 2000 },
        { body: 'Earlier', createdAt: 1000 },
      ],
    });

    expect(summary.lastMessage).toMatchObject({
      authorName: 'Maya Chen',
      preview: `a${'😀'.repeat(139)}`,
      createdAt: 2000,
    });
  });

  it("previews a message without a body by its attachment's file name", async () => {
    const id = generateId();

    const summary = await summarizeForAccountant({
      documents: [{ id, fileName: 'lease.pdf' }],
      messages: [{ body: '', attachmentIds: [id] }],
    });

    expect(summary.lastMessage.preview).toBe('lease.pdf');
  });

  it("does not reveal the file name of another company's document", async () => {
    const { documents } = await seedCompany({ records: { documents: [{ fileName: 'payroll.pdf' }] } });

    const summary = await summarizeForAccountant({
      messages: [{ body: '', attachmentIds: [documents[0].id] }],
    });

    expect(summary.lastMessage.preview).toBe('');
  });
});

describe('recomputeCompanySummaries', () => {
  it('does not rewrite an unchanged summary', async () => {
    const { company, client } = await seedCompany({
      company: { lastRemindedAt: 1_800_000_000_123.456 },
      records: { todos: [{ dueDate: '2027-01-15' }], messages: [{ createdAt: 1_800_000_000_987.654 }] },
    });
    const expectedSummary = await readSummary(company, client);

    await recomputeCompanySummaries(company.id);

    expect(await readSummary(company, client)).toEqual(expectedSummary);
  });

  it('does not store an older recount over a newer one', async () => {
    const seeded = await seedCompany();
    const olderRecount = await recountCompany(seeded.company.id);
    await seedRecords(seeded, { transactions: [{ flagState: 'flagged' }] });

    await storeRecount(seeded.company.id, olderRecount);

    expect(await readSummary(seeded.company, seeded.client)).toMatchObject({ flaggedCount: 1 });
  });

  it('stores nothing for a member who was removed during the recount', async () => {
    const { company, client } = await seedCompany();
    const { summaries } = await recountCompany(company.id);
    await updateRecord('memberships', `${company.id}_${client.id}`, { removedAt: Date.now() });
    // A later read time than any trigger's recount leaves the membership check as the only guard.
    const readTime = Timestamp.fromMillis(Date.now() + HOUR_MS);

    await storeRecount(company.id, { readTime, summaries });

    expect(await readSummary(company, client)).toBeNull();
  });

  it.each([
    ['create', reference => reference.delete()],
    ['update', reference => reference.update({ flaggedCount: 9 })],
  ])(
    'does not %s the summary of a member who is removed just before the commit',
    async (_write, invalidateSummary) => {
      const { company, client } = await seedCompany();
      const summaryReference = getReference('companySummaries', `${company.id}_${client.id}`);
      await invalidateSummary(summaryReference);
      const removal = getDatabase()
        .batch()
        .update(getReference('memberships', summaryReference.id), { removedAt: Timestamp.now() })
        .delete(summaryReference);
      const commitSpy = jest.spyOn(WriteBatch.prototype, 'commit').mockImplementation(async function () {
        commitSpy.mockRestore();
        await removal.commit();
        return this.commit();
      });

      await recomputeCompanySummaries(company.id);

      expect(await readSummary(company, client)).toBeNull();
    },
  );

  it('ends with the exact count after parallel changes and recounts', async () => {
    const { company, client, transactions } = await seedCompany({
      records: { transactions: [{}, {}, {}, {}, {}] },
    });

    await Promise.all(
      transactions.map(async ({ id }) => {
        await updateRecord('transactions', id, { flagState: 'flagged' });
        await recomputeCompanySummaries(company.id);
      }),
    );

    expect(await readSummary(company, client)).toMatchObject({ flaggedCount: 5 });
  });
});
