import type { AdminErrorCode } from '@footing/domain/admin/contracts';
import type { ErrorMessages } from '../ErrorMessages';

export const admin = {};

export const adminErrors = {} satisfies ErrorMessages<AdminErrorCode>;
