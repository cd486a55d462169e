import { generateId } from '../../../dev/fixtures/builders';
import {
  callMutation,
  queryRecords,
  readRecord,
  seedCompany,
  seedRecords,
  updateRecord,
} from '../../support/server';

async function seedTodo(overrides = {}) {
  const seeded = await seedCompany({
    client: { displayName: 'Maya Chen' },
    accountant: { displayName: 'Dana Okafor' },
    records: { todos: [overrides] },
  });
  const [todo] = seeded.todos;
  const callForTodo = (user, type, payload, mutationId) =>
    callMutation(user, type, seeded.company.id, { todoId: todo.id, ...payload }, mutationId);
  const callTransition = (user, payload, mutationId) =>
    callForTodo(user, 'transitionTodo', { statusVersion: 0, nextStep: null, ...payload }, mutationId);
  return { ...seeded, seeded, todo, callForTodo, callTransition };
}

async function listCommentBodies(todo) {
  return (await queryRecords('comments', { todoId: todo.id })).map(comment => comment.body);
}

describe('transitionTodo', () => {
  it('writes a system comment for each status on the way to completed', async () => {
    const { accountant, todo, callTransition } = await seedTodo();

    await callTransition(accountant, { toStatus: 'completed' });

    expect(await listCommentBodies(todo)).toEqual([
      'Status changed to In progress by Dana Okafor',
      'Status changed to In review by Dana Okafor',
      'Status changed to Completed by Dana Okafor',
    ]);
  });

  it('applies a replay after a lost response once', async () => {
    const { client, todo, callTransition } = await seedTodo();
    const mutationId = generateId();
    const lostResponse = await callTransition(client, { toStatus: 'submitted' }, mutationId);

    const response = await callTransition(client, { toStatus: 'submitted' }, mutationId);

    expect(response).toEqual(lostResponse);
    expect(await listCommentBodies(todo)).toEqual(['Status changed to Submitted by Maya Chen']);
  });

  it("keeps a system comment when another member reuses its author's mutationId", async () => {
    const { accountant, client, todo, callTransition } = await seedTodo();
    const mutationId = generateId();
    await callTransition(accountant, { toStatus: 'in_progress' }, mutationId);

    await callTransition(client, { toStatus: 'submitted', statusVersion: 1 }, mutationId);

    expect(await listCommentBodies(todo)).toHaveLength(2);
  });

  it('keeps a system comment when its author reuses the mutationId in another company', async () => {
    const { client, todo, callTransition } = await seedTodo();
    const other = await seedCompany({ client, records: { todos: [{}] } });
    const payload = { todoId: other.todos[0].id, toStatus: 'submitted', statusVersion: 0, nextStep: null };
    const mutationId = generateId();
    await callTransition(client, { toStatus: 'submitted' }, mutationId);

    const call = callMutation(client, 'transitionTodo', other.company.id, payload, mutationId);

    await expect(call).rejects.toThrow();
    expect(await listCommentBodies(todo)).toHaveLength(1);
  });

  it('refuses completion by a client', async () => {
    const { client, callTransition } = await seedTodo({ status: 'submitted' });

    await expect(callTransition(client, { toStatus: 'completed' })).rejects.toMatchObject({
      code: 'todo-transition-not-allowed',
    });
  });

  it('refuses a stale statusVersion', async () => {
    const { client, callTransition } = await seedTodo({ statusVersion: 3 });

    await expect(callTransition(client, { toStatus: 'submitted' })).rejects.toMatchObject({
      code: 'todo-status-stale',
    });
  });

  it('refuses to send a to-do back without a next step', async () => {
    const { accountant, callTransition } = await seedTodo({ status: 'in_review' });

    await expect(callTransition(accountant, { toStatus: 'requested', nextStep: ' ' })).rejects.toMatchObject({
      code: 'todo-next-step-required',
    });
  });

  it('sets completedAt on completion', async () => {
    const { accountant, todo, callTransition } = await seedTodo({ status: 'in_review' });

    await callTransition(accountant, { toStatus: 'completed' });

    expect(await readRecord('todos', todo.id)).toMatchObject({ completedAt: expect.any(Number) });
  });

  it('lets a client submit a to-do that is assigned to someone else', async () => {
    const { client, todo, callTransition } = await seedTodo({ assigneeUserId: generateId() });

    await callTransition(client, { toStatus: 'submitted' });

    expect(await readRecord('todos', todo.id)).toMatchObject({ status: 'submitted' });
  });

  it('clears completedAt on reopening', async () => {
    const { accountant, todo, callTransition } = await seedTodo({
      status: 'completed',
      completedAt: Date.now(),
    });

    await callTransition(accountant, { toStatus: 'requested' });

    expect(await readRecord('todos', todo.id)).toMatchObject({ status: 'requested', completedAt: null });
  });
});

