import { getFunctionUrl } from '../../dev/services/ServiceAddresses';
import { getReference } from '../../functions/src/core/records';
import { runDigests } from '../../functions/src/notifications/digests/sendDigests';
import { runDueDateReminders } from '../../functions/src/notifications/reminders/sendDueDateReminders';
import { sendJson } from '../support/http';
import { buildRun, buildRunAfter } from '../support/notifications';
import {
  callMutation,
  clearEmulators,
  getTestAddresses,
  seedCompany,
  waitForMail,
  waitUntil,
} from '../support/server';

beforeEach(clearEmulators);

describe('sendDigests', () => {
  it('finds a changed company when its schedule fires', async () => {
    const { client } = await seedCompany({
      records: { todos: [{ title: 'Send the lease', createdAt: Date.UTC(2021, 0, 1) }] },
    });

    await sendJson(getFunctionUrl(getTestAddresses(), 'sendDigests-0'), {});

    expect((await waitForMail(client.email)).subject).toBe('New for Juniper Coffee: Send the lease');
  });

  it('sends one mail from overlapping runs', async () => {
    await seedCompany({ records: { todos: [{}] } });
    const run = buildRunAfter(5);

    const results = await Promise.all([runDigests(run), runDigests(run), runDigests(run)]);

    expect(results.map(({ sentCount }) => sentCount).sort()).toEqual([0, 0, 1]);
  });

  it('leaves the members of an unchanged company alone', async () => {
    const { client } = await seedCompany({ records: { todos: [{}] } });
    await runDigests(buildRunAfter(5));
    const { updateTime } = await getReference('digestStates', client.id).get();

    await runDigests(buildRunAfter(60));

    expect((await getReference('digestStates', client.id).get()).updateTime).toEqual(updateTime);
  });

  it('tells the new assignee of a reassigned to-do', async () => {
    const {
      company,
      accountant,
      otherMembers: [assignee],
      todos,
    } = await seedCompany({
      otherMembers: [{}],
      records: ({ client }) => ({ todos: [{ title: 'Send the lease', assigneeUserId: client.id }] }),
    });
    await runDigests(buildRunAfter(2));

    await callMutation(accountant, 'updateTodo', company.id, {
      todoId: todos[0].id,
      fields: { assigneeUserId: assignee.id },
    });
    await waitUntil(async () => (await runDigests(buildRunAfter(2))).sentCount > 0);

    expect((await waitForMail(assignee.email)).text).toContain('Send the lease');
  });
});

describe('sendDueDateReminders', () => {
  it('reminds only the active company', async () => {
    const records = { todos: [{ dueDate: '2030-01-15' }] };
    await seedCompany({ company: { status: 'inactive' }, records });
    const { client } = await seedCompany({ records });

    const { sentCount } = await runDueDateReminders(buildRun(Date.parse('2030-01-15T08:00-05:00')));

    expect(sentCount).toBe(1);
    expect((await waitForMail(client.email)).text).toContain('Due today');
  });
});
