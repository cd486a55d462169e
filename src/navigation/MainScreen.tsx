import type { ReactElement } from 'react';
import { NamePrompt } from '../components/account/NamePrompt';
import { useAppSelector } from '../hooks/useAppSelector';
import { AdminHomeScreen } from '../screens/admin/AdminHomeScreen';
import { CompanyPickerScreen } from '../screens/company/CompanyPickerScreen';
import { selectActiveCompanyId, selectIsAdmin } from '../store/selectors/accountSelectors';
import { MainTabs } from './tabs/MainTabs';

/** The bottom of the stack: the tabs, or what precedes them while there is no active company. */
export function MainScreen(): ReactElement {
  const hasActiveCompany = useAppSelector(state => selectActiveCompanyId(state) !== null);
  const isAdminWithoutCompany = useAppSelector(
    state => selectIsAdmin(state) && state.account.summaries?.length === 0,
  );

  if (!hasActiveCompany && !isAdminWithoutCompany) {
    return <CompanyPickerScreen />;
  }
  return (
    <>
      {hasActiveCompany ? <MainTabs /> : <AdminHomeScreen />}
      <NamePrompt />
    </>
  );
}
