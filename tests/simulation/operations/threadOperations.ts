import type { Mutation } from '@footing/domain/mutations';
import { selectUnreadMessages } from '../../../src/store/selectors/summarySelectors';
import { selectUnreadComments } from '../../../src/store/selectors/todoSelectors';
import { createId } from '../../../src/sync/createId';
import { buildUploadMutations } from '../../../src/sync/uploads/buildUploadMutations';
import { drawPercentChance } from '../randomChoices';
import { stageRandomFile } from './documentOperations';
import { enqueueWith, pickRecord, type Operation, type OperationContext } from './Operation';

const ATTACHMENT_PERCENTAGE = 2;
const VISIBLE_ROW_COUNT = 2;

async function buildAttachments(
  context: OperationContext,
  commentTodoId?: string,
): Promise<{ attachmentIds: string[]; uploads: Mutation[] }> {
  const file = drawPercentChance(context.random, ATTACHMENT_PERCENTAGE) && (await stageRandomFile(context));
  return file
    ? { attachmentIds: [file.id], uploads: buildUploadMutations(file, { kind: 'other', commentTodoId }) }
    : { attachmentIds: [], uploads: [] };
}

function listVisibleIds(records: { id: string }[]): string[] | undefined {
  return records.length > 0 ? records.slice(-VISIBLE_ROW_COUNT).map(({ id }) => id) : undefined;
}

export const threadOperations: Operation[] = [
  {
    name: 'sendComment',
    weight: 22,
    runOperation: enqueueWith(async context => {
      const todo = pickRecord(context, 'todos');
      if (!todo) {
        return undefined;
      }
      const { attachmentIds, uploads } = await buildAttachments(context, todo.id);
      const payload = { commentId: createId(), todoId: todo.id, body: context.text, attachmentIds };
      return [...uploads, { type: 'createComment', payload }];
    }),
  },
  {
    name: 'sendMessage',
    weight: 16,
    runOperation: enqueueWith(async context => {
      const { attachmentIds, uploads } = await buildAttachments(context);
      const payload = { messageId: createId(), body: context.text, attachmentIds };
      return [...uploads, { type: 'createMessage', payload }];
    }),
  },
  {
    name: 'readComments',
    weight: 2,
    runOperation: enqueueWith(({ device }) => {
      const commentIds = listVisibleIds(selectUnreadComments(device.state));
      return commentIds && [{ type: 'markCommentsRead', payload: { commentIds } }];
    }),
  },
  {
    name: 'readMessages',
    weight: 2,
    runOperation: enqueueWith(({ device }) => {
      const messageIds = listVisibleIds(selectUnreadMessages(device.state));
      return messageIds && [{ type: 'markMessagesRead', payload: { messageIds } }];
    }),
  },
];
