import { buildTodo } from '../../../dev/fixtures/builders';
import { SyncHarness } from '../../../tests/support/SyncHarness';
import { selectMonthProgress, selectUpNextTodos } from './homeSelectors';

let harness;

async function loadTodos(todos) {
  harness.backend.records.todos = todos.map(fields => buildTodo({ ...fields, companyId: harness.companyId }));
  await harness.signIn();
}

beforeEach(() => {
  jest.useFakeTimers();
  harness = new SyncHarness();
});

afterEach(() => harness.sessions.stopSync());

describe('selectUpNextTodos', () => {
  it('has only the to-dos that wait on the client', async () => {
    await loadTodos(
      ['submitted', 'in_review', 'completed', 'requested', 'in_progress'].map(status => ({ status })),
    );

    const statuses = selectUpNextTodos(harness.state).map(todo => todo.status);

    expect(statuses.sort()).toEqual(['in_progress', 'requested']);
  });

  it('puts the earliest due date first and a missing one last', async () => {
    await loadTodos([null, '2027-02-01', '2027-01-15'].map(dueDate => ({ dueDate })));

    const dueDates = selectUpNextTodos(harness.state).map(todo => todo.dueDate);

    expect(dueDates).toEqual(['2027-01-15', '2027-02-01', null]);
  });
});

describe('selectMonthProgress', () => {
  it('counts only the to-dos that are due in the month', async () => {
    await loadTodos([
      { dueDate: '2027-01-01', status: 'completed' },
      { dueDate: '2027-01-31' },
      { dueDate: '2026-01-15', status: 'completed' },
      { dueDate: null },
    ]);

    expect(selectMonthProgress(harness.state, '2027-01')).toEqual({ totalCount: 2, completedCount: 1 });
  });
});
