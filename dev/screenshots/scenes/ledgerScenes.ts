import { formatDecimalAmount } from '@footing/domain/money';
import { encodeFields } from '../../../functions/src/core/encodeRecord';
import { getReference } from '../../../functions/src/core/records';
import type { PreviewDevice } from '../../browser/PreviewDevice';
import { buildCsv } from '../../fixtures/ledgerFiles';
import type { Scene } from '../Scene';

const PAYEES = ['Cloud hosting', 'Rideshare', 'Paper & Pen', 'Basil Kitchen', 'Skyline Air'];

const CHECKING_LINES = [
  'Posting Date,Description,Debit,Credit',
  '12/01/2020,Harborview Inc,,"96,250.00"',
  '12/03/2020,Wire transfer,see memo,',
  ...Array.from({ length: 30 }, (_, index) =>
    [
      `12/${index + 2}/2020`,
      PAYEES[index % PAYEES.length],
      formatDecimalAmount(12_900 + index * 1737),
      '',
    ].join(),
  ),
];

const JOURNAL_LINES = [
  'Date,Name,Account,Debit,Credit',
  ...['Software', 'Travel', 'Meals', 'Bank fees', 'Rent'].flatMap((account, index) => [
    `2020-11-1${index},${PAYEES[index]},${account},84.00,`,
    `,,${index % 2 === 0 ? 'Operating checking' : 'Company card'},,84.00`,
  ]),
];

const UNMATCHED_TOTAL_LINES = [
  'Date,Description,Amount,Account',
  '2020-11-05,Rideshare,-23.90,Company card',
  '2020-11-09,Basil Kitchen,-14.80,Company card',
  '2020-11-30,Total,-61.20,Company card',
];

const CARD_LINES = [
  '11/02/2020,Northwind Laboratories and Applied Research Partners International annual conference,"12,345,678.90"',
  '11/05/2020,Rideshare,23.90',
  '11/09/2020,PAYMENT - THANK YOU,-300.00',
  '11/31/2020,Basil Kitchen,14.80',
  '11/10/2020,Paper & Pen,n/a',
];

async function openScreen(device: PreviewDevice, actionName: string): Promise<void> {
  await device.pressTab('Transactions');
  await device.pressControl(/switch company$/);
  await device.pressControl('Northwind Labs');
  await device.pressControl('More actions');
  await device.pressControl(actionName);
}

function pickFile(device: PreviewDevice, name: string, lines: string[]): Promise<void> {
  return device.pickFiles(/^Choose (a|another) file/, {
    name,
    mimeType: 'text/csv',
    buffer: buildCsv(...lines),
  });
}

