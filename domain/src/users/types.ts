import type { EpochMs } from '../records/types';

export type UserRole = 'client' | 'accountant' | 'admin';

/** The kinds of e-mail that the user receives. */
export interface NotificationSettings {
  todos: boolean;
  transactionQuestions: boolean;
  unreadMessages: boolean;
  dueDateReminders: boolean;
}

export interface User {
  id: string;
  email: string;
  /** Empty until the user enters a name. */
  displayName: string;
  role: UserRole;
  /** Whether any membership is current. It is stored for the rules, which cannot query. */
  hasMembership: boolean;
  notificationSettings: NotificationSettings;
  firstSignedInAt: EpochMs | null;
  createdAt: EpochMs;
}

/** A change to the fields of `users` that the owner writes directly. */
export interface ProfileChanges {
  displayName?: string;
  notificationSettings?: Partial<NotificationSettings>;
}
