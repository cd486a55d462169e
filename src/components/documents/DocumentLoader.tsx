import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Document } from '@footing/domain/documents/types';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useScreenRecord } from '../../hooks/useScreenRecord';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { selectLoadStatus } from '../../store/selectors/recordSelectors';
import { Card } from '../common/Card';
import { NotFoundState } from '../common/NotFoundState';
import { Screen } from '../common/Screen';
import { ScreenScrollView } from '../common/ScreenScrollView';
import { Skeleton } from '../common/Skeleton';
import { SkeletonGroup } from '../common/SkeletonGroup';
import { CompanyStackHeader } from '../company/CompanyStackHeader';
import { LoadPlaceholder } from '../sync/LoadPlaceholder';

interface DocumentLoaderProps {
  documentId: string;
  renderScreen: (document: Document) => ReactElement;
}

/** Renders a document's screen, or the loading, offline and not-found states in its place. */
export function DocumentLoader({ documentId, renderScreen }: DocumentLoaderProps): ReactElement {
  const { t } = useTranslation('documents');
  const navigation = useAppNavigation();
  const document = useScreenRecord('documents', documentId);
  const loadStatus = useAppSelector(state => selectLoadStatus(state, 'documents'));

  if (document) {
    return <Fragment key={documentId}>{renderScreen(document)}</Fragment>;
  }

  const skeleton = (
    <SkeletonGroup>
      <Card>
        <Skeleton height={260} />
        <Skeleton width="60%" height={16} />
        <Skeleton width="80%" />
      </Card>
    </SkeletonGroup>
  );
  return (
    <Screen header={<CompanyStackHeader title={t('detail.title')} />}>
      <ScreenScrollView>
        <LoadPlaceholder status={loadStatus} skeleton={skeleton}>
          <NotFoundState title={t('detail.notFoundTitle')} onBack={() => navigation.goBack()} />
        </LoadPlaceholder>
      </ScreenScrollView>
    </Screen>
  );
}
