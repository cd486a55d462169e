import type { Transaction } from '@footing/domain/transactions/types';
import type { Action } from '../ActionLog';
import type { CompanySnapshot } from './CompanySnapshot';

/** A replay that is applied again overwrites its own system comment, so a version outruns its history. */
export function checkVersions(server: CompanySnapshot): string[] {
  const transitions = server
    .listRecords('comments')
    .filter(({ event }) => event?.type === 'statusChanged' || event?.type === 'flagChanged');
  const versions = [
    ...server.listRecords('todos').map(({ id, statusVersion }) => ({ id, version: statusVersion })),
    ...server.listRecords('transactions').map(({ id, flagVersion }) => ({ id, version: flagVersion })),
  ];
  return versions.flatMap(({ id, version }) => {
    const commentCount = transitions.filter(
      comment => (comment.todoId ?? comment.transactionId) === id,
    ).length;
    return commentCount === version ? [] : `id=${id} has version=${version} and commentCount=${commentCount}`;
  });
}

function isEditHistoryComplete({ id, description }: Transaction, server: CompanySnapshot): boolean {
  const edits = server
    .listRecords('comments')
    .flatMap(({ transactionId, event }) =>
      transactionId === id && event?.type === 'fieldEdited' && event.field === 'description' ? event : [],
    );
  const newValuesByOldValue = new Map(edits.map(({ oldValue, newValue }) => [oldValue ?? '', newValue]));
  return edits.reduce(value => newValuesByOldValue.get(value) ?? 'missing edit', '') === description;
}

/** The recorded edits of each transaction lead, one by one, from its first description to its current one. */
export function checkEditHistories(server: CompanySnapshot): string[] {
  return server
    .listRecords('transactions')
    .filter(transaction => !isEditHistoryComplete(transaction, server))
    .map(
      ({ id, description }) => `The edits of transactionId=${id} do not lead to description=${description}`,
    );
}

/** Each user's comments and messages keep their order within a thread, unless one waited for Retry. */
export function checkThreadOrder(server: CompanySnapshot, actions: Action[]): string[] {
  const posts = [...server.listRecords('comments'), ...server.listRecords('messages')];
  const postsByBody = new Map(posts.map(post => [post.body, post]));
  const latestTimesByThread = new Map<string, number>();
  const violations: string[] = [];
  for (const { item, text, wasSuspended, wasDiscarded } of actions) {
    const post = postsByBody.get(text);
    if (post && 'body' in item.mutation.payload && !wasSuspended && !wasDiscarded) {
      const threadKey = `${item.userId}/${'todoId' in post ? post.todoId : 'messages'}`;
      if (post.createdAt < (latestTimesByThread.get(threadKey) ?? 0)) {
        violations.push(`body=${text} precedes an earlier post of threadKey=${threadKey}`);
      }
      latestTimesByThread.set(threadKey, post.createdAt);
    }
  }
  return violations;
}
