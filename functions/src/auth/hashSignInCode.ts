import { createHmac } from 'node:crypto';
import { getSetting } from '../core/settings';

/** The hash is keyed, because an unkeyed hash of a million possible codes is reversed by enumeration. */
export function hashSignInCode(userId: string, code: string): string {
  return createHmac('sha256', getSetting('SIGN_IN_CODE_KEY')).update(`${userId}:${code}`).digest('hex');
}
