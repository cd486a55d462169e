import { generateId } from '../../../dev/fixtures/builders';
import { advanceRecurrence } from '../../../functions/src/staff/advanceRecurrence';
import { callMutation, queryRecords, readRecord, seedCompany, updateRecord } from '../../support/server';

const FIELDS = { title: 'Bank statement', description: 'All accounts', nextStep: 'Attach the PDF' };
const FEBRUARY_20 = Date.parse('2099-02-20T12:00:00Z');

async function seedRecurrence(company = {}) {
  const seeded = await seedCompany({
    company,
    records: ({ client }) => ({
      todoRecurrences: [
        {
          fields: { ...FIELDS, assigneeUserId: client.id },
          firstDueDate: '2099-01-31',
          nextCreationDate: '2099-02-18',
        },
      ],
    }),
  });
  return { ...seeded, recurrenceId: seeded.todoRecurrences[0].id };
}

async function seedStartPayload() {
  const seeded = await seedCompany({ records: { todos: [{ ...FIELDS, dueDate: '2099-01-31' }] } });
  return {
    ...seeded,
    payload: { todoId: seeded.todos[0].id, recurrenceId: generateId(), frequency: 'monthly' },
  };
}

async function listDueDates(recurrenceId) {
  return (await queryRecords('todos', { recurrenceId })).map(todo => todo.dueDate).sort();
}

function removeMember(company, user) {
  return updateRecord('memberships', `${company.id}_${user.id}`, { removedAt: Date.now() });
}

describe('startRecurrence', () => {
  it('makes the to-do the first period', async () => {
    const { company, accountant, payload } = await seedStartPayload();

    await callMutation(accountant, 'startRecurrence', company.id, payload);
    await advanceRecurrence(payload.recurrenceId, FEBRUARY_20);

    expect(await listDueDates(payload.recurrenceId)).toEqual(['2099-01-31', '2099-02-28']);
  });

  it('does not reset the recurrence on a replay', async () => {
    const { company, accountant, payload } = await seedStartPayload();
    const mutationId = generateId();
    await callMutation(accountant, 'startRecurrence', company.id, payload, mutationId);
    await advanceRecurrence(payload.recurrenceId, FEBRUARY_20);

    await callMutation(accountant, 'startRecurrence', company.id, payload, mutationId);

    expect(await readRecord('todoRecurrences', payload.recurrenceId)).toMatchObject({ nextPeriodIndex: 2 });
  });

  it('refuses a client', async () => {
    const { company, client, payload } = await seedStartPayload();

    const call = callMutation(client, 'startRecurrence', company.id, payload);

    await expect(call).rejects.toMatchObject({ code: 'role-not-allowed' });
  });

  it("refuses the id of another company's recurrence", async () => {
    const [{ company, accountant, payload }, { recurrenceId }] = await Promise.all([
      seedStartPayload(),
      seedRecurrence(),
    ]);

    const call = callMutation(accountant, 'startRecurrence', company.id, { ...payload, recurrenceId });

    await expect(call).rejects.toMatchObject({ code: 'invalid-request' });
  });
});

describe('stopRecurrence', () => {
  it('ends the creation of periods', async () => {
    const { company, accountant, recurrenceId } = await seedRecurrence();

    await callMutation(accountant, 'stopRecurrence', company.id, { recurrenceId });
    await advanceRecurrence(recurrenceId, FEBRUARY_20);

    expect(await listDueDates(recurrenceId)).toEqual([]);
  });

  it('refuses a client', async () => {
    const { company, client, recurrenceId } = await seedRecurrence();

    const call = callMutation(client, 'stopRecurrence', company.id, { recurrenceId });

    await expect(call).rejects.toMatchObject({ code: 'role-not-allowed' });
  });
});

describe('advanceRecurrence', () => {
  it('creates a requested to-do with the stored fields', async () => {
    const { client, recurrenceId } = await seedRecurrence();

    await advanceRecurrence(recurrenceId, FEBRUARY_20);

    expect(await queryRecords('todos', { recurrenceId })).toMatchObject([
      { ...FIELDS, assigneeUserId: client.id, status: 'requested', dueDate: '2099-02-28' },
    ]);
  });

  it('creates a period once when two runs overlap', async () => {
    const { recurrenceId } = await seedRecurrence();

    await Promise.all([
      advanceRecurrence(recurrenceId, FEBRUARY_20),
      advanceRecurrence(recurrenceId, FEBRUARY_20),
    ]);

    expect(await listDueDates(recurrenceId)).toEqual(['2099-02-28']);
  });

  it('does not restore a period that staff deleted', async () => {
    const { company, accountant, recurrenceId } = await seedRecurrence();
    await advanceRecurrence(recurrenceId, FEBRUARY_20);
    const [todo] = await queryRecords('todos', { recurrenceId });
    await callMutation(accountant, 'deleteTodo', company.id, { todoId: todo.id });

    await advanceRecurrence(recurrenceId, FEBRUARY_20);

    expect(await listDueDates(recurrenceId)).toEqual([]);
  });

  it.each([
    ['Pacific/Auckland', '2099-02-17T12:00:00Z', ['2099-02-28']],
    ['America/Los_Angeles', '2099-02-18T07:00:00Z', []],
  ])('follows the date in %s at %s', async (timeZone, time, expectedDates) => {
    const { recurrenceId } = await seedRecurrence({ timeZone });

    await advanceRecurrence(recurrenceId, Date.parse(time));

    expect(await listDueDates(recurrenceId)).toEqual(expectedDates);
  });

  it('creates nothing for an inactive company', async () => {
    const { recurrenceId } = await seedRecurrence({ status: 'inactive' });

    await advanceRecurrence(recurrenceId, FEBRUARY_20);

    expect(await listDueDates(recurrenceId)).toEqual([]);
  });

  it('resumes without a backlog when the company is active again', async () => {
    const { company, recurrenceId } = await seedRecurrence({ status: 'inactive' });
    const april25 = Date.parse('2099-04-25T12:00:00Z');
    await advanceRecurrence(recurrenceId, april25);
    await updateRecord('companies', company.id, { status: 'active' });

    await advanceRecurrence(recurrenceId, april25);

    expect(await listDueDates(recurrenceId)).toEqual(['2099-04-30']);
  });

  it("gives a removed assignee's period to the whole company", async () => {
    const { company, client, recurrenceId } = await seedRecurrence();
    await removeMember(company, client);

    await advanceRecurrence(recurrenceId, FEBRUARY_20);

    expect(await queryRecords('todos', { recurrenceId })).toMatchObject([{ assigneeUserId: null }]);
  });

  it('continues after its creator is removed', async () => {
    const { company, accountant, recurrenceId } = await seedRecurrence();
    await removeMember(company, accountant);

    await advanceRecurrence(recurrenceId, FEBRUARY_20);

    expect(await listDueDates(recurrenceId)).toEqual(['2099-02-28']);
  });
});
