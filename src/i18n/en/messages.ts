export const messages = {
  title: 'Messages',
  clientPlaceholder: 'Message your team',
  staffPlaceholder: 'Message the client',
  send: 'Send message',
  newMessages_one: '1 new message',
  newMessages_other: '{{count, number}} new messages',
  sent: 'Sent',
  readBy: 'Read by {{names}}',
  emptyTitle: 'No messages yet',
  clientEmptyText: 'Ask your accounting team anything. Everyone in your company can read along.',
  staffEmptyText: 'Start the conversation. Everyone in the company and on its team can read it.',
  outboxTitle: 'Message',

  list: {
    search: 'Search companies',
    unread: 'Unread',
    preview: '{{name}}: {{text}}',
    unreadCount: '{{count, number}} unread',
    allReadTitle: 'No unread messages',
    allReadText: 'Conversations with new messages will show up here.',
  },
};
