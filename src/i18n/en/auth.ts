import type { AuthErrorCode } from '@footing/domain/auth/contracts';
import type { ErrorMessages } from '../ErrorMessages';

export const auth = {};

export const authErrors = {
  'email-not-invited': 'No account for this e-mail. Ask your accounting team for an invitation.',
  'sign-in-code-wrong': "That code didn't match.",
  'sign-in-code-expired': 'That code has expired. Ask for a new one.',
  'sign-in-locked': 'Too many wrong codes. Try again in 15 minutes.',
  'sign-in-rate-limited': 'Too many codes were requested. Try again later.',
  'mail-failed': "We couldn't send the e-mail. Try again in a moment.",
} satisfies ErrorMessages<AuthErrorCode>;
