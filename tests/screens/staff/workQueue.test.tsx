import { screen } from '@testing-library/react-native';
import { DAY_MS } from '@footing/domain/dates';
import { generateId } from '../../../dev/fixtures/builders';
import { launchAs, pressButton, restartApp, typeText } from '../../support/app';
import { listMail, seedCompany, waitForMail } from '../../support/server';

/** Alder Labs is the active company at launch, so every list of Kelp Bio follows a company switch. */
async function launchWithKelp(records, { company = {}, accountant: accountantOverrides = {} } = {}) {
  const { accountant } = await seedCompany({
    company: { name: 'Alder Labs' },
    accountant: accountantOverrides,
  });
  const kelp = await seedCompany({ company: { name: 'Kelp Bio', ...company }, accountant, records });
  const device = await launchAs(accountant);
  await screen.findByText('Kelp Bio');
  return { ...kelp, device };
}

async function pressMenuAction(name) {
  await pressButton('More for Kelp Bio');
  await pressButton(name);
}

describe('the work queue', () => {
  it('shows its saved totals after an offline restart', async () => {
    const { device } = await launchWithKelp({ todos: [{ status: 'submitted' }], messages: [{}, {}] });

    device.connectivity.setConnected(false);
    await restartApp(device);

    expect(await screen.findByText('3 items are ready for you')).toBeOnTheScreen();
    expect(
      await screen.findByRole('button', { name: 'Kelp Bio, 1 submitted, 2 messages' }),
    ).toBeOnTheScreen();
  });

  it('searches by company name', async () => {
    await launchWithKelp({});

    await typeText('Search 2 companies', 'KELP');

    expect(screen.getByText('Kelp Bio')).toBeOnTheScreen();
    expect(screen.queryByText('Alder Labs')).toBeNull();
  });

  it('lists only the companies that a selected tile counts', async () => {
    await launchWithKelp({ messages: [{}] });

    await pressButton('Unread, 1');

    expect(screen.getByText('Kelp Bio')).toBeOnTheScreen();
    expect(screen.queryByText('Alder Labs')).toBeNull();
  });

  it('opens the list of the selected tile from a row', async () => {
    await launchWithKelp({ todos: [{ status: 'submitted' }], messages: [{ body: 'The SAFE closed' }] });

    await pressButton('Unread, 1');
    await pressButton(/^Kelp Bio/);

    expect(await screen.findByText('The SAFE closed')).toBeOnTheScreen();
  });

  it('leads an admin to Admin', async () => {
    await launchWithKelp({}, { accountant: { role: 'admin' } });

    await pressButton('Admin');

    expect(await screen.findByRole('heading', { name: 'Admin' })).toBeOnTheScreen();
  });
});

describe('the list behind a count', () => {
  it('has the submitted to-dos, including those in review', async () => {
    await launchWithKelp({
      todos: [
        { title: 'Lease' },
        { title: 'Payroll', status: 'submitted' },
        { title: 'W-9s', status: 'in_review' },
      ],
    });

    await pressButton(/^Kelp Bio, 2 submitted/);

    expect(await screen.findByText('Payroll')).toBeOnTheScreen();
    expect(screen.getByText('W-9s')).toBeOnTheScreen();
    expect(screen.queryByText('Lease')).toBeNull();
  });

  it('has the completed to-do that holds an unread comment', async () => {
    const todoId = generateId();
    await launchWithKelp({
      todos: [{ title: 'Lease' }, { id: todoId, title: 'Payroll', status: 'completed' }],
      comments: [{ todoId }],
    });

    await pressMenuAction('1 unread comment');

    expect(await screen.findByText('Payroll')).toBeOnTheScreen();
    expect(screen.queryByText('Lease')).toBeNull();
  });

  it('has the flagged transactions without the answered ones', async () => {
    await launchWithKelp({
      transactions: [
        { payee: 'Figma', flagState: 'flagged', flagQuestion: 'What is this?' },
        { payee: 'Notion', flagState: 'answered', flagQuestion: 'And this?', flagAnswer: 'Wiki' },
      ],
    });

    await pressMenuAction('1 flagged transaction');

    expect(await screen.findByText('Figma')).toBeOnTheScreen();
    expect(screen.queryByText('Notion')).toBeNull();
  });

  it('has the unprocessed documents', async () => {
    await launchWithKelp({
      documents: [
        { fileName: 'new.pdf', status: 'uploaded' },
        { fileName: 'old.pdf', status: 'processed' },
      ],
    });

    await pressButton('Kelp Bio, 1 document');

    expect(await screen.findByText('new.pdf')).toBeOnTheScreen();
    expect(screen.queryByText('old.pdf')).toBeNull();
  });
});

describe('Remind', () => {
  it('gives way to the time of the reminder once it is sent', async () => {
    await launchWithKelp({ todos: [{}] }, { company: { lastRemindedAt: Date.now() - 3 * DAY_MS } });

    await pressButton('Remind Kelp Bio');

    expect(await screen.findByText(/Reminded today/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Remind Kelp Bio' })).toBeNull();
  });

  it('mails the client of a company that is listed as ready', async () => {
    const { client } = await launchWithKelp({ todos: [{ title: 'Lease' }, { status: 'submitted' }] });

    await pressMenuAction(/^Remind the client/);

    expect((await waitForMail(client.email)).text).toContain('Lease');
  });

  it('says that it needs a connection', async () => {
    const { device, client } = await launchWithKelp({ todos: [{}] });
    device.connectivity.setConnected(false);

    await pressButton('Remind Kelp Bio');

    expect(await screen.findByText(/You're offline/)).toBeOnTheScreen();
    expect(await listMail(client.email)).toEqual([]);
  });
});
