import { getAccountPrefix } from '../../../src/sync/storage/storageKeys';
import { signIn } from '../../browser/signIn';
import { CompanySeed } from '../../seed/CompanySeed';
import { getRelativeDate } from '../../seed/relativeDates';
import { TEST_LOGINS } from '../../seed/testLogins';
import { LONG_TITLE } from '../longValues';
import { reconnectWithDeniedQuery } from '../reconnectWithDeniedQuery';
import { removeSavedValues } from '../removeSavedValues';
import type { Scene } from '../Scene';

export const scenes: Scene[] = [
  {
    name: 'client',
    login: 'client',
    async run({ device, capture }) {
      await device.waitForText('Latest bank statement');
      await capture();
      await device.pressControl('Upload menu');
      await capture('menu');
      await device.pressControl('Close menu');
      await device.pressControl(/switch company$/);
      await capture('company-picker');
      await device.pressControl('Close');
      await device.changeSettings({ isOffline: true });
      await device.waitForText(/^Offline/);
      await capture('offline');
      await device.changeSettings({ isOffline: false });
      await device.scrollToText('Your accountant');
      await capture('end');
    },
  },
  {
    name: 'company-picker',
    login: 'signedOut',
    async run({ device, capture }) {
      await signIn(device, TEST_LOGINS.client.email);
      await device.waitForText('Choose a company');
      await capture();
    },
  },
  {
    name: 'account-first-load',
    login: 'client',
    firstLoad: 'held',
    async run({ device, demo, capture }) {
      await device.waitForText('Hello, Maya');
      await removeSavedValues(device, getAccountPrefix(demo.users.client.id));
      await device.launchApp();
      await device.getControl('Settings').waitFor();
      await capture('loading');
      await device.changeSettings({ isOffline: true });
      await device.waitForText('Not on this phone yet');
      await device.releaseRequests();
      await reconnectWithDeniedQuery(device, 'companySummaries');
      await capture('error');
    },
  },
  {
    name: 'crash',
    login: 'client',
    changeData({ northwind }) {
      // Formatting an invalid date throws during the render.
      northwind.addTodo({ dueDate: '2000-00-00' });
    },
    async run({ device, capture }) {
      await device.waitForText('Something went wrong');
      await capture();
    },
  },
  {
    name: 'empty',
    login: 'newClient',
    async run({ device, capture }) {
      await device.waitForText("You're all caught up.");
      await capture();
    },
  },
  {
    name: 'loading',
    login: 'client',
    firstLoad: 'held',
    async run({ device, capture }) {
      await device.waitForText('Hello, Maya');
      await capture();
    },
  },
  {
    name: 'long-text',
    login: 'client',
    changeData({ northwind }) {
      northwind.company.name = 'Northwind Laboratories and Applied Research Partners International';
      northwind.addTodo({ title: LONG_TITLE, dueDate: getRelativeDate(-30) });
    },
    async run({ device, capture }) {
      await device.waitForText(LONG_TITLE);
      await capture();
    },
  },
  {
    name: 'many-companies',
    login: 'signedOut',
    changeData({ companies, users }) {
      for (let fundNumber = 1; fundNumber <= 9; fundNumber += 1) {
        companies.push(
          new CompanySeed({ name: `Northwind Fund ${fundNumber}` }, users.client, users.accountant),
        );
      }
    },
    async run({ device, capture }) {
      await signIn(device, TEST_LOGINS.client.email);
      await device.waitForText('Northwind Fund 1');
      await capture();
      await device.fillField('Search companies', 'Zebra');
      await capture('no-results');
    },
  },
  {
    name: 'no-company',
    login: 'newClient',
    changeData({ emptyCompany }) {
      for (const membership of emptyCompany.memberships) {
        membership.removedAt = Date.now();
      }
    },
    async run({ device, capture }) {
      await device.waitForText("You're not in a company");
      await capture();
    },
  },
  {
    name: 'nothing-saved',
    login: 'client',
    firstLoad: 'offline',
    async run({ device, capture }) {
      await device.waitForText('Not on this phone yet');
      await capture();
      await reconnectWithDeniedQuery(device, 'todos');
      await capture('error');
    },
  },
];
