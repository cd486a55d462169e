import type { ReactElement } from 'react';
import { Screen } from '../../components/common/Screen';
import { ScreenScrollView } from '../../components/common/ScreenScrollView';
import { CompanyTabHeader } from '../../components/company/CompanyTabHeader';
import { AccountantList } from '../../components/home/AccountantList';
import { CountTiles } from '../../components/home/CountTiles';
import { MonthProgressCard } from '../../components/home/MonthProgressCard';
import { UploadCard } from '../../components/home/UploadCard';
import { UpNext } from '../../components/home/UpNext';
import { useRefreshControl } from '../../components/sync/useRefreshControl';
import { useGreeting } from '../../hooks/home/useGreeting';
import { useHasPainted } from '../../hooks/useHasPainted';

export function ClientHomeScreen(): ReactElement {
  const greeting = useGreeting();
  const refreshControl = useRefreshControl();
  const hasPainted = useHasPainted();

  return (
    <Screen hasTabBar header={<CompanyTabHeader title={greeting} />}>
      <ScreenScrollView refreshControl={refreshControl}>
        <CountTiles />
        <UploadCard />
        <UpNext />
        {hasPainted && <MonthProgressCard />}
        {hasPainted && <AccountantList />}
      </ScreenScrollView>
    </Screen>
  );
}
