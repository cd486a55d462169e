import CircleCheck from 'lucide-react-native/icons/circle-check';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { selectLoadStatus } from '../../store/selectors/recordSelectors';
import { selectActionableFlagState } from '../../store/selectors/transactionSelectors';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { Screen } from '../common/Screen';
import { ScreenScrollView } from '../common/ScreenScrollView';
import { CompanyStackHeader } from '../company/CompanyStackHeader';
import { LoadPlaceholder } from '../sync/LoadPlaceholder';

interface ReviewResultProps {
  completedCount: number;
  remainingCount: number;
  onRestart: () => void;
}

/** The closing screen of a review run. */
export function ReviewResult({ completedCount, remainingCount, onRestart }: ReviewResultProps): ReactElement {
  const { t } = useTranslation(['transactions', 'common']);
  const navigation = useAppNavigation();
  const flagState = useAppSelector(selectActionableFlagState);
  const loadStatus = useAppSelector(state => selectLoadStatus(state, 'transactions', 'priority'));
  const completedText =
    completedCount > 0 ? t(`flags.${flagState}.completed`, { count: completedCount }) : t('flags.emptyTitle');

  return (
    <Screen
      header={<CompanyStackHeader title={t('review.title')} />}
      footer={<Button label={t('common:done')} onPress={() => navigation.goBack()} />}
    >
      <ScreenScrollView>
        {remainingCount > 0 ? (
          <EmptyState
            icon={Flag}
            tone="warning"
            title={t('review.remainingTitle', { count: remainingCount })}
            text={t('review.remainingText', { count: remainingCount })}
            action={{ label: t('review.restart', { count: remainingCount }), onPress: onRestart }}
          />
        ) : (
          <LoadPlaceholder status={loadStatus}>
            <EmptyState
              icon={CircleCheck}
              tone="success"
              title={t('review.completeTitle')}
              text={completedText}
            />
          </LoadPlaceholder>
        )}
      </ScreenScrollView>
    </Screen>
  );
}
