import FileMinus from 'lucide-react-native/icons/file-minus';
import FilePlus from 'lucide-react-native/icons/file-plus';
import Files from 'lucide-react-native/icons/files';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MAX_FILE_SIZE_MEGABYTES } from '@footing/domain/documents/fileLimits';
import { MAX_FILES_PER_UPLOAD } from '@footing/domain/limits';
import { isSourceBlocked } from '../../hooks/documents/useFilePicker';
import type { UploadDraftState } from '../../hooks/documents/useUploadDraft';
import type { UploadFiles } from '../../hooks/documents/useUploadFiles';
import { removeFile, type DraftFile } from '../../sync/uploads/uploadDraft';
import { createStyles } from '../../theme/createStyles';
import { ActionSheet, type SheetAction } from '../common/ActionSheet';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { IconTile } from '../common/IconTile';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { Notice } from '../common/Notice';
import { SectionLabel } from '../common/SectionLabel';
import { StatusChip } from '../common/StatusChip';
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
  const styles = useStyles();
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

  function getRemovalActions(scan: DraftFile): SheetAction[] {
    const pageAction = {
      label: t('upload.removeLastPage'),
      icon: FileMinus,
      onPress: () => uploadFiles.removeLastPage(scan),
    };
    const scanAction = {
      label: t('upload.removeScan'),
      icon: Trash,
      isDestructive: true,
      onPress: () => removeFromDraft(scan),
    };
    return scan.pages.length > 1 ? [pageAction, scanAction] : [scanAction];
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
            detail={file.pages.length > 1 ? t('upload.pageCount', { count: file.pages.length }) : undefined}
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
        {canScanMore && (
          <View style={styles.scanButtons}>
            <Button
              variant="plain"
              icon={FilePlus}
              label={t('upload.addPage')}
              isDisabled={isPreparing}
              onPress={() => uploadFiles.addPage(selectedFile)}
              style={styles.scanButton}
            />
            <View style={styles.separator} />
            <Button
              variant="plain"
              icon={ScanLine}
              label={t('upload.scanAnother')}
              isDisabled={isPreparing || isFull}
              onPress={() => uploadFiles.addFiles('camera')}
              style={styles.scanButton}
            />
          </View>
        )}
      </ListGroup>
      {isFull && <Notice tone="neutral" text={t('upload.full', { limit: MAX_FILES_PER_UPLOAD })} />}
      <ActionSheet
        isVisible={scanToRemove !== null}
        title={t('upload.removeScanTitle')}
        text={t('upload.removeScanText')}
        actions={scanToRemove ? getRemovalActions(scanToRemove) : []}
        onClose={() => setScanToRemove(null)}
      />
    </>
  );
}

const useStyles = createStyles(({ colors, layout }) => ({
  scanButtons: { flexDirection: 'row' },
  scanButton: { flex: 1, minHeight: layout.touchTarget },
  separator: { width: 1, backgroundColor: colors.border },
}));
