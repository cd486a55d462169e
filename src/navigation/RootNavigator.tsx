import type { ReactElement } from 'react';
import { ToastHost } from '../components/common/ToastHost';
import { useAppSelector } from '../hooks/useAppSelector';
import { useRuntime } from '../hooks/useRuntime';
import { useStartup } from '../hooks/useStartup';
import { UserSessionContext } from '../hooks/useUserSession';
import { LaunchScreen } from '../screens/LaunchScreen';
import { selectUserId } from '../store/selectors/accountSelectors';
import { AuthNavigator } from './AuthNavigator';
import { useIncomingLink } from './links/useIncomingLink';
import { SessionEffects } from './SessionEffects';
import { SignedInNavigator } from './SignedInNavigator';
import { ThemedNavigationContainer } from './ThemedNavigationContainer';

export function RootNavigator(): ReactElement {
  const startupPhase = useStartup();
  const userId = useAppSelector(selectUserId);
  const session = useRuntime().sessions.currentSession;
  const link = useIncomingLink();

  if (startupPhase === 'restoring') {
    return <LaunchScreen />;
  }
  const isStarted = startupPhase === 'started';
  // The key discards one user's navigation and screen state before the next user's is created.
  return (
    <>
      <ThemedNavigationContainer key={userId}>
        {session?.userId === userId ? (
          <UserSessionContext value={session}>
            <SignedInNavigator />
            {isStarted && <SessionEffects link={link} />}
          </UserSessionContext>
        ) : (
          <AuthNavigator />
        )}
      </ThemedNavigationContainer>
      {isStarted && <ToastHost />}
    </>
  );
}
