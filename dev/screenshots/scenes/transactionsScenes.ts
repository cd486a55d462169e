import { requireFound } from '@footing/domain/records/requireFound';
import type { Tombstone } from '@footing/domain/records/types';
import type { Transaction } from '@footing/domain/transactions/types';
import { encodeRecord } from '../../../functions/src/core/encodeRecord';
import { getReference } from '../../../functions/src/core/records';
import type { PreviewDevice } from '../../browser/PreviewDevice';
import type { DemoData } from '../../seed/buildDemoData';
import { addFlag } from '../../seed/recordHistory';
import { getPastTime, getRelativeDate } from '../../seed/relativeDates';
import { LONG_PAYEE } from '../longValues';
import { relaunchWithoutCollection } from '../relaunchWithoutCollection';
import { runWithDeniedReads } from '../runWithDeniedReads';
import type { Scene } from '../Scene';

async function openPage(device: PreviewDevice, page: 'Flagged' | 'All'): Promise<void> {
  await device.pressTab('Transactions');
  await device.pressTab(page);
}

async function openNorthwind(device: PreviewDevice): Promise<void> {
  await device.pressTab('Transactions');
  await device.pressControl(/switch company$/);
  await device.pressControl('Northwind Labs');
  await device.waitForText('Summit Hardware');
  await device.waitUntilStable();
}

function requireTransaction({ northwind }: DemoData, payee: string): Transaction {
  return requireFound(
    northwind.transactions.find(transaction => transaction.payee === payee),
    'transactions',
    payee,
  );
}

/** Writes as another member's phone would, while the scene runs. */
async function updateTransaction(id: string, fields: Partial<Transaction & Tombstone>): Promise<void> {
  await getReference('transactions', id).update(encodeRecord({ ...fields, id }));
}

