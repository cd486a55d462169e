import { getMembershipId } from '@footing/domain/companies/membership';
import { MINUTE_MS } from '@footing/domain/dates';
import { getReference } from '../../../functions/src/core/records';
import { deliverToEach } from '../../../functions/src/notifications/delivery';
import { queueCompanies } from '../../../functions/src/notifications/digests/digestQueue';
import { deliverDigest } from '../../../functions/src/notifications/digests/sendDigests';
import { buildRunAfter, buildToggleOverrides, flagTransactions } from '../../support/notifications';
import {
  callAs,
  callMutation,
  listMail,
  readRecord,
  seedCompany,
  seedRecords,
  updateRecord,
  waitForMail,
} from '../../support/server';
import { runDuringSmtpSession } from '../mail/runDuringSmtpSession';
import { runWithRefusingSmtpServer } from '../mail/runWithRefusingSmtpServer';

async function deliverQueuedDigests(users, run) {
  const snapshots = await Promise.all(users.map(({ id }) => getReference('digestStates', id).get()));
  return deliverToEach(snapshots, run, snapshot => deliverDigest(snapshot, run));
}

/** Runs the digests of one company alone, because other test files share the database. */
async function runDigestsAfter(minuteCount, { company, accountant, client, otherMembers }) {
  const run = buildRunAfter(minuteCount);
  await queueCompanies([company.id], run);
  return deliverQueuedDigests([accountant, client, ...otherMembers], run);
}

function addStaffMessage(seeded, fields = {}) {
  return seedRecords(seeded, { messages: [{ authorUserId: seeded.accountant.id, ...fields }] });
}

function transitionTodo(user, { company, todos: [todo] }, toStatus) {
  return callMutation(user, 'transitionTodo', company.id, {
    todoId: todo.id,
    toStatus,
    statusVersion: 0,
    nextStep: null,
  });
}

function answerFlag({ company, client, transactions }, flagVersion) {
  return callMutation(client, 'answerFlag', company.id, {
    transactionId: transactions[0].id,
    flagVersion,
    answer: 'Hosting',
  });
}

const OLD_TODO = { title: 'Send the lease', createdAt: Date.UTC(2019, 0, 1) };

const DIGEST_PARTS = [
  {
    text: 'New to-do',
    setting: 'todos',
    recipient: 'client',
    addActivity: seeded => seedRecords(seeded, { todos: [{}] }),
  },
  {
    text: '1 new comment from Maya Chen',
    setting: 'todos',
    recipient: 'accountant',
    addActivity: seeded => seedRecords(seeded, { comments: [{ todoId: seeded.todos[0].id }] }),
  },
  {
    text: 'Completed',
    setting: 'todos',
    recipient: 'client',
    addActivity: seeded => transitionTodo(seeded.accountant, seeded, 'completed'),
  },
  {
    text: 'Submitted by Maya Chen',
    setting: 'todos',
    recipient: 'accountant',
    addActivity: seeded => transitionTodo(seeded.client, seeded, 'submitted'),
  },
  {
    text: '1 new document',
    setting: 'todos',
    recipient: 'accountant',
    addActivity: seeded => seedRecords(seeded, { documents: [{}] }),
  },
  {
    text: '1 new transaction question',
    setting: 'transactionQuestions',
    recipient: 'client',
    addActivity: flagTransactions,
  },
  {
    text: '1 new transaction answer',
    setting: 'transactionQuestions',
    recipient: 'accountant',
    addActivity: seeded => flagTransactions(seeded).then(() => answerFlag(seeded, 1)),
  },
  { text: '1 unread message', setting: 'unreadMessages', recipient: 'client', addActivity: addStaffMessage },
];

