import { getMembershipId } from '@footing/domain/companies/membership';
import { generateId } from '../../../dev/fixtures/builders';
import { inviteMember } from '../../../functions/src/admin/inviteMember';
import {
  callAs,
  listMail,
  queryRecords,
  readRecord,
  seedAdmin,
  seedCompany,
  seedUser,
  waitForMail,
  waitUntil,
} from '../../support/server';
import { runWithRefusingSmtpServer } from '../mail/runWithRefusingSmtpServer';

let admin;
beforeAll(async () => {
  admin = await seedAdmin();
});

function generateEmail() {
  return `invited-${generateId()}@footing.test`;
}

function sendInvitation(company, email, role = 'client') {
  return callAs(admin, 'inviteMember', { companyId: company.id, email, role });
}

function removeMember(company, user) {
  return callAs(admin, 'removeMember', { companyId: company.id, userId: user.id });
}

function readMembership(company, user) {
  return readRecord('memberships', getMembershipId(company.id, user.id));
}

function readSummary(company, user) {
  return readRecord('companySummaries', getMembershipId(company.id, user.id));
}

describe('inviteMember', () => {
  let company, client, accountant;
  beforeAll(async () => {
    ({ company, client, accountant } = await seedCompany({ company: { name: 'Kelp <b>Bio</b>' } }));
  });

  it('creates the user and a pending membership under the normalized address', async () => {
    const email = generateEmail();

    await sendInvitation(company, ` ${email.toUpperCase()} `, 'accountant');

    const [user] = await queryRecords('users', { email });
    expect(user).toMatchObject({ role: 'accountant', displayName: '' });
    expect(await readMembership(company, user)).toMatchObject({ role: 'accountant', acceptedAt: null });
  });

  it('mails a link to the app, with the company name as text', async () => {
    const email = generateEmail();

    await sendInvitation(company, email);

    const mail = await waitForMail(email, /invited you to Kelp <b>Bio<\/b>/);
    expect(mail.text).toContain(process.env.APP_LINK_URL);
    expect(mail.html).not.toContain('<b>');
  });

  it('makes no second user, membership or mail when it is repeated', async () => {
    const email = generateEmail();
    await sendInvitation(company, email);
    await waitForMail(email);

    expect(await sendInvitation(company, email)).toEqual({ outcome: 'alreadyInvited' });

    expect(await queryRecords('users', { email })).toHaveLength(1);
    expect(await queryRecords('memberships', { email })).toHaveLength(1);
    expect(await listMail(email)).toHaveLength(1);
  });

  it('creates one user for parallel invitations to two companies', async () => {
    const email = generateEmail();
    const companyIds = [company.id, (await seedCompany()).company.id];

    await Promise.all(
      companyIds.map(companyId =>
        inviteMember.run({ auth: { uid: admin.id }, data: { companyId, email, role: 'client' } }),
      ),
    );

    expect(await queryRecords('users', { email })).toHaveLength(1);
  });

  it('admits a person who has signed in before at once', async () => {
    const user = await seedUser();

    await sendInvitation(company, user.email);

    expect((await readMembership(company, user)).acceptedAt).not.toBeNull();
    expect(await readSummary(company, user)).not.toBeNull();
  });

  it('keeps the membership and reports it when the mail fails', async () => {
    const email = generateEmail();

    const response = await runWithRefusingSmtpServer(() =>
      inviteMember.run({ auth: { uid: admin.id }, data: { companyId: company.id, email, role: 'client' } }),
    );

    expect(response).toEqual({ outcome: 'mailFailed' });
    expect(await queryRecords('memberships', { email })).toMatchObject([{ invitationSentAt: null }]);
  });

  it('refuses to make a client an accountant', async () => {
    await expect(sendInvitation(company, client.email, 'accountant')).rejects.toMatchObject({
      code: 'user-is-client',
    });
  });

  it('refuses to make an accountant a client', async () => {
    await expect(sendInvitation(company, accountant.email)).rejects.toMatchObject({ code: 'user-is-staff' });
  });

  it('refuses to make an admin without a company a client', async () => {
    await expect(sendInvitation(company, admin.email)).rejects.toMatchObject({ code: 'user-is-staff' });
  });

  it('keeps the role of an admin who joins as an accountant', async () => {
    const otherAdmin = await seedAdmin();

    await sendInvitation(company, otherAdmin.email, 'accountant');

    expect(await readRecord('users', otherAdmin.id)).toMatchObject({ role: 'admin' });
  });

  it('corrects a wrong role once the person has been removed everywhere', async () => {
    const user = await seedUser({ role: 'accountant' });
    await sendInvitation(company, user.email, 'accountant');
    await removeMember(company, user);

    await sendInvitation(company, user.email, 'client');

    expect(await readRecord('users', user.id)).toMatchObject({ role: 'client' });
    expect(await readMembership(company, user)).toMatchObject({ role: 'client' });
  });

  it('resets removedAt and invitedAt of a removed member', async () => {
    const seeded = await seedCompany();
    await removeMember(seeded.company, seeded.client);
    const startTime = Date.now();

    await sendInvitation(seeded.company, seeded.client.email);

    const membership = await readMembership(seeded.company, seeded.client);
    expect(membership.removedAt).toBeNull();
    expect(membership.invitedAt).toBeGreaterThanOrEqual(startTime);
  });

  it('refuses an inactive company', async () => {
    const seeded = await seedCompany({ company: { status: 'inactive' } });

    await expect(sendInvitation(seeded.company, generateEmail())).rejects.toMatchObject({
      code: 'company-inactive',
    });
  });
});

