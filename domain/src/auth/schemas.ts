import { object, string } from 'yup';
import { emailSchema } from '../validation';
import { normalizeSignInCode, SIGN_IN_CODE_LENGTH } from './signInCode';

export const requestCodeSchema = object({ email: emailSchema });

export const verifyCodeSchema = requestCodeSchema.shape({
  code: string()
    .transform((value: unknown) => (typeof value === 'string' ? normalizeSignInCode(value) : value))
    .required('required')
    .length(SIGN_IN_CODE_LENGTH),
});
