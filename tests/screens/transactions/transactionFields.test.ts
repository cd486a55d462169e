import { screen, within } from '@testing-library/react-native';
import { generateId } from '../../../dev/fixtures/builders';
import { closeApp, launchAs, pressButton, pressTab, renderApp } from '../../support/app';
import { seedRecords, waitUntil } from '../../support/server';
import {
  ANSWERED_FIELDS,
  FLAGGED_FIELDS,
  seedTransactions,
  waitForFlagState,
} from '../../support/transactions';
import { openAllTransactions, openTransaction } from '../../support/transactionSteps';

describe('the Flagged list', () => {
  it('shows the date, payee, amount, question and state in a row', async () => {
    await launchAs((await seedTransactions([FLAGGED_FIELDS])).client);

    await pressTab(/^Transactions/);

    const row = within(await screen.findByRole('button', { name: /Cloud hosting/ }));
    expect(row.getByText(/Mar 4, 2024/)).toBeOnTheScreen();
    expect(row.getByText('−$129.00')).toBeOnTheScreen();
    expect(row.getByText('What is this for?')).toBeOnTheScreen();
    expect(row.getByText('Needs answer')).toBeOnTheScreen();
  });

  it('has an empty state while no transaction is flagged', async () => {
    await launchAs((await seedTransactions([{}])).client);
    await pressTab(/^Transactions/);

    await pressTab(/^Flagged/);

    expect(await screen.findByText('No transactions need your review.')).toBeOnTheScreen();
  });
});

describe('the list of all transactions', () => {
  it('says that its history is incomplete after an interrupted backfill', async () => {
    const device = await launchAs((await seedTransactions([{}])).client);
    const completionField = '"isBackfillComplete":true';
    const [key, manifest] = await waitUntil(() =>
      [...device.storage.entries].find(
        entry => entry[0].endsWith('transactions/manifest') && entry[1].includes(completionField),
      ),
    );
    await closeApp(device);
    device.storage.entries.set(key, manifest.replace(completionField, '"isBackfillComplete":false'));
    device.connectivity.setConnected(false);

    await renderApp(device);
    await openAllTransactions();

    expect(await screen.findByText(/^Some transactions are not on this phone yet/)).toBeOnTheScreen();
  });
});

describe('the transaction detail', () => {
  it("shows the ledger fields, with the amount in the transaction's own currency", async () => {
    await launchAs((await seedTransactions([{ currency: 'EUR', account: 'Travel card' }])).client);

    await openTransaction();

    expect(screen.getByText('−€129.00')).toBeOnTheScreen();
    expect(screen.getByText(/Mar 4, 2024/)).toBeOnTheScreen();
    expect(screen.getByText(/Travel card/)).toBeOnTheScreen();
  });

  it('leaves a held archived dimension out of the picker', async () => {
    const dimensionId = generateId();
    const seeded = await seedTransactions([{ dimensionId }]);
    await seedRecords(seeded, { dimensions: [{ id: dimensionId, name: 'Oslo', archived: true }] });
    await launchAs(seeded.client);
    await openTransaction();

    await pressButton('Dimension, Oslo (archived)');

    await screen.findByRole('radio', { name: /Engineering/ });
    expect(screen.queryByRole('radio', { name: /Oslo/ })).toBeNull();
  });

  it('lets staff resolve an answered flag', async () => {
    const { accountant, transactionId } = await seedTransactions([ANSWERED_FIELDS]);
    await launchAs(accountant);
    await openTransaction();

    await pressButton('Resolve');

    expect(await waitForFlagState(transactionId, 'resolved')).toMatchObject({ flagAnswer: 'Servers' });
  });

  it('lets staff unflag', async () => {
    const { accountant, transactionId } = await seedTransactions([FLAGGED_FIELDS]);
    await launchAs(accountant);
    await openTransaction();

    await pressButton('Unflag');
    await pressButton('Remove flag');

    expect(await waitForFlagState(transactionId, 'none')).toMatchObject({ flagQuestion: null });
  });
});
