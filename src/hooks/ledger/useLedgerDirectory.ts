import { selectUserId } from '../../store/selectors/accountSelectors';
import { getUserDirectory } from '../../sync/storage/storageKeys';
import { useAppSelector } from '../useAppSelector';

/** Returns the LocalFiles directory of imported and exported files. Signing out removes it. */
export function useLedgerDirectory(): string {
  return `${getUserDirectory(useAppSelector(selectUserId))}/ledger`;
}
