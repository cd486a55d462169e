import { fireEvent, screen } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { HOUR_MS } from '@footing/domain/dates';
import { MAX_FLAG_TARGET_COUNT } from '@footing/domain/transactions/limits';
import {
  createTestDevice,
  launchAs,
  pressButton,
  pressByRole,
  pressTab,
  restartApp,
  typeText,
} from '../../support/app';
import { hideKeyboard, showKeyboard } from '../../support/keyboard';
import { callMutation, generatePdf, queryRecords, updateRecord, waitUntil } from '../../support/server';
import {
  ANSWERED_FIELDS,
  FLAGGED_FIELDS,
  seedTransactions,
  waitForFlagState,
} from '../../support/transactions';
import { openAllTransactions, openTransaction } from '../../support/transactionSteps';

const FLIGHT = { payee: 'Skyline Air', date: '2024-02-10' };

function listPayees() {
  return screen
    .queryAllByText(/^(Cloud hosting|Skyline Air|Café Métro)$/)
    .map(element => element.props.children);
}

async function waitForPayeeCount(expectedCount) {
  await waitUntil(() => listPayees().length === expectedCount);
}

async function startSelection() {
  await pressButton('More actions');
  await pressButton(/^Select transactions/);
}

describe('the lists', () => {
  it('shows staff the answered flags first', async () => {
    const { accountant } = await seedTransactions([FLAGGED_FIELDS, { ...FLIGHT, ...ANSWERED_FIELDS }]);
    await launchAs(accountant);

    await pressTab(/^Transactions/);

    await waitForPayeeCount(2);
    expect(listPayees()).toEqual(['Skyline Air', 'Cloud hosting']);
  });

  it('combines the search with the month, Uncategorized and Missing receipt filters', async () => {
    const cafe = { payee: 'Café Métro' };
    const { client } = await seedTransactions(({ softwareId }) => [
      cafe,
      {},
      { ...cafe, date: '2024-02-10' },
      { ...cafe, categoryId: softwareId },
      { ...cafe, receiptIds: ['receipt-1'] },
    ]);
    await launchAs(client);
    await openAllTransactions();

    await typeText(/^Search/, 'CAFE');
    await pressButton('Mar 2024');
    fireEvent.press(screen.getAllByRole('button', { name: 'Uncategorized' })[0]);
    await pressButton('Missing receipt');

    expect(await screen.findByText('1 result')).toBeOnTheScreen();
  });
});

