import type { ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { i18n } from '../../src/i18n/i18n';

const INSETS = { top: 47, right: 0, bottom: 34, left: 0 };

/** The `wrapper` for rendering a common component without the app. */
export function ComponentProviders({ children }: { children: ReactNode }) {
  return (
    <I18nextProvider i18n={i18n}>
      <SafeAreaInsetsContext value={INSETS}>{children}</SafeAreaInsetsContext>
    </I18nextProvider>
  );
}
