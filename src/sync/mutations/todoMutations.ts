import { createUserComment } from '@footing/domain/comments/createComment';
import { markAsRead } from '@footing/domain/comments/readMarkers';
import { getErrorDetails } from '@footing/domain/errors';
import type { MutationResponse } from '@footing/domain/mutations';
import { buildDeletion } from '@footing/domain/records/collections';
import type { TodoMutations } from '@footing/domain/todos/contracts';
import { applyTodoTransition, createTodo } from '@footing/domain/todos/todoChanges';
import type { TodoFields } from '@footing/domain/todos/types';
import { i18n } from '../../i18n/i18n';
import type { MutationDefinitions, RecordView, SendContext } from './MutationDefinition';
import {
  getChangeOrdering,
  getCreationKey,
  getNewRecordKeys,
  getThreadKey,
  getTodoUploadsKey,
  getTransitionOrdering,
} from './orderingKeys';
import { getAuthorship, sendOwnedRecord, sendToCallable } from './senders';

function joinTypedText({ title, description, nextStep }: Partial<TodoFields>): string {
  return [title, description, nextStep].filter(Boolean).join('\n');
}

function getTodoTitle(view: RecordView, todoId: string): string {
  return view.findRecord('todos', todoId)?.title ?? '';
}

async function sendNewTodo(
  payload: TodoMutations['createTodo'],
  context: SendContext,
): Promise<MutationResponse> {
  const todo = createTodo(payload, getAuthorship(context));
  try {
    return await sendOwnedRecord({ collection: 'todos', record: todo }, context);
  } catch (error) {
    if (todo.assigneeUserId === null || getErrorDetails(error).code !== 'permission-denied') {
      throw error;
    }
    // The rules deny an assignee who was removed while the item was queued.
    const { changes } = await sendOwnedRecord(
      { collection: 'todos', record: { ...todo, assigneeUserId: null } },
      context,
    );
    return { changes, warning: { code: 'assignee-not-a-client', params: {} } };
  }
}

export const todoMutations: MutationDefinitions<TodoMutations> = {
  createTodo: {
    isCreation: true,
    getOrdering: ({ todoId }) => ({ provides: getNewRecordKeys('todos', todoId) }),
    getOptimisticChanges: (payload, _view, { companyId, actor, now }) => [
      { collection: 'todos', record: createTodo(payload, { companyId, userId: actor.userId, now }) },
    ],
    sendToServer: sendNewTodo,
    describeItem: ({ fields }) => ({ title: i18n.t('todos:outbox.create'), text: joinTypedText(fields) }),
  },

  updateTodo: {
    getOrdering: ({ todoId }) => getChangeOrdering('todos', [todoId]),
    getOptimisticChanges: ({ todoId, fields }, view) => [
      { collection: 'todos', record: { ...view.requireRecord('todos', todoId), ...fields } },
    ],
    sendToServer: sendToCallable,
    describeItem: ({ todoId, fields }, view) => ({
      title: i18n.t('todos:outbox.update'),
      text: joinTypedText({ title: getTodoTitle(view, todoId), ...fields }),
    }),
  },

  transitionTodo: {
    getOrdering({ todoId, toStatus }) {
      const { provides, requires, follows, buildsOn } = getTransitionOrdering('todos', [todoId]);
      // It follows the thread without providing it: a later comment must not wait for the uploads.
      return {
        provides,
        buildsOn,
        follows: [...follows, getThreadKey(todoId)],
        requires: toStatus === 'submitted' ? [...requires, getTodoUploadsKey(todoId)] : requires,
      };
    },
    getOptimisticChanges: (payload, view, context) =>
      applyTodoTransition(view.requireRecord('todos', payload.todoId), payload, context),
    sendToServer: sendToCallable,
    describeItem: ({ todoId, toStatus, nextStep }, view) => ({
      title: i18n.t('todos:outbox.transition', { status: i18n.t(`todos:status.${toStatus}`) }),
      text: joinTypedText({ title: getTodoTitle(view, todoId), nextStep: nextStep ?? '' }),
    }),
    rebasePayload: (payload, view) => ({
      ...payload,
      statusVersion: view.findRecord('todos', payload.todoId)?.statusVersion ?? payload.statusVersion,
    }),
  },

  deleteTodo: {
    getOrdering({ todoId }) {
      const ordering = getChangeOrdering('todos', [todoId]);
      return { ...ordering, follows: [...ordering.follows, getThreadKey(todoId)] };
    },
    getOptimisticChanges: ({ todoId }, view, { now }) => [
      buildDeletion('todos', view.requireRecord('todos', todoId), now),
    ],
    sendToServer: sendToCallable,
    describeItem: ({ todoId }, view) => ({
      title: i18n.t('todos:outbox.delete'),
      text: getTodoTitle(view, todoId),
    }),
  },

  createComment: {
    isCreation: true,
    getOrdering: ({ commentId, todoId, attachmentIds }) => ({
      provides: [...getNewRecordKeys('comments', commentId), getThreadKey(todoId)],
      requires: [
        getCreationKey('todos', todoId),
        ...attachmentIds.map(id => getCreationKey('documents', id)),
      ],
      follows: [getThreadKey(todoId)],
    }),
    getOptimisticChanges: (payload, _view, { companyId, actor, now }) => [
      {
        collection: 'comments',
        record: createUserComment(payload, { companyId, userId: actor.userId, now }),
      },
    ],
    sendToServer: (payload, context) =>
      sendOwnedRecord(
        { collection: 'comments', record: createUserComment(payload, getAuthorship(context)) },
        context,
        [{ collection: 'todos', id: payload.todoId }],
      ),
    describeItem: ({ body }) => ({ title: i18n.t('todos:outbox.comment'), text: body }),
  },

  markCommentsRead: {
    isBackground: true,
    getOrdering: () => ({ provides: [] }),
    getOptimisticChanges({ commentIds }, view, { actor }) {
      const comments = commentIds.flatMap(id => view.findRecord('comments', id) ?? []);
      return markAsRead(comments, actor.userId).map(record => ({ collection: 'comments', record }));
    },
    sendToServer: sendToCallable,
  },
};
