import Upload from 'lucide-react-native/icons/upload';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import type { UploadDraftState } from '../../hooks/documents/useUploadDraft';
import type { UploadFiles } from '../../hooks/documents/useUploadFiles';
import { useUploadSubmission } from '../../hooks/documents/useUploadSubmission';
import { getFileLinks, hasContent } from '../../sync/uploads/uploadDraft';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';
import { Screen } from '../common/Screen';
import { ScreenScrollView } from '../common/ScreenScrollView';
import { DraftFormHeader } from '../company/DraftFormHeader';
import { DuplicateNotice } from './DuplicateNotice';
import { KindPills } from './KindPills';
import { RefusalNotices } from './RefusalNotices';
import { SourceTiles } from './SourceTiles';
import { UploadDetails } from './UploadDetails';
import { UploadFileList } from './UploadFileList';

interface UploadFormProps {
  draftState: UploadDraftState;
  uploadFiles: UploadFiles;
  onSubmitted: (documentIds: string[]) => void;
}

export function UploadForm({ draftState, uploadFiles, onSubmitted }: UploadFormProps): ReactElement {
  const { t } = useTranslation('documents');
  const scrollViewRef = useRef<ScrollView>(null);
  const detailsOffsetRef = useRef(0);
  const submission = useUploadSubmission(draftState, {
    onInvalid: section =>
      scrollViewRef.current?.scrollTo({ y: section === 'details' ? detailsOffsetRef.current : 0 }),
    onSubmitted,
  });
  const { draft, updateDraft, clearDraft } = draftState;
  const { picker, isPreparing, addFiles } = uploadFiles;

  return (
    <Screen
      header={
        <DraftFormHeader
          title={t('upload.title')}
          hasDraft={() => hasContent(draft)}
          clearDraft={clearDraft}
        />
      }
      footer={
        <Button
          icon={Upload}
          label={t(`upload.submit.${draft.kind}`, { count: Math.max(draft.files.length, 1) })}
          isLoading={isPreparing}
          onPress={submission.submitFiles}
        />
      }
    >
      <ScreenScrollView ref={scrollViewRef}>
        <KindPills
          kind={draft.kind}
          onChange={kind => updateDraft(currentDraft => ({ ...currentDraft, kind }))}
        />
        <SourceTiles statuses={picker.permissionStatuses} onSelect={addFiles} />
        <RefusalNotices picker={picker} />
        {submission.hasAttempted && draft.files.length === 0 && (
          <Notice tone="danger" text={t('upload.fileRequired')} />
        )}
        <UploadFileList draftState={draftState} uploadFiles={uploadFiles} />
        {draft.files.map((file, index) => (
          <DuplicateNotice
            key={file.id}
            file={file}
            links={getFileLinks(draft, index)}
            onReuse={documentId => submission.reuseDocument(file, documentId)}
          />
        ))}
        <UploadDetails
          draftState={draftState}
          submission={submission}
          onLayout={event => {
            detailsOffsetRef.current = event.nativeEvent.layout.y;
          }}
        />
      </ScreenScrollView>
    </Screen>
  );
}
