import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';
import { getMembershipId } from '@footing/domain/companies/membership';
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
import {
  callAs,
  readRecord,
  seedCompany,
  seedRecords,
  seedUser,
  updateRecord,
  waitUntil,
} from '../../support/server';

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

  it('shows toggles at once and stores each of them', async () => {
    const { client } = await openSettings();

    await pressByRole('switch', 'Unread messages');
    await pressByRole('switch', 'Due-date reminders');

    expect(screen.getByRole('switch', { name: 'Due-date reminders' })).not.toBeChecked();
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

  it('returns a toggle that could not be saved, and says so', async () => {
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

describe('the app lock', () => {
  /** Turns the lock on. From then on every prompt fails. */
  async function enableLock(options = {}) {
    const context = await openSettings(options);
    await pressByRole('switch', 'Lock with Face ID');
    await screen.findByRole('switch', { name: 'Lock with Face ID', checked: true });
    context.device.biometrics.isUserRecognized = false;
    return context;
  }

  async function visitBackground(device) {
    await act(async () => device.lifecycle.setState('background'));
    await act(async () => device.lifecycle.setState('active'));
  }

  async function unlockApp(device) {
    device.biometrics.isUserRecognized = true;
    await pressButton('Unlock');
  }

  it('shows no content after a restart', async () => {
    const { device } = await enableLock();

    await restartApp(device);

    await screen.findByText('Footing is locked');
    await screen.findByText('Hello, Maya', { includeHiddenElements: true });
    expect(screen.queryByText('Hello, Maya')).toBeNull();
  });

  it('hides the content from the app switcher', async () => {
    const { device } = await enableLock();

    await act(async () => device.lifecycle.setState('inactive'));

    expect(screen.queryByText('Maya Chen')).toBeNull();
    expect(device.biometrics.isSnapshotHidden).toBe(true);
  });

  it('hides an open sheet, and returns to its input', async () => {
    const { device } = await enableLock();
    await pressButton(/^Edit your name/);
    await typeText('Full name', 'Maya Park');

    await visitBackground(device);
    expect(screen.queryByLabelText('Full name')).toBeNull();
    await unlockApp(device);

    expect(await screen.findByLabelText('Full name')).toHaveDisplayValue('Maya Park');
  });

  it('holds a warning until the app is unlocked', async () => {
    const { device, company, client } = await enableLock({ company: { name: 'Kelp Bio' } });
    const warningText = 'You no longer have access to Kelp Bio.';
    await act(async () => device.lifecycle.setState('background'));

    await updateRecord('memberships', getMembershipId(company.id, client.id), { removedAt: Date.now() });
    await screen.findByText("You're not in a company", { includeHiddenElements: true });
    await act(async () => device.lifecycle.setState('active'));
    expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalledWith(warningText);
    await unlockApp(device);

    expect(await screen.findByText(warningText)).toBeOnTheScreen();
  });

  it('marks a comment as read only after the unlock', async () => {
    const context = await enableLock({ records: { todos: [{ title: 'Send the lease' }] } });
    const { device, client, accountant, todos } = context;
    await pressButton('Back');
    await pressText('Send the lease');
    await act(async () => device.lifecycle.setState('background'));

    const { comments } = await seedRecords(context, {
      comments: [{ todoId: todos[0].id, authorUserId: accountant.id, body: 'Any news?' }],
    });
    await screen.findAllByText('Any news?', { includeHiddenElements: true });
    await act(async () => device.lifecycle.setState('active'));
    // The emulator runs calls in order, so a read marker that was already sent is stored after this one.
    await callAs(client, 'getServerTime');
    expect((await readRecord('comments', comments[0].id)).readBy).not.toContain(client.id);
    await unlockApp(device);

    await waitUntil(async () => (await readRecord('comments', comments[0].id)).readBy.includes(client.id));
  });

  it('treats the background in a picker as leaving the app only on iOS', async () => {
    const { device } = await enableLock({ records: { todos: [{ title: 'Send the lease' }] } });
    device.pickers.pickFiles = jest.fn(() => new Promise(() => undefined));
    await pressButton('Back');
    await pressText('Send the lease');
    await pressText('Attach file');
    await pressButton(/^Files/);
    await waitUntil(() => device.pickers.pickFiles.mock.calls.length > 0);

    await visitBackground(device);

    expect(screen.queryByText('Footing is locked') !== null).toBe(Platform.OS === 'ios');
  });
});
