import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { DAY_MS, MINUTE_MS, toCalendarDate } from '@footing/domain/dates';
import { generateId } from '../../../dev/fixtures/builders';
import { launchAs, pressButton, pressTab, restartApp, typeText } from '../../support/app';
import {
  callMutation,
  queryRecords,
  readRecord,
  seedCompany,
  updateRecord,
  waitUntil,
} from '../../support/server';
import { openTodo, pickPdf, sendComment } from '../../support/todoSteps';

const TITLE = 'Send the lease';

async function openSeededTodo(role, overrides = {}) {
  const seeded = await seedCompany({ records: { todos: [{ title: TITLE, ...overrides }] } });
  const device = await launchAs(seeded[role]);
  await openTodo(TITLE);
  return { ...seeded, device, todo: seeded.todos[0] };
}

function waitForStoredTodo(todo, isMatch) {
  return waitUntil(async () => {
    const storedTodo = await readRecord('todos', todo.id);
    return isMatch(storedTodo) && storedTodo;
  });
}

describe('the list', () => {
  it('filters by status', async () => {
    const { client } = await seedCompany({
      records: { todos: [{ title: TITLE }, { title: 'Payroll', status: 'submitted' }] },
    });
    await launchAs(client);
    await pressTab(/^To-dos/);
    await screen.findByText('Payroll');

    await pressButton('In review');

    expect(await screen.findByText('No to-dos with this status')).toBeOnTheScreen();
  });

  it('marks a to-do with an unseen comment until the comment is read', async () => {
    const todoId = generateId();
    const { accountant, comments } = await seedCompany({
      records: { todos: [{ id: todoId, title: TITLE }], comments: [{ todoId }] },
    });
    await launchAs(accountant);
    await pressTab(/^To-dos/);
    await screen.findByLabelText('New reply');

    await openTodo(TITLE);
    await waitUntil(async () =>
      (await readRecord('comments', comments[0].id)).readBy.includes(accountant.id),
    );
    await pressButton('Back');

    await screen.findByLabelText('1 comment');
    expect(screen.queryByLabelText('New reply')).toBeNull();
  });

  it('shows a saved overdue to-do on Home after a cold start offline', async () => {
    const { client } = await seedCompany({ records: { todos: [{ title: TITLE, dueDate: '2020-01-05' }] } });
    const device = await launchAs(client);
    await screen.findByText(TITLE);

    device.connectivity.setConnected(false);
    await restartApp(device);

    expect(await screen.findByText('Overdue')).toBeOnTheScreen();
    expect(screen.getByText('Offline')).toBeOnTheScreen();
    expect(screen.queryByText("You're all caught up.")).toBeNull();
  });
});

describe('comments', () => {
  it('keeps a typed comment across a restart', async () => {
    const { device } = await openSeededTodo('client');
    await typeText('Add a comment', 'Half a sente');

    await restartApp(device);
    await openTodo(TITLE);

    expect(await screen.findByDisplayValue('Half a sente')).toBeOnTheScreen();
  });

  it('shows one row at every moment for a comment with an attachment that is sent offline', async () => {
    const { device } = await openSeededTodo('client');
    device.connectivity.setConnected(false);
    await pickPdf(device, 'Add attachment', 'lease.pdf');
    await sendComment('Signed copy');
    await screen.findByText('Signed copy');
    const rowCounts = new Set();

    device.connectivity.setConnected(true);
    await waitUntil(() => {
      rowCounts
        .add(screen.queryAllByText('Signed copy').length)
        .add(screen.queryAllByText('lease.pdf').length);
      return ![...device.storage.entries.keys()].some(key => key.includes('/outbox/'));
    });

    expect([...rowCounts]).toEqual([1]);
  });

  it('counts a replayed comment that is already stored as sent', async () => {
    const { device, todo } = await openSeededTodo('client');
    device.connectivity.setConnected(false);
    await sendComment('Only once');
    await screen.findByText('Pending');
    const outboxEntry = [...device.storage.entries].find(([key]) => key.includes('/outbox/'));
    device.connectivity.setConnected(true);
    await waitUntil(() => !device.storage.entries.has(outboxEntry[0]));

    device.storage.entries.set(...outboxEntry);
    await restartApp(device);
    await waitUntil(() => !device.storage.entries.has(outboxEntry[0]));

    expect(await queryRecords('comments', { todoId: todo.id })).toHaveLength(1);
  });
});

