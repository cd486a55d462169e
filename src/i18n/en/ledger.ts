import type { LedgerErrorCode } from '@footing/domain/ledger/contracts';
import type { ErrorMessages } from '../ErrorMessages';

export const ledger = {};

export const ledgerErrors = {} satisfies ErrorMessages<LedgerErrorCode>;
