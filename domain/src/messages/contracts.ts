export interface MessageMutations {
  createMessage: { messageId: string; body: string; attachmentIds: string[] };
  markMessagesRead: { messageIds: string[] };
}
