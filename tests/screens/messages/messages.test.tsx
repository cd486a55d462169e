import { act, fireEvent, screen } from '@testing-library/react-native';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { DAY_MS, HOUR_MS } from '@footing/domain/dates';
import { launchAs, pressButton, pressByRole, pressTab, typeText } from '../../support/app';
import { KEYBOARD_FRAME, showKeyboard } from '../../support/keyboard';
import { readRecord, seedCompany, seedRecords, waitUntil } from '../../support/server';

function seedAccountantMessage(message = {}) {
  return seedCompany({
    records: ({ accountant }) => ({
      messages: [{ authorUserId: accountant.id, body: 'November is closed.', ...message }],
    }),
  });
}

async function openConversation(client) {
  const device = await launchAs(client);
  await pressTab(/^Messages/);
  await screen.findByLabelText('Message your team');
  return device;
}

async function sendMessage(body) {
  await typeText('Message your team', body);
  await pressButton('Send message');
  await screen.findByText(body);
}

describe('unread messages', () => {
  it('shows a "New" divider that stays after the message is marked read', async () => {
    const { client } = await seedAccountantMessage();
    await launchAs(client);
    await screen.findByText('1 unread message');

    await pressTab('Messages, 1 waiting');

    await screen.findByRole('tab', { name: 'Messages', selected: true });
    expect(await screen.findByText('New')).toBeOnTheScreen();
  });

  it('does not mark a message read while the conversation is mounted but not focused', async () => {
    const seeded = await seedCompany({ records: { messages: [{ body: 'Hello' }] } });
    await openConversation(seeded.client);
    await pressTab(/^Home/);

    await seedRecords(seeded, { messages: [{ authorUserId: seeded.accountant.id, body: 'Hi Maya' }] });

    await screen.findByText('Hi Maya', { includeHiddenElements: true });
    expect(screen.getByLabelText('Unread messages, 1')).toBeOnTheScreen();
    expect(screen.getByLabelText('Messages, 1 waiting')).toBeOnTheScreen();
  });

  it('marks a message that arrives in the background read on return to the foreground', async () => {
    const seeded = await seedCompany({ records: { messages: [{ body: 'Hello' }] } });
    const device = await openConversation(seeded.client);
    device.lifecycle.setState('background');
    const { messages } = await seedRecords(seeded, {
      messages: [{ authorUserId: seeded.accountant.id, body: 'Hi Maya' }],
    });
    await screen.findByText('Hi Maya');
    expect(screen.getByLabelText('Messages, 1 waiting')).toBeOnTheScreen();

    device.lifecycle.setState('active');

    await waitUntil(async () =>
      (await readRecord('messages', messages[0].id)).readBy.includes(seeded.client.id),
    );
    // Until the first sync ends, the badge follows the server's recount.
    expect(await screen.findByRole('tab', { name: 'Messages' })).toBeOnTheScreen();
  });

  it("does not count the user's own message on a second device", async () => {
    const { client } = await seedCompany();
    await openConversation(client);
    await sendMessage('From my first phone');
    await screen.findByText('Sent');

    await launchAs(client);

    await screen.findByText("You're all caught up.");
    expect(screen.getByLabelText('Unread messages, 0')).toBeOnTheScreen();
  });

  it("does not count a message from before the user's invitation", async () => {
    const { client } = await seedAccountantMessage({ createdAt: Date.now() - 4000 * DAY_MS });

    await launchAs(client);

    expect(await screen.findByText("You're all caught up.")).toBeOnTheScreen();
  });
});

describe('the conversation', () => {
  it("keeps the order of messages when the phone's clock is set back an hour offline", async () => {
    const { client } = await seedAccountantMessage({ body: 'Message 1' });
    const device = await openConversation(client);
    await screen.findByText('Message 1');
    device.connectivity.setConnected(false);
    device.clock.offsetMs = -HOUR_MS;
    const listBodies = () =>
      screen.getAllByText(/^Message \d$/).map(element => element.props.children.join(''));

    await sendMessage('Message 2');
    await sendMessage('Message 3');

    expect(listBodies()).toEqual(['Message 1', 'Message 2', 'Message 3']);
    device.connectivity.setConnected(true);
    await screen.findByText('Sent');
    expect(listBodies()).toEqual(['Message 1', 'Message 2', 'Message 3']);
  });

  it('opens a link', async () => {
    const { client } = await seedAccountantMessage({ body: 'The form is at https://irs.gov/w9.' });
    const device = await openConversation(client);

    await pressByRole('link', 'https://irs.gov/w9');

    expect(device.links.openedUrls).toEqual(['https://irs.gov/w9']);
  });

  it('keeps an overlong message and names the limit', async () => {
    const { client } = await seedCompany();
    await openConversation(client);

    await typeText('Message your team', 'x'.repeat(4002));

    expect(await screen.findByText('This is 2 characters over the limit of 4,000.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Send message' })).toBeDisabled();
  });

  it('keeps the typed message when the phone is full', async () => {
    const { client } = await seedCompany();
    const device = await openConversation(client);
    await typeText('Message your team', 'Do not lose this');
    device.storage.isFull = true;

    await pressButton('Send message');

    await screen.findByText(/Free up some space/);
    expect(screen.getByDisplayValue('Do not lose this')).toBeOnTheScreen();
  });

  it('keeps the composer above the keyboard in a window that does not resize', async () => {
    const { client } = await seedCompany();
    await openConversation(client);
    let container = screen.getByLabelText('Message your team');
    while (container.parent.type !== KeyboardAvoidingView) {
      container = container.parent;
    }
    // The screen ends at the tab bar, 84 points above the bottom of an 844-point window.
    const layout = { x: 0, y: 0, width: 390, height: 760 };
    await act(async () => fireEvent(container, 'layout', { nativeEvent: { layout }, persist: () => {} }));

    await showKeyboard();

    expect(layout.height - StyleSheet.flatten(container.props.style).paddingBottom).toBe(
      KEYBOARD_FRAME.screenY,
    );
  });
});

describe('the conversation list of staff', () => {
  async function openListOfTwoCompanies() {
    const { accountant } = await seedCompany({ company: { name: 'Kelp Bio' } });
    await seedCompany({
      accountant,
      client: { displayName: 'Jo Park' },
      company: { name: 'Café Fern' },
      records: { messages: [{ body: 'The lease is signed' }] },
    });
    await launchAs(accountant);
    await pressTab(/^Messages/);
  }

  it('shows only conversations with unread messages under Unread', async () => {
    await openListOfTwoCompanies();

    await pressButton('Unread · 1');

    expect(screen.getByLabelText(/^Café Fern, 1 unread, Jo: The lease is signed/)).toBeOnTheScreen();
    expect(screen.queryByText('Kelp Bio')).toBeNull();
  });

  it('finds a company regardless of case and accents', async () => {
    await openListOfTwoCompanies();

    await typeText('Search companies', 'CAFE');

    expect(screen.getByText('Café Fern')).toBeOnTheScreen();
    expect(screen.queryByText('Kelp Bio')).toBeNull();
  });
});
