import type { AccountErrorCode } from '@footing/domain/account/contracts';
import type { ErrorMessages } from '../ErrorMessages';

export const account = {
  offlineText: 'Account changes need a connection.',
  profile: { addName: 'Add your name', editLabel: 'Edit your name, {{name}}' },
  name: {
    title: 'Your name',
    promptTitle: 'What should we call you?',
    text: 'Shown on your comments and messages.',
    label: 'Full name',
    skip: 'Not now',
    saved: 'Name saved',
  },

  company: { title: 'Company', switch: 'Switch', failedCount: '{{count, number}} not sent' },
  firm: { title: 'Firm', admin: 'Admin', adminText: 'Companies, people and lists' },

  notifications: {
    title: 'E-mail me about',
    todos: 'To-dos and comments',
    transactionQuestions: 'Transaction questions',
    unreadMessages: 'Unread messages',
    dueDateReminders: 'Due-date reminders',
    staffTodos: 'Submissions, comments and uploads',
    staffTransactionQuestions: 'Transaction answers',
    notSaved: '"{{label}}" wasn\'t changed. {{reason}}',
  },

  phoneTitle: 'This phone',
  appearance: { title: 'Appearance', system: 'System', light: 'Light', dark: 'Dark' },
  lock: {
    faceId: 'Lock with Face ID',
    touchId: 'Lock with Touch ID',
    biometrics: 'Lock with fingerprint or face',
    passcode: 'Lock with passcode',
    unavailable: "Set a passcode in your phone's settings to use this.",
    notConfirmed: "We couldn't confirm it's you, so the lock wasn't changed.",
    title: 'Footing is locked',
    text: 'Unlock to pick up where you left off.',
    unlock: 'Unlock',
    prompt: 'Unlock Footing',
  },

  about: { title: 'About', privacyPolicy: 'Privacy policy', version: 'Version' },

  unsentWork: {
    title: 'Unsent work will be lost',
    changes_one: "1 change hasn't been sent yet.",
    changes_other: "{{count, number}} changes haven't been sent yet.",
    drafts_one: "1 draft isn't finished.",
    drafts_other: "{{count, number}} drafts aren't finished.",
  },
  signOut: {
    action: 'Sign out',
    title: 'Sign out?',
    text: 'Your records are removed from this phone only. You can sign back in at any time.',
    confirm: 'Yes, sign out',
    confirmWithLoss: 'Discard and sign out',
  },
  deletion: {
    action: 'Delete account',
    title: 'Delete your account?',
    text: "Your e-mail address will be erased from Footing, and you'll lose access to every company. This can't be undone.",
    recordsTitle: 'The company keeps its records',
    recordsText: 'Documents, comments and messages that you sent stay there, under your name.',
    confirm: 'Delete my account',
    done: 'Your account was deleted',
  },
};

export const accountErrors = {
  'last-admin': 'The firm needs at least one admin. Make someone else an admin first.',
} satisfies ErrorMessages<AccountErrorCode>;
