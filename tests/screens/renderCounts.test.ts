import { screen } from '@testing-library/react-native';
import { HOUR_MS } from '@footing/domain/dates';
import { generateId } from '../../dev/fixtures/builders';
import { FakeFileStore } from '../../dev/standIns/FakeFileStore';
import { getFirstName } from '../../src/utils/names';
import { createTestDevice, launchAs, pressButton, pressTab } from '../support/app';
import { uploadBill } from '../support/documentSteps';
import { findRenderedTexts } from '../support/findRenderedTexts';
import { seedCompany, seedRecords, updateRecord, waitUntil } from '../support/server';
import { openTodo, sendComment } from '../support/todoSteps';
import { FLAGGED_FIELDS, seedTransactions } from '../support/transactions';
import { openAllTransactions } from '../support/transactionSteps';

it('renders only the row of a changed transaction', async () => {
  const payees = ['Rideshare', 'Café Métro', 'Skyline Air'];
  const { client, transactions } = await seedTransactions(payees.map(payee => ({ payee })));
  await launchAs(client);
  await openAllTransactions();
  await screen.findByText('Café Métro');

  const renderedTexts = await findRenderedTexts([...payees, 'All months'], async () => {
    await updateRecord('transactions', transactions[1].id, { description: 'Team lunch' });
    await screen.findByText(/Team lunch/);
  });

  expect(renderedTexts).toEqual(['Café Métro']);
});

it('renders only the card of a changed flag', async () => {
  const payees = ['Rideshare', 'Skyline Air'];
  const { client, transactions } = await seedTransactions(
    payees.map(payee => ({ ...FLAGGED_FIELDS, payee })),
  );
  await launchAs(client);
  await pressTab(/^Transactions/);
  await screen.findByText('Skyline Air');

  const renderedTexts = await findRenderedTexts(payees, async () => {
    await updateRecord('transactions', transactions[1].id, { flagQuestion: 'Who flew?' });
    await screen.findByText('Who flew?');
  });

  expect(renderedTexts).toEqual(['Skyline Air']);
});

it("renders only the row of a changed to-do under Home's Up next", async () => {
  const todoId = generateId();
  const { client, todos } = await seedCompany({
    records: ({ accountant }) => ({
      todos: [{ id: todoId, title: 'Bank statement' }, { title: 'Lease' }],
      comments: [{ todoId, authorUserId: accountant.id }],
      transactions: [{ ...FLAGGED_FIELDS, flaggedBy: accountant.id }],
    }),
  });
  await launchAs(client);
  const otherTitles = ['Bank statement', '1 question from Daniel', 'New reply from Daniel'];
  await waitUntil(() => otherTitles.every(title => screen.queryByText(title)));

  const renderedTexts = await findRenderedTexts([...otherTitles, 'Signed lease'], async () => {
    await updateRecord('todos', todos[1].id, { title: 'Signed lease' });
    await screen.findByText('Signed lease');
  });

  expect(renderedTexts).toEqual(['Signed lease']);
});

it('renders only the row of a changed to-do', async () => {
  const titles = ['Bank statement', 'Signed lease', 'Payroll report'];
  const { client, todos } = await seedCompany({ records: { todos: titles.map(title => ({ title })) } });
  await launchAs(client);
  await pressTab(/^To-dos/);
  await screen.findByText('Signed lease');

  const renderedTexts = await findRenderedTexts(titles, async () => {
    await updateRecord('todos', todos[1].id, { nextStep: 'Attach every page' });
    await screen.findByText('Attach every page');
  });

  expect(renderedTexts).toEqual(['Signed lease']);
});

