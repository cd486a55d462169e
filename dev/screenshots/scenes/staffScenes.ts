import { encodeFields } from '../../../functions/src/core/encodeRecord';
import { getReference } from '../../../functions/src/core/records';
import { STARTER_TEMPLATES } from '../../../functions/src/staff/starterTemplates';
import { TEMPLATES_COLLECTION } from '../../../functions/src/staff/templateRecords';
import { getAccountPrefix } from '../../../src/sync/storage/storageKeys';
import type { PreviewDevice } from '../../browser/PreviewDevice';
import { getPastTime } from '../../seed/relativeDates';
import { reconnectWithDeniedQuery } from '../reconnectWithDeniedQuery';
import { removeSavedValues } from '../removeSavedValues';
import type { Scene } from '../Scene';

const LONG_COMPANY_NAME = 'Northwind Laboratories and Applied Materials Research International Incorporated';

async function openTemplates(device: PreviewDevice): Promise<void> {
  await device.pressControl('Templates');
  await device.waitForText('Bank statement');
}

/** As a colleague would, on another phone. */
async function deleteAllTemplates(): Promise<void> {
  const tombstone = encodeFields({ deletedAt: Date.now() });
  await Promise.all(STARTER_TEMPLATES.map(({ id }) => getReference(TEMPLATES_COLLECTION, id).set(tombstone)));
}

export const scenes: Scene[] = [
  {
    name: 'queue',
    login: 'accountant',
    async run({ device, capture }) {
      await device.waitForText('Kelp Bio');
      await capture('top');
      await device.pressControl('Answered');
      await capture('filtered');
      await device.pressControl('Answered');
      await device.fillField('Search', 'zeta');
      await capture('no-matches');
      await device.pressControl('Show all');
      await device.waitForText(/items are ready for you$/);
      await device.scrollToText('Tandem AI');
      await capture('waiting');
      await device.pressControl('More for Northwind Labs');
      await capture('menu');
      await device.pressControl(/flagged transactions$/);
      await device.waitForText(/^All flags/);
      await capture('flagged-list');
      await device.pressTab('Home');
      await device.pressControl('Remind Orbit Robotics');
      await device.waitForText('Reminder sent to Orbit Robotics');
      await capture('reminded');
      await device.pressControl('Kelp Bio');
      await device.waitForText('Ready for you');
      await capture('submitted-list');
      await device.pressTab('Home');
      await device.changeSettings({ isOffline: true });
      await capture('offline');
    },
  },
  {
    name: 'queue-long-text',
    login: 'accountant',
    changeData({ users, northwind }) {
      users.accountant.role = 'admin';
      northwind.company.name = LONG_COMPANY_NAME;
      northwind.company.lastRemindedAt = getPastTime(5);
    },
    async run({ device, capture }) {
      await device.waitForText(LONG_COMPANY_NAME);
      await capture();
    },
  },
  {
    name: 'queue-caught-up',
    login: 'accountant',
    changeData({ companies, emptyCompany }) {
      for (const { company } of companies.filter(seed => seed !== emptyCompany)) {
        company.status = 'inactive';
      }
    },
    async run({ device, capture }) {
      await device.waitForText('Nothing needs you right now');
      await capture('list');
      await device.pressControl('Submitted');
      await capture('empty-filter');
    },
  },
  {
    name: 'templates',
    login: 'accountant',
    async run({ device, capture }) {
      await openTemplates(device);
      await capture('list');
      await device.pressControl('New template');
      await device.pressControl('Create template');
      await device.changeSettings({ isOffline: true });
      await capture('form-offline');
      await device.changeSettings({ isOffline: false });
      await device.pressControl('Cancel');
      await device.pressControl('Edit Bank statement');
      await capture('edit');
      await device.pressControl('Delete template');
      await capture('delete');
      await device.pressControl('Cancel');
      await deleteAllTemplates();
      await device.waitForText(/Saving creates it again/);
      await capture('deleted-while-editing');
    },
  },
  {
    name: 'templates-first-load',
    login: 'accountant',
    firstLoad: 'held',
    async run({ device, demo, capture }) {
      await device.waitForText('Kelp Bio');
      await removeSavedValues(device, `${getAccountPrefix(demo.users.accountant.id)}todoTemplates`);
      await device.launchApp();
      await device.pressControl('Templates');
      await capture('loading');
      await device.changeSettings({ isOffline: true });
      await device.waitForText('Not on this phone yet');
      await capture('nothing-saved');
      await device.releaseRequests();
      await reconnectWithDeniedQuery(device, TEMPLATES_COLLECTION);
      await capture('error');
    },
  },
  {
    name: 'templates-deleted',
    login: 'accountant',
    async run({ device, capture }) {
      await openTemplates(device);
      await device.pressControl('Send Bank statement');
      await deleteAllTemplates();
      await device.waitForText('This template is no longer here');
      await capture('not-found');
      await device.pressControl('Go back');
      await device.waitForText('No templates');
      await capture('empty');
    },
  },
  {
    name: 'send',
    login: 'accountant',
    async run({ device, capture }) {
      await openTemplates(device);
      await device.pressControl('Send Bank statement');
      await device.waitForText('Choose companies');
      await device.pressControl('Send');
      await capture('error');
      await device.pressControl('Companies');
      await device.pressControl('Select all');
      await device.pressControl('Juniper Coffee');
      await capture('companies');
      await device.pressControl('Done');
      await capture('form');
    },
  },
  {
    name: 'repeat',
    login: 'accountant',
    async run({ device, capture }) {
      await device.pressControl('More for Northwind Labs');
      await device.pressControl('1 overdue to-do');
      await device.pressControl('Latest bank statement');
      await device.waitForText('Repeats every month');
      await capture('detail');
      await device.pressControl('Stop repeating');
      await capture('stop');
      await device.pressControl('Keep repeating');
      await device.pressControl('Back');
      await device.pressControl('New to-do');
      await device.pressControl('Cap table');
      await device.pressControl('Repeat');
      await device.pressControl('Every year');
      await device.scrollToText('Start from a template');
      await capture('form');
      await device.fillField('Title', 'Confirm the option grants');
      await device.pressControl('Bank statement');
      await capture('replace-text');
    },
  },
];
