import { getDatabase } from '../../../functions/src/core/firebase';
import { getReference } from '../../../functions/src/core/records';
import { buildUser } from '../../fixtures/builders';
import { runWithDeniedReads } from '../runWithDeniedReads';
import type { Scene } from '../Scene';

const LONG_COMPANY_NAME = 'Northwind Laboratories and Applied Research Partners International';

export const scenes: Scene[] = [
  {
    name: 'companies',
    login: 'admin',
    async run({ device, capture }) {
      await device.waitForText('Northwind Labs');
      await capture();
      await device.fillField('Search companies', 'zebra');
      await capture('no-matches');
      await getDatabase().recursiveDelete(getDatabase().collection('companies'));
      await device.waitForText('No companies yet');
      await capture('empty');
    },
  },
  { name: 'loading', login: 'admin', firstLoad: 'held', run: ({ capture }) => capture() },
  {
    name: 'offline',
    login: 'admin',
    firstLoad: 'offline',
    async run({ device, capture }) {
      await device.waitForText('Not on this phone yet');
      await capture();
    },
  },
  {
    name: 'error',
    login: 'admin',
    async run({ device, capture }) {
      await device.waitForText('Northwind Labs');
      await runWithDeniedReads(async () => {
        await device.pressTab('Staff');
        await device.waitForText('Retry');
        await capture();
      });
      await device.pressControl('Retry');
      await device.waitForText('Dana Okafor');
    },
  },
  {
    name: 'company-form',
    login: 'admin',
    async run({ device, capture }) {
      await device.pressControl('New company');
      await device.pressControl('Create company');
      await capture('errors');
      await device.fillField('Company name', 'Marlow Books');
      await device.pressControl('Time zone');
      await device.fillField('Search by', 'united states');
      await capture('time-zone');
      await device.pressControl('Pacific Time');
      await device.pressControl('Currency');
      await device.fillField('Search by code', 'dollar');
      await capture('currency');
      await device.pressControl('CAD');
      await device.pressControl('Create company');
      await device.waitForText(/^An inactive company has this name/);
      await capture('name-taken');
      await device.fillField('Company name', 'Harbor Foods');
      await capture();
      await device.pressControl('Create company');
      await device.waitForText('Invite the client');
      await capture('created');
      await device.pressText('Invite the client');
      await device.fillField('E-mail address', 'ines@harbor.example');
      await device.pressControl('Send invitation');
      await device.waitForText(/^Invitation sent/);
      await capture('client-invited');
      await device.pressText('Assign an accountant');
      await device.pressControl('Dana Okafor');
      await capture('accountant');
      await device.pressControl('Send invitation');
      await device.waitForText(/^Invitation sent to accountant/);
      await capture('staffed');
    },
  },
  {
    name: 'company',
    login: 'admin',
    async run({ device, demo, capture }) {
      await device.pressText('Northwind Labs');
      await device.waitForText('Dana Okafor');
      await capture();
      await device.pressText(/^Client · Invited/);
      await capture('member');
      await device.pressControl('Withdraw invitation');
      await device.waitForText('Withdraw this invitation?');
      await capture('withdraw');
      await device.pressControl('Cancel');
      await device.pressText('Dana Okafor');
      await device.pressControl('Remove from company');
      await device.waitForText(/^They lose access/);
      await capture('remove');
      await device.pressControl('Cancel');
      await device.pressControl('Make inactive');
      await capture('deactivate');
      await getReference('users', demo.users.admin.id).update({ role: 'accountant' });
      await device.waitForText("You're no longer an admin");
      await capture('role-revoked');
    },
  },
  {
    name: 'company-offline',
    login: 'admin',
    async run({ device, capture }) {
      await device.pressText('Northwind Labs');
      await device.waitForText('Dana Okafor');
      await device.pressControl('Edit');
      await device.pressControl('Currency');
      await device.pressControl('AUD');
      await device.changeSettings({ isOffline: true });
      await device.pressControl('Save');
      await capture('edit');
      await device.pressControl('Cancel');
      await device.pressControl('Keep draft');
      await device.waitForText('Invite someone');
      await capture();
    },
  },
  {
    name: 'company-loading',
    login: 'admin',
    async run({ device, capture }) {
      await device.waitForText('Northwind Labs');
      await device.holdRequests('firestore');
      await device.pressText('Northwind Labs');
      await capture();
    },
  },
  {
    name: 'inactive',
    login: 'admin',
    async run({ device, capture }) {
      await device.pressText('Marlow Books');
      await device.waitForText('Dana Okafor');
      await capture();
      await device.pressControl(/^Dimensions/);
      await device.waitForText('Engineering');
      await capture('list');
    },
  },
  {
    name: 'long-text',
    login: 'admin',
    changeData({ northwind }) {
      northwind.company.name = LONG_COMPANY_NAME;
      const email = 'accounts_payable_department@northwindlaboratory.example';
      northwind.addMember(buildUser({ email, displayName: '', firstSignedInAt: null }), {
        invitationSentAt: null,
      });
    },
    async run({ device, capture }) {
      await device.pressText(LONG_COMPANY_NAME);
      await device.waitForText('Client · E-mail not sent');
      await capture();
    },
  },
  {
    name: 'invitation',
    login: 'admin',
    async run({ device, demo, capture }) {
      await device.pressText('Kelp Bio');
      await device.pressControl('Invite someone');
      await device.pressControl('Accountant');
      await device.waitForText('From your staff');
      await capture();
      await device.fillField('E-mail address', demo.users.client.email);
      await device.pressControl('Send invitation');
      await device.waitForText(/^This person is a client/);
      await capture('refused');
    },
  },
  {
    name: 'lists',
    login: 'admin',
    async run({ device, capture }) {
      await device.pressText('Northwind Labs');
      await device.pressControl(/^Categories/);
      await device.waitForText('Revenue');
      await capture('categories');
      await device.pressControl('Rent');
      await device.fillField('Name', 'postage');
      await device.pressControl('Save');
      await device.waitForText(/is archived/);
      await capture('duplicate');
      await device.pressControl('Close');
      await device.pressControl('Rent');
      await capture('draft');
      await device.pressControl('Close');
      await device.pressControl('Back');
      await device.pressControl(/^Dimensions/);
      await device.pressControl('Add dimension');
      await capture('new-dimension');
      await device.pressControl('Close');
      await getDatabase().recursiveDelete(getDatabase().collection('dimensions'));
      await device.waitForText('No dimensions');
      await capture('empty');
    },
  },
  {
    name: 'staff',
    login: 'admin',
    changeData({ northwind }) {
      northwind.addMember(
        buildUser({ role: 'accountant', displayName: 'Leo Marsh', email: 'leo@firm.example' }),
      );
      const email = 'wilhelmina.vandersteen@firm.example';
      northwind.addMember(buildUser({ role: 'accountant', email, displayName: '', firstSignedInAt: null }));
    },
    async run({ device, demo, capture }) {
      await device.pressTab('Staff');
      await device.waitForText('Leo Marsh');
      await capture();
      await device.pressText('Dana Okafor');
      await device.waitForText('Firm admin');
      await capture('member');
      await device.pressControl('Firm admin');
      await capture('grant');
      await device.pressControl('Cancel');
      await device.pressControl('Remove from all companies');
      await capture('successor');
      await device.pressControl('Leo Marsh');
      await device.waitForText('Hand over and remove');
      await capture('offboard');
      await device.pressControl('Hand over and remove');
      await device.waitForText('Leo Marsh has taken over');
      await capture('offboarded');
      await device.pressControl('Add to a company');
      await capture('add-to-company');
      await device.pressControl('Close');
      await getReference('users', demo.users.accountant.id).update({ role: 'client' });
      await device.waitForText('No longer on your staff');
      await capture('not-found');
      await device.pressControl('Go back');
      await device.pressText('Pending');
      await device.waitForText('Firm admin');
      await capture('pending');
    },
  },
];
