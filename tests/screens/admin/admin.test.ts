import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';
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

// The leading digits sort this name before those of other tests, including earlier calls.
function generateFirstSortedName() {
  return `${Number.MAX_SAFE_INTEGER - Date.now()} Kelp`;
}

async function launchAdmin() {
  const admin = await seedAdmin();
  const device = await createTestDevice();
  await device.signInAs(admin);
  await renderApp(device);
  return { admin, device };
}

async function openCompany(options = {}) {
  const seededCompany = await seedCompany({
    ...options,
    company: { name: generateName(), ...options.company },
  });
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

async function reopenSheet(rowText) {
  await pressButton('Close');
  await waitUntil(() => !screen.queryByRole('button', { name: 'Close' }));
  await pressText(rowText);
}

describe('Admin', () => {
  it('opens from Settings', async () => {
    const { accountant } = await seedCompany({ accountant: { role: 'admin' } });
    await launchAs(accountant);

    await pressButton('Settings');
    await pressText('Companies, people and lists');

    expect(await screen.findByLabelText('Search companies')).toBeOnTheScreen();
  });

  it('hides its content when the role is revoked', async () => {
    const { admin } = await openCompany();

    await updateRecord('users', admin.id, { role: 'accountant' });

    expect(await screen.findByText("You're no longer an admin")).toBeOnTheScreen();
  });

  it("says under a new company's name that it is taken", async () => {
    const { company } = await seedCompany({ company: { name: generateName() } });
    await launchAdmin();

    await pressButton('New company');
    await typeText('Company name', company.name);
    await searchAndSelect('Time zone', 'Oslo');
    await pressButton('Create company');

    expect(await screen.findByText('A company with this name is already in your list.')).toBeOnTheScreen();
  });

  it("edits a company's currency and time zone", async () => {
    await openCompany();

    await pressButton('Edit');
    await searchAndSelect('Currency', 'Norwegian');
    await searchAndSelect('Time zone', 'Oslo');
    await pressButton('Save');

    expect(await screen.findByText('NOK · Central European Time')).toBeOnTheScreen();
  });

  it('offers no invitation once a company is made inactive', async () => {
    await openCompany();

    await pressText('Make inactive');
    await pressButton('Yes, make inactive');

    await screen.findByText('This company is inactive');
    expect(screen.queryByText('Invite someone')).toBeNull();
  });

  it('offers an invitation once a company is made active', async () => {
    await openCompany({ company: { status: 'inactive' } });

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

  it('resends an invitation whose mail failed', async () => {
    const { company, client } = await openCompany({ client: { displayName: '', firstSignedInAt: null } });
    await updateRecord('memberships', getMembershipId(company.id, client.id), { invitationSentAt: null });

    await pressText('Client · E-mail not sent');
    await pressButton('Resend invitation');

    await waitForMail(client.email, /invited you/);
    expect(await screen.findByText(/^Client · Invited/)).toBeOnTheScreen();
  });

  it('withdraws a pending invitation', async () => {
    const { company, client } = await openCompany({ client: { displayName: '', firstSignedInAt: null } });

    await pressText(/^Client · Invited/);
    await pressButton('Withdraw invitation');
    await pressButton('Withdraw');

    await screen.findByText(/was removed$/);
    expect(
      await queryRecords('memberships', { companyId: company.id, userId: client.id, removedAt: null }),
    ).toEqual([]);
  });

  it('warns when the only accountant has been removed', async () => {
    await openCompany();

    await pressText('Daniel Okafor');
    await pressButton('Remove from company');
    await pressButton('Remove');

    expect(await screen.findByText('No one keeps these books')).toBeOnTheScreen();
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

  it('archives a dimension', async () => {
    await openCompany({ records: { dimensions: [{ name: 'Oslo', type: 'location' }] } });
    await pressText('1 location');

    await pressText('Oslo');
    await pressButton('Archive');

    expect(await screen.findByRole('tab', { name: 'Archived · 1' })).toBeOnTheScreen();
  });

  it('restores an archived dimension', async () => {
    await openCompany({ records: { dimensions: [{ name: 'Oslo', archived: true }] } });
    await pressText('Dimensions');
    await pressTab('Archived · 1');

    await pressText('Oslo');
    await pressButton('Restore');

    expect(await screen.findByText('Nothing archived')).toBeOnTheScreen();
  });

  it("discards a category's unsaved changes on request", async () => {
    await openCompany({ records: { categories: [{ name: 'Software' }] } });
    await pressText('Categories');
    await pressText('Software');
    await typeText('Name', 'Hosting');
    await reopenSheet('Software');

    await pressButton('Discard');

    await reopenSheet('Software');
    expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Software');
  });

  it('adds a staff member to another company', async () => {
    const { company } = await seedCompany({ company: { name: generateFirstSortedName() } });
    const { accountant } = await openStaffMember();

    await pressButton('Add to a company');
    await pressText(company.name);
    await pressButton('Send invitation');

    await screen.findByText(/^Invitation sent/);
    expect(await readRecord('memberships', getMembershipId(company.id, accountant.id))).toMatchObject({
      role: 'accountant',
    });
  });

  it('grants the admin role after a confirmation', async () => {
    const { accountant } = await openStaffMember();

    await pressByRole('switch', 'Firm admin');
    await pressButton('Make admin');

    await screen.findByRole('switch', { name: 'Firm admin', checked: true });
    expect(await readRecord('users', accountant.id)).toMatchObject({ role: 'admin' });
  });

  it("hands a departing accountant's companies to another", async () => {
    const successor = await seedAdmin({ displayName: generateFirstSortedName() });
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

describe('Admin with the keyboard open', () => {
  function emitKeyboardEvent(change) {
    const eventName = `keyboard${Platform.OS === 'ios' ? 'Will' : 'Did'}${change}`;
    return act(async () =>
      DeviceEventEmitter.emit(eventName, { endCoordinates: { screenY: 300, height: 268 } }),
    );
  }

  afterEach(() => emitKeyboardEvent('Hide'));

  it('hides the footer, which would cover the search results', async () => {
    await seedCompany();
    await launchAdmin();
    await screen.findByRole('button', { name: 'New company' });

    await emitKeyboardEvent('Show');

    expect(screen.queryByRole('button', { name: 'New company' })).toBeNull();
  });
});
