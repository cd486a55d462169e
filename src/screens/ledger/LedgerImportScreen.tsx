import type { ReactElement } from 'react';
import { NotFoundState } from '../../components/common/NotFoundState';
import { ImportFlow } from '../../components/ledger/ImportFlow';
import { ImportFrame } from '../../components/ledger/ImportFrame';
import { useAppSelector } from '../../hooks/useAppSelector';
import type { StackRouteProps } from '../../navigation/types';
import { selectActiveCompanyId, selectIsStaff } from '../../store/selectors/accountSelectors';

export function LedgerImportScreen({ navigation }: StackRouteProps<'LedgerImport'>): ReactElement {
  const companyId = useAppSelector(selectActiveCompanyId);
  const isStaff = useAppSelector(selectIsStaff);

  return companyId && isStaff ? (
    <ImportFlow key={companyId} companyId={companyId} />
  ) : (
    <ImportFrame>
      <NotFoundState onBack={() => navigation.goBack()} />
    </ImportFrame>
  );
}
