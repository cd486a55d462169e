import { getServiceUrl, type ServiceAddresses } from './ServiceAddresses';

export interface Mail {
  id: string;
  from: { address: string; name: string }[];
  to: { address: string; name: string }[];
  subject: string;
  text: string;
  html: string;
  headers: Record<string, unknown>;
}

/** Returns the mail that the inbox has received for `email`, oldest first. */
export async function fetchMail(addresses: ServiceAddresses, email: string): Promise<Mail[]> {
  const url = `${getServiceUrl(addresses, 'mailInbox')}/api/email?to.address=${encodeURIComponent(email)}`;
  const mails = (await (await fetch(url)).json()) as Mail[];
  // The inbox's filter also matches substrings.
  return mails.filter(mail => mail.to.some(recipient => recipient.address === email));
}

/** Returns the code of the latest sign-in mail to `email`, or null if there is none. */
export async function fetchSignInCode(addresses: ServiceAddresses, email: string): Promise<string | null> {
  const mails = await fetchMail(addresses, email);
  const signInMail = mails.findLast(mail => /\bcode\b/i.test(mail.subject));
  return signInMail?.text.match(/\b\d{6}\b/)?.[0] ?? null;
}
