import { MINUTE_MS } from '@footing/domain/dates';
import { openSignedInDevice } from '../../dev/browser/signIn';
import { readRecord, seedCompany, seedRecords, waitUntil } from '../support/server';
import { setUpPreviewBrowser } from './setUpPreviewBrowser';

const MESSAGE_COUNT = 80;

const getPreview = setUpPreviewBrowser();

async function openConversation({ unreadCount }) {
  const seeded = await seedCompany({
    records: ({ accountant, client }) => ({
      messages: Array.from({ length: MESSAGE_COUNT }, (_, index) => ({
        authorUserId: accountant.id,
        body: `Message ${index}.`,
        readBy: index < MESSAGE_COUNT - unreadCount ? [accountant.id, client.id] : [accountant.id],
        createdAt: Date.now() - (MESSAGE_COUNT - index) * MINUTE_MS,
      })),
    }),
  });
  const device = await openSignedInDevice(getPreview(), seeded.client.email);
  await device.pressTab('Messages');
  await device.waitForText(/^Message \d+\./);
  await device.waitUntilStable();
  return { seeded, device };
}

async function isInViewport(device, text) {
  const locator = device.getText(text);
  const box = (await locator.count()) > 0 && (await locator.boundingBox());
  const composerBox = await device.getField('Message your team').boundingBox();
  return Boolean(box) && box.y > 0 && box.y + box.height < composerBox.y;
}

function sendAccountantMessage(seeded, body) {
  return seedRecords(seeded, { messages: [{ authorUserId: seeded.accountant.id, body }] });
}

describe('a long conversation', () => {
  it('opens at the first unread message, and leaves those below the screen unread', async () => {
    const { seeded, device } = await openConversation({ unreadCount: 40 });
    const fetchReadBy = async index => (await readRecord('messages', seeded.messages[index].id)).readBy;

    await waitUntil(async () => (await fetchReadBy(40)).includes(seeded.client.id));

    expect(await isInViewport(device, 'Message 40.')).toBe(true);
    expect(await fetchReadBy(79)).not.toContain(seeded.client.id);
  });

  it('follows a new message while the reader is at the end', async () => {
    const { seeded, device } = await openConversation({ unreadCount: 0 });

    await sendAccountantMessage(seeded, 'One more thing');

    expect(await waitUntil(() => isInViewport(device, 'One more thing'))).toBe(true);
  });

  it('does not move a reader who has scrolled up', async () => {
    const { seeded, device } = await openConversation({ unreadCount: 0 });
    await device.getText('Message 75.').hover();
    await device.page.mouse.wheel(0, -700);
    await device.waitUntilStable();
    const boxBeforeMessage = await device.getText('Message 66.').boundingBox();

    await sendAccountantMessage(seeded, 'One more thing');
    await device.waitForText('1 new message');
    await device.waitUntilStable();

    expect(await device.getText('Message 66.').boundingBox()).toEqual(boxBeforeMessage);
  });
});