describe('resendInvitation', () => {
  it('sends one mail when it is repeated', async () => {
    const { company, client } = await seedCompany({ client: { firstSignedInAt: null } });
    const { invitationSentAt } = await readMembership(company, client);
    const request = { companyId: company.id, userId: client.id, invitationSentAt };

    await callAs(admin, 'resendInvitation', request);
    await callAs(admin, 'resendInvitation', request);

    await waitForMail(client.email, /invited you/);
    expect(await listMail(client.email)).toHaveLength(1);
  });

  it('refuses a removed member', async () => {
    const { company, client } = await seedCompany();
    await removeMember(company, client);

    const call = callAs(admin, 'resendInvitation', {
      companyId: company.id,
      userId: client.id,
      invitationSentAt: null,
    });

    await expect(call).rejects.toMatchObject({ code: 'record-not-found' });
  });
});

describe('removeMember', () => {
  function buildAssignedTodo({ client }) {
    return { todos: [{ assigneeUserId: client.id }] };
  }

  it('ends the membership and deletes its summary, and keeps the name', async () => {
    const { company, client } = await seedCompany();

    await removeMember(company, client);

    expect(await readSummary(company, client)).toBeNull();
    expect(await readMembership(company, client)).toMatchObject({
      removedAt: expect.any(Number),
      displayName: 'Maya Chen',
    });
  });

  it("gives the member's to-dos to the whole company, in that company only", async () => {
    const { company, client, todos } = await seedCompany({ records: buildAssignedTodo });
    const otherCompany = await seedCompany({ client, records: buildAssignedTodo });

    await removeMember(company, client);

    expect(await readRecord('todos', todos[0].id)).toMatchObject({ assigneeUserId: null });
    expect(await readRecord('todos', otherCompany.todos[0].id)).toMatchObject({ assigneeUserId: client.id });
  });

  it('changes nothing when it is repeated', async () => {
    const { company, client } = await seedCompany();
    await removeMember(company, client);
    const membership = await readMembership(company, client);

    await removeMember(company, client);

    expect(await readMembership(company, client)).toEqual(membership);
  });
});

describe('offboardAccountant', () => {
  function offboardAccountant(user, successor, caller = admin) {
    return callAs(caller, 'offboardAccountant', { userId: user.id, successorUserId: successor.id });
  }

  it('hands every company to the successor, including an inactive one', async () => {
    const { company, accountant } = await seedCompany();
    const { company: inactiveCompany } = await seedCompany({ accountant, company: { status: 'inactive' } });
    const successor = await seedUser({ role: 'accountant' });

    await offboardAccountant(accountant, successor);

    expect(await queryRecords('memberships', { userId: accountant.id, removedAt: null })).toEqual([]);
    expect(await queryRecords('companySummaries', { userId: accountant.id })).toEqual([]);
    await waitUntil(
      async () => (await readSummary(company, successor)) && readSummary(inactiveCompany, successor),
    );
  });

  it("leaves the successor's existing membership as it is", async () => {
    const { company, accountant, otherMembers } = await seedCompany({
      otherMembers: [{ role: 'accountant' }],
    });
    const { invitedAt } = await readMembership(company, otherMembers[0]);

    await offboardAccountant(accountant, otherMembers[0]);

    expect(await readMembership(company, otherMembers[0])).toMatchObject({ invitedAt });
  });

  it('mails the successor once when it is repeated', async () => {
    const { accountant } = await seedCompany({ company: { name: 'Kelp Bio' } });
    const successor = await seedUser({ role: 'accountant' });

    await offboardAccountant(accountant, successor);
    await offboardAccountant(accountant, successor);

    expect((await waitForMail(successor.email)).text).toContain('- Kelp Bio');
    expect(await listMail(successor.email)).toHaveLength(1);
  });

  it('revokes the role of a departing admin', async () => {
    const { accountant } = await seedCompany({ accountant: { role: 'admin' } });

    await offboardAccountant(accountant, await seedUser({ role: 'accountant' }));

    expect(await readRecord('users', accountant.id)).toMatchObject({ role: 'accountant' });
  });

  it('keeps the role of an admin who hands over their own companies', async () => {
    const { accountant } = await seedCompany({ accountant: { role: 'admin' } });

    await offboardAccountant(accountant, await seedUser({ role: 'accountant' }), accountant);

    expect(await readRecord('users', accountant.id)).toMatchObject({ role: 'admin' });
  });

  it('refuses a client as the successor', async () => {
    const { accountant, client } = await seedCompany();

    await expect(offboardAccountant(accountant, client)).rejects.toMatchObject({ code: 'user-is-client' });
  });

  it('refuses the departing accountant as the successor', async () => {
    const accountant = await seedUser({ role: 'accountant' });

    await expect(offboardAccountant(accountant, accountant)).rejects.toMatchObject({
      code: 'invalid-request',
    });
  });
});

describe('setAdminRole', () => {
  it.each([
    { role: 'accountant', isAdmin: true, expectedRole: 'admin' },
    { role: 'admin', isAdmin: true, expectedRole: 'admin' },
    { role: 'admin', isAdmin: false, expectedRole: 'accountant' },
  ])('turns $role into $expectedRole for isAdmin=$isAdmin', async ({ role, isAdmin, expectedRole }) => {
    const user = await seedUser({ role });

    await callAs(admin, 'setAdminRole', { userId: user.id, isAdmin });

    expect(await readRecord('users', user.id)).toMatchObject({ role: expectedRole });
  });

  it.each([true, false])('refuses isAdmin=%s for a client', async isAdmin => {
    const client = await seedUser();

    await expect(callAs(admin, 'setAdminRole', { userId: client.id, isAdmin })).rejects.toMatchObject({
      code: 'user-is-client',
    });
  });
});
