import { getMembershipId } from '@footing/domain/companies/membership';
import { DAY_MS } from '@footing/domain/dates';
import { remindClient } from '../../../functions/src/notifications';
import { remindCompanies } from '../../../functions/src/notifications/reminders/sendDueDateReminders';
import { buildRun, buildToggleOverrides } from '../../support/notifications';
import { callAs, listMail, readRecord, seedCompany, updateRecord, waitForMail } from '../../support/server';
import { runDuringSmtpSession } from '../mail/runDuringSmtpSession';
import { runWithRefusingSmtpServer } from '../mail/runWithRefusingSmtpServer';

const LEASE_TODO = { title: 'Send the lease', dueDate: '2030-01-15' };

function seedLeaseTodo(options = {}) {
  return seedCompany({ records: { todos: [LEASE_TODO] }, ...options });
}

function removeClient({ company, client }) {
  return updateRecord('memberships', getMembershipId(company.id, client.id), { removedAt: Date.now() });
}

describe('due-date reminders', () => {
  const DUE_MORNING = '2030-01-15T08:00-05:00';

  async function countSentAt(time, ...seededCompanies) {
    const companies = seededCompanies.map(({ company }) => company);
    return (await remindCompanies(companies, buildRun(Date.parse(time)))).sentCount;
  }

  it.each([
    ['2030-01-12T08:00-05:00', 'Due Jan 15, 2030'],
    [DUE_MORNING, 'Due today, Jan 15, 2030'],
    ['2030-01-29T08:00-05:00', '14 days overdue, due Jan 15, 2030'],
  ])('at %s says "%s"', async (time, expectedText) => {
    const seeded = await seedLeaseTodo({ client: buildToggleOverrides('dueDateReminders', true) });

    expect(await countSentAt(time, seeded)).toBe(1);

    expect((await waitForMail(seeded.client.email)).text).toContain(`Send the lease\n  ${expectedText}`);
  });

  it('sends nothing with the toggle off', async () => {
    const seeded = await seedLeaseTodo({ client: buildToggleOverrides('dueDateReminders', false) });

    expect(await countSentAt(DUE_MORNING, seeded)).toBe(0);

    expect(await listMail(seeded.client.email)).toEqual([]);
  });

  it('sends nothing on a day in between', async () => {
    expect(await countSentAt('2030-01-13T08:00-05:00', await seedLeaseTodo())).toBe(0);
  });

  it("waits for the morning in the company's time zone", async () => {
    const seeded = await seedLeaseTodo({ company: { timeZone: 'Pacific/Kiritimati' } });

    expect(await countSentAt('2030-01-15T07:00+14:00', seeded)).toBe(0);
    expect(await countSentAt('2030-01-15T08:00+14:00', seeded)).toBe(1);
  });

  it.each([
    ['a submitted to-do', { status: 'submitted' }],
    ["another client's to-do", { assigneeUserId: 'other-client' }],
  ])('leaves out %s', async (_name, fields) => {
    const seeded = await seedCompany({ records: { todos: [{ ...LEASE_TODO, ...fields }] } });

    expect(await countSentAt(DUE_MORNING, seeded)).toBe(0);
  });

  it('sends nothing to a removed member', async () => {
    const seeded = await seedLeaseTodo();
    await removeClient(seeded);

    expect(await countSentAt(DUE_MORNING, seeded)).toBe(0);
  });

  it("covers a person's companies in one mail", async () => {
    const first = await seedLeaseTodo();
    const second = await seedLeaseTodo({ client: first.client });

    expect(await countSentAt(DUE_MORNING, first, second)).toBe(1);

    expect((await waitForMail(first.client.email)).subject).toBe('Due-date reminder for 2 companies');
  });

  it('sends one mail from overlapping runs', async () => {
    const seeded = await seedLeaseTodo();

    const counts = await Promise.all([1, 2, 3].map(() => countSentAt(DUE_MORNING, seeded)));

    expect(counts.sort()).toEqual([0, 0, 1]);
  });

  it('sends the mail of a run that stopped before sending it', async () => {
    const seeded = await seedLeaseTodo();

    const sentCount = await runDuringSmtpSession(
      () => countSentAt(DUE_MORNING, seeded),
      () => countSentAt('2030-01-15T09:00-05:00', seeded),
    );

    expect(sentCount).toBe(1);
  });

  it('sends nothing again an hour later', async () => {
    const seeded = await seedLeaseTodo();
    await countSentAt(DUE_MORNING, seeded);

    expect(await countSentAt('2030-01-15T09:00-05:00', seeded)).toBe(0);
  });

  it.each(['2030-01-15T09:00-05:00', '2030-01-16T08:00-05:00'])('retries a failed mail at %s', async time => {
    const seeded = await seedLeaseTodo();
    await runWithRefusingSmtpServer(() => countSentAt(DUE_MORNING, seeded));

    expect(await countSentAt(time, seeded)).toBe(1);
  });
});