export const scenes: Scene[] = [
  {
    name: 'client-lists',
    login: 'client',
    async run({ device, capture }) {
      await openPage(device, 'Flagged');
      await capture('flagged');
      await device.pressTab('All');
      await capture('all');
      await device.pressControl('Uncategorized');
      await capture('uncategorized');
      await device.fillField('Search', 'zeppelin');
      await capture('no-results');
      await device.pressControl('Clear filters');
      await device.fillField('Search', 'Berlin');
      await device.pressControl('DevSummit Berlin');
      await capture('resolved');
    },
  },
  {
    name: 'earlier-months',
    login: 'client',
    changeData({ northwind }) {
      for (let monthsAgo = 1; monthsAgo <= 12; monthsAgo += 1) {
        northwind.addTransaction({
          payee: 'Storage unit',
          amountCents: -9500,
          date: getRelativeDate(-30 * monthsAgo),
        });
      }
    },
    async run({ device, capture }) {
      await openPage(device, 'All');
      await device.pressControl('Earlier');
      await capture();
    },
  },
  {
    name: 'client-review',
    login: 'client',
    changeData({ northwind }) {
      const transaction = northwind.addTransaction({
        payee: 'Cloud hosting',
        amountCents: -4900,
        date: getRelativeDate(-25),
      });
      addFlag(northwind, transaction, { question: 'What is this for?', flaggedAt: getPastTime(2) });
    },
    async run({ device, capture }) {
      await openPage(device, 'Flagged');
      await device.pressControl('Review all');
      await device.waitForText('1 of 5');
      await capture('question');
      await device.pressControl('Reviewed');
      await capture('no-reply');
      await device.pressControl('Category');
      await capture('picker');
      await device.pressText('Meals');
      await device.pressControl('Description');
      await device.fillField('Description', 'January hosting');
      await capture('description');
      await device.pressControl('Save');
      await device.pressControl('Use Software');
      await device.changeSettings({ isOffline: true });
      await device.fillField('Your answer', 'Staging servers for the new API');
      await device.pressControl('Reviewed');
      await device.waitForText('Same answer for 1 more?');
      await capture('offer');
      await device.pressControl('Apply to 1 more');
      for (const position of [2, 3, 4]) {
        await device.waitForText(`${position} of 5`);
        await device.pressControl('Personal expense');
        await device.pressControl('Reviewed');
      }
      await device.waitForText('All done');
      await capture('result');
      await device.pressControl('Done');
      await capture('offline');
    },
  },
  {
    name: 'client-receipts',
    login: 'client',
    async run({ device, demo, capture }) {
      await openPage(device, 'Flagged');
      await device.pressControl('Review all');
      await device.pressControl('Attach receipt');
      await capture('sources');
      await device.pressControl('A receipt already sent');
      await device.waitForText('Choose a receipt');
      await capture('existing');
      await device.pressText('Cloud hosting');
      await device.pressControl('Attach receipt');
      const linkedReceipts = demo.northwind.files
        .filter(({ document }) => document.transactionId !== null)
        .map(({ content }) => ({
          name: 'Shelving.jpg',
          mimeType: 'image/jpeg',
          buffer: Buffer.from(content),
        }));
      await device.pickFiles('Files', linkedReceipts);
      await device.scrollToText('Send again');
      await capture('duplicate');
      await device.pressControl('Reviewed');
      for (const position of [2, 3, 4]) {
        await device.waitForText(`${position} of 4`);
        await device.pressControl('Skip');
      }
      await capture('skipped');
    },
  },
  {
    name: 'staff-flags',
    login: 'accountant',
    async run({ device, capture }) {
      await openNorthwind(device);
      await capture('flagged');
      await device.pressText('Summit Hardware');
      await capture('answered');
      await device.scrollToText('Question asked');
      await capture('history');
      await device.pressControl('Flag again');
      await capture('question');
      await device.pressControl('Close');
      await device.pressControl('Back');
      await device.pressTab('All');
      await device.pressControl('More actions');
      await capture('menu');
      await device.pressControl('Select transactions');
      await device.waitForText('0 selected');
      await device.pressControl('Payroll run');
      await device.pressControl('Harborview Inc');
      await capture('selection');
      await device.pressControl(/switch company$/);
      await device.pressControl('Juniper Coffee');
      await device.waitForText('No transactions yet');
      await capture('empty');
    },
  },
  {
    name: 'staff-form',
    login: 'accountant',
    async run({ device, capture }) {
      await openNorthwind(device);
      await device.pressControl('More actions');
      await device.pressControl('Add transaction');
      await device.fillField('Amount', '1.234');
      await device.pressControl('Add transaction');
      await capture('errors');
      await device.fillField('Payee', 'Farmers market');
      await device.fillField('Amount', '42.50');
      await device.pressControl('Company card');
      await device.changeSettings({ isOffline: true });
      await device.pressControl('Add transaction');
      await device.waitForText('Pending');
      await capture('pending');
      await device.pressControl('Edit');
      await capture('edit');
      await device.pressControl('Delete transaction');
      await capture('delete');
    },
  },
  {
    name: 'staff-conflict',
    login: 'accountant',
    async run({ device, demo, capture }) {
      const { id } = requireTransaction(demo, 'Skyline Air');
      await openNorthwind(device);
      await device.pressText('Skyline Air');
      await device.changeSettings({ isOffline: true });
      await device.pressControl('Unflag');
      await capture('unflag');
      await device.pressControl('Remove flag');
      await device.waitForText('Pending');
      await updateTransaction(id, {
        flagState: 'answered',
        flagVersion: 9,
        flagAnswer: 'Yes, in Denver.',
        answeredBy: demo.users.client.id,
      });
      await device.changeSettings({ isOffline: false });
      await device.waitForText('Discard');
      await device.waitUntilStable(2500);
      await capture('failed');
      await updateTransaction(id, { deletedAt: Date.now() });
      await device.waitForText('This transaction is no longer here');
      await capture('not-found');
    },
  },
  {
    name: 'client-conflict',
    login: 'client',
    async run({ device, demo, capture }) {
      await openPage(device, 'Flagged');
      await device.pressText('Skyline Air');
      await device.fillField('Your answer', 'Yes, we visited Pinecrest in Denver.');
      await updateTransaction(requireTransaction(demo, 'Skyline Air').id, {
        flagState: 'none',
        flagVersion: 9,
        ...demo.northwind.getCoding('Travel', null),
        fieldVersions: { categoryId: { editedAt: Date.now(), userId: demo.users.accountant.id } },
      });
      await device.waitForText('Send anyway');
      await capture();
    },
  },
  {
    name: 'empty',
    login: 'newClient',
    async run({ device, capture }) {
      await openPage(device, 'Flagged');
      await device.waitForText('No transactions need your review.');
      await capture('flagged');
      await device.pressControl('See all transactions');
      await capture('all');
    },
  },
  ...(['held', 'offline'] as const).map((firstLoad): Scene => ({
    name: `first-load-${firstLoad}`,
    login: 'client',
    firstLoad,
    async run({ device, capture }) {
      await openPage(device, 'All');
      await capture();
    },
  })),
  {
    name: 'detail-loading',
    login: 'client',
    settings: { isOffline: true },
    async run({ device, demo, capture }) {
      await relaunchWithoutCollection({ device, demo }, 'transactions');
      await device.pressControl('All documents');
      await device.pressText('Summit Hardware');
      await device.pressText("Its details aren't on this phone.");
      await capture();
    },
  },
  {
    name: 'error',
    login: 'client',
    firstLoad: 'offline',
    async run({ device, capture }) {
      await openPage(device, 'Flagged');
      await runWithDeniedReads(async () => {
        await device.changeSettings({ isOffline: false });
        await device.waitForText('Retry');
        await capture();
      });
    },
  },
  {
    name: 'read-only-long-text',
    login: 'client',
    changeData({ northwind }) {
      northwind.company.status = 'inactive';
      const transaction = northwind.addTransaction({
        payee: LONG_PAYEE,
        amountCents: -1_234_567_890,
        description: 'Five-year lease of the mass spectrometer, paid in advance',
        fieldVersions: { description: { editedAt: getPastTime(1), userId: northwind.accountant.id } },
      });
      addFlag(northwind, transaction, {
        question:
          'Is this a lease or a purchase, and does the contract include maintenance after the first year?',
        flaggedAt: getPastTime(1),
      });
    },
    async run({ device, capture }) {
      await openPage(device, 'Flagged');
      await device.waitForText(LONG_PAYEE);
      await capture('flagged');
      await device.pressTab('All');
      await capture('all');
      await device.pressControl(LONG_PAYEE);
      await capture('detail');
    },
  },
];