describe('a queued comment whose to-do was deleted', () => {
  beforeEach(async () => {
    const { device, accountant, company, todo } = await openSeededTodo('client');
    device.connectivity.setConnected(false);
    await sendComment('A long explanation');
    await callMutation(accountant, 'deleteTodo', company.id, { todoId: todo.id });
    device.connectivity.setConnected(true);
    await pressButton(/1 change couldn't be sent/);
  });

  it('keeps its text beside the reason', async () => {
    expect(await screen.findByText('Not sent. This to-do was deleted.')).toBeOnTheScreen();
    expect(screen.getByText('A long explanation')).toBeOnTheScreen();
  });

  it('leaves the outbox when the user discards it', async () => {
    await pressButton('Discard');
    await pressButton('Discard change');

    expect(await screen.findByText('Everything is sent')).toBeOnTheScreen();
  });
});

describe('a company that becomes inactive', () => {
  beforeEach(async () => {
    const { company } = await openSeededTodo('client');
    await updateRecord('companies', company.id, { status: 'inactive' });
    await screen.findByText('This company is inactive');
  });

  it('hides the write controls of a to-do', () => {
    expect(screen.queryByRole('button', { name: /Mark as submitted|Attach file|Send comment/ })).toBeNull();
  });

  it('offers the documents in place of the upload menu', async () => {
    await pressButton('Back');

    expect(await screen.findByRole('button', { name: 'Files' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Upload menu' })).toBeNull();
  });
});

describe('more unread comments than fit on the screen', () => {
  beforeEach(async () => {
    const todoId = generateId();
    const comments = Array.from({ length: 12 }, (_, index) => ({
      todoId,
      body: `Comment ${index + 1}`,
      createdAt: Date.now() - (12 - index) * MINUTE_MS,
    }));
    const { accountant } = await seedCompany({
      records: { todos: [{ id: todoId, title: TITLE }], comments },
    });
    await launchAs(accountant);
    await openTodo(TITLE);
    // Under Jest, a list is 900 points high and each row 100.
    await screen.findByRole('button', { name: '3 new comments' });
  });

  it('leaves those below the screen unread', async () => {
    await pressButton('Back');

    expect(await screen.findByLabelText('New reply')).toBeOnTheScreen();
  });

  it('marks the rest read once the user scrolls to them', async () => {
    fireEvent.scroll(screen.getByText('Comment 1'), { nativeEvent: { contentOffset: { x: 0, y: 300 } } });
    await waitUntil(() => screen.queryByText('3 new comments') === null);
    await pressButton('Back');

    await screen.findByLabelText('12 comments');
    await waitFor(() => expect(screen.queryByLabelText('New reply')).toBeNull());
  });
});

describe('submitting', () => {
  it('sends the file that is still in the composer before the submission', async () => {
    const { device, company, todo } = await openSeededTodo('client');
    await pickPdf(device, 'Add attachment', 'lease.pdf');

    await pressButton('Send and mark as submitted');

    await waitForStoredTodo(todo, ({ status }) => status === 'submitted');
    expect(await queryRecords('documents', { companyId: company.id })).toMatchObject([
      { fileName: 'lease.pdf', status: 'uploaded' },
    ]);
  });

  it('stops asking the client for the next step', async () => {
    await openSeededTodo('client', { nextStep: 'Attach every page' });

    await pressButton('Mark as submitted');

    expect(await screen.findByText('Nothing more needed for now')).toBeOnTheScreen();
    expect(screen.queryByText('Next step')).toBeNull();
  });
});

describe('staff actions', () => {
  it('sends a submitted to-do back with a new next step', async () => {
    const { todo } = await openSeededTodo('accountant', { status: 'submitted' });

    await pressButton('Send back');
    await typeText('Next step', 'Page 4 is missing');
    await pressButton('Send to the client');

    expect(await waitForStoredTodo(todo, ({ status }) => status === 'requested')).toMatchObject({
      nextStep: 'Page 4 is missing',
    });
  });

  it('applies a completion and a reopening that were made offline', async () => {
    const { device, todo } = await openSeededTodo('accountant');
    device.connectivity.setConnected(false);

    await pressButton('Mark complete');
    await pressButton('Reopen');
    await pressButton('Reopen to-do');
    device.connectivity.setConnected(true);

    expect(await waitForStoredTodo(todo, ({ statusVersion }) => statusVersion === 4)).toMatchObject({
      status: 'requested',
    });
  });

  it('edits the title of an overdue to-do and keeps its due date', async () => {
    const { todo } = await openSeededTodo('accountant', { dueDate: '2020-01-05' });

    await pressButton('More actions');
    await pressButton('Edit to-do');
    await typeText('Title', 'Send the new lease');
    await pressButton('Save changes');

    expect(await waitForStoredTodo(todo, ({ title }) => title === 'Send the new lease')).toMatchObject({
      dueDate: '2020-01-05',
    });
  });

  it('deletes a to-do after a confirmation', async () => {
    await openSeededTodo('accountant');

    await pressButton('More actions');
    await pressButton('Delete to-do');
    await screen.findByText('Delete this to-do?');
    await pressButton('Delete to-do');

    expect(await screen.findByText('No open to-dos')).toBeOnTheScreen();
  });

  it('does not report a deleted to-do as missing while its screen closes', async () => {
    await openSeededTodo('accountant');
    await pressButton('More actions');
    await pressButton('Delete to-do');
    await screen.findByText('Delete this to-do?');

    await pressButton('Delete to-do');
    await screen.findByText('No open to-dos', { includeHiddenElements: true });

    expect(screen.queryByText('This to-do is no longer here', { includeHiddenElements: true })).toBeNull();
  });

  it('shows an error under each invalid field of a new to-do', async () => {
    const { accountant } = await seedCompany();
    const device = await launchAs(accountant);
    await pressTab(/^To-dos/);
    await pressButton('New to-do');
    await pressButton(/^Due date/);
    await typeText('Selected date', toCalendarDate(Date.now()));
    await pressButton('Confirm date');
    // The calendar offers no past day, so the date passes while the form is open.
    device.clock.offsetMs = 2 * DAY_MS;
    device.lifecycle.setState('background');
    device.lifecycle.setState('active');

    await pressButton('Create to-do');

    expect(await screen.findByText("This can't be empty.")).toBeOnTheScreen();
    expect(screen.getByText('Choose today or a later date.')).toBeOnTheScreen();
  });
});
