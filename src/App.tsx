import { useState, type ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { AppLockProvider } from './components/account/AppLockProvider';
import { ErrorBoundary } from './components/common/ErrorBoundary';
import { useAppSelector } from './hooks/useAppSelector';
import { DependenciesContext } from './hooks/useDependencies';
import { RuntimeContext } from './hooks/useRuntime';
import { i18n } from './i18n/i18n';
import { RootNavigator } from './navigation/RootNavigator';
import type { AppDependencies } from './platform/AppDependencies';
import { createRuntime } from './sync/createRuntime';
import { ThemeProvider } from './theme/ThemeProvider';

export function App({ dependencies }: { dependencies: AppDependencies }): ReactElement {
  const [runtime] = useState(() => createRuntime(dependencies));

  return (
    <DependenciesContext value={dependencies}>
      <RuntimeContext value={runtime}>
        <Provider store={runtime.store}>
          <I18nextProvider i18n={i18n}>
            <SafeAreaProvider initialMetrics={initialWindowMetrics}>
              <ThemedApp />
            </SafeAreaProvider>
          </I18nextProvider>
        </Provider>
      </RuntimeContext>
    </DependenciesContext>
  );
}

function ThemedApp(): ReactElement {
  const appearance = useAppSelector(state => state.preferences.appearance);

  return (
    <ThemeProvider appearance={appearance}>
      <AppLockProvider>
        <ErrorBoundary>
          <RootNavigator />
        </ErrorBoundary>
      </AppLockProvider>
    </ThemeProvider>
  );
}
