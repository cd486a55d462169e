import { DomainError } from '@footing/domain/errors';
import type { ProfileChanges } from '@footing/domain/users/types';
import { selectIsOffline } from '../../store/selectors/accountSelectors';
import { useRuntime } from '../useRuntime';
import { useUserSession } from '../useUserSession';

/** Returns a function that writes to the user's own profile. Offline, it rejects with the code `offline`. */
export function useProfileUpdate(): (changes: ProfileChanges) => Promise<void> {
  const { backend, store } = useRuntime();
  const { userId } = useUserSession();

  return async changes => {
    // Behind a captive portal the SDK would hold the write, and apply it after the user was told that it failed.
    if (selectIsOffline(store.getState())) {
      throw new DomainError('offline', 'The server is unreachable');
    }
    await backend.account.updateProfile(userId, changes);
  };
}
