import { SIGN_IN_CODE_LIFETIME_MINUTES } from '@footing/domain/auth/signInCode';
import type { MailContent } from '../mail/types';

export function buildSignInMail(code: string): MailContent {
  return {
    subject: `${code} is your Footing sign-in code`,
    heading: 'Your sign-in code',
    blocks: [
      {
        type: 'paragraph',
        text: `Enter this code in the Footing app. It works once and expires in ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes.`,
      },
      { type: 'code', code },
      {
        type: 'note',
        text: "Keep it to yourself: your accounting team will never ask for it. If you didn't ask for a code, you can ignore this e-mail.",
      },
    ],
  };
}
