import { act, screen } from '@testing-library/react-native';
import {
  createTestDevice,
  launchAs,
  pressButton,
  pressByRole,
  pressText,
  renderApp,
  restartApp,
  typeText,
  waitForHome,
} from '../../support/app';
import { readRecord, seedCompany, seedUser, waitUntil } from '../../support/server';

async function openSettings(options = {}) {
  const seededCompany = await seedCompany(options);
  const device = await launchAs(seededCompany.client);
  await pressButton('Settings');
  return { ...seededCompany, device };
}

async function goOffline(device) {
  await act(async () => device.connectivity.setConnected(false));
}

async function listUserKeys(device) {
  return (await device.storage.getAllKeys()).filter(key => key.startsWith('users/'));
}

describe('Settings', () => {
  it('saves the name', async () => {
    const { client } = await openSettings();

    await pressButton(/^Edit your name/);
    await typeText('Full name', ' Maya  Chen-Park ');
    await pressButton('Save');

    await screen.findByText('Name saved');
    expect(await readRecord('users', client.id)).toMatchObject({ displayName: 'Maya Chen-Park' });
  });

  it('keeps a name that could not be saved, also after a restart', async () => {
    const { device } = await openSettings();
    await pressButton(/^Edit your name/);
    await typeText('Full name', 'Maya Park');
    await goOffline(device);
    await pressButton('Save');
    await screen.findByText(/^You're offline/);

    await restartApp(device);
    await pressButton('Settings');
    await pressButton(/^Edit your name/);

    expect(await screen.findByLabelText('Full name')).toHaveDisplayValue('Maya Park');
  });

  it('shows a toggle before the server confirms it', async () => {
    await openSettings();

    await pressByRole('switch', 'Due-date reminders');

    expect(screen.getByRole('switch', { name: 'Due-date reminders' })).not.toBeChecked();
  });

  it('stores both of two toggles that are changed in quick succession', async () => {
    const { client } = await openSettings();

    await pressByRole('switch', 'Unread messages');
    await pressByRole('switch', 'Due-date reminders');

    await waitUntil(
      async () => !(await readRecord('users', client.id)).notificationSettings.dueDateReminders,
    );
    expect((await readRecord('users', client.id)).notificationSettings).toEqual({
      todos: true,
      transactionQuestions: true,
      unreadMessages: false,
      dueDateReminders: false,
    });
  });

  it('reverts a toggle that could not be saved, and says so', async () => {
    const { device } = await openSettings();
    await screen.findByText('E-mail me about');
    await goOffline(device);

    await pressByRole('switch', 'Unread messages');

    await screen.findByText(/^"Unread messages" wasn't changed. You're offline/);
    expect(screen.getByRole('switch', { name: 'Unread messages' })).toBeChecked();
  });

  it('switches the company', async () => {
    const { client } = await seedCompany({ company: { name: 'Kelp Bio' } });
    await seedCompany({ company: { name: 'Fern Health' }, client });
    await launchAs(client, { companyName: 'Kelp Bio' });
    await pressButton('Settings');

    await pressText('Switch');
    await pressByRole('radio', /Fern Health/);

    expect(await screen.findByRole('button', { name: /Fern Health/ })).toBeOnTheScreen();
  });

  it('keeps the appearance after a restart', async () => {
    const { device } = await openSettings();
    await pressText('Appearance');
    await pressByRole('radio', 'Dark');

    await restartApp(device);
    await pressButton('Settings');

    expect(await screen.findByText('Dark')).toBeOnTheScreen();
  });

  it('opens the privacy policy for a user without a company', async () => {
    const device = await createTestDevice();
    await device.signInAs(await seedUser());
    await renderApp(device);

    await pressButton('Open Settings');
    await pressByRole('link', 'Privacy policy');

    expect(device.links.openedUrls).toEqual(['https://footing.test/privacy']);
  });

  it('warns about unsent changes and drafts before a sign-out deletes them', async () => {
    const { client } = await seedCompany({ records: { todos: [{ title: 'Send the lease' }] } });
    const device = await launchAs(client);
    await pressText('Send the lease');
    await goOffline(device);
    await typeText('Add a comment', 'Here it is');
    await pressButton('Send comment');
    await screen.findByText('Here it is');
    await typeText('Add a comment', 'One more thing');
    await pressButton('Back');
    await pressButton('Settings');

    await pressButton('Sign out');
    await screen.findByText("1 change hasn't been sent yet. 1 draft isn't finished.");
    await pressButton('Discard and sign out');

    await screen.findByText('Welcome to Footing');
    await waitUntil(async () => (await listUserKeys(device)).length === 0);
  });

  it("deletes the account and the phone's copy of its data", async () => {
    const { device } = await openSettings();

    await pressButton('Delete account');
    await screen.findByText('The company keeps its records');
    await pressButton('Delete my account');

    await screen.findByText('Your account was deleted');
    expect(screen.queryByText('Your session ended')).toBeNull();
    expect(await listUserKeys(device)).toEqual([]);
  });
});

describe('the name prompt', () => {
  it('greets the user by the entered name', async () => {
    await launchAs((await seedCompany({ client: { displayName: '' } })).client);

    await typeText('Full name', 'Noor Haddad');
    await pressButton('Save');

    expect(await screen.findByText('Hello, Noor')).toBeOnTheScreen();
  });

  it('does not return once it is dismissed', async () => {
    const device = await launchAs((await seedCompany({ client: { displayName: '' } })).client);
    await pressButton('Not now');

    await restartApp(device);
    await waitForHome();

    expect(screen.queryByText('What should we call you?')).toBeNull();
  });
});
