import { screen } from '@testing-library/react-native';
import { buildCsv } from '../../../dev/fixtures/ledgerFiles';
import {
  HEADER,
  importFile,
  readTransactions,
  startImport,
  undoImport,
} from '../../functions/ledger/ledgerCalls';
import { searchAndSelect } from '../../support/adminSteps';
import {
  launchAs,
  pressButton,
  pressByRole,
  pressTab,
  pressText,
  restartApp,
  typeText,
} from '../../support/app';
import { openImport, pickLedgerFile } from '../../support/ledgerSteps';
import { seedCompany, seedStoredDocument, updateRecord, waitUntil } from '../../support/server';

const CAFE_LINE = '2026-03-14,Cafe,-4.50';

async function openExport() {
  await pressTab(/^Transactions/);
  await pressButton('More actions');
  await pressButton('Export');
}

async function readSharedFile(device) {
  const file = await waitUntil(() => device.sharing.sharedFiles[0]);
  return { ...file, text: Buffer.from(await device.localFiles.readBase64(file.uri), 'base64').toString() };
}

describe('importing a ledger file', () => {
  it('imports the valid rows once the questions are answered', async () => {
    const seeded = await seedCompany();
    await pickLedgerFile(seeded, buildCsv(HEADER, '03/04/2026,Cafe,-4.50', '04/04/2026,Bank,see memo'));

    await typeText('Account name', 'Operating checking');
    await pressButton('Use this name');
    await pressByRole('radio', /Apr 3, 2026/);
    await screen.findByText('Row 3 will be left out.');
    await pressButton('Import 1 transaction');

    await screen.findByText('Import complete');
    expect(await readTransactions(seeded)).toMatchObject([
      { date: '2026-04-03', account: 'Operating checking' },
    ]);
  });

  it('keeps the file and a changed mapping across a restart', async () => {
    const device = await pickLedgerFile(
      await seedCompany(),
      buildCsv(`${HEADER},Converted`, `${CAFE_LINE},-5.25`),
    );
    await pressButton('Amount, Amount');
    await pressByRole('radio', /^Converted/);
    await screen.findByText('−$5.25');

    await restartApp(device);
    await openImport();

    expect(await screen.findByText('−$5.25')).toBeOnTheScreen();
  });

  it('replaces a corrected row and keeps its answer', async () => {
    const transactions = [
      { date: '2026-03-14', payee: 'Old cafe', account: 'Card', flagAnswer: 'Team lunch' },
    ];
    const seeded = await seedCompany({ records: { transactions } });
    await pickLedgerFile(seeded, buildCsv(`${HEADER},Account`, `${CAFE_LINE},Card`));

    await pressText('1 saved transaction is not in this file.');
    await pressText('Old cafe');
    await pressByRole('radio', /^Cafe/);
    await pressButton('Done');
    await pressButton('Import 1 transaction');

    await screen.findByText('Import complete');
    expect(await readTransactions(seeded)).toMatchObject([{ payee: 'Cafe', flagAnswer: 'Team lunch' }]);
  });

  it('reads amounts in the chosen default currency', async () => {
    await pickLedgerFile(await seedCompany(), buildCsv(HEADER, CAFE_LINE));

    await pressButton('More options');
    await searchAndSelect('Default currency, USD', 'Euro');

    expect(await screen.findByText('−€4.50')).toBeOnTheScreen();
  });

  it('offers another file when one has nothing new', async () => {
    const seeded = await seedCompany();
    const lines = [`${HEADER},Account`, `${CAFE_LINE},Checking`];
    await importFile(seeded, lines, { options: {} });

    await pickLedgerFile(seeded, buildCsv(...lines));

    await screen.findByText('This file has nothing new to import.');
    expect(screen.getByRole('button', { name: 'Choose another file' })).toBeEnabled();
  });

  it('offers no Cancel while the import is starting', async () => {
    await pickLedgerFile(await seedCompany(), buildCsv(`${HEADER},Account`, `${CAFE_LINE},Checking`));

    await pressButton('Import 1 transaction');

    expect(screen.queryByRole('button', { name: 'Cancel' })).toBeNull();
    await screen.findByText('Import complete');
  });

  it('reports the result of an import after the user has left the screen', async () => {
    await pickLedgerFile(await seedCompany(), buildCsv(`${HEADER},Account`, `${CAFE_LINE},Checking`));

    await pressButton('Import 1 transaction');
    await pressButton('Back');

    expect(await screen.findByText('Import complete')).toBeOnTheScreen();
    expect(screen.queryByText('View transactions')).toBeNull();
  });

  it('names the limit for a file over 10 MB', async () => {
    await pickLedgerFile(await seedCompany(), Buffer.alloc(10 * 1024 * 1024 + 1));

    expect(await screen.findByText(/over the limit of 10 MB/)).toBeOnTheScreen();
  });

  it('continues an interrupted import from the recent imports', async () => {
    const seeded = await seedCompany();
    await startImport(seeded, [HEADER, CAFE_LINE]);
    await launchAs(seeded.accountant);
    await openImport();

    await pressText('Paused');
    await pressButton('Continue');

    await screen.findByText('Import complete');
    expect(await readTransactions(seeded)).toHaveLength(1);
  });

  it('offers no Continue for an import that a colleague has undone', async () => {
    const seeded = await seedCompany();
    const record = await startImport(seeded, [HEADER, CAFE_LINE]);
    await launchAs(seeded.accountant);
    await openImport();
    await pressText('Paused');
    await undoImport(seeded, record.id);

    await pressButton('Continue');

    await screen.findByText('Someone has undone this import.');
    expect(screen.queryByRole('button', { name: 'Continue' })).toBeNull();
  });

  it('says how many transactions remain after an undo', async () => {
    const seeded = await seedCompany();
    await importFile(seeded, [HEADER, CAFE_LINE, CAFE_LINE]);
    await updateRecord('transactions', (await readTransactions(seeded))[0].id, { flagVersion: 1 });
    await launchAs(seeded.accountant);
    await openImport();

    await pressButton('Undo march.csv');
    await pressButton('Remove transactions');

    expect(await screen.findByText(/^1 transaction remains/)).toBeOnTheScreen();
  });

  it('says that importing needs a connection', async () => {
    const device = await launchAs((await seedCompany()).accountant);
    await openImport();

    device.connectivity.setConnected(false);

    expect(await screen.findByText('Importing needs a connection.')).toBeOnTheScreen();
  });
});

