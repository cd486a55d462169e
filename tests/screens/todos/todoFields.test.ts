import { act, screen, within } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { generateId } from '../../../dev/fixtures/builders';
import { LIGHT_COLORS } from '../../../src/theme/colors';
import { launchAs, pressButton, pressByRole, pressTab, typeText } from '../../support/app';
import { queryRecords, seedCompany, seedRecords, waitUntil } from '../../support/server';

const TITLE = 'Send the lease';

async function openTodoList(role, todoFields = {}) {
  const todoId = generateId();
  const seeded = await seedCompany({
    records: { todos: [{ id: todoId, title: TITLE, ...todoFields }], comments: [{ todoId }] },
  });
  const device = await launchAs(seeded[role]);
  await pressTab(/^To-dos/);
  return { seeded, device };
}

function findRow() {
  return screen.findByRole('button', { name: new RegExp(`^${TITLE}`) });
}

function waitForTodo({ company }, fields) {
  return waitUntil(async () => (await queryRecords('todos', { companyId: company.id, ...fields }))[0]);
}

describe('the to-do list', () => {
  it('shows the status, due date and comment count in a row', async () => {
    await openTodoList('client', { status: 'in_progress', dueDate: '2099-01-05' });

    const row = within(await findRow());

    expect(row.getByText('In progress')).toBeOnTheScreen();
    expect(row.getByText(/Jan 5, 2099/)).toBeOnTheScreen();
    expect(await row.findByLabelText('1 comment')).toBeOnTheScreen();
  });

  it('gives an overdue to-do a red chip', async () => {
    await openTodoList('client', { dueDate: '2020-01-05' });

    expect(within(await findRow()).getByText('Overdue')).toHaveStyle({ color: LIGHT_COLORS.danger });
  });

  it('has a completed to-do only in the Completed tab', async () => {
    await openTodoList('client', { status: 'completed', completedAt: Date.now() });
    await screen.findByText('No open to-dos');

    await pressTab('Completed');

    expect(await findRow()).toBeOnTheScreen();
  });

  it('offers a client no "New to-do" button', async () => {
    await openTodoList('client');

    await findRow();

    expect(screen.queryByRole('button', { name: 'New to-do' })).toBeNull();
  });

  it('reconnects on pull to refresh', async () => {
    const { seeded, device } = await openTodoList('client');
    await findRow();
    await act(async () => device.connectivity.setConnected(false));
    await seedRecords(seeded, { todos: [{ title: 'Sign the return' }] });
    // The network returns without an event, so the app does not reconnect by itself.
    device.network.setReachable(true);
    jest.spyOn(device.connectivity, 'isConnected').mockReturnValue(true);

    await act(async () => screen.UNSAFE_getAllByType(RefreshControl).at(-1).props.onRefresh());

    expect(await screen.findByText('Sign the return')).toBeOnTheScreen();
  });
});

describe('the to-do detail', () => {
  it('shows the description, next step and due date', async () => {
    await openTodoList('client', {
      description: 'For the new office',
      nextStep: 'Sign page 4',
      dueDate: '2099-01-05',
    });

    await pressButton(new RegExp(`^${TITLE}`));

    await screen.findByRole('heading', { name: TITLE });
    expect(screen.getByText('For the new office')).toBeOnTheScreen();
    expect(screen.getByText('Sign page 4')).toBeOnTheScreen();
    expect(screen.getByText('Due Mon, Jan 5, 2099')).toBeOnTheScreen();
  });

  it('lets staff change the status', async () => {
    const { seeded } = await openTodoList('accountant');
    await pressButton(new RegExp(`^${TITLE}`));

    await pressButton('More actions');
    await pressButton('Move to In progress');

    expect(await waitForTodo(seeded, { statusVersion: 1 })).toMatchObject({ status: 'in_progress' });
  });

  it('lets staff edit the next step', async () => {
    const { seeded } = await openTodoList('accountant');
    await pressButton(new RegExp(`^${TITLE}`));

    await pressButton('More actions');
    await pressButton('Edit next step');
    await typeText('Next step', 'Sign page 4');
    await pressButton('Save');

    expect(await waitForTodo(seeded, { nextStep: 'Sign page 4' })).toMatchObject({ title: TITLE });
  });
});

describe('the to-do form', () => {
  it('stores the description, next step and assignee', async () => {
    const { seeded } = await openTodoList('accountant');
    await pressButton('New to-do');

    await typeText('Title', 'Payroll');
    await typeText('Description', 'For December');
    await typeText('Next step', 'Export the report');
    await pressButton(/^Assign to/);
    await pressByRole('radio', /Maya Chen/);
    await pressButton('Create to-do');

    expect(await waitForTodo(seeded, { title: 'Payroll' })).toMatchObject({
      description: 'For December',
      nextStep: 'Export the report',
      assigneeUserId: seeded.client.id,
    });
  });
});
