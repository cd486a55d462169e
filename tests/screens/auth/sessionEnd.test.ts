import { act, screen } from '@testing-library/react-native';
import { signOut } from 'firebase/auth';
import { closeApp, launchAs, pressButton, pressText, renderApp, typeText } from '../../support/app';
import { callAs, queryRecords, seedCompany, waitUntil } from '../../support/server';
import { signInWithEmailedCode } from '../../support/signInSteps';

async function postComment(body) {
  await typeText('Add a comment', body);
  await pressButton('Send comment');
  await screen.findByText(body);
}

async function listCommentBodies(company) {
  return (await queryRecords('comments', { companyId: company.id })).map(comment => comment.body);
}

/** Leaves the phone offline, with one comment in its outbox. */
async function queueComment() {
  const { company, client } = await seedCompany({ records: { todos: [{ title: 'Send the lease' }] } });
  const device = await launchAs(client);
  await pressText('Send the lease');
  await act(async () => device.connectivity.setConnected(false));
  await postComment('Here it is');
  return { company, client, device };
}

describe('an expired session', () => {
  it('returns to Sign-in, and sends the queued comment after the next sign-in', async () => {
    const { company, client, device } = await queueComment();
    await act(() => signOut(device.dependencies.getFirebase().auth));
    await screen.findByText('Your session ended');
    await act(async () => device.connectivity.setConnected(true));

    await signInWithEmailedCode(client.email);

    await waitUntil(async () => (await listCommentBodies(company)).length > 0);
    expect(await listCommentBodies(company)).toEqual(['Here it is']);
  });
});

describe('a sign-out that discards unsent work', () => {
  it('does not send a write that the SDK had accepted, after the next sign-in', async () => {
    const { company, client } = await seedCompany({ records: { todos: [{ title: 'Send the lease' }] } });
    const device = await launchAs(client);
    await pressText('Send the lease');
    // Behind a captive portal, the outbox still hands the write to the SDK.
    device.network.setReachable(false);
    await postComment('Discarded');
    await pressButton('Back');
    await pressButton('Settings');
    await pressButton('Sign out');
    await pressButton('Discard and sign out');
    await screen.findByText('Welcome to Footing');
    device.network.setReachable(true);

    await signInWithEmailedCode(client.email);
    await pressText('Send the lease');
    await postComment('Sent later');

    // The SDK sends writes in order, so the discarded one would be stored first.
    await waitUntil(async () => (await listCommentBodies(company)).includes('Sent later'));
    expect(await listCommentBodies(company)).toEqual(['Sent later']);
  });
});

describe('an account that is deleted on another phone', () => {
  it('is reported as deleted by a running app', async () => {
    const { client } = await seedCompany();
    await launchAs(client);

    await callAs(client, 'deleteAccount');

    expect(await screen.findByText('This account was deleted')).toBeOnTheScreen();
  });

  it('has its unsent work erased on the next launch', async () => {
    const { client, device } = await queueComment();
    await closeApp(device);
    await callAs(client, 'deleteAccount');
    device.connectivity.setConnected(true);

    await renderApp(device);

    await screen.findByText('This account was deleted');
    expect((await device.storage.getAllKeys()).filter(key => key.includes(client.id))).toEqual([]);
  });
});
