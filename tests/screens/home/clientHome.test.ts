import { screen } from '@testing-library/react-native';
import { generateId } from '../../../dev/fixtures/builders';
import { launchAs } from '../../support/app';
import { seedCompany } from '../../support/server';
import { ANSWERED_FIELDS, FLAGGED_FIELDS } from '../../support/transactions';

beforeEach(async () => {
  const todoId = generateId();
  const { client } = await seedCompany({
    records: ({ accountant }) => ({
      todos: [{ id: todoId }, { status: 'in_progress' }, { status: 'submitted' }, { status: 'completed' }],
      comments: [{ todoId, authorUserId: accountant.id }],
      transactions: [FLAGGED_FIELDS, FLAGGED_FIELDS, ANSWERED_FIELDS],
      messages: [{ authorUserId: accountant.id }],
    }),
  });
  await launchAs(client);
});

describe("a client's Home", () => {
  it('counts the open to-dos, the unanswered flags and the unread messages', async () => {
    expect(await screen.findByLabelText('Open to-dos, 3')).toBeOnTheScreen();
    expect(await screen.findByLabelText('Transactions to review, 2')).toBeOnTheScreen();
    expect(await screen.findByLabelText('Unread messages, 1')).toBeOnTheScreen();
  });

  it('has a tab badge for only the to-dos that wait on the client', async () => {
    expect(await screen.findByLabelText('To-dos, 2 waiting')).toBeOnTheScreen();
  });

  it('lists the open flags and an unread reply under "Up next"', async () => {
    expect(await screen.findByText(/^2 questions from/)).toBeOnTheScreen();
    expect(await screen.findByText('New reply from Daniel')).toBeOnTheScreen();
  });
});
