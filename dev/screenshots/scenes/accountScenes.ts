import { LONG_EMAIL } from '../longValues';
import type { Scene } from '../Scene';

export const scenes: Scene[] = [
  {
    name: 'settings',
    login: 'client',
    async run({ device, capture }) {
      await device.pressControl('Settings');
      await device.pressControl('Due-date reminders');
      await capture();
      await device.scrollToText('Delete account');
      await capture('end');
      await device.pressControl('Appearance');
      await capture('appearance');
      await device.pressControl('System');
      await device.pressControl('Sign out');
      await capture('sign-out');
      await device.pressControl('Cancel');
      await device.pressControl('Delete account');
      await capture('delete');
    },
  },
  {
    name: 'offline',
    login: 'client',
    async run({ device, capture }) {
      await device.pressText('Latest bank statement');
      await device.changeSettings({ isOffline: true });
      await device.fillField('Add a comment', 'It is on its way.');
      await device.pressControl('Send comment');
      await device.pressControl('Back');
      await device.pressControl('Settings');
      await device.pressControl('Edit your name');
      await device.fillField('Full name', 'Maya Chen-Park');
      await device.pressControl('Save');
      await capture('name');
      await device.pressControl('Close');
      await capture();
      await device.pressControl('Sign out');
      await capture('sign-out');
      await device.pressControl('Cancel');
      await device.pressControl('Unread messages');
      await capture('toggle');
    },
  },
  {
    name: 'name-prompt',
    login: 'newClient',
    changeData({ users }) {
      users.newClient.displayName = '';
    },
    async run({ device, capture }) {
      await device.waitForText('What should we call you?');
      await capture();
    },
  },
  {
    name: 'admin',
    login: 'admin',
    async run({ device, capture }) {
      await device.pressControl('Settings');
      await capture();
    },
  },
  {
    name: 'locked',
    login: 'client',
    async run({ device, capture }) {
      await device.pressControl('Settings');
      await device.pressControl('Lock with Face ID');
      await device.waitUntilStable();
      await device.changeSettings({ isUnlockRejected: true });
      await device.launchApp();
      await device.waitForText('Footing is locked');
      await capture();
    },
  },
  {
    name: 'staff-long-text',
    login: 'accountant',
    changeData({ users }) {
      users.accountant.displayName = 'Maximiliana Featherstonehaugh';
      users.accountant.email = LONG_EMAIL;
    },
    async run({ device, capture }) {
      await device.pressControl('Settings');
      await device.waitForText('Maximiliana Featherstonehaugh');
      await capture();
    },
  },
];
