import type { ReactElement } from 'react';
import { NotFoundState } from '../../components/common/NotFoundState';
import { Screen } from '../../components/common/Screen';
import { ExportForm } from '../../components/ledger/ExportForm';
import { useAppSelector } from '../../hooks/useAppSelector';
import type { StackRouteProps } from '../../navigation/types';
import { selectActiveCompanyId } from '../../store/selectors/accountSelectors';

export function LedgerExportScreen({ navigation, route }: StackRouteProps<'LedgerExport'>): ReactElement {
  const companyId = useAppSelector(selectActiveCompanyId);

  return companyId ? (
    <ExportForm
      key={companyId}
      companyId={companyId}
      initialContent={route.params?.content ?? 'transactions'}
    />
  ) : (
    <Screen>
      <NotFoundState onBack={() => navigation.goBack()} />
    </Screen>
  );
}