export const scenes: Scene[] = [
  {
    name: 'import',
    login: 'accountant',
    changeData({ northwind }) {
      const fields = { date: '2020-12-02', payee: 'Cloud hosting', account: 'Operating checking' };
      northwind.addTransaction({ ...fields, amountCents: -19_200, flagState: 'resolved', flagVersion: 3 });
    },
    async run({ device, capture }) {
      await openScreen(device, 'Import ledger');
      await device.waitForText('No imports yet');
      await capture('start');
      await pickFile(device, 'checking-december.csv', CHECKING_LINES);
      await device.waitForText('Which account is this file from?');
      await capture('account');
      await device.pressControl('Operating checking');
      await device.waitForText('Import 31 transactions');
      await capture('preview');
      await device.pressText('1 saved transaction is not in this file.');
      await capture('missing');
      await device.pressControl('Cloud hosting');
      await capture('replace');
      await device.pressText('Row 4');
      await device.pressControl('Done');
      await device.pressControl('Preview rows');
      await capture('rows');
      await device.pressControl('Done');
      await device.pressControl('More options');
      await device.scrollToText('Default currency');
      await capture('options');
      await device.pressControl('Fewer options');
      await device.pressControl('Cancel');
      await capture('discard');
      await device.pressControl('Keep editing');
      await device.pressControl('Import 31 transactions');
      await device.waitForText('Import complete');
      await capture('complete');
      await device.pressControl('Import another file');
      await pickFile(device, 'checking-december.csv', CHECKING_LINES);
      await device.waitForText('This file has nothing new to import.');
      await capture('nothing-new');
      await device.pressControl('Cancel');
      await device.waitForText('Undo');
      await capture('recent');
      await device.pressControl('Undo checking');
      await capture('undo');
      await device.pressControl('Remove transactions');
      await device.waitForText('Import undone');
      await capture('undone');
    },
  },
  {
    name: 'questions',
    login: 'accountant',
    async run({ device, capture }) {
      await openScreen(device, 'Import ledger');
      await pickFile(device, 'statement.pdf', ['%PDF-1.7']);
      await device.waitForText(/^We couldn't read/);
      await capture('refused');
      await pickFile(device, 'journal.csv', JOURNAL_LINES);
      await device.waitForText('Which accounts should we import?');
      await capture('accounts');
      await device.pressControl('Cancel');
      await pickFile(device, 'fuel.csv', UNMATCHED_TOTAL_LINES);
      await device.waitForText('Is this a transaction or a total?');
      await capture('total');
      await device.pressControl('Cancel');
      await pickFile(
        device,
        'Company card activity, all cardholders, November (final version).csv',
        CARD_LINES,
      );
      await device.waitForText('Did we pick the right columns?');
      await capture('columns');
      await device.pressControl('Payee');
      await capture('column');
      await device.pressControl('Column 2');
      await device.pressControl('Company card');
      await device.waitForText('Which date is this?');
      await capture('date');
      await device.pressControl('Nov 2');
      await device.waitForText('Is this money in or out?');
      await capture('sign');
      await device.pressText('2 rows will be left out.');
      await capture('problems');
    },
  },
  {
    name: 'waiting',
    login: 'accountant',
    async run({ device, capture }) {
      await openScreen(device, 'Import ledger');
      await device.holdRequests({ callable: 'previewLedgerImport' });
      await pickFile(device, 'journal.csv', JOURNAL_LINES);
      await device.waitForText('Reading the file…');
      await capture('reading');
      await device.pressControl('Cancel');
      await device.releaseRequests();
      await pickFile(device, 'journal.csv', JOURNAL_LINES);
      await device.pressControl('Use 2 accounts');
      await device.failRequests({ callable: 'importLedgerBatch' });
      await device.pressControl('Import 5 transactions');
      await device.waitForText('Import paused');
      await capture('paused');
      await device.holdRequests({ callable: 'importLedgerBatch' });
      await device.pressControl('Continue');
      await device.waitForText('Importing…');
      await capture('importing');
    },
  },
  {
    name: 'unavailable',
    login: 'accountant',
    async run({ device, demo, capture }) {
      await device.failRequests({ callable: 'getLedgerHistory' });
      await openScreen(device, 'Import ledger');
      await device.waitForText('Retry');
      await capture('error');
      await device.releaseRequests();
      await device.changeSettings({ isOffline: true });
      await device.waitForText('Importing needs a connection.');
      await capture('offline');
      await device.changeSettings({ isOffline: false });
      await getReference('companies', demo.northwind.company.id).update(
        encodeFields({ status: 'inactive', updatedAt: Date.now() }),
      );
      await device.waitForText('This company is inactive');
      await capture('inactive');
    },
  },
  {
    name: 'export',
    login: 'accountant',
    async run({ device, capture }) {
      await openScreen(device, 'Export');
      await device.waitForText('The first export includes everything');
      await capture();
      await device.pressControl('Export CSV');
      await device.waitForText('Mark as exported');
      await capture('ready');
      await device.pressControl('Mark as exported');
      await device.pressControl('Export CSV');
      await device.waitForText('Nothing to export');
      await capture('empty');
      await device.pressTab('Documents');
      await device.changeSettings({ isOffline: true });
      await device.waitForText('Exporting needs a connection.');
      await capture('documents-offline');
    },
  },
  {
    name: 'export-inactive',
    login: 'client',
    changeData({ northwind }) {
      northwind.company.status = 'inactive';
    },
    async run({ device, capture }) {
      await device.pressTab('Transactions');
      await device.pressControl('Export');
      await device.waitForText('Export CSV');
      await capture();
      await device.pressControl('One month');
      await device.pressControl('Month');
      await capture('months');
      await device.pressControl('Close');
      await device.failRequests({ callable: 'exportTransactions' });
      await device.pressControl('Export CSV');
      await capture('failed');
      await device.holdRequests({ callable: 'exportTransactions' });
      await device.pressControl('Export CSV');
      await device.waitForText('Preparing your file…');
      await capture('running');
    },
  },
];
