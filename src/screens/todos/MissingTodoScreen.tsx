import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/common/AppText';
import { Card } from '../../components/common/Card';
import { NotFoundState } from '../../components/common/NotFoundState';
import { Screen } from '../../components/common/Screen';
import { ScreenScrollView } from '../../components/common/ScreenScrollView';
import { SkeletonList } from '../../components/common/SkeletonList';
import { CompanyStackHeader } from '../../components/company/CompanyStackHeader';
import { LoadPlaceholder } from '../../components/sync/LoadPlaceholder';
import { getCommentDraftKey } from '../../components/todos/getCommentDraftKey';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useDraft } from '../../hooks/useDraft';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { selectLoadStatus } from '../../store/selectors/recordSelectors';

/** Stands for a to-do that is still loading or no longer exists. A comment being typed stays copyable. */
export function MissingTodoScreen({ todoId }: { todoId: string }): ReactElement {
  const { t } = useTranslation('todos');
  const navigation = useAppNavigation();
  const loadStatus = useAppSelector(state => selectLoadStatus(state, 'todos'));
  const [commentDraft] = useDraft<string>(getCommentDraftKey(todoId));

  return (
    <Screen header={<CompanyStackHeader title={t('detail.title')} />}>
      <ScreenScrollView>
        <LoadPlaceholder status={loadStatus} skeleton={<SkeletonList rowCount={4} hasLeading={false} />}>
          <NotFoundState title={t('detail.notFoundTitle')} onBack={() => navigation.goBack()} />
        </LoadPlaceholder>
        {commentDraft ? (
          <Card>
            <AppText variant="captionStrong" color="textSecondary">
              {t('detail.unsentComment')}
            </AppText>
            <AppText selectable>{commentDraft}</AppText>
          </Card>
        ) : null}
      </ScreenScrollView>
    </Screen>
  );
}