it('renders a new comment without the to-do above it', async () => {
  const { client } = await seedCompany({
    records: { todos: [{ title: 'Signed lease', description: 'For the audit.', nextStep: 'Attach it' }] },
  });
  await launchAs(client);
  await openTodo('Signed lease');
  await screen.findByText('For the audit.');

  const renderedTexts = await findRenderedTexts(['For the audit.', 'Found it.'], async () => {
    await sendComment('Found it.');
    await screen.findByText('Found it.');
  });

  expect(renderedTexts).toEqual(['Found it.']);
});

it('renders only the row of a message that is read', async () => {
  const bodies = ['Good morning', 'Is November closed?', 'Thank you'];
  const { client, accountant, messages } = await seedCompany({
    records: ({ client: author }) => ({
      messages: bodies.map((body, index) => ({
        body,
        authorUserId: author.id,
        readBy: [author.id],
        createdAt: Date.now() - (bodies.length - index) * HOUR_MS,
      })),
    }),
  });
  await launchAs(client);
  await pressTab(/^Messages/);
  await screen.findByText('Good morning');
  // A body is memoized within its row, so the test watches the status under it.
  const readStatus = `Read by ${getFirstName(accountant.displayName)}`;

  const renderedTexts = await findRenderedTexts(['Sent', readStatus], async () => {
    await updateRecord('messages', messages[1].id, { readBy: [client.id, accountant.id] });
    await screen.findByText(readStatus);
  });

  expect(renderedTexts).toEqual([readStatus]);
});

it.each([
  ['work queue', /^Home/, /^Kelp Bio, 2 messages/],
  ['conversation list', /^Messages/, /^Kelp Bio, 2 unread/],
])('renders only the row of a changed company in the %s', async (_listName, tabName, changedRowName) => {
  // Alder Labs is the active company, whose row also renders while its records load.
  const { accountant } = await seedCompany({ company: { name: 'Alder Labs' } });
  await seedCompany({ company: { name: 'Fern Health' }, accountant });
  const kelp = await seedCompany({
    company: { name: 'Kelp Bio' },
    accountant,
    records: { messages: [{}] },
  });
  await launchAs(accountant);
  await pressTab(tabName);
  await screen.findByText('Kelp Bio');

  const renderedTexts = await findRenderedTexts(['Fern Health', 'Kelp Bio'], async () => {
    await seedRecords(kelp, { messages: [{}] });
    await screen.findByRole('button', { name: changedRowName });
  });

  expect(renderedTexts).toEqual(['Kelp Bio']);
});

it('renders only the row of a changed document', async () => {
  const fileNames = ['Lease.pdf', 'Rent.pdf'];
  const { client, documents } = await seedCompany({
    records: { documents: fileNames.map(fileName => ({ fileName })) },
  });
  await launchAs(client);
  await pressButton('All documents');
  await screen.findByText('Rent.pdf');

  const renderedTexts = await findRenderedTexts(fileNames, async () => {
    await updateRecord('documents', documents[1].id, { status: 'processed' });
    await screen.findByText('Processed');
  });

  expect(renderedTexts).toEqual(['Rent.pdf']);
});

it('renders only the row of an upload that progresses', async () => {
  const { client } = await seedCompany({ records: { documents: [{ fileName: 'Lease.pdf' }] } });
  const device = await createTestDevice();
  device.overrides.fileStore = new FakeFileStore({ localFiles: device.localFiles });
  const uploadSpy = jest.spyOn(device.overrides.fileStore, 'upload').mockReturnValue(new Promise(() => {}));
  await launchAs(client, { device });
  const { sizeBytes } = await uploadBill(device, 'Rent.pdf');
  await pressButton('Done');
  await pressButton('All documents');
  await screen.findByText('Lease.pdf');
  const [, , onProgress] = await waitUntil(() => uploadSpy.mock.lastCall);

  const renderedTexts = await findRenderedTexts(['Documents', 'Lease.pdf', 'Rent.pdf'], async () => {
    onProgress(sizeBytes / 2, sizeBytes);
    await screen.findByText('50%');
  });

  expect(renderedTexts).toEqual(['Rent.pdf']);
});
