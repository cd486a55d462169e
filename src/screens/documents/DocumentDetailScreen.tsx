import Check from 'lucide-react-native/icons/check';
import Undo from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { canEditDocument, isStored } from '@footing/domain/documents/permissions';
import type { Document } from '@footing/domain/documents/types';
import { Button } from '../../components/common/Button';
import { Screen } from '../../components/common/Screen';
import { ScreenScrollView } from '../../components/common/ScreenScrollView';
import { DocumentDeletion } from '../../components/documents/DocumentDeletion';
import { DocumentDetailsCard } from '../../components/documents/DocumentDetailsCard';
import { DocumentHeader } from '../../components/documents/DocumentHeader';
import { DocumentLoader } from '../../components/documents/DocumentLoader';
import { DocumentSummaryCard } from '../../components/documents/DocumentSummaryCard';
import { TodoLinkCard } from '../../components/documents/TodoLinkCard';
import { TransactionLinkCard } from '../../components/documents/TransactionLinkCard';
import { useDocumentActions } from '../../hooks/documents/useDocumentActions';
import { useDocumentFile } from '../../hooks/documents/useDocumentFile';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useDoubleTapGuard } from '../../hooks/useDoubleTapGuard';
import type { StackRouteProps } from '../../navigation/types';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { selectIsReadOnly, selectIsStaff, selectUserId } from '../../store/selectors/accountSelectors';
import { selectCanChangeLink } from '../../store/selectors/documentSelectors';

export function DocumentDetailScreen({ route }: StackRouteProps<'DocumentDetail'>): ReactElement {
  return (
    <DocumentLoader
      documentId={route.params.documentId}
      renderScreen={document => <DocumentDetail document={document} />}
    />
  );
}

function DocumentDetail({ document }: { document: Document }): ReactElement {
  const { t } = useTranslation('documents');
  const navigation = useAppNavigation();
  const file = useDocumentFile(document);
  const { linkDocument, setProcessed } = useDocumentActions();
  const isWritable = !useAppSelector(selectIsReadOnly);
  const canProcess = useAppSelector(selectIsStaff) && isWritable && isStored(document);
  const canEdit = useAppSelector(state => canEditDocument(document, selectUserId(state))) && isWritable;
  const canChangeTransaction = useAppSelector(state => selectCanChangeLink(state, document, 'transactionId'));
  const canChangeTodo = useAppSelector(state => selectCanChangeLink(state, document, 'todoId'));
  const documentId = document.id;
  const isProcessed = document.status === 'processed';
  const toggleProcessed = useDoubleTapGuard(() => setProcessed([documentId], !isProcessed));

  return (
    <Screen
      header={<DocumentHeader title={t('detail.title')} file={file} />}
      footer={
        canProcess && (
          <Button
            variant={isProcessed ? 'soft' : 'primary'}
            icon={isProcessed ? Undo : Check}
            label={isProcessed ? t('markUnprocessed') : t('markProcessed')}
            onPress={toggleProcessed}
          />
        )
      }
    >
      <ScreenScrollView>
        <DocumentSummaryCard document={document} file={file} />
        <DocumentDetailsCard
          document={document}
          onEdit={canEdit ? () => navigation.navigate('DocumentEdit', { documentId }) : undefined}
        />
        {(document.kind === 'receipt' || document.transactionId !== null) && (
          <TransactionLinkCard
            linkedId={document.transactionId}
            document={document}
            canChange={isWritable && canChangeTransaction}
            onChange={transactionId => linkDocument(documentId, { transactionId })}
            onOpen={transactionId => navigation.push('TransactionDetail', { transactionId })}
          />
        )}
        <TodoLinkCard
          linkedId={document.todoId}
          canChange={isWritable && canChangeTodo}
          onChange={todoId => linkDocument(documentId, { todoId })}
          onOpen={todoId => navigation.push('TodoDetail', { todoId })}
        />
        {isWritable && <DocumentDeletion document={document} />}
      </ScreenScrollView>
    </Screen>
  );
}
