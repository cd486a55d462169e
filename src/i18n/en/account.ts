import type { AccountErrorCode } from '@footing/domain/account/contracts';
import type { ErrorMessages } from '../ErrorMessages';

export const account = {};

export const accountErrors = {} satisfies ErrorMessages<AccountErrorCode>;
