import {
  buildComment,
  buildDocument,
  buildTodo,
  DEFAULT_ACCOUNTANT_ID,
  DEFAULT_CLIENT_ID,
} from '../../../dev/fixtures/builders';
import { listUnseenActivities } from './activities';

function listForClient(records) {
  return listUnseenActivities(
    { todos: [], comments: [], messages: [], documents: [], ...records },
    DEFAULT_CLIENT_ID,
    1000,
  );
}

function buildSystemComment(event, overrides) {
  return buildComment({ kind: 'system', authorUserId: DEFAULT_ACCOUNTANT_ID, event, ...overrides });
}

describe('listUnseenActivities', () => {
  it('leaves out an old to-do that was only edited', () => {
    expect(listForClient({ todos: [buildTodo({ createdAt: 500, updatedAt: 2000 })] })).toEqual([]);
  });

  it('leaves out a new to-do that the user has commented on', () => {
    const todo = buildTodo({ createdAt: 2000 });

    expect(
      listForClient({ todos: [todo], comments: [buildComment({ todoId: todo.id, createdAt: 3000 })] }),
    ).toEqual([]);
  });

  it('keeps only the last status of a change through several', () => {
    const comments = [
      buildSystemComment(
        { type: 'statusChanged', status: 'completed' },
        { id: 'm_1', todoId: 't', createdAt: 2000 },
      ),
      buildSystemComment(
        { type: 'statusChanged', status: 'in_review' },
        { id: 'm_0', todoId: 't', createdAt: 2000 },
      ),
    ];

    expect(listForClient({ comments })).toMatchObject([{ kind: 'statusChange', status: 'completed' }]);
  });

  it('leaves out a resolved flag', () => {
    const event = { type: 'flagChanged', flagState: 'resolved', text: null };

    expect(listForClient({ comments: [buildSystemComment(event, { transactionId: 't' })] })).toEqual([]);
  });

  it.each(['uploading', 'processed'])('leaves out a document that is %s', status => {
    expect(
      listForClient({ documents: [buildDocument({ uploaderId: DEFAULT_ACCOUNTANT_ID, status })] }),
    ).toEqual([]);
  });
});
