import { screen, within } from '@testing-library/react-native';
import { addCalendarDays, toCalendarDate } from '@footing/domain/dates';
import { getScreen, launchAs, pressButton, pressByRole, pressTab, typeText } from '../support/app';
import { queryRecords, seedCompany, waitUntil } from '../support/server';
import { openTodo, pickPdf, sendComment } from '../support/todoSteps';

const TITLE = 'Upload 2023 W-9s';

it("acceptance 2: a to-do that the accountant creates appears in the client's Open tab as requested", async () => {
  const { company, accountant, client } = await seedCompany();
  const dueDate = addCalendarDays(toCalendarDate(Date.now()), 7);
  const clientScreen = getScreen(await launchAs(client));
  await pressTab(/^To-dos/);
  await launchAs(accountant);

  await pressTab(/^To-dos/);
  await pressButton('New to-do');
  await typeText('Title', TITLE);
  await pressButton(/^Due date/);
  await typeText('Selected date', dueDate);
  await pressButton('Confirm date');
  await pressButton('Create to-do');

  const row = await clientScreen.findByRole('button', { name: new RegExp(TITLE) });
  expect(within(row).getByText('Requested')).toBeTruthy();
  expect(clientScreen.getByRole('tab', { name: /^Open/ })).toBeSelected();
  expect(await queryRecords('todos', { companyId: company.id })).toMatchObject([{ dueDate }]);
});

it('acceptance 3: the accountant sees the attachment and the system comment of a submitted to-do', async () => {
  const { accountant, client } = await seedCompany({
    client: { displayName: 'Maya Chen' },
    records: { todos: [{ title: TITLE }] },
  });
  const device = await launchAs(client);
  await openTodo(TITLE);

  await pickPdf(device, 'Attach file', 'W-9 Atlas.pdf');
  await pressButton('Mark as submitted');

  await launchAs(accountant);
  await openTodo(TITLE);
  expect(await screen.findByText('Status changed to Submitted by Maya Chen')).toBeOnTheScreen();
  expect(await screen.findByText('Submitted')).toBeOnTheScreen();
  expect(await screen.findByText('W-9 Atlas.pdf')).toBeOnTheScreen();
});

it('acceptance 4: only staff have a control to complete a submitted to-do', async () => {
  const { accountant, client } = await seedCompany({
    records: { todos: [{ title: TITLE, status: 'submitted' }] },
  });
  await launchAs(client);
  await openTodo(TITLE);
  await screen.findByLabelText('Add a comment');

  expect(screen.queryByRole('button', { name: /complete|More actions/i })).toBeNull();

  await launchAs(accountant);
  await openTodo(TITLE);
  expect(await screen.findByRole('button', { name: 'Mark complete' })).toBeOnTheScreen();
});

it('acceptance 9: an offline comment and upload are pending, and reach the accountant after the reconnect', async () => {
  const { accountant, client } = await seedCompany({ records: { todos: [{ title: TITLE }] } });
  const accountantScreen = getScreen(await launchAs(accountant));
  await openTodo(TITLE);
  const device = await launchAs(client);
  await openTodo(TITLE);

  device.connectivity.setConnected(false);
  await sendComment('Sending this from the train');
  await pickPdf(device, 'Attach file', 'W-9 Lumen.pdf');
  expect(screen.getAllByText('Pending')).toHaveLength(2);

  device.connectivity.setConnected(true);
  expect(await accountantScreen.findByText('Sending this from the train')).toBeTruthy();
  expect(await accountantScreen.findByText('W-9 Lumen.pdf')).toBeTruthy();
  expect(await accountantScreen.findByText('Uploaded')).toBeTruthy();
});

it("acceptance 11: after a company switch, the lists show only the chosen company's records", async () => {
  const buildRecords = name => ({
    todos: [{ title: `${name} lease` }],
    transactions: [{ payee: `${name} hosting`, flagState: 'flagged', flagQuestion: 'What is this for?' }],
    messages: [{ body: `${name} message` }],
    documents: [{ fileName: `${name} bill.pdf` }],
  });
  const { client } = await seedCompany({
    company: { name: 'Northwind Labs' },
    records: buildRecords('Labs'),
  });
  await seedCompany({ client, company: { name: 'Northwind Holdings' }, records: buildRecords('Holdings') });
  await launchAs(client, { companyName: 'Northwind Labs' });
  await pressTab(/^To-dos/);
  await screen.findByText('Labs lease');

  await pressButton('Northwind Labs, switch company');
  await pressByRole('radio', /Northwind Holdings/);
  await waitUntil(() => !screen.queryByText('Choose a company'));

  expect(await screen.findByText('Holdings lease')).toBeOnTheScreen();
  await pressTab(/^Transactions/);
  expect(await screen.findByText('Holdings hosting')).toBeOnTheScreen();
  await pressTab(/^Messages/);
  expect(await screen.findByText('Holdings message')).toBeOnTheScreen();
  await pressTab(/^Home/);
  await pressButton('All documents');
  expect(await screen.findByText('Holdings bill.pdf')).toBeOnTheScreen();
  expect(screen.queryByText(/^Labs /, { includeHiddenElements: true })).toBeNull();
});