describe.each(DIGEST_PARTS)('"$text"', ({ text, setting, recipient, addActivity }) => {
  async function seedActivity(isEnabled) {
    const seeded = await seedCompany({
      [recipient]: buildToggleOverrides(setting, isEnabled),
      records: { todos: [OLD_TODO], transactions: [{}] },
    });
    await addActivity(seeded);
    return seeded;
  }

  it(`goes to the ${recipient} alone with ${setting} on`, async () => {
    const seeded = await seedActivity(true);

    expect(await runDigestsAfter(5, seeded)).toEqual({ sentCount: 1, failedCount: 0 });

    expect((await waitForMail(seeded[recipient].email)).text).toContain(text);
  });

  it(`is not mailed with ${setting} off`, async () => {
    const seeded = await seedActivity(false);

    expect(await runDigestsAfter(5, seeded)).toEqual({ sentCount: 0, failedCount: 0 });

    expect(await listMail(seeded[recipient].email)).toEqual([]);
  });
});

describe('digest content', () => {
  it('reports 50 flagged transactions in one mail', async () => {
    const seeded = await seedCompany({ records: { transactions: Array(50).fill({}) } });
    await flagTransactions(seeded);

    expect((await runDigestsAfter(5, seeded)).sentCount).toBe(1);

    expect((await waitForMail(seeded.client.email)).subject).toBe(
      'New for Juniper Coffee: 50 new transaction questions',
    );
  });

  it("covers all of a person's companies in one mail", async () => {
    const first = await seedCompany({ company: { name: 'Kelp Bio' }, records: { todos: [{}] } });
    const second = await seedCompany({
      company: { name: 'Tandem' },
      client: first.client,
      records: { todos: [{}] },
    });
    await queueCompanies([second.company.id], buildRunAfter(0));

    await runDigestsAfter(5, first);

    expect((await waitForMail(first.client.email)).text).toMatch(/Kelp Bio.*Tandem/s);
  });

  it('links a to-do to its screen', async () => {
    const seeded = await seedCompany({ records: { todos: [{}] } });

    await runDigestsAfter(5, seeded);

    expect((await waitForMail(seeded.client.email)).text).toContain(
      `${process.env.APP_LINK_URL}?company=${seeded.company.id}&screen=todo&id=${seeded.todos[0].id}`,
    );
  });

  it('holds no amount, message text, comment text or file name', async () => {
    const seeded = await seedCompany({
      records: {
        todos: [OLD_TODO],
        transactions: [{ amountCents: -77_725, payee: 'private payee', flagState: 'flagged' }],
      },
    });
    await answerFlag(seeded, 0);
    await seedRecords(seeded, {
      messages: [{ body: 'private message' }],
      comments: [{ todoId: seeded.todos[0].id, body: 'private comment' }],
      documents: [{ fileName: 'private.pdf', amountCents: 77_725 }],
    });

    await runDigestsAfter(5, seeded);

    const { subject, text, html } = await waitForMail(seeded.accountant.email);
    expect(subject + text + html).not.toMatch(/private|777\.25|Hosting/);
  });

  it('keeps hostile names and titles as text in the body and the headers', async () => {
    const hostileText = '<img src=x>\r\nX-Injected: yes';
    const seeded = await seedCompany({
      company: { name: hostileText },
      accountant: { displayName: hostileText },
      records: { todos: [{ title: hostileText }] },
    });
    await addStaffMessage(seeded);

    await runDigestsAfter(5, seeded);

    const { html, headers } = await waitForMail(seeded.client.email);
    expect(html).toContain('From &lt;img src=x&gt;');
    expect(html).not.toContain('<img');
    expect(headers).not.toHaveProperty('x-injected');
  });

  it('leaves out a message that was read', async () => {
    const seeded = await seedCompany();
    await addStaffMessage(seeded, { readBy: [seeded.accountant.id, seeded.client.id] });

    expect((await runDigestsAfter(5, seeded)).sentCount).toBe(0);
  });

  it('leaves out a to-do and a question that a colleague has dealt with', async () => {
    const seeded = await seedCompany({ otherMembers: [{}], records: { todos: [{}], transactions: [{}] } });
    await flagTransactions(seeded);
    await answerFlag(seeded, 1);
    await transitionTodo(seeded.client, seeded, 'submitted');

    expect((await runDigestsAfter(5, seeded)).sentCount).toBe(1);

    expect(await listMail(seeded.otherMembers[0].email)).toEqual([]);
  });

  it('tells only the assignee of a to-do', async () => {
    const seeded = await seedCompany({
      otherMembers: [{}],
      records: ({ otherMembers }) => ({ todos: [{ assigneeUserId: otherMembers[0].id }] }),
    });

    expect((await runDigestsAfter(5, seeded)).sentCount).toBe(1);

    expect((await waitForMail(seeded.otherMembers[0].email)).text).toContain('New to-do');
  });
});