describe('updateTodo', () => {
  it('changes only the given fields', async () => {
    const { accountant, todo, callForTodo } = await seedTodo({ title: 'Lease', dueDate: '2030-01-31' });

    await callForTodo(accountant, 'updateTodo', { fields: { nextStep: ' Sign page 4 ' } });

    expect(await readRecord('todos', todo.id)).toMatchObject({
      title: 'Lease',
      dueDate: '2030-01-31',
      nextStep: 'Sign page 4',
    });
  });

  it('ignores a status among the fields', async () => {
    const { accountant, todo, callForTodo } = await seedTodo();

    await callForTodo(accountant, 'updateTodo', { fields: { status: 'completed' } });

    expect(await readRecord('todos', todo.id)).toMatchObject({ status: 'requested' });
  });

  it.each([
    ['an empty title', 'title', ' '],
    ['a title of 121 characters', 'title', 'x'.repeat(121)],
    ['a description of 2,001 characters', 'description', 'x'.repeat(2001)],
    ['a next step of 301 characters', 'nextStep', 'x'.repeat(301)],
  ])('refuses %s', async (_description, field, value) => {
    const { accountant, callForTodo } = await seedTodo();

    await expect(callForTodo(accountant, 'updateTodo', { fields: { [field]: value } })).rejects.toMatchObject(
      {
        code: 'invalid-request',
        params: { field: `fields.${field}` },
      },
    );
  });

  it('assigns the whole company, with a warning, when the assignee is not its client', async () => {
    const { accountant, callForTodo } = await seedTodo();

    const response = await callForTodo(accountant, 'updateTodo', {
      fields: { assigneeUserId: generateId() },
    });

    expect(response).toMatchObject({
      changes: [{ record: { assigneeUserId: null } }],
      warning: { code: 'assignee-not-a-client' },
    });
  });
});

describe('deleteTodo', () => {
  it("leaves tombstones for the to-do and the staff's comments", async () => {
    const { accountant, seeded, todo, callForTodo } = await seedTodo();
    await seedRecords(seeded, { comments: [{ todoId: todo.id, authorUserId: accountant.id }] });

    const { changes } = await callForTodo(accountant, 'deleteTodo');

    expect(changes).toMatchObject([
      { collection: 'todos', record: { deletedAt: expect.any(Number) } },
      { collection: 'comments', record: { deletedAt: expect.any(Number) } },
    ]);
  });

  it.each(['comments', 'documents'])("refuses a to-do with a client's %s", async collection => {
    const { accountant, seeded, todo, callForTodo } = await seedTodo();
    await seedRecords(seeded, { [collection]: [{ todoId: todo.id }] });

    await expect(callForTodo(accountant, 'deleteTodo')).rejects.toMatchObject({
      code: 'todo-has-client-activity',
    });
  });

  it('refuses a to-do that the client has submitted', async () => {
    const { accountant, client, callForTodo, callTransition } = await seedTodo();
    await callTransition(client, { toStatus: 'submitted' });

    await expect(callForTodo(accountant, 'deleteTodo')).rejects.toMatchObject({
      code: 'todo-has-client-activity',
    });
  });
});

describe('markCommentsRead', () => {
  it('adds the caller to readBy, also in an inactive company', async () => {
    const { accountant, company, seeded, todo } = await seedTodo();
    const { comments } = await seedRecords(seeded, { comments: [{ todoId: todo.id }] });
    await updateRecord('companies', company.id, { status: 'inactive' });

    await callMutation(accountant, 'markCommentsRead', company.id, { commentIds: [comments[0].id] });

    expect((await readRecord('comments', comments[0].id)).readBy).toContain(accountant.id);
  });
});