describe('remindClient', () => {
  const OUTSTANDING_RECORDS = { todos: [LEASE_TODO], transactions: [{ flagState: 'flagged' }] };

  /** Rejects as `callAs` does, with the refusal's `code` and `params`. */
  function runInProcess({ company, accountant }) {
    return remindClient
      .run({ data: { companyId: company.id }, auth: { uid: accountant.id } })
      .catch(error => Promise.reject(error.details));
  }

  it('mails the client what is outstanding', async () => {
    const { company, accountant, client } = await seedCompany({ records: OUTSTANDING_RECORDS });

    await callAs(accountant, 'remindClient', { companyId: company.id });

    expect(await waitForMail(client.email)).toMatchObject({
      subject: 'Reminder from Daniel Okafor about Juniper Coffee',
      text: expect.stringMatching(/Send the lease.*1 transaction question/s),
    });
  });

  it.each([
    ['dueDateReminders', 'Send the lease'],
    ['transactionQuestions', 'transaction question'],
  ])('with %s off leaves out "%s"', async (setting, text) => {
    const seeded = await seedCompany({
      client: buildToggleOverrides(setting, false),
      records: OUTSTANDING_RECORDS,
    });

    await runInProcess(seeded);

    expect((await waitForMail(seeded.client.email)).text).not.toContain(text);
  });

  it("replaces an earlier day's time in the summary", async () => {
    const startTime = Date.now();
    const seeded = await seedLeaseTodo({ company: { lastRemindedAt: startTime - 2 * DAY_MS } });

    await runInProcess(seeded);

    const summary = await readRecord(
      'companySummaries',
      getMembershipId(seeded.company.id, seeded.accountant.id),
    );
    expect(summary.lastRemindedAt).toBeGreaterThanOrEqual(startTime);
  });

  it('refuses a second reminder on the same day', async () => {
    const seeded = await seedLeaseTodo();
    await runInProcess(seeded);

    await expect(runInProcess(seeded)).rejects.toMatchObject({ code: 'reminder-already-sent' });
  });

  it('sends one mail under a double call', async () => {
    const seeded = await seedLeaseTodo();

    const results = await Promise.allSettled([runInProcess(seeded), runInProcess(seeded)]);

    expect(results.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
    await waitForMail(seeded.client.email);
    expect(await listMail(seeded.client.email)).toHaveLength(1);
  });

  it('can be repeated after the mail failed', async () => {
    const seeded = await seedLeaseTodo();
    await expect(runWithRefusingSmtpServer(() => runInProcess(seeded))).rejects.toMatchObject({
      code: 'mail-failed',
    });

    expect(await runInProcess(seeded)).toEqual({ sentCount: 1, failedCount: 0 });
  });

  it('refuses a company whose only client was removed', async () => {
    const seeded = await seedLeaseTodo();
    await removeClient(seeded);

    await expect(runInProcess(seeded)).rejects.toMatchObject({
      code: 'reminder-no-recipients',
      params: { context: 'noClients' },
    });
  });

  it.each([
    ['reminder-nothing-outstanding', { records: { todos: [{ status: 'submitted' }] } }],
    ['reminder-no-recipients', { client: buildToggleOverrides('dueDateReminders', false) }],
    ['company-inactive', { company: { status: 'inactive' } }],
  ])('refuses with %s', async (code, options) => {
    await expect(runInProcess(await seedLeaseTodo(options))).rejects.toMatchObject({ code });
  });

  it('refuses a client', async () => {
    const { company, client } = await seedLeaseTodo();

    await expect(callAs(client, 'remindClient', { companyId: company.id })).rejects.toMatchObject({
      code: 'role-not-allowed',
    });
  });
});
