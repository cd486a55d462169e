import { getErrorDetails } from '@footing/domain/errors';
import { getDatabase } from '../core/firebase';
import { updateRecord } from '../core/updateRecord';
import { sendMail } from '../mail/sendMail';
import type { MailContent, MailRecipient } from '../mail/types';

export interface Invitation {
  recipient: MailRecipient;
  content: MailContent;
  /** The memberships that the mail announces. */
  membershipIds: string[];
}

/** Sends the mail and records that on the memberships, or throws `mail-failed`. */
export async function sendInvitation({ recipient, content, membershipIds }: Invitation): Promise<void> {
  await sendMail(recipient, content);
  await getDatabase().runTransaction(async transaction => {
    for (const membershipId of membershipIds) {
      updateRecord(transaction, 'memberships', membershipId, { invitationSentAt: Date.now() });
    }
  });
}

/** Resolves whether the mail was sent. It is for a caller whose memberships stand without the mail. */
export async function attemptInvitation(invitation: Invitation): Promise<boolean> {
  try {
    await sendInvitation(invitation);
    return true;
  } catch (error) {
    if (getErrorDetails(error).code !== 'mail-failed') {
      throw error;
    }
    return false;
  }
}
