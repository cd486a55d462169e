import { getUserDirectory } from './storageKeys';

/** The LocalFiles directory of a picked file that awaits its import. */
export function getImportDirectory(userId: string, companyId: string): string {
  return `${getUserDirectory(userId)}/ledger/imports/${companyId}`;
}

/** Holds one LocalFiles directory for each company, named by its id. */
export function getExportsDirectory(userId: string): string {
  return `${getUserDirectory(userId)}/ledger/exports`;
}