describe('answering', () => {
  it('answers a flag for a known payee in two taps', async () => {
    const { client, transactionId, softwareId, engineeringId } = await seedTransactions(ids => {
      const earlierCharge = {
        date: '2024-01-04',
        categoryId: ids.softwareId,
        dimensionId: ids.engineeringId,
      };
      return [FLAGGED_FIELDS, earlierCharge, earlierCharge];
    });
    await launchAs(client);
    await pressTab(/^Transactions/);
    await pressButton('Review all');
    await screen.findByText('Used 2 times');

    await pressButton('Use Software · Engineering');
    await screen.findByRole('button', { name: 'Category, Software' });
    await pressButton('Reviewed');

    expect(await waitForFlagState(transactionId, 'answered')).toMatchObject({
      categoryId: softwareId,
      dimensionId: engineeringId,
    });
  });

  it('asks for a reply when Reviewed is pressed without one', async () => {
    const { client } = await seedTransactions([FLAGGED_FIELDS]);
    await launchAs(client);
    await openTransaction();

    await pressButton('Reviewed');

    expect(await screen.findByText('Type an answer, change a detail or attach a receipt.')).toBeOnTheScreen();
  });

  it('accepts a receipt that was attached offline as the whole reply', async () => {
    const { client, transactionId } = await seedTransactions([FLAGGED_FIELDS]);
    const device = await launchAs(client);
    await openTransaction();
    device.connectivity.setConnected(false);
    device.pickers.queueResult('files', [await device.createPickedFile('invoice.pdf', await generatePdf())]);
    await pressButton('Attach receipt');
    await pressButton(/^Files/);
    await screen.findByText('invoice.pdf');

    await pressButton('Reviewed');
    await screen.findByText('Answer saved');
    device.connectivity.setConnected(true);

    expect(await waitForFlagState(transactionId, 'answered')).toMatchObject({ flagAnswer: null });
  });

  it('keeps the typed answer when the storage is full', async () => {
    const { client } = await seedTransactions([FLAGGED_FIELDS]);
    const device = await launchAs(client);
    await openTransaction();
    await typeText('Your answer', 'Staging servers');
    device.storage.isFull = true;

    await pressButton('Reviewed');

    await screen.findByText(/Free up some space/);
    expect(screen.getByLabelText('Your answer')).toHaveDisplayValue('Staging servers');
  });

  it('steps through the flags offline and sends the answers on reconnect', async () => {
    const { client, transactions } = await seedTransactions([
      FLAGGED_FIELDS,
      { ...FLIGHT, ...FLAGGED_FIELDS },
    ]);
    const device = await launchAs(client);
    await pressTab(/^Transactions/);
    await waitForPayeeCount(2);
    device.connectivity.setConnected(false);

    await pressButton('Review all');
    await screen.findByText('1 of 2');
    await pressButton('Skip');
    await screen.findByText('2 of 2');
    await pressButton('Personal expense');
    await pressButton('Reviewed');
    await screen.findByText('1 left for later');
    device.connectivity.setConnected(true);

    expect(await waitForFlagState(transactions[1].id, 'answered')).toMatchObject({
      flagAnswer: 'Personal expense',
    });
  });

  it("applies an answer to the payee's other flag with the same question", async () => {
    const { client, transactions } = await seedTransactions([
      FLAGGED_FIELDS,
      { ...FLAGGED_FIELDS, date: '2024-02-04' },
    ]);
    await launchAs(client);
    await pressTab(/^Transactions/);
    await pressButton('Review all');
    await typeText('Your answer', 'Servers');
    await pressButton('Reviewed');

    await pressButton('Apply to 1 more');

    await screen.findByText('All done');
    expect(await waitForFlagState(transactions[1].id, 'answered')).toMatchObject({ flagAnswer: 'Servers' });
  });

  it('keeps a typed answer through a restart and the withdrawal of its flag', async () => {
    const { client, transactionId } = await seedTransactions([FLAGGED_FIELDS]);
    const device = await launchAs(client);
    await openTransaction();
    await typeText('Your answer', 'Staging servers');

    await updateRecord('transactions', transactionId, { flagState: 'none', flagVersion: 2 });
    await restartApp(device);
    await openTransaction();
    await pressButton('Send anyway');

    expect(await screen.findByText(/was withdrawn. Your answer is saved in its history/)).toBeOnTheScreen();
    expect(await screen.findByText('Staging servers')).toBeOnTheScreen();
  });

  it('offers no write control in an inactive company', async () => {
    const { client } = await seedTransactions([FLAGGED_FIELDS], { company: { status: 'inactive' } });
    await launchAs(client);

    await openTransaction();

    expect(screen.queryByRole('button', { name: /Reviewed|Description|Category|Dimension/ })).toBeNull();
  });
});

