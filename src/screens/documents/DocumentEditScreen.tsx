import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { canEditDocument } from '@footing/domain/documents/permissions';
import type { Document } from '@footing/domain/documents/types';
import { Button } from '../../components/common/Button';
import { ListGroup } from '../../components/common/ListGroup';
import { ListRow } from '../../components/common/ListRow';
import { Notice } from '../../components/common/Notice';
import { Screen } from '../../components/common/Screen';
import { ScreenScrollView } from '../../components/common/ScreenScrollView';
import { DraftFormHeader } from '../../components/company/DraftFormHeader';
import { DocumentFields } from '../../components/documents/DocumentFields';
import { DocumentLoader } from '../../components/documents/DocumentLoader';
import { DocumentThumbnail } from '../../components/documents/DocumentThumbnail';
import { KindPills } from '../../components/documents/KindPills';
import { useDocumentEditForm } from '../../hooks/documents/useDocumentEditForm';
import { useAppSelector } from '../../hooks/useAppSelector';
import type { StackRouteProps } from '../../navigation/types';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { selectIsReadOnly, selectUserId } from '../../store/selectors/accountSelectors';

export function DocumentEditScreen({ route }: StackRouteProps<'DocumentEdit'>): ReactElement {
  return (
    <DocumentLoader
      documentId={route.params.documentId}
      renderScreen={document => <DocumentEditForm document={document} />}
    />
  );
}

function DocumentEditForm({ document }: { document: Document }): ReactElement {
  const { t } = useTranslation(['documents', 'common', 'errors']);
  const navigation = useAppNavigation();
  const edit = useDocumentEditForm(document);
  const canEdit = useAppSelector(
    state => !selectIsReadOnly(state) && canEditDocument(document, selectUserId(state)),
  );

  return (
    <Screen
      header={
        <DraftFormHeader title={t('detail.edit')} hasDraft={edit.hasDraft} clearDraft={edit.clearDraft} />
      }
      footer={canEdit && <Button label={t('common:save')} onPress={edit.submitForm} />}
    >
      <ScreenScrollView>
        {document.status === 'processed' && (
          <Notice tone="warning" icon={Lock} text={t('errors:document-processed')} />
        )}
        <ListGroup>
          <ListRow
            title={document.fileName}
            subtitle={t('viewer.open')}
            leading={<DocumentThumbnail document={document} />}
            hasChevron
            onPress={() => navigation.navigate('DocumentViewer', { documentId: document.id })}
          />
        </ListGroup>
        <KindPills kind={edit.values.kind} onChange={kind => edit.updateValues({ kind })} />
        <DocumentFields
          kind={edit.values.kind}
          input={edit.values}
          errors={edit.errors}
          onChange={edit.updateValues}
        />
      </ScreenScrollView>
    </Screen>
  );
}
