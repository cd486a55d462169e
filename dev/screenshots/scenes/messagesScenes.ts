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
    name: 'loading',
    login: 'client',
    firstLoad: 'held',
    async run({ device, capture }) {
      await device.pressTab('Messages');
      await capture();
    },
  },
];
