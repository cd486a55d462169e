export interface NotificationCallables {
  /** Mails the company's clients what is outstanding, at most once a day. */
  remindClient: { request: { companyId: string }; response: null };
}
