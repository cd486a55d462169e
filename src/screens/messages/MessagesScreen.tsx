import type { ReactElement } from 'react';
import { Screen } from '../../components/common/Screen';
import { CompanyTabHeader } from '../../components/company/CompanyTabHeader';

export function MessagesScreen(): ReactElement {
  return <Screen hasTabBar header={<CompanyTabHeader title="Messages" />} />;
}
