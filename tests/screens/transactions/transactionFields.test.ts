import { screen, within } from '@testing-library/react-native';
import { generateId } from '../../../dev/fixtures/builders';
import { launchAs, pressButton, pressTab } from '../../support/app';
import { seedRecords } from '../../support/server';
import {
  ANSWERED_FIELDS,
  FLAGGED_FIELDS,
  openTransaction,
  seedTransactions,
  waitForFlagState,
} from '../../support/transactions';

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
