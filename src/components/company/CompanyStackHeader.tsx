import type { ReactElement } from 'react';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { selectCompanyName } from '../../store/selectors/accountSelectors';
import { StackHeader, type StackHeaderProps } from '../common/StackHeader';
import { SyncBanner } from '../sync/SyncBanner';
import { ReadOnlyBanner } from './ReadOnlyBanner';

/** The header of a company's detail or form screen, with the offline and read-only banners. */
export function CompanyStackHeader(props: Omit<StackHeaderProps, 'subtitle'>): ReactElement {
  const navigation = useAppNavigation();
  const companyName = useAppSelector(selectCompanyName);

  return (
    <>
      <StackHeader subtitle={companyName} onBack={() => navigation.goBack()} {...props} />
      <SyncBanner />
      <ReadOnlyBanner />
    </>
  );
}