describe('editing', () => {
  it('marks an archived category that the transaction still holds', async () => {
    const { client } = await seedTransactions(({ postageId }) => [{ categoryId: postageId }]);
    await launchAs(client);

    await openTransaction();

    expect(await screen.findByRole('button', { name: 'Category, Postage (archived)' })).toBeOnTheScreen();
  });

  it('leaves an archived category out of the picker', async () => {
    const { client } = await seedTransactions(({ postageId }) => [{ categoryId: postageId }]);
    await launchAs(client);
    await openTransaction();

    await pressButton(/^Category, Postage/);

    expect(await screen.findByRole('radio', { name: /Software/ })).toBeOnTheScreen();
    expect(screen.queryByRole('radio', { name: /Postage/ })).toBeNull();
  });

  it('finds a category by its code', async () => {
    const { client } = await seedTransactions([{}]);
    await launchAs(client);
    await openTransaction();
    await pressButton('Category, Choose');

    await typeText('Search categories', '6400');

    expect(await screen.findByRole('radio')).toHaveTextContent(/Travel/);
  });

  it('lets a VoiceOver user choose a category', async () => {
    const { client } = await seedTransactions([{}]);
    await launchAs(client);
    await openTransaction();

    fireEvent(screen.getByRole('button', { name: 'Category, Choose' }), 'accessibilityTap');
    await pressByRole('radio', /Travel/);

    expect(await screen.findByRole('button', { name: 'Category, Travel' })).toBeOnTheScreen();
  });

  it('shows "Updated by Name" to the author of an older offline edit, even if their clock is ahead', async () => {
    const { company, accountant, client, transactionId } = await seedTransactions([{}]);
    const device = await createTestDevice();
    device.clock.offsetMs = HOUR_MS;
    await launchAs(client, { device });
    await openTransaction();
    device.connectivity.setConnected(false);
    await pressButton('Description, Add');
    await typeText('Description', 'Servers');
    await pressButton('Save');
    await screen.findByText('Pending');
    await restartApp(device);
    await openTransaction();

    await callMutation(accountant, 'editTransaction', company.id, {
      transactionId,
      fields: { description: 'Hosting' },
      editedAt: Date.now(),
    });
    device.connectivity.setConnected(true);

    await screen.findByText(/Someone made a newer change to Cloud hosting/);
    expect(await screen.findByText('Updated by Daniel Okafor')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Description, Hosting' })).toBeOnTheScreen();
  });
});

describe('staff actions', () => {
  it('flags a selection that is larger than one mutation', async () => {
    const transactionCount = MAX_FLAG_TARGET_COUNT + 1;
    const { company, accountant } = await seedTransactions(Array(transactionCount).fill({}));
    await launchAs(accountant);
    await openAllTransactions();
    await screen.findAllByText('Cloud hosting');
    await startSelection();

    await pressButton('Select all');
    await pressButton(`Flag · ${transactionCount}`);
    await pressButton('Do you have the receipt?');
    await pressButton('Send question');

    await waitUntil(
      async () =>
        (await queryRecords('transactions', { companyId: company.id, flagState: 'none' })).length === 0,
    );
    expect(
      await queryRecords('transactions', { companyId: company.id, flagQuestion: 'Do you have the receipt?' }),
    ).toHaveLength(transactionCount);
  });

  it('resolves the answered flags of a mixed selection', async () => {
    const { accountant, transactionId } = await seedTransactions([
      ANSWERED_FIELDS,
      { ...FLIGHT, ...FLAGGED_FIELDS },
    ]);
    await launchAs(accountant);
    await pressTab(/^Transactions/);
    await startSelection();
    await pressByRole('checkbox', /Cloud hosting/);
    await pressByRole('checkbox', /Skyline Air/);

    await pressButton('Resolve · 1');

    expect(await waitForFlagState(transactionId, 'resolved')).toMatchObject({ updatedBy: accountant.id });
  });

  it('moves to the next answer after flagging one again', async () => {
    const { accountant } = await seedTransactions([ANSWERED_FIELDS, { ...FLIGHT, ...ANSWERED_FIELDS }]);
    await launchAs(accountant);
    await pressTab(/^Transactions/);
    await pressButton('Review all');

    await pressButton('Flag again');
    await typeText('Question', 'Which project?');
    await pressButton('Send question');

    expect(await screen.findByText('2 of 2')).toBeOnTheScreen();
  });

  it('shows why a queued withdrawal fails after the client has answered', async () => {
    const { accountant, transactionId } = await seedTransactions([FLAGGED_FIELDS]);
    const device = await launchAs(accountant);
    await openTransaction();
    device.connectivity.setConnected(false);
    await pressButton('Unflag');
    await pressButton('Remove flag');
    await screen.findByText('Pending');

    await updateRecord('transactions', transactionId, ANSWERED_FIELDS);
    device.connectivity.setConnected(true);

    expect(await screen.findByText(/Someone changed this flag first/)).toBeOnTheScreen();
  });

  it('adds a manual inflow', async () => {
    const { company, accountant } = await seedTransactions([]);
    await launchAs(accountant);
    await pressTab(/^Transactions/);
    await pressButton('More actions');
    await pressButton('Add transaction');

    await pressTab('Money in');
    await typeText('Payee', ' Farmers market ');
    await typeText('Amount (USD)', '1,042.50');
    await typeText('Account', 'Petty cash');
    await pressButton('Add transaction');

    const stored = await waitUntil(
      async () => (await queryRecords('transactions', { companyId: company.id }))[0],
    );
    expect(stored).toMatchObject({ payee: 'Farmers market', amountCents: 104250, source: 'manual' });
  });

  it("suggests only the accounts that are in the company's currency", async () => {
    const { accountant } = await seedTransactions([
      { ...FLAGGED_FIELDS, account: 'Checking' },
      { ...FLAGGED_FIELDS, account: 'Euro account', currency: 'EUR' },
    ]);
    await launchAs(accountant);
    await pressTab(/^Transactions/);
    await waitForPayeeCount(2);
    await pressButton('More actions');

    await pressButton('Add transaction');

    expect(await screen.findByRole('button', { name: 'Checking' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Euro account' })).toBeNull();
  });

  it('queues nothing when an unchanged form is saved', async () => {
    const { accountant } = await seedTransactions([{ source: 'manual' }]);
    const device = await launchAs(accountant);
    await openTransaction();
    device.connectivity.setConnected(false);
    await pressButton('Edit');

    await pressButton('Save changes');

    await screen.findByRole('button', { name: 'Flag with a question' });
    expect(screen.queryByText('Pending')).toBeNull();
  });

  it('shows a correction in the history', async () => {
    const { accountant } = await seedTransactions([{ source: 'manual' }]);
    await launchAs(accountant);
    await openTransaction();
    await pressButton('Edit');

    await typeText('Amount (USD)', '130');
    await pressButton('Save changes');

    expect(await screen.findByText('−$129.00 → −$130.00')).toBeOnTheScreen();
  });

  it('returns to the list after a deletion', async () => {
    const { accountant } = await seedTransactions([{ source: 'manual' }]);
    await launchAs(accountant);
    await openTransaction();
    await pressButton('Edit');

    await pressButton('Delete transaction');
    await pressButton('Delete');

    expect(await screen.findByText('No transactions yet')).toBeOnTheScreen();
  });
});

describe('selection mode', () => {
  afterEach(hideKeyboard);

  async function selectTransaction() {
    const seeded = await seedTransactions([ANSWERED_FIELDS]);
    await launchAs(seeded.accountant);
    await pressTab(/^Transactions/);
    await startSelection();
    await pressByRole('checkbox', /Cloud hosting/);
    await screen.findByText('1 selected');
    return seeded;
  }

  it('ends when the company becomes inactive', async () => {
    const { company } = await selectTransaction();

    await updateRecord('companies', company.id, { status: 'inactive' });

    await screen.findByText('This company is inactive');
    expect(screen.queryByText(/ selected$/)).toBeNull();
  });

  it('replaces the tab bar until it is canceled', async () => {
    await selectTransaction();
    expect(screen.queryByRole('tab', { name: 'Home' })).toBeNull();

    await pressButton('Cancel');

    expect(await screen.findByRole('tab', { name: 'Home' })).toBeOnTheScreen();
  });

  it('keeps the selected rows when it is chosen again', async () => {
    await selectTransaction();

    await startSelection();

    await waitUntil(() => screen.UNSAFE_queryAllByType(Modal).length === 0);
    expect(screen.getByText('1 selected')).toBeOnTheScreen();
  });

  it('hides its bar while the keyboard is open', async () => {
    await selectTransaction();

    await showKeyboard();

    expect(screen.queryByText('1 selected')).toBeNull();
  });

  it('keeps the question sheet while the keyboard is open', async () => {
    await selectTransaction();
    await pressButton('Flag · 1');

    await showKeyboard();

    expect(screen.getByRole('button', { name: 'Send question' })).toBeOnTheScreen();
  });
});
