import { applyLinkChange, getLinkedIds } from '@footing/domain/documents/effects';
import { linkDocumentSchema } from '@footing/domain/documents/schemas';
import { defineMutation } from '../core/defineMutation';

export const linkDocument = defineMutation(
  { schema: linkDocumentSchema },
  async ({ documentId, links }, context) => {
    const { records } = context;
    const document = await records.requireRecord('documents', documentId);
    const [todos, transactions] = await Promise.all([
      records.findRecords('todos', getLinkedIds(document, links, 'todoId')),
      records.findRecords('transactions', getLinkedIds(document, links, 'transactionId')),
    ]);
    return applyLinkChange(document, links, { todos, transactions }, context);
  },
);
