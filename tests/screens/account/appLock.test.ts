import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';
import { getMembershipId } from '@footing/domain/companies/membership';
import { launchAs, pressButton, pressText, restartApp, typeText } from '../../support/app';
import { enableAppLock, suspendAndResumeApp, unlockApp } from '../../support/appLockSteps';
import { callAs, readRecord, seedCompany, seedRecords, updateRecord, waitUntil } from '../../support/server';

/** Leaves Settings open. */
async function launchWithAppLock(options = {}) {
  const seededCompany = await seedCompany(options);
  const device = await launchAs(seededCompany.client);
  await pressButton('Settings');
  await enableAppLock(device);
  return { ...seededCompany, device };
}

it('shows no content after a restart', async () => {
  const { device } = await launchWithAppLock();

  await restartApp(device);

  await screen.findByText('Footing is locked');
  await screen.findByText('Hello, Maya', { includeHiddenElements: true });
  expect(screen.queryByText('Hello, Maya')).toBeNull();
});

it('hides the content from the app switcher', async () => {
  const { device } = await launchWithAppLock();

  await act(async () => device.lifecycle.setState('inactive'));

  expect(screen.queryByText('Maya Chen')).toBeNull();
  expect(device.biometrics.isSnapshotHidden).toBe(true);
});

it('hides an open sheet, and returns to its input', async () => {
  const { device } = await launchWithAppLock();
  await pressButton(/^Edit your name/);
  await typeText('Full name', 'Maya Park');

  await suspendAndResumeApp(device);
  expect(screen.queryByLabelText('Full name')).toBeNull();
  await unlockApp(device);

  expect(await screen.findByLabelText('Full name')).toHaveDisplayValue('Maya Park');
});

it('holds a warning until the app is unlocked', async () => {
  const { device, company, client } = await launchWithAppLock({ company: { name: 'Kelp Bio' } });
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
  const context = await launchWithAppLock({ records: { todos: [{ title: 'Send the lease' }] } });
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
  const { device } = await launchWithAppLock({ records: { todos: [{ title: 'Send the lease' }] } });
  device.pickers.pickFiles = jest.fn(() => new Promise(() => undefined));
  await pressButton('Back');
  await pressText('Send the lease');
  await pressText('Attach file');
  await pressButton(/^Files/);
  await waitUntil(() => device.pickers.pickFiles.mock.calls.length > 0);

  await suspendAndResumeApp(device);

  expect(screen.queryByText('Footing is locked') !== null).toBe(Platform.OS === 'ios');
});
