import { screen } from '@testing-library/react-native';
import { closeApp, launchAs, pressButton, pressTab, renderApp, typeText } from '../support/app';
import { FLAGGED_FIELDS, seedTransactions, waitForFlagState } from '../support/transactions';
import { openTransaction, pickOption } from '../support/transactionSteps';

it("acceptance 5: a client's answer and edits reach the accountant with the client's name", async () => {
  const { accountant, client, transactionId } = await seedTransactions([{ externalId: 'TX-88213' }]);
  const staffDevice = await launchAs(accountant);
  await openTransaction();
  await pressButton('Flag with a question');
  await typeText('Question', 'What is this for?');
  await pressButton('Send question');
  await waitForFlagState(transactionId, 'flagged');
  await closeApp(staffDevice);

  const clientDevice = await launchAs(client);
  await pressTab(/^Transactions/);
  await pressButton(/What is this for\?/);
  await pickOption('Category', 'Software');
  await pickOption('Dimension', 'Engineering');
  await typeText('Your answer', 'Staging servers');
  await pressButton('Reviewed');
  await waitForFlagState(transactionId, 'answered');
  await closeApp(clientDevice);

  await renderApp(staffDevice);
  await openTransaction();
  expect(await screen.findByText('Maya Chen answered')).toBeOnTheScreen();
  expect(screen.getByText('Answered')).toBeOnTheScreen();
  expect(screen.getAllByText('Staging servers')[0]).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Category, Software' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Dimension, Engineering' })).toBeOnTheScreen();
  expect(screen.getAllByText('Updated by Maya Chen')).toHaveLength(2);
});

it('acceptance 6: the amount is read-only for a client', async () => {
  const { client } = await seedTransactions([{ ...FLAGGED_FIELDS, source: 'manual' }]);
  await launchAs(client);

  await openTransaction();

  expect(screen.getByText('−$129.00')).toBeOnTheScreen();
  expect(screen.queryByDisplayValue(/129/)).toBeNull();
  expect(screen.queryByRole('button', { name: /129|^Edit$|Amount/ })).toBeNull();
});
