import { MAX_MESSAGE_LENGTH } from '@footing/domain/limits';
import { getPastTime } from '../../seed/relativeDates';
import { buildFirstLoadScenes } from '../buildFirstLoadScenes';
import { LONG_TITLE } from '../longValues';
import { refuseQueuedChanges } from '../refuseQueuedChanges';
import type { Scene } from '../Scene';

export const scenes: Scene[] = [
  {
    name: 'client',
    login: 'client',
    async run({ device, demo, capture }) {
      await device.pressTab('Messages');
      await device.waitForText('New');
      await capture();
      await device.changeSettings({ isOffline: true });
      await device.fillField(
        'Message your team',
        "Great, I'll send them today. Is https://irs.gov/w9 the right form?",
      );
      await device.pressControl('Send message');
      await capture('pending');
      await refuseQueuedChanges(device, demo.northwind.company);
      await capture('failed');
    },
  },
  {
    name: 'staff',
    login: 'accountant',
    async run({ device, capture }) {
      await device.pressTab('Messages');
      await capture('list');
      await device.pressControl('Northwind Labs');
      await device.getField('Message the client').waitFor();
      await capture('conversation');
      await device.pressControl('Back');
      await device.fillField('Search companies', 'Zebra');
      await capture('no-results');
      await device.pressControl('Show all');
      await device.changeSettings({ isOffline: true });
      await device.pressControl('Unread');
      await capture('unread-offline');
    },
  },
  {
    name: 'empty',
    login: 'newClient',
    async run({ device, capture }) {
      await device.pressTab('Messages');
      await device.waitForText('No messages yet');
      await capture();
    },
  },
  {
    name: 'all-read',
    login: 'accountant',
    changeData({ companies }) {
      for (const company of companies) {
        for (const message of company.messages) {
          message.readBy = company.getMemberIds();
        }
      }
    },
    async run({ device, capture }) {
      await device.pressTab('Messages');
      await device.pressControl('Unread');
      await device.waitForText('No unread messages');
      await capture();
      await device.pressControl('Show all');
      await device.pressControl('Juniper Coffee');
      await device.waitForText(/^Start the conversation/);
      await capture('empty-conversation');
    },
  },
  ...buildFirstLoadScenes('Messages', 'messages'),
  {
    name: 'read-only',
    login: 'client',
    changeData({ northwind }) {
      northwind.company.status = 'inactive';
    },
    async run({ device, capture }) {
      await device.waitForText('This company is inactive');
      await device.pressTab('Messages');
      await capture();
    },
  },
  {
    name: 'long-text',
    login: 'client',
    changeData({ northwind }) {
      const { accountant } = northwind;
      for (const hoursAgo of [0.4, 0.3, 0.2, 0.1]) {
        northwind.addMessage(accountant, {
          body: `${LONG_TITLE}. `.repeat(2).trim(),
          readBy: [accountant.id],
          createdAt: getPastTime(0, hoursAgo),
        });
      }
    },
    async run({ device, capture }) {
      await device.pressTab('Messages, 6 waiting');
      await device.waitForText(/new messages$/);
      await capture();
      await device.fillField('Message your team', ''.padEnd(MAX_MESSAGE_LENGTH + 12, `${LONG_TITLE}. `));
      await capture('over-limit');
    },
  },
];