describe('digest delivery', () => {
  let seeded;

  beforeEach(async () => {
    seeded = await seedCompany({ records: { todos: [{ title: 'Send the lease' }] } });
  });

  it('gives the person two minutes to see the activity in the app', async () => {
    expect((await runDigestsAfter(1, seeded)).sentCount).toBe(0);
    expect((await runDigestsAfter(3, seeded)).sentCount).toBe(1);
  });

  it('holds later activity until 15 minutes after the last digest', async () => {
    await runDigestsAfter(5, seeded);
    const laterTime = new Date(Date.now() + 6 * MINUTE_MS);
    const { messages } = await addStaffMessage(seeded);
    await getReference('messages', messages[0].id).update({ createdAt: laterTime, updatedAt: laterTime });

    expect((await runDigestsAfter(18, seeded)).sentCount).toBe(0);
    await deliverQueuedDigests([seeded.client], buildRunAfter(20));

    expect((await waitForMail(seeded.client.email, /unread message/)).text).not.toContain('Send the lease');
  });

  it('sends nothing again in a later run', async () => {
    await runDigestsAfter(5, seeded);

    expect((await runDigestsAfter(60, seeded)).sentCount).toBe(0);
  });

  it('retries after an SMTP failure', async () => {
    expect((await runWithRefusingSmtpServer(() => runDigestsAfter(5, seeded))).failedCount).toBe(1);

    await deliverQueuedDigests([seeded.client], buildRunAfter(10));

    expect((await waitForMail(seeded.client.email)).text).toContain('Send the lease');
  });

  it('sends nothing while another run is sending', async () => {
    const { sentCount } = await runDuringSmtpSession(
      () => runDigestsAfter(5, seeded),
      () => runDigestsAfter(7, seeded),
    );

    expect(sentCount).toBe(0);
  });

  it('sends the mail of a run that stopped before sending it', async () => {
    const { sentCount } = await runDuringSmtpSession(
      () => runDigestsAfter(5, seeded),
      () => deliverQueuedDigests([seeded.client], buildRunAfter(11)),
    );

    expect(sentCount).toBe(1);
  });

  it('keeps a company that is queued again while its digest is being sent', async () => {
    await runDuringSmtpSession(
      () => runDigestsAfter(5, seeded),
      () => queueCompanies([seeded.company.id], buildRunAfter(6)),
    );

    expect(await readRecord('digestStates', seeded.client.id)).toMatchObject({
      queuedCompanyIds: [seeded.company.id],
    });
  });

  it('mails the others when one address is refused', async () => {
    await seedRecords(seeded, { messages: [{}] });
    await getReference('users', seeded.accountant.id).update({ email: 'no-domain' });

    expect(await runDigestsAfter(5, seeded)).toEqual({ sentCount: 1, failedCount: 1 });
  });

  it('sends nothing to a member who was removed while queued', async () => {
    await queueCompanies([seeded.company.id], buildRunAfter(0));
    await updateRecord('memberships', getMembershipId(seeded.company.id, seeded.client.id), {
      removedAt: Date.now(),
    });

    expect(await runDigestsAfter(5, seeded)).toEqual({ sentCount: 0, failedCount: 0 });
  });

  it('drops the queue of a deleted account', async () => {
    await queueCompanies([seeded.company.id], buildRunAfter(0));

    await callAs(seeded.client, 'deleteAccount', {});

    expect(await readRecord('digestStates', seeded.client.id)).toBeNull();
  });
});
