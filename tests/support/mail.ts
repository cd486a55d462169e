import { fetchMail, fetchSignInCode, type Mail } from '../../dev/services/mailInbox';
import { waitUntil } from '../../dev/services/waitUntil';
import { getTestAddresses } from './environment';

/** Returns the mail received for `email` so far, oldest first. */
export function listMail(email: string): Promise<Mail[]> {
  return fetchMail(getTestAddresses(), email);
}

/** Resolves the latest mail to `email` whose subject matches `subjectPattern`. */
export function waitForMail(email: string, subjectPattern = /.*/): Promise<Mail> {
  return waitUntil(async () => (await listMail(email)).findLast(mail => subjectPattern.test(mail.subject)), {
    description: `mail to email=${email} with subjectPattern=${subjectPattern}`,
  });
}

/** Resolves the code in the latest sign-in mail to `email`. */
export function readSignInCode(email: string): Promise<string> {
  return waitUntil(() => fetchSignInCode(getTestAddresses(), email), {
    description: `sign-in mail to email=${email}`,
  });
}
