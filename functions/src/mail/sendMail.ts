import * as logger from 'firebase-functions/logger';
import { DomainError } from '@footing/domain/errors';
import { getSetting } from '../core/settings';
import { renderMailHtml } from './renderMailHtml';
import { renderMailText } from './renderMailText';
import type { MailContent, MailRecipient } from './types';

// nodemailer's defaults are minutes long, and a caller waits for the result.
const SMTP_TIMEOUT_MS = 8000;

/**
 * Resolves once the SMTP server has accepted the mail, or throws `mail-failed`.
 * The calling function lists `SMTP_URL` in its `secrets` option.
 */
export async function sendMail(recipient: MailRecipient, content: MailContent): Promise<void> {
  const url = getSetting('SMTP_URL');
  const footer = `Sent by ${getSetting('FIRM_NAME')} through Footing.`;
  const message = {
    from: getSetting('MAIL_FROM'),
    // nodemailer quotes the name of an address object, whereas it would parse a string for more recipients.
    to: { name: recipient.displayName, address: recipient.email },
    subject: content.subject,
    text: renderMailText(content, footer),
    html: renderMailHtml(content, footer),
    headers: { 'Auto-Submitted': 'auto-generated' },
  };
  const { createTransport } = await import('nodemailer');
  try {
    await createTransport({
      url,
      dnsTimeout: SMTP_TIMEOUT_MS,
      connectionTimeout: SMTP_TIMEOUT_MS,
      greetingTimeout: SMTP_TIMEOUT_MS,
      socketTimeout: SMTP_TIMEOUT_MS,
    }).sendMail(message);
  } catch (error) {
    // The error's message and other fields can hold the recipient's address or the credentials in SMTP_URL.
    const { code, responseCode } = error as { code?: string; responseCode?: number };
    const errorMessage = `Sending through SMTP_URL failed with code=${code}, responseCode=${responseCode}`;
    logger.error(errorMessage);
    throw new DomainError('mail-failed', errorMessage);
  }
}
