export interface DeliveryCounts {
  sentCount: number;
  failedCount: number;
}

export interface NotificationCallables {
  /** Mails the company's clients what is outstanding, at most once a day. It fails unless a mail went out. */
  remindClient: { request: { companyId: string }; response: DeliveryCounts };
}

export type NotificationErrorCode =
  | 'reminder-already-sent'
  | 'reminder-in-progress'
  | 'reminder-nothing-outstanding'
  | 'reminder-no-recipients';
