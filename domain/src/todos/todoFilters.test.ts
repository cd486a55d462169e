import { buildTodo } from '../../../dev/fixtures/builders';
import { matchesTodoFilter } from './todoFilters';

const TODOS = [
  buildTodo({ id: 'requested', status: 'requested', dueDate: '2027-01-08' }),
  buildTodo({ id: 'in_progress', status: 'in_progress', dueDate: '2027-01-09' }),
  buildTodo({ id: 'submitted', status: 'submitted', dueDate: '2027-01-08' }),
  buildTodo({ id: 'in_review', status: 'in_review' }),
  buildTodo({ id: 'completed', status: 'completed' }),
];

describe('matchesTodoFilter', () => {
  it.each([
    [null, ['requested', 'in_progress', 'submitted', 'in_review']],
    ['submitted', ['submitted']],
    ['ready', ['submitted', 'in_review']],
    ['waiting', ['requested', 'in_progress']],
    ['overdue', ['requested']],
    ['unread', ['completed']],
  ])('with filter=%s matches %j', (filter, expectedIds) => {
    const context = { today: '2027-01-09', unreadTodoIds: new Set(['completed']) };

    const matches = TODOS.filter(todo => matchesTodoFilter(todo, filter, context));

    expect(matches.map(todo => todo.id)).toEqual(expectedIds);
  });
});
