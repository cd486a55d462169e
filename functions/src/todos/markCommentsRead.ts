import { markAsRead } from '@footing/domain/comments/readMarkers';
import { markCommentsReadSchema } from '@footing/domain/todos/schemas';
import { defineMutation } from '../core/defineMutation';

export const markCommentsRead = defineMutation(
  { schema: markCommentsReadSchema, access: 'read' },
  async ({ commentIds }, { records, actor }) => {
    const comments = markAsRead(await records.findRecords('comments', commentIds), actor.userId);
    return { changes: comments.map(record => ({ collection: 'comments', record })) };
  },
);
