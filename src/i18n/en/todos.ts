import type { TodoErrorCode } from '@footing/domain/todos/contracts';
import type { ErrorMessages } from '../ErrorMessages';

export const todos = {
  status: {
    requested: 'Requested',
    in_progress: 'In progress',
    submitted: 'Submitted',
    in_review: 'In review',
    completed: 'Completed',
  },
  overdue: 'Overdue',
  due: 'Due {{date}}',
  dueToday: 'Due today',
  wasDue: 'Was due {{date}}',
  noDueDate: 'No due date',
  newTodo: 'New to-do',
  nextStep: 'Next step',
  nothingNeeded: 'Nothing more needed for now',

  list: {
    title: 'To-dos',
    open: 'Open',
    completed: 'Completed',
    filterLabel: 'Filter by status',
    filters: { ready: 'To review', waiting: 'With the client', overdue: 'Overdue', unread: 'New replies' },
    needsYou: 'Needs you',
    withAccountant: 'With your accountant',
    readyForYou: 'Ready for you',
    waitingOnClient: 'Waiting on the client',
    doneOn: 'Done on {{date}}',
    newReply: 'New reply',
    commentCount_one: '1 comment',
    commentCount_other: '{{count, number}} comments',
    emptyOpenTitle: 'No open to-dos',
    emptyOpenText: 'New requests from your accounting team will show up here.',
    emptyOpenStaffText: 'Ask the client for a document or an answer.',
    emptyCompletedTitle: 'Nothing completed yet',
    emptyCompletedText: 'Finished to-dos are kept here, with their files and comments.',
    noMatchesTitle: 'No to-dos with this status',
    noMatchesText: 'The other open to-dos are under All.',
    createFirst: 'Add a to-do',
    showCompleted: 'See completed to-dos',
    showOpen: 'See open to-dos',
  },

  detail: {
    title: 'To-do',
    notFoundTitle: 'This to-do is no longer here',
    assignedTo: 'Assigned to {{name}}',
    latestNote: 'Their note: {{nextStep}}',
    progress: 'Progress',
    statusAnnouncement: 'This to-do is now {{status}}',
    statusChanged: 'Status changed to {{status}} by {{name}}',
    commentPlaceholder: 'Add a comment',
    newComments_one: '1 new comment',
    newComments_other: '{{count, number}} new comments',
    unsentComment: 'Your unsent comment',
    sendComment: 'Send comment',
  },

  actions: {
    more: 'More actions',
    submit: 'Mark as submitted',
    submitWithComment: 'Send and mark as submitted',
    complete: 'Mark complete',
    completeWithComment: 'Send and mark complete',
    reopen: 'Reopen',
    moveTo: 'Move to {{status}}',
    sendBack: 'Send back',
    editNextStep: 'Edit next step',
    edit: 'Edit to-do',
    delete: 'Delete to-do',
    deleteTitle: 'Delete this to-do?',
    deleteText: 'It will be removed for everyone, with its comments. Attached files stay in Documents.',
  },

  nextStepSheet: {
    edit: { title: 'Edit next step', text: 'The client sees this on the to-do.', confirm: 'Save' },
    sendBack: {
      title: 'Send back to the client',
      text: 'Say what you need from them next.',
      confirm: 'Send to the client',
    },
    reopen: {
      title: 'Reopen this to-do?',
      text: 'It goes back to the client with this next step.',
      confirm: 'Reopen to-do',
    },
  },

  toasts: {
    created: 'To-do created',
    saved: 'To-do saved',
    deleted: 'To-do deleted',
    requested: 'Back with the client',
    in_progress: 'Moved to In progress',
    submitted: 'Marked as submitted',
    in_review: 'Moved to In review',
    completed: 'To-do completed',
  },

  form: {
    title: 'Title',
    titlePlaceholder: 'What do you need?',
    description: 'Description',
    descriptionPlaceholder: 'Say why you need it',
    nextStepPlaceholder: 'What should the client do first?',
    dueDate: 'Due date',
    assignee: 'Assign to',
    wholeCompany: 'Whole company',
    create: 'Create to-do',
    save: 'Save changes',
  },

  outbox: {
    create: 'New to-do',
    update: 'To-do edit',
    transition: 'Status change to {{status}}',
    delete: 'To-do deletion',
    comment: 'Comment',
  },
};

export const todosErrors = {
  'todo-status-stale': "Someone changed this to-do's status first. Check it and try again.",
  'todo-transition-not-allowed': "This to-do can't move to that status now.",
  'todo-next-step-required': 'Add a next step before sending this to-do back.',
  'todo-has-client-activity': "The client has already worked on this to-do, so it can't be deleted.",
  'assignee-not-a-client':
    'That person is no longer in this company, so the to-do goes to the whole company.',
} satisfies ErrorMessages<TodoErrorCode>;
