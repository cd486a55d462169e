import Lock from 'lucide-react-native/icons/lock';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/common/EmptyState';
import { Screen } from '../../components/common/Screen';
import { ScreenScrollView } from '../../components/common/ScreenScrollView';
import { CompanyStackHeader } from '../../components/company/CompanyStackHeader';
import { UploadForm } from '../../components/documents/UploadForm';
import { UploadResult } from '../../components/documents/UploadResult';
import { isSourceBlocked } from '../../hooks/documents/useFilePicker';
import { useUploadDraft } from '../../hooks/documents/useUploadDraft';
import { useUploadFiles } from '../../hooks/documents/useUploadFiles';
import { useAppSelector } from '../../hooks/useAppSelector';
import type { StackRouteProps } from '../../navigation/types';
import { selectActiveCompanyId, selectIsReadOnly } from '../../store/selectors/accountSelectors';
import { getUploadDraftKey } from '../../sync/uploads/uploadDraft';

export function UploadScreen(props: StackRouteProps<'Upload'>): ReactElement {
  const { t } = useTranslation('documents');
  const companyId = useAppSelector(selectActiveCompanyId);
  const isReadOnly = useAppSelector(selectIsReadOnly);

  if (companyId === null || isReadOnly) {
    return (
      <Screen header={<CompanyStackHeader title={t('upload.title')} backVariant="cancel" />}>
        <ScreenScrollView>
          <EmptyState
            icon={Lock}
            tone="neutral"
            title={t('upload.readOnlyTitle')}
            text={t('upload.readOnlyText')}
            action={{ label: t('upload.seeDocuments'), onPress: () => props.navigation.popTo('Documents') }}
          />
        </ScreenScrollView>
      </Screen>
    );
  }
  return (
    <UploadFlow key={getUploadDraftKey(companyId, props.route.params)} {...props} companyId={companyId} />
  );
}

function UploadFlow({
  navigation,
  route: { params },
  companyId,
}: StackRouteProps<'Upload'> & { companyId: string }): ReactElement {
  const draftState = useUploadDraft(companyId, params);
  const uploadFiles = useUploadFiles(draftState);
  const [submittedIds, setSubmittedIds] = useState<string[] | null>(null);
  const shouldOpenCameraRef = useRef(params.source === 'camera');
  const { picker, addFiles } = uploadFiles;

  useEffect(() => {
    if (shouldOpenCameraRef.current) {
      shouldOpenCameraRef.current = false;
      // Restoring this route after an interrupted scan must not open the camera again.
      navigation.setParams({ source: undefined });
      void addFiles('camera');
    }
  }, [addFiles, navigation]);

  function handleSubmission(documentIds: string[]): void {
    picker.dismissNotices();
    // The to-do or transaction underneath shows the progress of its own files.
    if (params.todoId || params.transactionId) {
      navigation.goBack();
    } else {
      setSubmittedIds(documentIds);
    }
  }

  function scanAnotherFile(): void {
    setSubmittedIds(null);
    void addFiles('camera');
  }

  return submittedIds ? (
    <UploadResult
      documentIds={submittedIds}
      onScanAnother={isSourceBlocked('camera', picker.permissionStatuses) ? undefined : scanAnotherFile}
      onUploadMore={() => setSubmittedIds(null)}
    />
  ) : (
    <UploadForm draftState={draftState} uploadFiles={uploadFiles} onSubmitted={handleSubmission} />
  );
}
