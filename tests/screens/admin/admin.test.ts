import { act, screen } from '@testing-library/react-native';
import { getMembershipId } from '@footing/domain/companies/membership';
import { generateId } from '../../../dev/fixtures/builders';
import { searchAndSelect, submitInvitation } from '../../support/adminSteps';
import {
  createTestDevice,
  launchAs,
  pressButton,
  pressByRole,
  pressTab,
  pressText,
  renderApp,
  typeText,
} from '../../support/app';
import {
  queryRecords,
  readRecord,
  seedAdmin,
  seedCompany,
  updateRecord,
  waitForMail,
  waitUntil,
} from '../../support/server';

// An admin sees the companies and staff of every other test, so each test searches for a unique name.
function generateName() {
  return `Kelp ${generateId().slice(0, 8)}`;
}

async function launchAdmin() {
  const admin = await seedAdmin();
  const device = await createTestDevice();
  await device.signInAs(admin);
  await renderApp(device);
  return { admin, device };
}

async function openCompany(options = {}) {
  const seededCompany = await seedCompany({ ...options, company: { name: generateName() } });
  const launch = await launchAdmin();
  await typeText('Search companies', seededCompany.company.name.toUpperCase());
  await pressText(seededCompany.company.name);
  await screen.findByText('Daniel Okafor');
  return { ...seededCompany, ...launch };
}

async function openStaffMember() {
  const seededCompany = await seedCompany({ accountant: { displayName: generateName() } });
  await launchAdmin();
  await pressTab('Staff');
  await typeText('Search staff', seededCompany.accountant.email);
  await pressText(seededCompany.accountant.displayName);
  return seededCompany;
}

describe('Admin', () => {
  it('opens from Settings, and closes its content when the role is revoked', async () => {
    const { accountant } = await seedCompany({ accountant: { role: 'admin' } });
    await launchAs(accountant);
    await pressButton('Settings');
    await pressText('Companies, people and lists');
    await screen.findByLabelText('Search companies');

    await updateRecord('users', accountant.id, { role: 'accountant' });

    expect(await screen.findByText("You're no longer an admin")).toBeOnTheScreen();
  });

  it("edits a company's currency and time zone", async () => {
    await openCompany();

    await pressButton('Edit');
    await searchAndSelect('Currency', 'Norwegian');
    await searchAndSelect('Time zone', 'Oslo');
    await pressButton('Save');

    expect(await screen.findByText('NOK · Central European Time')).toBeOnTheScreen();
  });

  it('hides the invitation of a company that was made inactive, until it is active again', async () => {
    await openCompany();

    await pressText('Make inactive');
    await pressButton('Yes, make inactive');
    await screen.findByText(/is now inactive$/);
    await screen.findByText('Inactive');
    expect(screen.queryByText('Invite someone')).toBeNull();
    await pressButton(/^Make active/);

    expect(await screen.findByText('Invite someone')).toBeOnTheScreen();
  });

  it('gives the reason for a refused invitation and keeps the address', async () => {
    const { client } = await openCompany();

    await submitInvitation(client.email, 'Accountant');

    await screen.findByText("This person is a client, so they can't also be on your staff.");
    expect(screen.getByLabelText('E-mail address')).toHaveDisplayValue(client.email);
  });

  it('says that a change needs a connection', async () => {
    const { device } = await openCompany();
    await act(async () => device.connectivity.setConnected(false));
    await screen.findByText('Changes in Admin need a connection.');

    await pressText('Make inactive');
    await pressButton('Yes, make inactive');

    expect(await screen.findByText(/^You're offline/)).toBeOnTheScreen();
  });

  it('marks an invitation whose mail failed, and resends it', async () => {
    const { company, client } = await openCompany({ client: { displayName: '', firstSignedInAt: null } });
    await updateRecord('memberships', getMembershipId(company.id, client.id), { invitationSentAt: null });

    await pressText('Client · E-mail not sent');
    await pressButton('Resend invitation');

    await waitForMail(client.email, /invited you/);
    expect(await screen.findByText(/^Client · Invited/)).toBeOnTheScreen();
  });

  it('warns when the only accountant has been removed', async () => {
    await openCompany();

    await pressText('Daniel Okafor');
    await pressButton('Remove from company');
    await pressButton('Remove');

    expect(await screen.findByText('No one answers this client')).toBeOnTheScreen();
  });

  it('adds a category once its code is unique', async () => {
    await openCompany({ records: { categories: [{ name: 'Software', code: '6200' }] } });
    await pressText('Categories');

    await pressButton('Add category');
    await typeText('Name', 'Reagents');
    await typeText('Code', '6200');
    await pressButton('Save');
    await screen.findByText('"Software" already has this code.');
    await typeText('Code', '5200');
    await pressButton('Save');

    expect(await screen.findByRole('button', { name: 'Reagents' })).toBeOnTheScreen();
  });

  it('archives and restores a dimension', async () => {
    await openCompany({ records: { dimensions: [{ name: 'Oslo', type: 'location' }] } });
    await pressText('1 location');

    await pressText('Oslo');
    await pressButton('Archive');
    await screen.findByText('"Oslo" archived');
    await pressTab('Archived · 1');
    await pressText('Oslo');
    await pressButton('Restore');

    expect(await screen.findByText('Nothing archived')).toBeOnTheScreen();
  });

  it('grants the admin role after a confirmation', async () => {
    const { accountant } = await openStaffMember();

    await pressByRole('switch', 'Firm admin');
    await pressButton('Make admin');

    await screen.findByRole('switch', { name: 'Firm admin', checked: true });
    expect(await readRecord('users', accountant.id)).toMatchObject({ role: 'admin' });
  });

  it("hands a departing accountant's companies to another", async () => {
    // The leading digits sort this name before the other tests' staff, and the later runs' before it.
    const successor = await seedAdmin({ displayName: `${Number.MAX_SAFE_INTEGER - Date.now()} Successor` });
    const { company } = await openStaffMember();

    await pressText('Remove from all companies');
    await pressText(successor.displayName);
    await pressButton('Hand over and remove');

    await screen.findByText(`${successor.displayName} has taken over`);
    await waitUntil(() => !screen.queryByText('Remove from all companies'));
    expect(
      await queryRecords('memberships', { companyId: company.id, role: 'accountant', removedAt: null }),
    ).toMatchObject([{ userId: successor.id }]);
  });
});
