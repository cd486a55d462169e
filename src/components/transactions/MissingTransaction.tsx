import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { selectLoadStatus } from '../../store/selectors/recordSelectors';
import { NotFoundState } from '../common/NotFoundState';
import { Screen } from '../common/Screen';
import { ScreenScrollView } from '../common/ScreenScrollView';
import { SkeletonList } from '../common/SkeletonList';
import { LoadPlaceholder } from '../sync/LoadPlaceholder';

/** The whole screen of a transaction that is not loaded yet or no longer exists. */
export function MissingTransaction({ header }: { header: ReactNode }): ReactElement {
  const { t } = useTranslation('transactions');
  const navigation = useAppNavigation();
  const loadStatus = useAppSelector(state => selectLoadStatus(state, 'transactions'));

  return (
    <Screen header={header}>
      <ScreenScrollView>
        <LoadPlaceholder status={loadStatus} skeleton={<SkeletonList rowCount={4} hasLeading={false} />}>
          <NotFoundState title={t('detail.notFoundTitle')} onBack={() => navigation.goBack()} />
        </LoadPlaceholder>
      </ScreenScrollView>
    </Screen>
  );
}
