import type { ReactElement } from 'react';
import { Screen } from '../../components/common/Screen';
import { CompanyTabHeader } from '../../components/company/CompanyTabHeader';

export function TransactionsScreen(): ReactElement {
  return <Screen hasTabBar header={<CompanyTabHeader title="Transactions" />} />;
}
