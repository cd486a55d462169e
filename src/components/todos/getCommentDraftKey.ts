export function getCommentDraftKey(todoId: string): string {
  return `comment/${todoId}`;
}
