import { randomInt } from 'node:crypto';
import { requestCodeSchema } from '@footing/domain/auth/schemas';
import { SIGN_IN_CODE_LENGTH } from '@footing/domain/auth/signInCode';
import { definePublicCallable } from '../core/defineCallable';
import { sendMail } from '../mail/sendMail';
import { buildSignInMail } from './buildSignInMail';
import { hashSignInCode } from './hashSignInCode';
import { requireInvitedUser } from './requireInvitedUser';
import { getResendDelayMs, issueCode, revokeCode } from './signInState';
import { updateSignInState } from './updateSignInState';

function generateCode(): string {
  return String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
}

/** Within the resend delay it sends nothing and returns the remaining delay, so the earlier code stays valid. */
export const requestCode = definePublicCallable<'requestCode'>(
  { schema: requestCodeSchema, options: { secrets: ['SIGN_IN_CODE_KEY', 'SMTP_URL'] } },
  async ({ email }) => {
    const user = await requireInvitedUser(email);
    const code = generateCode();
    const codeHash = hashSignInCode(user.id, code);

    // The code is stored before it is sent, so that parallel requests send one mail.
    const { state, previousState } = await updateSignInState(user.id, (storedState, now) => ({
      state: issueCode(storedState, codeHash, now),
      previousState: storedState,
    }));
    if (state !== previousState) {
      try {
        await sendMail(user, buildSignInMail(code));
      } catch (error) {
        await updateSignInState(user.id, storedState => ({
          state: revokeCode(storedState, codeHash, previousState),
        }));
        throw error;
      }
    }
    return { resendDelaySeconds: Math.ceil(getResendDelayMs(state, Date.now()) / 1000) };
  },
);
