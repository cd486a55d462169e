import type { ReactElement, ReactNode, RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { Screen } from '../common/Screen';
import { ScreenScrollView } from '../common/ScreenScrollView';
import type { StackHeaderProps } from '../common/StackHeader';
import { LedgerHeader } from './LedgerHeader';

interface ImportFrameProps extends Pick<StackHeaderProps, 'onBack' | 'backVariant'> {
  scrollViewRef?: RefObject<ScrollView | null>;
  footer?: ReactNode;
  children: ReactNode;
}

export function ImportFrame({
  scrollViewRef,
  footer,
  children,
  ...headerProps
}: ImportFrameProps): ReactElement {
  const { t } = useTranslation('ledger');

  return (
    <Screen
      header={<LedgerHeader title={t('importTitle')} offlineText={t('start.offline')} {...headerProps} />}
      footer={footer}
    >
      <ScreenScrollView ref={scrollViewRef}>{children}</ScreenScrollView>
    </Screen>
  );
}
