import type { ReactElement } from 'react';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { selectCompanyName } from '../../store/selectors/accountSelectors';
import { StackHeader, type StackHeaderProps } from '../common/StackHeader';
import { ReadOnlyBanner } from '../company/ReadOnlyBanner';
import { ConnectionRequiredBanner } from '../sync/ConnectionRequiredBanner';

interface LedgerHeaderProps extends Pick<StackHeaderProps, 'title' | 'onBack' | 'backVariant'> {
  offlineText: string;
}

export function LedgerHeader({ offlineText, onBack, ...headerProps }: LedgerHeaderProps): ReactElement {
  const navigation = useAppNavigation();
  const companyName = useAppSelector(selectCompanyName);

  return (
    <>
      <StackHeader {...headerProps} subtitle={companyName} onBack={onBack ?? navigation.goBack} />
      <ConnectionRequiredBanner text={offlineText} />
      <ReadOnlyBanner />
    </>
  );
}
