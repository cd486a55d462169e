import { findTransitionPath, OPEN_TODO_STATUSES } from '@footing/domain/todos/todoStatus';
import { selectCurrentMembers } from '../../../src/store/selectors/recordSelectors';
import { createId } from '../../../src/sync/createId';
import { pickOptionalItem } from '../randomChoices';
import { enqueueWith, pickRecord, type Operation, type OperationContext } from './Operation';

function pickDueDate({ random }: OperationContext): string | null {
  return random.pickItem([null, `2099-01-${random.getInteger(10, 28)}`]);
}

export const todoOperations: Operation[] = [
  {
    name: 'createTodo',
    weight: 10,
    role: 'accountant',
    runOperation: enqueueWith(context => {
      const clients = selectCurrentMembers(context.device.state).filter(({ role }) => role === 'client');
      const fields = {
        title: context.text,
        description: '',
        nextStep: '',
        dueDate: pickDueDate(context),
        assigneeUserId: pickOptionalItem(context.random, clients)?.userId ?? null,
      };
      return [{ type: 'createTodo', payload: { todoId: createId(), fields } }];
    }),
  },
  {
    name: 'editTodo',
    weight: 24,
    role: 'accountant',
    runOperation: enqueueWith(context => {
      const todo = pickRecord(context, 'todos');
      const fields = { description: context.text, dueDate: pickDueDate(context) };
      return todo && [{ type: 'updateTodo', payload: { todoId: todo.id, fields } }];
    }),
  },
  {
    name: 'transitionTodo',
    weight: 8,
    runOperation: enqueueWith(context => {
      const { role, random, text } = context;
      const toStatus =
        role === 'client' ? 'submitted' : random.pickItem([...OPEN_TODO_STATUSES, 'completed'] as const);
      const todo = pickRecord(
        context,
        'todos',
        ({ status }) => findTransitionPath(status, toStatus, role) !== null,
      );
      return (
        todo && [
          {
            type: 'transitionTodo',
            payload: { todoId: todo.id, toStatus, statusVersion: todo.statusVersion, nextStep: text },
          },
        ]
      );
    }),
  },
  {
    name: 'deleteTodo',
    weight: 3,
    role: 'accountant',
    runOperation: enqueueWith(context => {
      const todo = pickRecord(context, 'todos', ({ statusVersion }) => statusVersion === 0);
      return todo && [{ type: 'deleteTodo', payload: { todoId: todo.id } }];
    }),
  },
];