describe('exporting', () => {
  const records = { transactions: [{ payee: 'Corner Cafe' }] };

  it('shares a CSV file for a client of an inactive company', async () => {
    const device = await launchAs((await seedCompany({ company: { status: 'inactive' }, records })).client);
    await pressTab(/^Transactions/);
    await pressButton('Export');

    await pressButton('Export CSV');

    expect(await readSharedFile(device)).toMatchObject({
      mimeType: 'text/csv',
      text: expect.stringContaining('Corner Cafe'),
    });
  });

  it('starts the next export where staff marked the last one as exported', async () => {
    await launchAs((await seedCompany({ records })).accountant);
    await openExport();
    await pressButton('Export CSV');

    await pressButton('Mark as exported');
    await pressButton('Export CSV');

    expect(await screen.findByText('No transaction has changed since the last export.')).toBeOnTheScreen();
  });

  it('says that a month without documents has nothing to export', async () => {
    await launchAs((await seedCompany()).accountant);
    await openExport();

    await pressTab('Documents');
    await pressButton('Download ZIP');

    expect(await screen.findByText('Nothing to export')).toBeOnTheScreen();
  });

  async function chooseLastTaxYear() {
    const seeded = await seedCompany();
    await seedStoredDocument(seeded, Buffer.from('W-2'), {
      fileName: 'w2.pdf',
      taxYear: new Date().getFullYear() - 1,
    });
    const device = await launchAs(seeded.accountant);
    await openExport();

    await pressTab('Documents');
    await pressByRole('radio', /^One tax year/);
    return device;
  }

  it('says that a full phone cannot download the ZIP file', async () => {
    const device = await chooseLastTaxYear();
    device.localFiles.isFull = true;

    await pressButton('Download ZIP');

    expect(await screen.findByText(/^Your phone's storage is full/)).toBeOnTheScreen();
  });

  it("shares last tax year's documents as a ZIP file", async () => {
    const device = await chooseLastTaxYear();

    await pressButton('Download ZIP');

    expect(await readSharedFile(device)).toMatchObject({
      mimeType: 'application/zip',
      text: expect.stringContaining('w2.pdf'),
    });
  });
});
