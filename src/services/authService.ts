import { onAuthStateChanged, signInWithCustomToken, signOut } from 'firebase/auth';
import type { AuthService } from './Backend';
import type { ServerConnection } from './callFunction';
import { throwDomainError } from './firebaseErrors';

export function createAuthService({ getFirebase }: ServerConnection): AuthService {
  return {
    subscribeToUserId: listener =>
      onAuthStateChanged(getFirebase().auth, user => listener(user?.uid ?? null)),

    async signIn(customToken) {
      const { user } = await signInWithCustomToken(getFirebase().auth, customToken).catch(throwDomainError);
      return user.uid;
    },

    signOut: () => signOut(getFirebase().auth).catch(throwDomainError),
  };
}
