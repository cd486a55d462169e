export interface AuthCallables {
  requestCode: { request: { email: string }; response: { resendDelaySeconds: number } };
  verifyCode: { request: { email: string; code: string }; response: { customToken: string } };
}

export type AuthErrorCode = never;
