import type { MembershipRole } from '@footing/domain/companies/types';
import { listInstallLinks } from '../core/listInstallLinks';
import { getSetting } from '../core/settings';
import type { MailBlock, MailContent } from '../mail/types';

function buildInstallBlocks(): MailBlock[] {
  const links = listInstallLinks();
  return links.length > 0 ? [{ type: 'links', title: 'Get the app', links }] : [];
}

function buildSignInBlocks(email: string): MailBlock[] {
  return [
    { type: 'button', label: 'Open Footing', url: getSetting('APP_LINK_URL') },
    {
      type: 'note',
      text: `Open this on your phone, with the Footing app installed, and sign in as ${email}. We'll e-mail you a 6-digit code, so there is no password to remember.`,
    },
  ];
}

export function buildInvitationMail(email: string, role: MembershipRole, companyName: string): MailContent {
  const firmName = getSetting('FIRM_NAME');
  const text =
    role === 'client'
      ? `${firmName} uses Footing to work with you on the books and taxes of ${companyName}. See what your accounting team needs, answer their questions, and send bills and receipts from your phone.`
      : `You're now on the accounting team of ${companyName}. Its to-dos, transactions, documents and messages are in Footing.`;
  return {
    subject: `${firmName} invited you to ${companyName} on Footing`,
    heading: `Join ${companyName} on Footing`,
    blocks: [{ type: 'paragraph', text }, ...buildInstallBlocks(), ...buildSignInBlocks(email)],
  };
}

export function buildHandoverMail(email: string, companyNames: string[]): MailContent {
  const countText = companyNames.length === 1 ? 'A company was' : `${companyNames.length} companies were`;
  return {
    subject: `${countText} handed over to you on Footing`,
    heading: `${countText} handed over to you`,
    blocks: [
      { type: 'paragraph', text: "You're now on the accounting team of:" },
      { type: 'list', items: companyNames },
      ...buildSignInBlocks(email),
    ],
  };
}
