import type { Comment } from '@footing/domain/comments/types';
import { applyDeletion } from '@footing/domain/documents/effects';
import { deleteDocumentSchema } from '@footing/domain/documents/schemas';
import { buildDeletion } from '@footing/domain/records/collections';
import { defineMutation } from '../core/defineMutation';
import { decodeQuerySnapshot, getReference, queryCompanyRecords, readDocument } from '../core/records';
import { OBJECT_STORE_SECRETS } from '../objectStore/getObjectStore';
import { removeStoredFiles } from './removeStoredFiles';

export const deleteDocument = defineMutation(
  {
    schema: deleteDocumentSchema,
    options: { secrets: OBJECT_STORE_SECRETS },
    onCommitted: async ({ documentId }, companyId) => {
      // A call that deleted nothing also commits, and its replay must not remove a live document's files.
      if ((await readDocument('documents', documentId)) === null) {
        await removeStoredFiles({ id: documentId, companyId });
      }
    },
  },
  async ({ documentId }, context) => {
    const { companyId, now, records, transaction } = context;
    const document = await records.findRecord('documents', documentId);
    if (!document) {
      // The phone can still hold the upload of a document whose creation was refused. A tombstone cancels it.
      const { exists } = await transaction.get(getReference('documents', documentId));
      const missingRecord = { id: documentId, companyId, updatedAt: now };
      return { changes: exists ? [] : [buildDeletion('documents', missingRecord, now)] };
    }
    const comments = decodeQuerySnapshot<Comment>(
      await transaction.get(
        queryCompanyRecords('comments', companyId).where('attachmentIds', 'array-contains', documentId),
      ),
    );
    const todoIds = [document, ...comments].flatMap(record => record.todoId ?? []);
    const [todos, transactions] = await Promise.all([
      records.findRecords('todos', todoIds),
      records.findRecords('transactions', document.transactionId ? [document.transactionId] : []),
    ]);
    return { changes: applyDeletion(document, { todos, transactions }, context) };
  },
);
