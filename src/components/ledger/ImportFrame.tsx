import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../common/Screen';
import { ScreenScrollView } from '../common/ScreenScrollView';
import type { StackHeaderProps } from '../common/StackHeader';
import { LedgerHeader } from './LedgerHeader';

interface ImportFrameProps extends Pick<StackHeaderProps, 'onBack' | 'backVariant'> {
  footer?: ReactNode;
  children: ReactNode;
}

export function ImportFrame({ footer, children, ...headerProps }: ImportFrameProps): ReactElement {
  const { t } = useTranslation('ledger');

  return (
    <Screen
      header={<LedgerHeader title={t('importTitle')} offlineText={t('start.offline')} {...headerProps} />}
      footer={footer}
    >
      <ScreenScrollView>{children}</ScreenScrollView>
    </Screen>
  );
}
