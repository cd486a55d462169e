import type { StaffErrorCode } from '@footing/domain/staff/contracts';
import type { ErrorMessages } from '../ErrorMessages';

export const staff = {};

export const staffErrors = {} satisfies ErrorMessages<StaffErrorCode>;
