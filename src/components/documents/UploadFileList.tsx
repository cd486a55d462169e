import Files from 'lucide-react-native/icons/files';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { parseDetailsInput } from '@footing/domain/documents/detailsInput';
import { MAX_FILE_SIZE_MEGABYTES } from '@footing/domain/documents/fileLimits';
import { MAX_FILES_PER_UPLOAD } from '@footing/domain/limits';
import { isSourceBlocked } from '../../hooks/documents/useFilePicker';
import type { UploadDraftState } from '../../hooks/documents/useUploadDraft';
import type { UploadFiles } from '../../hooks/documents/useUploadFiles';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useFormatters } from '../../hooks/useFormatters';
import { selectCurrency } from '../../store/selectors/accountSelectors';
import { getFileInput, getFileLinks, removeFile, type DraftFile } from '../../sync/uploads/uploadDraft';
import { joinDetails } from '../../utils/joinDetails';
import { AppText } from '../common/AppText';
import { IconTile } from '../common/IconTile';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { Notice } from '../common/Notice';
import { SectionLabel } from '../common/SectionLabel';
import { StatusChip } from '../common/StatusChip';
import { ScanButtons } from './ScanButtons';
import { ScanRemovalSheet } from './ScanRemovalSheet';
import { StagedFileRow } from './StagedFileRow';

interface UploadFileListProps {
  draftState: UploadDraftState;
  uploadFiles: UploadFiles;
}

/** The Upload form's files. With several, a press selects the one whose details the form shows. */
export function UploadFileList({
  draftState: { draft, updateDraft },
  uploadFiles,
}: UploadFileListProps): ReactElement {
  const { t } = useTranslation('documents');
  const { formatAmount, getDecimalSeparator } = useFormatters();
  const currency = useAppSelector(selectCurrency);
  const [scanToRemove, setScanToRemove] = useState<DraftFile | null>(null);
  const { files, selectedIndex } = draft;
  const { picker, isPreparing } = uploadFiles;
  const selectedFile = files[selectedIndex];
  const hasSeveralFiles = files.length > 1;
  const isFull = files.length >= MAX_FILES_PER_UPLOAD;
  const canScanMore =
    selectedFile !== undefined &&
    selectedFile.pages.length > 0 &&
    !isSourceBlocked('camera', picker.permissionStatuses);

  function removeFromDraft(file: DraftFile): void {
    updateDraft(currentDraft => removeFile(currentDraft, file.id));
  }

  /** A row repeats the details that were typed for it while the fields show those of another file. */
  function describeFile({ pages }: DraftFile, index: number): string {
    const { vendor, amountCents, taxYear } = parseDetailsInput(
      draft.kind,
      getFileInput(draft, index).details,
      getDecimalSeparator(),
    ).details;
    const typedDetails = joinDetails([
      vendor,
      amountCents !== null && formatAmount(amountCents, currency),
      taxYear !== null && String(taxYear),
      getFileLinks(draft, index).transactionId !== null && t('list.linked'),
    ]);
    return joinDetails([
      pages.length > 1 && t('upload.pageCount', { count: pages.length }),
      index !== selectedIndex && typedDetails,
    ]);
  }

  return (
    <>
      <SectionLabel>
        {t('upload.fileCount', {
          fileCount: files.length,
          maxCount: MAX_FILES_PER_UPLOAD,
          limit: MAX_FILE_SIZE_MEGABYTES,
        })}
      </SectionLabel>
      <ListGroup>
        {files.length === 0 && (
          <ListRow
            title={isPreparing ? t('upload.addingFiles') : t('upload.emptyTitle')}
            subtitle={t('upload.emptyText')}
            leading={<IconTile icon={Files} tone="neutral" />}
          />
        )}
        {files.map((file, index) => (
          <StagedFileRow
            key={file.id}
            file={file}
            coverFile={file.pages[0]}
            detail={describeFile(file, index)}
            role="radio"
            isChecked={index === selectedIndex}
            trailing={
              hasSeveralFiles &&
              index === selectedIndex && <StatusChip tone="primary" label={t('upload.editing')} />
            }
            onPress={
              hasSeveralFiles
                ? () => updateDraft(current => ({ ...current, selectedIndex: index }))
                : undefined
            }
            onRemove={() => (file.pages.length > 0 ? setScanToRemove(file) : removeFromDraft(file))}
          >
            {files.findIndex(({ sha256 }) => sha256 === file.sha256) < index && (
              <AppText variant="caption" color="warning">
                {t('upload.sameFile')}
              </AppText>
            )}
          </StagedFileRow>
        ))}
        {canScanMore && <ScanButtons scan={selectedFile} uploadFiles={uploadFiles} canAddFile={!isFull} />}
      </ListGroup>
      {isFull && <Notice tone="neutral" text={t('upload.full', { limit: MAX_FILES_PER_UPLOAD })} />}
      <ScanRemovalSheet
        scan={scanToRemove}
        onRemoveLastPage={uploadFiles.removeLastPage}
        onRemoveScan={removeFromDraft}
        onClose={() => setScanToRemove(null)}
      />
    </>
  );
}
