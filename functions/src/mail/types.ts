export interface MailLink {
  text: string;
  detail: string;
  url: string;
}

export type MailBlock =
  | { type: 'paragraph'; text: string }
  /** Small print. */
  | { type: 'note'; text: string }
  | { type: 'list'; title?: string; items: string[] }
  | { type: 'links'; title: string; links: MailLink[] }
  | { type: 'code'; code: string }
  | { type: 'button'; label: string; url: string };

/** Every string is plain text. The renderers escape it. */
export interface MailContent {
  subject: string;
  heading: string;
  blocks: MailBlock[];
}

export interface MailRecipient {
  email: string;
  displayName: string;
}
