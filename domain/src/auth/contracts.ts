export interface AuthCallables {
  requestCode: { request: { email: string }; response: { resendDelaySeconds: number } };
  verifyCode: { request: { email: string; code: string }; response: { customToken: string } };
}

/** The `count` parameter is the remaining attempts for a wrong code, and the minutes to wait for a limit. */
export type AuthErrorCode =
  | 'email-not-invited'
  | 'sign-in-code-wrong'
  | 'sign-in-code-expired'
  | 'sign-in-locked'
  | 'sign-in-rate-limited'
  | 'mail-failed';
