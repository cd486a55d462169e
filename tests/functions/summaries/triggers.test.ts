import { getReference } from '../../../functions/src/core/records';
import { summarizeTodoChange } from '../../../functions/src/summaries';
import * as recomputeModule from '../../../functions/src/summaries/recomputeCompanySummaries';
import { readRecord, seedCompany, updateRecord, waitUntil } from '../../support/server';

let seeded;
let membershipId;

beforeEach(async () => {
  seeded = await seedCompany({ records: { todos: [{}], comments: [{}], documents: [{}], messages: [{}] } });
  membershipId = `${seeded.company.id}_${seeded.accountant.id}`;
});

afterEach(() => jest.restoreAllMocks());

/** Resolves the accountant's next summary after `applyChange`, or null if it is deleted. */
async function readSummaryAfter(applyChange) {
  const readSummary = () => readRecord('companySummaries', membershipId);
  const { updatedAt } = await readSummary();
  await applyChange();
  await waitUntil(async () => (await readSummary())?.updatedAt !== updatedAt);
  return readSummary();
}

describe('the summary triggers', () => {
  it.each([
    ['todos', 'completed', 'openTodoCount'],
    ['documents', 'processed', 'unprocessedDocumentCount'],
  ])('follow a record of %s that becomes %s', async (collection, status, countField) => {
    const summary = await readSummaryAfter(() =>
      updateRecord(collection, seeded[collection][0].id, { status }),
    );

    expect(summary[countField]).toBe(0);
  });

  it.each([
    ['comments', 'unreadCommentCount'],
    ['messages', 'unreadMessageCount'],
  ])('follow readBy of %s', async (collection, countField) => {
    const readBy = [seeded.client.id, seeded.accountant.id];

    const summary = await readSummaryAfter(() =>
      updateRecord(collection, seeded[collection][0].id, { readBy }),
    );

    expect(summary[countField]).toBe(0);
  });

  it('follow a deletion', async () => {
    const tombstone = { companyId: seeded.company.id, updatedAt: new Date(), deletedAt: new Date() };

    const summary = await readSummaryAfter(() => getReference('todos', seeded.todos[0].id).set(tombstone));

    expect(summary.openTodoCount).toBe(0);
  });

  it("follow the company's status", async () => {
    const summary = await readSummaryAfter(() =>
      updateRecord('companies', seeded.company.id, { status: 'inactive' }),
    );

    expect(summary.companyStatus).toBe('inactive');
  });

  it("delete a removed member's summary", async () => {
    const summary = await readSummaryAfter(() =>
      updateRecord('memberships', membershipId, { removedAt: Date.now() }),
    );

    expect(summary).toBeNull();
  });
});

describe('a summary trigger skips the recount', () => {
  async function changeTodo(fields) {
    const reference = getReference('todos', seeded.todos[0].id);
    const before = await reference.get();
    await reference.update(fields);
    return { data: { before, after: await reference.get() } };
  }

  async function countRecounts(event) {
    const recomputeSpy = jest.spyOn(recomputeModule, 'recomputeCompanySummaries');
    await summarizeTodoChange.run(event);
    return recomputeSpy.mock.calls.length;
  }

  it('when no summary depends on the changed field', async () => {
    const event = await changeTodo({ title: 'Send the lease' });

    expect(await countRecounts(event)).toBe(0);
  });

  it('when a stored recount covers the change', async () => {
    const event = await changeTodo({ status: 'submitted' });
    await recomputeModule.recomputeCompanySummaries(seeded.company.id);

    expect(await countRecounts(event)).toBe(0);
  });
});
