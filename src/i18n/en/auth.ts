import type { AuthErrorCode } from '@footing/domain/auth/contracts';
import type { ErrorMessages } from '../ErrorMessages';

export const auth = {
  welcomeTitle: 'Welcome to Footing',
  welcomeText: 'Your books, taxes and accounting team, all in one place.',
  sessionEnd: {
    expired: {
      title: 'Your session ended',
      text: 'Anything waiting to send is still on this phone and will be sent once you sign in.',
    },
    accountDeleted: {
      title: 'This account was deleted',
      text: 'Its records and anything that was waiting to send have been removed from this phone.',
    },
  },
  emailLabel: 'Work e-mail',
  emailPlaceholder: 'name@company.com',
  sendCode: 'Send code',
  sendCodeHint: "We'll e-mail you a 6-digit code. No\u00A0password.",
  audienceNote: 'Footing is for clients of your accounting firm.',
  privacyPolicy: 'Privacy policy',

  codeTitle: 'Check your e-mail',
  codeText: 'Enter the 6-digit code we sent to',
  codeLabel: 'Sign-in code',
  signingIn: 'Signing you in…',
  resendCountdown: 'Resend code in {{time}}',
  resendCode: 'Resend code',
  resendHint: 'No e-mail yet? Check your spam folder.',
  codeResent: 'New code sent',
};

export const authErrors = {
  'email-not-invited': 'No account for this e-mail. Ask your accounting team for an invitation.',
  'sign-in-code-wrong': "That code didn't match. {{count}} tries left.",
  'sign-in-code-wrong_one': "That code didn't match. 1 try left.",
  'sign-in-code-expired': 'That code has expired or was already used. Ask for a new one.',
  'sign-in-locked': 'Too many wrong codes. Ask for a new code in {{count}} minutes.',
  'sign-in-locked_one': 'Too many wrong codes. Ask for a new code in 1 minute.',
  'sign-in-rate-limited': 'Too many codes were sent to this e-mail. Try again in {{count}} minutes.',
  'sign-in-rate-limited_one': 'Too many codes were sent to this e-mail. Try again in 1 minute.',
  'mail-failed': "We couldn't send the e-mail. Try again in a moment.",
} satisfies ErrorMessages<AuthErrorCode>;
