import { act, screen } from '@testing-library/react-native';
import { getMembershipId } from '@footing/domain/companies/membership';
import { APP_SCHEME_URL, buildAppLink } from '@footing/domain/notifications/appLinks';
import { generateId } from '../../../dev/fixtures/builders';
import {
  closeApp,
  createTestDevice,
  launchAs,
  pressButton,
  pressTab,
  renderApp,
  restartApp,
} from '../../support/app';
import { enableAppLock, suspendAndResumeApp, unlockApp } from '../../support/appLockSteps';
import { flagTransactions } from '../../support/notifications';
import { callMutation, seedCompany, seedRecords, updateRecord } from '../../support/server';
import { signInWithEmailedCode } from '../../support/signInSteps';

const LEASE_TODO = { title: 'Send the lease', description: 'The signed copy, please.' };

function buildLink({ company }, screenName, recordId) {
  return buildAppLink(APP_SCHEME_URL, { companyId: company.id, screen: screenName, recordId });
}

function receiveLink(device, url) {
  return act(async () => device.links.receiveUrl(url));
}

function seedSecondCompany({ client, accountant }, records = {}) {
  return seedCompany({ company: { name: 'Kelp Bio' }, client, accountant, records });
}

async function launchAsCaughtUpClient(options = {}) {
  const seeded = await seedCompany(options);
  const device = await launchAs(seeded.client);
  await screen.findByText(/You're all caught up/);
  return { ...seeded, device };
}

async function lockApp(device) {
  await pressButton('Settings');
  await enableAppLock(device);
  await pressButton('Back');
  await suspendAndResumeApp(device);
}

describe('links', () => {
  it('opens its company and tab through Sign-in', async () => {
    const first = await seedCompany();
    const second = await seedSecondCompany(first, { messages: [{ body: 'About the grant' }] });
    const device = await createTestDevice();
    device.links.initialUrl = buildLink(second, 'messages');
    await renderApp(device);

    await signInWithEmailedCode(first.client.email);

    expect(await screen.findByRole('tab', { name: /^Messages/, selected: true })).toBeOnTheScreen();
    expect(await screen.findByText('About the grant')).toBeOnTheScreen();
  });

  it('opens a tab at the launch of a saved session', async () => {
    const { device, ...seeded } = await launchAsCaughtUpClient();
    device.links.initialUrl = buildLink(seeded, 'messages');

    await restartApp(device);

    expect(await screen.findByRole('tab', { name: /^Messages/, selected: true })).toBeOnTheScreen();
  });

  it('at launch waits for a to-do that is newer than the saved replica', async () => {
    const { device, ...seeded } = await launchAsCaughtUpClient();
    await closeApp(device);
    const { todos } = await seedRecords(seeded, { todos: [LEASE_TODO] });
    device.links.initialUrl = buildLink(seeded, 'todo', todos[0].id);
    device.connectivity.setConnected(false);
    await renderApp(device);
    await screen.findByRole('button', { name: 'Try again' });

    await act(async () => device.connectivity.setConnected(true));

    expect(await screen.findByText(LEASE_TODO.description)).toBeOnTheScreen();
  });

  it('switches the company of a running app', async () => {
    const first = await seedCompany();
    const second = await seedSecondCompany(first, { transactions: [{ payee: 'Skyline Air' }] });
    const device = await launchAs(first.accountant);

    await receiveLink(device, buildLink(second, 'transaction', second.transactions[0].id));

    expect(await screen.findByText('Skyline Air')).toBeOnTheScreen();
  });

  it('explains a company that the user was removed from', async () => {
    const first = await seedCompany();
    const second = await seedSecondCompany(first);
    await updateRecord('memberships', getMembershipId(second.company.id, first.accountant.id), {
      removedAt: Date.now(),
    });
    await seedRecords(second, {});
    const device = await launchAs(first.accountant);

    await receiveLink(device, buildLink(second, 'todos'));

    expect(await screen.findByText("You can't open this company")).toBeOnTheScreen();
  });

  it.each([
    ['an unknown company', () => buildLink({ company: { id: generateId() } }, 'home'), /has no access to it/],
    ['a deleted to-do', seeded => buildLink(seeded, 'todo', generateId()), 'This to-do was deleted.'],
    ['an incomplete link', seeded => buildLink(seeded, 'todo'), /This link is incomplete/],
  ])('explains %s', async (_name, buildUrl, expectedText) => {
    const { device, ...seeded } = await launchAsCaughtUpClient();

    await receiveLink(device, buildUrl(seeded));

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });
});

describe('activity toasts', () => {
  it('opens the to-do that a client has submitted', async () => {
    const { company, accountant, client, todos } = await seedCompany({ records: { todos: [LEASE_TODO] } });
    await launchAs(accountant);
    await callMutation(client, 'transitionTodo', company.id, {
      todoId: todos[0].id,
      toStatus: 'submitted',
      statusVersion: 0,
      nextStep: null,
    });

    await pressButton('Maya Chen moved "Send the lease" to Submitted');

    expect(await screen.findByText(LEASE_TODO.description)).toBeOnTheScreen();
  });

  it('shows a burst of questions as one toast that opens their list', async () => {
    await flagTransactions(await launchAsCaughtUpClient({ records: { transactions: Array(5).fill({}) } }));

    await pressButton('5 new transaction questions');

    expect(await screen.findByRole('tab', { name: /^Transactions/, selected: true })).toBeOnTheScreen();
  });

  it("opens another company's message", async () => {
    const first = await seedCompany();
    const second = await seedSecondCompany(first);
    await launchAs(first.client, { companyName: 'Juniper Coffee' });
    await seedRecords(second, { messages: [{ authorUserId: first.accountant.id, body: 'About the grant' }] });

    await pressButton('1 new message in Kelp Bio');

    expect(await screen.findByText('About the grant')).toBeOnTheScreen();
  });

  // A toast for the to-do would have joined the message's as "2 updates".
  it('leaves out what the open screen shows', async () => {
    const seeded = await launchAsCaughtUpClient();
    await pressTab(/^To-dos/);

    await seedRecords(seeded, { todos: [LEASE_TODO], messages: [{ authorUserId: seeded.accountant.id }] });

    expect(await screen.findByText('New message from Daniel Okafor')).toBeOnTheScreen();
  });

  it('leaves out what arrived while the app was locked', async () => {
    const { device, ...seeded } = await launchAsCaughtUpClient();
    await lockApp(device);
    await seedRecords(seeded, { todos: [LEASE_TODO] });
    await screen.findByText(LEASE_TODO.title, { includeHiddenElements: true });
    await unlockApp(device);
    await screen.findByText(LEASE_TODO.title);

    await seedRecords(seeded, { messages: [{ authorUserId: seeded.accountant.id }] });

    expect(await screen.findByText('New message from Daniel Okafor')).toBeOnTheScreen();
  });
});
